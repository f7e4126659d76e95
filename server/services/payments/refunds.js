const { queueJob } = require('../job-queue');

/** Marks the charge of order `orderId`, if it has one, as due a refund by the settlement job. */
async function queueRefund(tx, orderId) {
  const attempt = await tx.one(
    `UPDATE payment_attempts SET status = 'refund_due'
     WHERE order_id = $1 AND status = 'succeeded' RETURNING id`,
    [orderId],
  );
  if (attempt) await queueJob(tx, 'settle-payments', { attemptId: attempt.id });
}

async function refundAttempt({ db, gateway }, { id, chargeId, amountCents }) {
  const refund = await gateway.refundCharge(`refund-${id}`, { chargeId, amountCents });
  await db.run("UPDATE payment_attempts SET status = 'refunded', refund_id = $2 WHERE id = $1", [
    id,
    refund.id,
  ]);
}

module.exports = { queueRefund, refundAttempt };
