const { getDeliveryEstimate } = require('../delivery-dates');
const { recordPurchase } = require('../purchase-stats');
const { removeSubmittedLines } = require('./cart-removal');
const { queueOrderStatusMail } = require('./mails');
const { loadOrder } = require('./queries');

/**
 * Moves a pending_payment order, whose stock is reserved, to placed. `paymentRef` is the gateway's
 * charge id, or null on terms. The caller holds the buyer's cart lock.
 */
async function markOrderPlaced(tx, settings, { id, lines, deliveryOption }, paymentRef) {
  const hasStockedUnits = lines.some((line) => line.backorderedQty < line.qty);
  const estimate = hasStockedUnits ? getDeliveryEstimate(settings, deliveryOption) : {};
  await tx.run(
    `UPDATE orders SET status = 'placed', placed_at = now(), payment_ref = $2,
                       earliest_delivery = $3, est_delivery = $4
     WHERE id = $1`,
    [id, paymentRef, estimate.earliest, estimate.latest],
  );

  const order = await loadOrder(tx, id);
  if (order.approval) {
    await tx.run("UPDATE approvals SET status = 'approved', decided_at = now() WHERE id = $1", [
      order.approval.id,
    ]);
  } else {
    await removeSubmittedLines(tx, { id: order.userId, accountId: order.accountId }, lines);
  }
  await recordPurchase(tx, id);
  await queueOrderStatusMail(tx, order);
  return order;
}

module.exports = { markOrderPlaced };
