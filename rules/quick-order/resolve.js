// Combines parsed quick-order rows with part number lookups. The app and the server both run it.
const { MAX_SKU_CHARS } = require('../limits');
const { QTY_MESSAGE, parseQty, roundToPack } = require('../quantity');
const { normalizeCell } = require('./cells');

const STATUS_MESSAGES = {
  matched: null,
  not_found: 'Part not found',
  ambiguous: 'More than one part matches. Choose one.',
  discontinued: 'This part is no longer available.',
};

const NO_MATCH = { status: 'not_found', product: null, candidates: [] };

const isSearchable = (number) => number !== '' && number.length <= MAX_SKU_CHARS;

/** Returns the distinct part numbers whose lookups `resolveRow` needs for `rows`. */
function listLookupNumbers(rows) {
  const numbers = rows.flatMap(({ number, unsplitText = '' }) => [number, unsplitText]);
  return [...new Set(numbers.map(normalizeCell).filter(isSearchable))];
}

function getLookup(lookupsByNumber, text = '') {
  const number = normalizeCell(text);
  return isSearchable(number) ? lookupsByNumber.get(number) : NO_MATCH;
}

function listChoices({ product, candidates }, qty) {
  const products = product ? [product] : candidates;
  return products.map((choice) => ({ product: choice, qty }));
}

function createResult(status, { qty = null, product = null, candidates = [], message } = {}) {
  const sku = product?.sku ?? null;
  return { status, sku, qty, product, candidates, message: message ?? STATUS_MESSAGES[status] };
}

/**
 * Returns `{ status, sku, qty, product, candidates, message }` for a parsed `row`, or null if
 * `lookupsByNumber` lacks one of its numbers. `candidates` are `{ product, qty }` to choose from.
 */
function resolveRow(row, lookupsByNumber) {
  if (row.number.trim() === '') return createResult('invalid', { message: 'Enter a part number.' });
  const lookup = getLookup(lookupsByNumber, row.number);
  const unsplitLookup = getLookup(lookupsByNumber, row.unsplitText);
  if (!lookup || !unsplitLookup) return null;

  const { product } = lookup;
  const qty = row.qtyText.trim() === '' ? 1 : parseQty(row.qtyText);
  if (unsplitLookup.status !== 'not_found') {
    if (lookup.status === 'not_found' || qty === null) {
      return resolveRow({ number: row.unsplitText, qtyText: '' }, lookupsByNumber);
    }
    const candidates = [...listChoices(unsplitLookup, 1), ...listChoices(lookup, qty)];
    return createResult('ambiguous', { candidates });
  }
  if (row.isQtyUnclear) {
    const message = 'It is not clear which number is the quantity. Enter the quantity.';
    return createResult('ambiguous', { product, message });
  }
  if (qty === null) return createResult('invalid', { product, message: QTY_MESSAGE });

  const candidates = product ? [] : listChoices(lookup, qty);
  return createResult(lookup.status, { qty, product, candidates });
}

/**
 * Sums the matched `results` by SKU, then rounds each sum to whole packs.
 * Returns a Map from SKU to `{ product, requestedQty, rowCount, qty, notice? }`.
 */
function sumMatchedRows(results) {
  const totalsBySku = new Map();
  for (const { status, sku, qty, product } of results) {
    if (status !== 'matched') continue;
    const previous = totalsBySku.get(sku) ?? { requestedQty: 0, rowCount: 0 };
    const requestedQty = previous.requestedQty + qty;
    totalsBySku.set(sku, {
      product,
      requestedQty,
      rowCount: previous.rowCount + 1,
      ...roundToPack(requestedQty, product.packQty),
    });
  }
  return totalsBySku;
}

module.exports = { listLookupNumbers, resolveRow, sumMatchedRows };
