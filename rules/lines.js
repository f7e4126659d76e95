// Changes to the `{ sku, qty, product }` lines of a saved list or a draft quote.
const { MAX_LINES } = require('./limits');
const { applied, refused } = require('./outcome');
const { QTY_MESSAGE, isQty, roundToPack } = require('./quantity');

const LINE_OPS = ['add', 'set', 'remove'];

const TOO_MANY_LINES_MESSAGE = `A list or quote holds up to ${MAX_LINES} lines.`;

function findRefusal(lines, change, product) {
  if (!isQty(change.qty)) return refused('invalid_quantity', QTY_MESSAGE);
  if (!product) return refused('not_found', 'This part is not in the catalog.');
  const isNewLine = !lines.some(({ sku }) => sku === change.sku);
  if (isNewLine && lines.length >= MAX_LINES) {
    return refused('too_many_lines', TOO_MANY_LINES_MESSAGE);
  }
  return null;
}

/** Returns the `lines` after `change` and its `outcome`. Does not mutate its arguments. */
function applyLineChange(lines, change, product) {
  const { op, sku } = change;
  if (op === 'remove') {
    return { lines: lines.filter((line) => line.sku !== sku), outcome: applied({ sku, qty: 0 }) };
  }
  const refusal = findRefusal(lines, change, product);
  if (refusal) return { lines, outcome: refusal };

  const existingLine = lines.find((line) => line.sku === sku);
  const baseQty = op === 'add' && existingLine ? existingLine.qty : 0;
  const { qty, notice } = roundToPack(baseQty + change.qty, product.packQty);
  const updatedLines = existingLine
    ? lines.map((line) => (line === existingLine ? { ...line, qty } : line))
    : [...lines, { sku, qty, product }];
  return { lines: updatedLines, outcome: applied({ sku, qty, notice }) };
}

/** The cost of `lines` in cents at today's prices. */
const calculateCatalogTotal = (lines) =>
  lines.reduce((totalCents, { qty, product }) => totalCents + qty * product.priceCents, 0);

module.exports = { LINE_OPS, TOO_MANY_LINES_MESSAGE, applyLineChange, calculateCatalogTotal };
