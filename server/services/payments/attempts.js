const { setTimeout: sleep } = require('node:timers/promises');
const { cancelJob, queueJob } = require('../job-queue');
const { queuePaymentFailedMail } = require('../orders/mails');
const { markOrderPlaced } = require('../orders/placement');
const { loadOrder } = require('../orders/queries');
const { releaseReservation } = require('../orders/reservations');
const { lockOrder } = require('../orders/storage');

const SETTLEMENT_DELAY_MS = 500;
const POLL_INTERVAL_MS = 100;

/**
 * Opens a payment attempt for `order` and returns what `chargeAttempt` takes. The settlement job is
 * queued in the same transaction, so the attempt is settled even if this process is killed.
 */
async function openAttempt(tx, settings, { id: orderId, number, totalCents, card }) {
  const { id, createdAt } = await tx.one(
    `INSERT INTO payment_attempts (order_id, amount_cents, card_brand, card_last4)
     VALUES ($1, $2, $3, $4) RETURNING id, created_at`,
    [orderId, totalCents, card.brand, card.last4],
  );
  const runAt = new Date(createdAt.getTime() + settings.cardGatewayTimeoutMs + SETTLEMENT_DELAY_MS);
  await queueJob(tx, 'settle-payments', { attemptId: id }, { runAt, key: id });
  const request = { token: card.gatewayToken, amountCents: totalCents, reference: String(number) };
  return { id, orderId, request };
}

function getFailureMessage({ status, message }) {
  if (status === 'succeeded') return null;
  if (status === 'voided') return 'We could not reach the card processor. Nothing was charged.';
  return ['The card was declined.', message].filter(Boolean).join(' ');
}

/** Applies `charge` to `attempt`. Returns the updated order, or null if nothing changed. */
async function settleAttempt(tx, settings, attempt, charge) {
  if (charge.status === 'pending') return null;
  await lockOrder(tx, attempt.orderId);
  const rowCount = await tx.run(
    `UPDATE payment_attempts SET status = $2, charge_id = $3, failure_message = $4
     WHERE id = $1 AND status = 'open'`,
    [attempt.id, charge.status, charge.id, getFailureMessage(charge)],
  );
  if (rowCount === 0) return null;

  const order = await loadOrder(tx, attempt.orderId);
  if (charge.status === 'succeeded') return markOrderPlaced(tx, settings, order, charge.id);
  await releaseReservation(tx, order.lines);
  return order;
}

/** Charges the card and settles `attempt`. If the outcome is unknown, the attempt stays open. */
async function chargeAttempt({ db, settings, gateway, log }, attempt) {
  let charge;
  try {
    charge = await gateway.createCharge(attempt.id, attempt.request);
  } catch (error) {
    log.error(`Payment attempt ${attempt.id} has an unknown outcome: ${error.message}`);
    return;
  }
  await db.transaction(async (tx) => {
    const order = await settleAttempt(tx, settings, attempt, charge);
    if (order) await cancelJob(tx, attempt.id);
  });
}

/** Waits while another request, possibly in another process, is charging order `orderId`. */
async function waitForSettlement({ db, settings }, orderId) {
  const findAttemptInFlight = () =>
    db.one(
      `SELECT id FROM payment_attempts WHERE order_id = $1 AND status = 'open'
         AND created_at > now() - $2 * interval '1 millisecond'`,
      [orderId, settings.cardGatewayTimeoutMs],
    );
  while (await findAttemptInFlight()) await sleep(POLL_INTERVAL_MS);
}

/** Settles an `attempt` whose charge request timed out, by looking the charge up at the gateway. */
async function reconcileAttempt({ db, settings, gateway }, attempt) {
  const charge = await gateway.lookUpCharge(attempt.id);
  await db.transaction(async (tx) => {
    const order = await settleAttempt(tx, settings, attempt, charge);
    if (order?.status === 'pending_payment') await queuePaymentFailedMail(tx, order);
  });
}

/**
 * Lists the attempts that are open past the gateway timeout or due a refund. If `attemptId` is set,
 * lists only that attempt, regardless of its age.
 */
function listUnsettledAttempts({ db, settings }, attemptId) {
  const selectSql = `SELECT id, order_id, status, charge_id, amount_cents FROM payment_attempts
    WHERE status IN ('open', 'refund_due')`;
  if (attemptId) return db.all(`${selectSql} AND id = $1`, [attemptId]);
  // Random order keeps an attempt that always times out from starving the others.
  return db.all(
    `${selectSql} AND created_at <= now() - $1 * interval '1 millisecond' ORDER BY random()`,
    [settings.cardGatewayTimeoutMs],
  );
}

module.exports = {
  openAttempt,
  chargeAttempt,
  waitForSettlement,
  reconcileAttempt,
  listUnsettledAttempts,
};
