// An order holds its stock and quotes while it is placed or has an open payment attempt.
// Lock order: the buyer's cart, quotes by id, the order, stock rows by product id.
const { allocateStock, findLineProblems } = require('@keyway/rules/order-lines');

const QUOTE_STATES_SQL = `
  SELECT id, expires_at <= clock_timestamp() AS is_expired, order_id IS NOT NULL AS is_ordered
  FROM quotes WHERE id = ANY($1) ORDER BY id`;

const getQuoteIds = (lines) => [...new Set(lines.flatMap((line) => line.quoteId ?? []))];

async function queryQuoteStates(db, sql, lines) {
  const quoteIds = getQuoteIds(lines);
  const quotes = quoteIds.length > 0 ? await db.all(sql, [quoteIds]) : [];
  return new Map(quotes.map((quote) => [quote.id, quote]));
}

/** Returns a Map from quote id to `{ isExpired, isOrdered }`. */
const lockQuotes = (tx, lines) =>
  queryQuoteStates(tx, `${QUOTE_STATES_SQL} FOR NO KEY UPDATE`, lines);

/** Returns a Map from SKU to the quantity in stock. */
async function lockStock(tx, lines) {
  const rows = await tx.all(
    `SELECT p.sku, s.qty FROM products p JOIN stock s ON s.product_id = p.id
     WHERE p.sku = ANY($1) ORDER BY s.product_id FOR NO KEY UPDATE OF s`,
    [lines.map((line) => line.sku)],
  );
  return new Map(rows.map(({ sku, qty }) => [sku, qty]));
}

/**
 * Returns the problems of `lines` without locking, for display before an order is submitted. While
 * `unpaidOrder` has an open attempt it holds the stock and quotes itself, so none are reported.
 */
async function previewLineProblems(db, lines, unpaidOrder) {
  if (unpaidOrder?.payment?.status === 'open') return [];
  const quotesById = await queryQuoteStates(db, QUOTE_STATES_SQL, lines);
  return findLineProblems(allocateStock(lines), quotesById);
}

/** Locks the quotes and stock of `lines`. Returns `{ allocatedLines, problems }`. */
async function lockAndAllocateLines(tx, lines) {
  const quotesById = await lockQuotes(tx, lines);
  const stockBySku = await lockStock(tx, lines);
  const currentLines = lines.map((line) => ({
    ...line,
    product: { ...line.product, stockQty: stockBySku.get(line.sku) ?? 0 },
  }));
  const allocatedLines = allocateStock(currentLines);
  return { allocatedLines, problems: findLineProblems(allocatedLines, quotesById) };
}

/** Adds the allocated quantities of `lines`, multiplied by `sign` (1 or -1), to locked stock rows. */
function adjustStock(tx, lines, sign) {
  return tx.run(
    `UPDATE stock SET qty = stock.qty + delta.qty
     FROM (SELECT (SELECT id FROM products WHERE sku = line.sku) AS product_id, sum(qty) AS qty
           FROM unnest($1::text[], $2::int[]) AS line (sku, qty) GROUP BY sku) delta
     WHERE stock.product_id = delta.product_id`,
    [lines.map((line) => line.sku), lines.map((line) => sign * (line.qty - line.backorderedQty))],
  );
}

async function setQuotesOrderId(tx, lines, orderId) {
  const quoteIds = getQuoteIds(lines);
  if (quoteIds.length === 0) return;
  await tx.run('UPDATE quotes SET order_id = $2 WHERE id = ANY($1)', [quoteIds, orderId]);
}

/** `allocatedLines` must come from `lockAndAllocateLines` in the same transaction. */
async function createReservation(tx, orderId, allocatedLines) {
  await setQuotesOrderId(tx, allocatedLines, orderId);
  await adjustStock(tx, allocatedLines, -1);
}

async function releaseStock(tx, orderLines) {
  await lockStock(tx, orderLines);
  await adjustStock(tx, orderLines, 1);
}

async function releaseReservation(tx, orderLines) {
  await lockQuotes(tx, orderLines);
  await setQuotesOrderId(tx, orderLines, null);
  await releaseStock(tx, orderLines);
}

module.exports = {
  previewLineProblems,
  lockAndAllocateLines,
  createReservation,
  releaseReservation,
  releaseStock,
};
