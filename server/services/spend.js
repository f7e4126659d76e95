const { toTimestampRange } = require('./period');

// One statement, so that every breakdown comes from the same snapshot and sums to the same total.
const SPEND_SQL = `
  WITH period_orders AS MATERIALIZED (
    SELECT number, user_id, job_name, total_cents, savings_cents,
           date_trunc('month', placed_at AT TIME ZONE $4) AS month
    FROM orders
    WHERE account_id = $1 AND placed_at >= $2 AND placed_at < $3
      AND status IN ('placed', 'shipped', 'delivered')
  )
  SELECT 'month' AS dimension, to_char(month, 'YYYY-MM') AS name, count(*) AS order_count,
         sum(total_cents) AS total_cents, sum(savings_cents) AS savings_cents
  FROM period_orders GROUP BY month
  UNION ALL
  SELECT 'job', job_name, count(*), sum(total_cents), sum(savings_cents)
  FROM period_orders GROUP BY job_name
  UNION ALL
  SELECT 'buyer', (SELECT name FROM users WHERE id = user_id), count(*), sum(total_cents), sum(savings_cents)
  FROM period_orders GROUP BY user_id
  UNION ALL
  SELECT 'category', department, NULL, sum(total_cents), sum(savings_cents)
  FROM order_department_totals
  WHERE account_id = $1
    AND order_number BETWEEN (SELECT min(number) FROM period_orders) AND (SELECT max(number) FROM period_orders)
    -- IS TRUE forces a hash lookup. A join planned for an average account is quadratic for a large one.
    AND (order_number IN (SELECT number FROM period_orders)) IS TRUE
  GROUP BY department
  ORDER BY total_cents DESC, name`;

function sumField(rows, fieldName) {
  return rows.reduce((sum, row) => sum + row[fieldName], 0);
}

/**
 * Returns the account's spend in `period` by month, job, buyer and category. Pending and cancelled
 * orders are excluded. `byCategory` sums to `totalCents` minus `deliveryFeeCents`.
 */
async function getSpendReport({ db, settings }, accountId, period) {
  const timeZone = settings.warehouseTimeZone;
  const rows = await db.all(SPEND_SQL, [
    accountId,
    ...toTimestampRange(period, timeZone),
    timeZone,
  ]);

  const groups = { month: [], job: [], buyer: [], category: [] };
  for (const { dimension, ...row } of rows) groups[dimension].push(row);

  const totalCents = sumField(groups.month, 'totalCents');
  return {
    orderCount: sumField(groups.month, 'orderCount'),
    totalCents,
    savingsCents: sumField(groups.month, 'savingsCents'),
    deliveryFeeCents: totalCents - sumField(groups.category, 'totalCents'),
    byMonth: groups.month.sort((first, second) => first.name.localeCompare(second.name)),
    byJob: groups.job,
    byBuyer: groups.buyer,
    byCategory: groups.category,
  };
}

module.exports = { getSpendReport };
