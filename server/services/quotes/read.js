const { totalsOf } = require('@keyway/rules/price');
const { QUOTE_STATUSES } = require('@keyway/rules/quotes');
const { notFound } = require('../../utils/app-error');
const { PAGE_QUERY_LIMIT, getUpperBound, toPage } = require('../../utils/number-paging');
const { productRowSql, toProductRow } = require('../product-rows');

const QUOTE_COLUMNS_SQL = `
  q.id, q.number, q.account_id, q.created_by, get_quote_status(q.status, q.expires_at) AS status,
  q.note, q.sales_note, q.created_at, q.submitted_at, q.expires_at, q.order_id,
  (SELECT name FROM users WHERE id = q.created_by) AS created_by_name`;

// The buyer must not see prices that the sales desk has entered but not released.
const RELEASED_PRICE_SQL = `
  CASE WHEN q.status IN ('priced', 'converted', 'expired') THEN l.quoted_price_cents END`;

const PRODUCT_SQL = `(SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = l.sku)`;

function toQuoteLine({ qty, quotedPriceCents = null, product }) {
  const unitPriceCents = quotedPriceCents ?? product.priceCents;
  return { sku: product.sku, qty, quotedPriceCents, unitPriceCents, product };
}

/** Returns `quote` with the lines and totals of `items`, each `{ qty, quotedPriceCents?, product }`. */
function attachLines(quote, items) {
  const lines = items.map(toQuoteLine);
  const { subtotalCents, savingsCents } = totalsOf(lines);
  return { ...quote, lines, subtotalCents, savingsCents };
}

/** The quote with its lines. Until it is priced, the totals use today's catalog prices. */
async function getQuote(db, accountId, quoteId) {
  const quote = await db.one(
    `SELECT ${QUOTE_COLUMNS_SQL},
            (SELECT coalesce(json_agg(
                      json_build_array(l.qty, ${RELEASED_PRICE_SQL}, ${PRODUCT_SQL}) ORDER BY l.position
                    ), '[]')
             FROM quote_lines l WHERE l.quote_id = q.id) AS lines
     FROM quotes q WHERE q.account_id = $1 AND q.id = $2`,
    [accountId, quoteId],
  );
  if (!quote) throw notFound('That quote');
  const items = quote.lines.map(([qty, quotedPriceCents, productColumns]) => ({
    qty,
    quotedPriceCents,
    product: toProductRow(productColumns),
  }));
  return attachLines(quote, items);
}

/** Locks the quote until `tx` ends, then reads it. */
async function lockQuote(tx, accountId, quoteId) {
  await tx.run('SELECT FROM quotes WHERE account_id = $1 AND id = $2 FOR NO KEY UPDATE', [
    accountId,
    quoteId,
  ]);
  return getQuote(tx, accountId, quoteId);
}

/** A page of quote summaries, newest first. `cursor` is the last number of the previous page. */
async function getQuotesPage(db, accountId, { status, cursor }) {
  const rows = await db.all(
    `SELECT ${QUOTE_COLUMNS_SQL}, totals.*,
            (SELECT ${PRODUCT_SQL} FROM quote_lines l WHERE l.quote_id = q.id
             ORDER BY l.position LIMIT 1) AS first_product
     FROM (
       SELECT * FROM quotes
       WHERE account_id = $1 AND number < $2
         AND ($3::text IS NULL OR get_quote_status(status, expires_at) = $3)
       ORDER BY number DESC LIMIT ${PAGE_QUERY_LIMIT}
     ) q
     CROSS JOIN LATERAL (
       SELECT count(*) AS line_count, sum(l.qty::bigint * ${RELEASED_PRICE_SQL}) AS quoted_total_cents
       FROM quote_lines l WHERE l.quote_id = q.id
     ) totals
     ORDER BY q.number DESC`,
    [accountId, getUpperBound(cursor), status],
  );
  const summaries = rows.map((row) => ({
    ...row,
    firstProduct: row.firstProduct && toProductRow(row.firstProduct),
  }));
  return toPage(summaries);
}

/** The account's number of quotes in each status, zero included. */
async function countQuotesByStatus(db, accountId) {
  const rows = await db.all(
    `SELECT get_quote_status(status, expires_at) AS status, count(*) AS quote_count
     FROM quotes WHERE account_id = $1 GROUP BY 1`,
    [accountId],
  );
  const counts = Object.fromEntries(QUOTE_STATUSES.map((status) => [status, 0]));
  for (const { status, quoteCount } of rows) counts[status] = quoteCount;
  return counts;
}

module.exports = { attachLines, getQuote, lockQuote, getQuotesPage, countQuotesByStatus };
