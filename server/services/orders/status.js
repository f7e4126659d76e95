// Status changes after checkout. Each function takes the order number and returns the updated order.
const { ORDER_STATUS_TITLES } = require('@keyway/rules/order-format');
const { conflict, notFound } = require('../../utils/app-error');
const { queueRefund } = require('../payments/refunds');
const { revertPurchase } = require('../purchase-stats');
const { queueOrderStatusMail } = require('./mails');
const { loadOrder } = require('./queries');
const { releaseStock } = require('./reservations');
const { findReusableOrderId, lockOrder } = require('./storage');

const UNPAID_REASON = 'It was not paid within a day.';

const ALLOWED_SOURCE_STATUSES = {
  shipped: ['placed'],
  delivered: ['shipped'],
  cancelled: ['pending_payment', 'placed'],
};

const formatStatus = (status) => ORDER_STATUS_TITLES[status].toLowerCase();

function assertTransition({ number, status }, targetStatus) {
  const allowedStatuses = ALLOWED_SOURCE_STATUSES[targetStatus];
  if (allowedStatuses.includes(status)) return;
  const allowedText = allowedStatuses.map(formatStatus).join(' or ');
  throw conflict(
    'invalid_transition',
    `Order ${number} is ${formatStatus(status)}. Only a ${allowedText} order can be ${formatStatus(targetStatus)}.`,
  );
}

/** Runs `applyChange(tx, order)` under the order's lock, then mails the buyer. */
const changeOrder = (db, orderNumber, applyChange) =>
  db.transaction(async (tx) => {
    const row = await tx.one('SELECT id FROM orders WHERE number = $1', [orderNumber]);
    if (!row) throw notFound(`Order ${orderNumber}`);
    await lockOrder(tx, row.id);
    await applyChange(tx, await loadOrder(tx, row.id));
    const updatedOrder = await loadOrder(tx, row.id);
    await queueOrderStatusMail(tx, updatedOrder);
    return updatedOrder;
  });

/** May be repeated on a shipped order to correct its `carrier` or `trackingNumber`. */
const shipOrder = (db, orderNumber, { carrier, trackingNumber } = {}) =>
  changeOrder(db, orderNumber, async (tx, order) => {
    const isCarrierChanged = carrier && carrier !== order.carrier;
    const isTrackingChanged = trackingNumber && trackingNumber !== order.trackingNumber;
    const isCorrection = order.status === 'shipped' && (isCarrierChanged || isTrackingChanged);
    if (!isCorrection) assertTransition(order, 'shipped');
    await tx.run(
      `UPDATE orders SET status = 'shipped', shipped_at = coalesce(shipped_at, now()),
                         carrier = coalesce($2, carrier), tracking_number = coalesce($3, tracking_number)
       WHERE id = $1`,
      [order.id, carrier, trackingNumber],
    );
  });

const deliverOrder = (db, orderNumber) =>
  changeOrder(db, orderNumber, async (tx, order) => {
    assertTransition(order, 'delivered');
    await tx.run("UPDATE orders SET status = 'delivered', delivered_at = now() WHERE id = $1", [
      order.id,
    ]);
  });

/** Cancels `order`, a result of `loadOrder`, without mailing. The caller holds its lock. */
async function cancelLockedOrder(tx, order, reason) {
  assertTransition(order, 'cancelled');
  if (order.payment?.status === 'open') {
    throw conflict(
      'payment_pending',
      `Order ${order.number} cannot be canceled until the gateway reports its charge.`,
    );
  }
  await tx.run(
    "UPDATE orders SET status = 'cancelled', cancelled_at = now(), cancel_reason = $2 WHERE id = $1",
    [order.id, reason],
  );
  // An unpaid order released its reservation when its last attempt failed.
  if (order.status === 'pending_payment') return;
  await releaseStock(tx, order.lines);
  await revertPurchase(tx, order.id);
  await queueRefund(tx, order.id);
}

/** Returns the stock of a placed order and refunds its card. */
const cancelOrder = (db, orderNumber, { reason } = {}) =>
  changeOrder(db, orderNumber, (tx, order) => cancelLockedOrder(tx, order, reason));

/** Cancels the order that `findReusableOrderId` finds, if any. The caller holds the cart lock. */
async function discardUnpaidOrder(tx, buyerId, approvalId, reason) {
  const orderId = await findReusableOrderId(tx, buyerId, approvalId);
  if (orderId) await cancelLockedOrder(tx, await loadOrder(tx, orderId), reason);
}

const EXPIRED_UNPAID_ORDERS_SQL = `
  SELECT id FROM orders o
  WHERE status = 'pending_payment' AND created_at < now() - interval '1 day'
    AND NOT EXISTS (SELECT FROM payment_attempts WHERE order_id = o.id AND status = 'open')`;

async function cancelIfStillUnpaid(tx, orderId) {
  await lockOrder(tx, orderId);
  const isExpired = await tx.one(`${EXPIRED_UNPAID_ORDERS_SQL} AND id = $1`, [orderId]);
  if (!isExpired) return;
  await cancelLockedOrder(tx, await loadOrder(tx, orderId), UNPAID_REASON);
  await queueOrderStatusMail(tx, await loadOrder(tx, orderId));
}

/** Cancels the orders whose last payment attempt failed more than a day ago. */
async function cancelExpiredUnpaidOrders(db) {
  for (const { id } of await db.all(EXPIRED_UNPAID_ORDERS_SQL)) {
    await db.transaction((tx) => cancelIfStillUnpaid(tx, id));
  }
}

module.exports = {
  shipOrder,
  deliverOrder,
  cancelOrder,
  discardUnpaidOrder,
  cancelExpiredUnpaidOrders,
};
