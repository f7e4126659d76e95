const { notFound } = require('../../utils/app-error');
const { toContainsPattern } = require('../../utils/filtered-page');
const { PAGE_QUERY_LIMIT, getUpperBound, toPage } = require('../../utils/number-paging');
const { productRowSql, thumbnailUrl, toProductRow } = require('../product-rows');

const SUMMARY_COLUMNS = `o.id, o.number, o.account_id, o.user_id, o.status, o.subtotal_cents,
  o.savings_cents, o.delivery_fee_cents, o.total_cents, o.address_id, o.po_number, o.job_name,
  o.delivery_option, o.pay_method, o.payment_ref, o.earliest_delivery, o.est_delivery, o.created_at,
  o.placed_at, (SELECT name FROM users WHERE id = o.user_id) AS buyer_name`;

const LATEST_ATTEMPT_JOIN = `LEFT JOIN LATERAL (
  SELECT json_build_object('status', status, 'failureMessage', failure_message) AS payment,
         json_build_object('brand', card_brand, 'last4', card_last4) AS card
  FROM payment_attempts WHERE order_id = o.id AND o.pay_method = 'card'
  ORDER BY created_at DESC LIMIT 1
) attempt ON true`;

/** Returns the order with each line's current `product`, or undefined. Not scoped to an account. */
async function loadOrder(db, orderId) {
  const order = await db.one(
    `SELECT ${SUMMARY_COLUMNS}, o.address, o.carrier, o.tracking_number, o.cancel_reason,
            o.shipped_at, o.delivered_at, o.cancelled_at, attempt.payment, attempt.card,
            (SELECT company_name FROM accounts WHERE id = o.account_id),
            (SELECT json_build_object('id', a.id, 'number', a.number, 'note', a.decision_note,
                      'approverName', (SELECT name FROM users WHERE id = a.decided_by))
             FROM approvals a WHERE a.id = o.approval_id) AS approval,
            (SELECT json_agg(json_build_object(
                      'sku', l.sku, 'name', l.name, 'uom', l.uom, 'ownPartNo', l.own_part_no,
                      'qty', l.qty, 'backorderedQty', l.backordered_qty, 'quoteId', l.quote_id,
                      'listPriceCents', l.list_price_cents, 'unitPriceCents', l.unit_price_cents,
                      'product',
                      (SELECT ${productRowSql('o.account_id')} FROM products p WHERE p.sku = l.sku)
                    ) ORDER BY l.position)
             FROM order_lines l WHERE l.order_id = o.id) AS lines
     FROM orders o ${LATEST_ATTEMPT_JOIN}
     WHERE o.id = $1`,
    [orderId],
  );
  if (!order) return undefined;
  const lines = order.lines.map((line) => {
    const product = toProductRow(line.product);
    return { ...line, product, ownPartNo: line.ownPartNo ?? product.ownPartNo };
  });
  return { ...order, lines };
}

async function getOrder(db, accountId, orderId) {
  const order = await loadOrder(db, orderId);
  if (order?.accountId !== accountId) throw notFound('That order');
  return order;
}

/**
 * Returns `{ id, number, payment }` of the unpaid order for `approvalId`, or for the buyer's cart if
 * `approvalId` is null. Returns null if there is none.
 */
async function findUnpaidOrder(db, buyerId, approvalId) {
  const order = await db.one(
    `SELECT o.id, o.number, attempt.payment FROM orders o ${LATEST_ATTEMPT_JOIN}
     WHERE o.user_id = $1 AND o.status = 'pending_payment' AND o.approval_id IS NOT DISTINCT FROM $2`,
    [buyerId, approvalId],
  );
  return order ?? null;
}

const PAGE_NUMBERS_SQL = `
  SELECT number FROM orders WHERE account_id = $1 AND number < $2
  ORDER BY number DESC LIMIT ${PAGE_QUERY_LIMIT}`;

const MATCHING_PAGE_NUMBERS_SQL = `
  SELECT order_number FROM order_search_texts
  WHERE account_id = $1 AND order_number < $2
    AND search_text LIKE ALL (ARRAY(SELECT normalize_order_search_text(unnest($3::text[]))))
  ORDER BY order_number DESC LIMIT ${PAGE_QUERY_LIMIT}`;

const buildSummariesSql = (numbersSql) => `
  SELECT ${SUMMARY_COLUMNS},
         (SELECT json_agg(json_build_object(
                   'sku', sku, 'name', name, 'qty', qty, 'backorderedQty', backordered_qty,
                   'unitPriceCents', unit_price_cents) ORDER BY position)
          FROM order_lines WHERE order_id = o.id) AS lines,
         (SELECT (SELECT image_keys[1] FROM products WHERE sku = l.sku)
          FROM order_lines l WHERE l.order_id = o.id ORDER BY l.position LIMIT 1) AS image_key
  FROM orders o WHERE o.number = ANY(ARRAY(${numbersSql})) ORDER BY o.number DESC`;

/** Lists orders, newest first. Every word of `q` must occur in the number, PO, job or a line. */
async function listOrders(db, accountId, { q, cursor }) {
  const values = [accountId, getUpperBound(cursor)];
  if (q) values.push(q.split(/\s+/).map(toContainsPattern));
  const sql = buildSummariesSql(q ? MATCHING_PAGE_NUMBERS_SQL : PAGE_NUMBERS_SQL);
  const rows = await db.all(sql, values);
  return toPage(
    rows.map(({ imageKey, ...order }) => ({ ...order, thumbnailUrl: thumbnailUrl(imageKey) })),
  );
}

module.exports = { loadOrder, getOrder, findUnpaidOrder, listOrders };
