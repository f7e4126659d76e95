const { listUnsettledAttempts, reconcileAttempt } = require('../services/payments/attempts');
const { refundAttempt } = require('../services/payments/refunds');

/**
 * Settles charges with an unknown outcome and sends due refunds. A queued run handles `attemptId`
 * and throws on failure, so the queue retries it within seconds. The scheduled run handles every
 * attempt, which limits the delay after a long outage to one minute.
 */
async function settlePayments(dependencies, { attemptId } = {}) {
  if (!dependencies.gateway) return;
  for (const attempt of await listUnsettledAttempts(dependencies, attemptId)) {
    try {
      if (attempt.status === 'open') await reconcileAttempt(dependencies, attempt);
      else await refundAttempt(dependencies, attempt);
    } catch (error) {
      if (attemptId) throw error;
      dependencies.log.error(`Payment attempt ${attempt.id} is still unsettled: ${error.message}`);
      // An unresponsive gateway would block this worker for one timeout per remaining attempt.
      if (error.name === 'TimeoutError') return;
    }
  }
}

module.exports = { run: settlePayments, cron: '* * * * *' };
