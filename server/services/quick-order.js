const { MAX_QUICK_ORDER_ROWS } = require('@keyway/rules/limits');
const { parsePartList } = require('@keyway/rules/quick-order/parse');
const {
  listLookupNumbers,
  resolveRow,
  sumMatchedRows,
} = require('@keyway/rules/quick-order/resolve');
const { invalid } = require('../utils/app-error');
const { lookUpPartNumbers } = require('./part-lookup');

// Titles and multi-line cells add lines that are not rows. Past this many, the text is not parsed.
const MAX_PARSED_LINES = 1000;
const NON_BLANK_LINE = /\S.*/g;

function createRowLimitError() {
  return invalid('text', `Quick order takes up to ${MAX_QUICK_ORDER_ROWS} rows at a time.`);
}

/** Keeps the first row of each matched SKU, with the summed and rounded quantity. */
function mergeRepeatedParts(results) {
  const totalsBySku = sumMatchedRows(results);
  const seenSkus = new Set();
  const mergedResults = [];
  for (const result of results) {
    if (result.status !== 'matched') {
      mergedResults.push(result);
    } else if (!seenSkus.has(result.sku)) {
      seenSkus.add(result.sku);
      mergedResults.push({ ...result, ...totalsBySku.get(result.sku) });
    }
  }
  return mergedResults;
}

/** Parses the part list `text` and returns each row's product, or the reason that it has none. */
async function validatePartList(db, accountId, text) {
  const lineCount = text.match(NON_BLANK_LINE)?.length ?? 0;
  if (lineCount > MAX_PARSED_LINES) throw createRowLimitError();
  const rows = parsePartList(text);
  if (rows.length > MAX_QUICK_ORDER_ROWS) throw createRowLimitError();

  const lookups = await lookUpPartNumbers(db, accountId, listLookupNumbers(rows));
  const lookupsByNumber = new Map(lookups.map((lookup) => [lookup.number, lookup]));
  const results = rows.map((row) => ({
    line: row.line,
    number: row.number,
    ...resolveRow(row, lookupsByNumber),
  }));
  return mergeRepeatedParts(results);
}

module.exports = { validatePartList };
