const { invalid, notFound } = require('../../utils/app-error');

// The total of user `u` for the calendar month in time zone $2. An order with an open payment
// attempt counts, because its charge may have succeeded.
const MONTH_SPENT_SQL = `
  (SELECT coalesce(sum(total_cents), 0) FROM orders
   WHERE user_id = u.id AND placed_at >= date_trunc('month', now(), $2) AND status <> 'cancelled')
  + (SELECT coalesce(sum(total_cents), 0) FROM orders o
     WHERE user_id = u.id AND status = 'pending_payment'
       AND EXISTS (SELECT FROM payment_attempts WHERE order_id = o.id AND status = 'open'))`;

const LIMIT_COLUMNS = `l.order_limit_cents, l.monthly_limit_cents,
  ${MONTH_SPENT_SQL} AS month_spent_cents`;

/**
 * Returns `{ orderLimitCents, monthlyLimitCents, monthSpentCents }`, or null if no limit applies.
 * Under the user's cart lock, no concurrent order can change `monthSpentCents`.
 */
async function getSpendingLimits(db, settings, userId) {
  const limits = await db.one(
    `SELECT ${LIMIT_COLUMNS} FROM spending_limits l JOIN users u ON u.id = l.user_id
     WHERE l.user_id = $1 AND u.role = 'buyer'
       AND (l.order_limit_cents IS NOT NULL OR l.monthly_limit_cents IS NOT NULL)`,
    [userId, settings.warehouseTimeZone],
  );
  return limits ?? null;
}

/** Lists every buyer of the account with their limits and their total for this month. */
const listSpendingLimits = (db, settings, accountId) =>
  db.all(
    `SELECT u.id AS user_id, u.name, u.email, ${LIMIT_COLUMNS}
     FROM users u LEFT JOIN spending_limits l ON l.user_id = u.id
     WHERE u.account_id = $1 AND u.role = 'buyer' AND u.removed_at IS NULL
     ORDER BY lower(u.name), u.id`,
    [accountId, settings.warehouseTimeZone],
  );

async function setSpendingLimits(db, accountId, userId, { orderLimitCents, monthlyLimitCents }) {
  const member = await db.one(
    'SELECT role FROM users WHERE id = $1 AND account_id = $2 AND removed_at IS NULL',
    [userId, accountId],
  );
  if (!member) throw notFound('That member');
  if (member.role !== 'buyer') throw invalid('userId', 'Admins have no spending limits.');
  return db.one(
    `INSERT INTO spending_limits (user_id, order_limit_cents, monthly_limit_cents) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET order_limit_cents = $2, monthly_limit_cents = $3
     RETURNING user_id, order_limit_cents, monthly_limit_cents`,
    [userId, orderLimitCents, monthlyLimitCents],
  );
}

module.exports = { getSpendingLimits, listSpendingLimits, setSpendingLimits };
