// Checks on lines of `{ sku, qty, quoteId, product }` before they become an order.
const { roundToPack, wholePacks } = require('./quantity');

/**
 * Returns `lines` with `backorderedQty`, the quantity beyond `product.stockQty`. Lines of the same
 * SKU share its stock, and quoted lines are allocated first.
 */
function allocateStock(lines) {
  const remainingBySku = new Map(lines.map(({ sku, product }) => [sku, product.stockQty]));
  const backorderedByLine = new Map();
  const quotedLines = lines.filter((line) => line.quoteId);
  const regularLines = lines.filter((line) => !line.quoteId);
  for (const line of [...quotedLines, ...regularLines]) {
    const remainingQty = remainingBySku.get(line.sku);
    const allocatedQty = Math.min(line.qty, remainingQty);
    remainingBySku.set(line.sku, remainingQty - allocatedQty);
    backorderedByLine.set(line, line.qty - allocatedQty);
  }
  return lines.map((line) => ({ ...line, backorderedQty: backorderedByLine.get(line) }));
}

function findLineProblem({ qty, backorderedQty, product }, quote) {
  if (product.discontinued) return { kind: 'discontinued' };
  if (quote?.isOrdered) return { kind: 'quote_ordered' };
  if (quote?.isExpired) return { kind: 'quote_expired' };
  if (!quote && qty % product.packQty !== 0) {
    return { kind: 'pack_changed', suggestedQty: roundToPack(qty, product.packQty).qty };
  }
  if (backorderedQty > 0) {
    const availableQty = qty - backorderedQty;
    const suggestedQty = wholePacks(availableQty, product.packQty);
    return { kind: 'stock_short', availableQty, suggestedQty };
  }
  return null;
}

/**
 * Returns at most one `{ kind, sku, quoteId, qty, availableQty?, suggestedQty? }` per line.
 * `allocatedLines` come from `allocateStock`. `quotesById` maps to `{ isExpired, isOrdered }`.
 */
function findLineProblems(allocatedLines, quotesById) {
  return allocatedLines.flatMap((line) => {
    const problem = findLineProblem(line, quotesById.get(line.quoteId));
    return problem ? [{ ...problem, sku: line.sku, quoteId: line.quoteId, qty: line.qty }] : [];
  });
}

/** Removes the stock shortages that the buyer agreed to backorder. */
const getUnresolvedProblems = (problems, backorderSkus) =>
  problems.filter(({ kind, sku }) => kind !== 'stock_short' || !backorderSkus.includes(sku));

module.exports = { allocateStock, findLineProblems, getUnresolvedProblems };
