const { conflict } = require('../../utils/app-error');

const createPaymentPendingError = (orderId) =>
  conflict(
    'payment_pending',
    'We are still confirming the card payment for this order. It will not be charged twice.',
    { orderId },
  );

/**
 * Returns the id of the unpaid order for `approvalId`, or for the buyer's cart if `approvalId` is
 * null. Returns null if there is none, and throws a 409 while its payment attempt is open.
 */
async function findReusableOrderId(tx, buyerId, approvalId) {
  const order = await tx.one(
    `SELECT id, EXISTS (SELECT FROM payment_attempts WHERE order_id = o.id AND status = 'open')
              AS has_open_attempt
     FROM orders o
     WHERE user_id = $1 AND status = 'pending_payment' AND approval_id IS NOT DISTINCT FROM $2`,
    [buyerId, approvalId],
  );
  if (order?.hasOpenAttempt) throw createPaymentPendingError(order.id);
  return order?.id ?? null;
}

function insertOrderLines(tx, orderId, lines) {
  const rows = lines.map(({ product, ...line }, index) => ({
    position: index + 1,
    sku: line.sku,
    name: product.name,
    uom: product.uom,
    own_part_no: product.ownPartNo,
    category_id: product.categoryId,
    qty: line.qty,
    backordered_qty: line.backorderedQty,
    list_price_cents: product.listPrice,
    unit_price_cents: line.unitPriceCents,
    quote_id: line.quoteId,
  }));
  return tx.run(
    `INSERT INTO order_lines (order_id, position, sku, name, uom, own_part_no, department, qty,
                              backordered_qty, list_price_cents, unit_price_cents, quote_id)
     SELECT $1, position, sku, name, uom, own_part_no,
            (SELECT path[1] FROM categories WHERE id = category_id), qty,
            backordered_qty, list_price_cents, unit_price_cents, quote_id
     FROM json_to_recordset($2) AS (
       position int, sku text, name text, uom text, own_part_no text, category_id int, qty int,
       backordered_qty int, list_price_cents int, unit_price_cents int, quote_id uuid)`,
    [orderId, JSON.stringify(rows)],
  );
}

/**
 * Stores `draft` as a pending_payment order and returns its `{ id, number }`. If `reusableOrderId`
 * is set, that order is overwritten and keeps its number.
 */
async function saveUnpaidOrder(tx, draft, { reusableOrderId, approvalId }) {
  const columns = `subtotal_cents, savings_cents, delivery_fee_cents, total_cents, address_id,
    address, po_number, job_name, delivery_option, pay_method`;
  const values = [
    draft.subtotalCents,
    draft.savingsCents,
    draft.deliveryFeeCents,
    draft.totalCents,
    draft.address.id,
    draft.address,
    draft.poNumber,
    draft.jobName,
    draft.deliveryOption,
    draft.payMethod,
  ];

  let order;
  if (reusableOrderId) {
    await tx.run('DELETE FROM order_lines WHERE order_id = $1', [reusableOrderId]);
    order = await tx.one(
      `UPDATE orders SET (${columns}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10), created_at = now()
       WHERE id = $11 RETURNING id, number`,
      [...values, reusableOrderId],
    );
  } else {
    order = await tx.one(
      `INSERT INTO orders (${columns}, account_id, user_id, approval_id, status)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, 'pending_payment')
       RETURNING id, number`,
      [...values, draft.buyer.accountId, draft.buyer.id, approvalId],
    );
  }
  await insertOrderLines(tx, order.id, draft.lines);
  return order;
}

/** Locks the cart of the order's buyer. That lock serializes every change to the buyer's orders. */
const lockOrder = (tx, orderId) =>
  tx.run(
    'SELECT FROM carts WHERE user_id = (SELECT user_id FROM orders WHERE id = $1) FOR NO KEY UPDATE',
    [orderId],
  );

module.exports = { createPaymentPendingError, findReusableOrderId, saveUnpaidOrder, lockOrder };
