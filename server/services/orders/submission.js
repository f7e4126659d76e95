// A card order takes three steps: commit the order, its reservation and an open payment attempt
// (`submitOrder`); call the gateway with no lock held; settle the attempt (both in `completeOrder`).
const { AppError } = require('../../utils/app-error');
const { chargeAttempt, openAttempt, waitForSettlement } = require('../payments/attempts');
const { markOrderPlaced } = require('./placement');
const { loadOrder } = require('./queries');
const { createReservation } = require('./reservations');
const { createPaymentPendingError, saveUnpaidOrder } = require('./storage');

/**
 * Stores `draft` and reserves its stock. `origin` is `{ reusableOrderId, approvalId }`. Returns
 * `{ orderId, attempt }` if a card must be charged, else `{ orderId, placedOrder }`.
 */
async function submitOrder(tx, settings, draft, origin) {
  const order = { ...draft, ...(await saveUnpaidOrder(tx, draft, origin)) };
  await createReservation(tx, order.id, order.lines);
  if (order.card && order.totalCents > 0) {
    return { orderId: order.id, attempt: await openAttempt(tx, settings, order) };
  }
  return { orderId: order.id, placedOrder: await markOrderPlaced(tx, settings, order, null) };
}

/**
 * Takes the committed result of `submitOrder`, or only `{ orderId }` for a repeated request, which
 * waits for the first one. Returns the placed order. Throws a 402 if the payment failed, and a 409
 * if its outcome is still unknown.
 */
async function completeOrder(dependencies, { orderId, attempt, placedOrder }) {
  if (placedOrder) return placedOrder;
  if (attempt) await chargeAttempt(dependencies, attempt);
  else await waitForSettlement(dependencies, orderId);

  const order = await loadOrder(dependencies.db, orderId);
  if (order.placedAt) return order;
  if (order.payment.status === 'open') throw createPaymentPendingError(orderId);
  const code = order.payment.status === 'declined' ? 'card_declined' : 'payment_failed';
  throw new AppError(402, code, order.payment.failureMessage, { orderId, order });
}

module.exports = { submitOrder, completeOrder };
