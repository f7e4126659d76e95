// Resolves the barcodes and printed numbers of a photo to product rows.
const { normalizeScannedCode } = require('@keyway/rules/scan-code');
const { lookUpPartNumbers } = require('../../part-lookup');
const { productRowsBySku } = require('../../product-rows');
const { lookUpScannedCodes } = require('../../scans');
const { findPartsForModels } = require('../../search/repair-parts');
const { listCorrectedCandidates, listNumberCandidates } = require('./number-candidates');

function getMatchedProducts({ status, product, candidates }) {
  if (status === 'not_found') return [];
  return status === 'ambiguous' ? candidates : [product];
}

const toMatches = (products, matchedBy, matchedText) =>
  products.map((product) => ({ ...product, matchedBy, matchedText }));

/** Inserts the replacement of each discontinued product of `matches` directly after it. */
async function addReplacements(db, accountId, matches) {
  const replacedMatches = matches.filter((match) => match.discontinued && match.replacementSku);
  if (replacedMatches.length === 0) return matches;

  const replacementSkus = replacedMatches.map((match) => match.replacementSku);
  const replacementsBySku = await productRowsBySku(db, accountId, replacementSkus);
  return matches.flatMap((match) => {
    const replacement = match.discontinued && replacementsBySku.get(match.replacementSku);
    return replacement ? [match, ...toMatches([replacement], 'replacement', match.sku)] : [match];
  });
}

async function findBarcodeMatches(db, accountId, barcodes) {
  const codes = barcodes.map(normalizeScannedCode).filter((code) => code !== '');
  if (codes.length === 0) return [];
  const lookups = await lookUpScannedCodes(db, accountId, codes);
  return lookups.flatMap((lookup) => toMatches(getMatchedProducts(lookup), 'barcode', lookup.code));
}

async function findNumberMatches(db, accountId, numbers) {
  if (numbers.length === 0) return [];
  const [lookups, models] = await Promise.all([
    lookUpPartNumbers(db, accountId, numbers),
    findPartsForModels(db, accountId, numbers),
  ]);
  return [
    ...lookups.flatMap((lookup) =>
      toMatches(getMatchedProducts(lookup), 'part_number', lookup.number),
    ),
    ...models.flatMap(({ model, items }) => toMatches(items, 'model_number', model)),
  ].sort((a, b) => b.matchedText.length - a.matchedText.length);
}

async function findTextMatches(db, accountId, textLines) {
  const candidates = listNumberCandidates(textLines);
  const matches = await findNumberMatches(db, accountId, candidates);
  if (matches.length > 0) return matches;
  return findNumberMatches(db, accountId, listCorrectedCandidates(candidates));
}

/** Returns product rows with `matchedBy` and `matchedText`, barcode matches first. */
async function findCodeMatches(db, accountId, { barcodes, textLines }) {
  const [barcodeMatches, textMatches] = await Promise.all([
    findBarcodeMatches(db, accountId, barcodes),
    findTextMatches(db, accountId, textLines),
  ]);
  return addReplacements(db, accountId, [...barcodeMatches, ...textMatches]);
}

module.exports = { findCodeMatches };
