// Turns a batch of product rows into index changes. It runs in worker threads for large updates.
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { partKey } = require('@keyway/rules/part-number');
const { customerPriceCents } = require('@keyway/rules/price');
const { OUT_OF_STOCK_KEY } = require('../storage/keys');
const { analyzeProduct } = require('./analyze-product');

function appendId(idsByKey, key, productId) {
  const ids = idsByKey.get(key);
  if (ids) ids.push(productId);
  else idsByKey.set(key, [productId]);
}

/** Returns `{ keys, idCounts, ids }`, which is copied between threads faster than a Map of arrays. */
function packPostings(idsByKey) {
  const idCounts = Uint32Array.from(idsByKey.values(), (keyIds) => keyIds.length);
  const ids = new Uint32Array(idCounts.reduce((sum, count) => sum + count, 0));
  let offset = 0;
  for (const keyIds of idsByKey.values()) {
    ids.set(keyIds, offset);
    offset += keyIds.length;
  }
  return { keys: [...idsByKey.keys()], idCounts, ids };
}

/** The inverse of `packPostings`. Yields `[key, ids]`. */
function* unpackPostings({ keys, idCounts, ids }) {
  let offset = 0;
  for (const [index, key] of keys.entries()) {
    yield [key, ids.subarray(offset, offset + idCounts[index])];
    offset += idCounts[index];
  }
}

function incrementCounts(counts, texts) {
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
}

function createEntries() {
  return { postings: new Map(), wordCounts: new Map(), phraseCounts: new Map(), models: [] };
}

/** Adds the words, phrases and models of `document` to `entries`. Returns its analysis. */
function collectEntries(entries, productId, document, categories) {
  const analysis = analyzeProduct(document, categories.get(document.categoryId));
  if (document.discontinued) return { ...analysis, postingKeys: [] };
  incrementCounts(entries.wordCounts, analysis.words);
  incrementCounts(entries.phraseCounts, analysis.phrases);
  for (const model of document.isRepairPart ? document.compatibleModels : []) {
    if (model.length > MAX_SEARCH_CHARS) continue;
    entries.models.push({ productId, mfrName: document.mfrName, model, modelKey: partKey(model) });
  }
  return analysis;
}

function collectPostingChanges({ additions, removals }, productId, oldKeys, newKeys) {
  const retainedKeys = new Set(newKeys);
  for (const key of oldKeys) {
    if (!retainedKeys.has(key)) appendId(removals.postings, key, productId);
  }
  const indexedKeys = new Set(oldKeys);
  for (const key of newKeys) {
    if (!indexedKeys.has(key)) appendId(additions.postings, key, productId);
  }
}

/** Adds the entries of one product to `changes`, and returns its column values. */
function analyzeRow(changes, row, categories) {
  const [id, listPriceCents, discountPct, document, oldDocument, isOutOfStock] = row;
  const priceCents = customerPriceCents(listPriceCents, discountPct);
  if (!document) return { id, priceCents };

  const analysis = collectEntries(changes.additions, id, document, categories);
  if (oldDocument) {
    const oldAnalysis = collectEntries(changes.removals, id, oldDocument, categories);
    collectPostingChanges(changes, id, oldAnalysis.postingKeys, analysis.postingKeys);
  } else {
    for (const key of analysis.postingKeys) appendId(changes.additions.postings, key, id);
  }
  if (isOutOfStock) appendId(changes.additions.postings, OUT_OF_STOCK_KEY, id);

  const { categoryId, mfrName } = document;
  const { nameWordCount, lineHash } = analysis;
  return { id, priceCents, categoryId, mfrName, nameWordCount, lineHash };
}

/**
 * `rowsJson` is a JSON array of `[id, listPriceCents, discountPct, document, oldDocument,
 * isOutOfStock]`. `oldDocument` is null for a new product, and both documents are null if only the
 * price changed. Returns `{ products, additions, removals }`.
 */
function analyzeBatch(rowsJson, categories) {
  const changes = { additions: createEntries(), removals: createEntries() };
  const products = JSON.parse(rowsJson).map((row) => analyzeRow(changes, row, categories));
  const packEntries = (entries) => ({ ...entries, postings: packPostings(entries.postings) });
  return {
    products,
    additions: packEntries(changes.additions),
    removals: packEntries(changes.removals),
  };
}

module.exports = { analyzeBatch, unpackPostings };
