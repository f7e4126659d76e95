// Maintains purchase_stats: for each account and SKU, the orders of the last 12 months.
// Its rows are locked in SKU order, after every other lock of the transaction.

const WINDOW_START_SQL = "now() - interval '12 months'";

/** SQL that inserts into `purchases` the counted orders `o` that match `condition`. */
const buildPurchasesInsertSql = (condition) => `
  INSERT INTO purchases (account_id, sku, order_id, qty, ordered_at)
  SELECT o.account_id, l.sku, o.id, sum(l.qty), o.placed_at
  FROM orders o JOIN order_lines l ON l.order_id = o.id
  WHERE ${condition}
    AND o.status IN ('placed', 'shipped', 'delivered') AND o.placed_at > ${WINDOW_START_SQL}
  GROUP BY o.id, l.sku`;

/** SQL that inserts into `purchase_stats` the aggregates of the purchases that match `condition`. */
const buildStatsInsertSql = (condition) => `
  INSERT INTO purchase_stats
  SELECT account_id, sku, count(*), min(ordered_at), max(ordered_at),
         (array_agg(qty ORDER BY ordered_at DESC))[1]
  FROM purchases WHERE ${condition}
  GROUP BY account_id, sku`;

/** Counts order `orderId`, which must already have its lines, status and `placed_at`. Idempotent. */
async function recordPurchase(tx, orderId) {
  await tx.run(
    `WITH added AS (${buildPurchasesInsertSql('o.id = $1')} ON CONFLICT DO NOTHING RETURNING *)
     INSERT INTO purchase_stats AS s
     SELECT account_id, sku, 1, ordered_at, ordered_at, qty FROM added ORDER BY sku
     ON CONFLICT (account_id, sku) DO UPDATE SET
       order_count = s.order_count + 1,
       first_ordered_at = least(s.first_ordered_at, excluded.first_ordered_at),
       last_ordered_at = greatest(s.last_ordered_at, excluded.last_ordered_at),
       last_qty = CASE WHEN excluded.last_ordered_at >= s.last_ordered_at
                       THEN excluded.last_qty ELSE s.last_qty END`,
    [orderId],
  );
}

/** For `skus`, deletes the expired purchases and those of `orderId` (nullable), then recounts. */
async function removePurchases(tx, { accountId, skus, orderId }) {
  const scope = 'account_id = $1 AND sku = ANY($2)';
  const values = [accountId, skus];
  await tx.run(`SELECT FROM purchase_stats WHERE ${scope} ORDER BY sku FOR UPDATE`, values);
  await tx.run(
    `DELETE FROM purchases WHERE ${scope} AND (order_id = $3 OR ordered_at <= ${WINDOW_START_SQL})`,
    [...values, orderId],
  );
  await tx.run(
    `${buildStatsInsertSql(scope)}
     ON CONFLICT (account_id, sku) DO UPDATE SET
       order_count = excluded.order_count, first_ordered_at = excluded.first_ordered_at,
       last_ordered_at = excluded.last_ordered_at, last_qty = excluded.last_qty`,
    values,
  );
  await tx.run(
    `DELETE FROM purchase_stats s WHERE ${scope}
       AND NOT EXISTS (SELECT FROM purchases WHERE account_id = $1 AND sku = s.sku)`,
    values,
  );
}

/** Stops counting order `orderId`. Does nothing if the order is not counted. */
async function revertPurchase(tx, orderId) {
  const counted = await tx.one(
    `SELECT account_id, array_agg(sku) AS skus FROM purchases
     WHERE account_id = (SELECT account_id FROM orders WHERE id = $1)
       AND sku = ANY(ARRAY(SELECT sku FROM order_lines WHERE order_id = $1)) AND order_id = $1
     GROUP BY account_id`,
    [orderId],
  );
  if (counted) await removePurchases(tx, { ...counted, orderId });
}

/** Removes the purchases that have left the window. Called before each read, so counts are exact. */
async function expirePurchases(db, accountId) {
  const { skus } = await db.one(
    `SELECT array_agg(DISTINCT sku) AS skus FROM purchases
     WHERE account_id = $1 AND ordered_at <= ${WINDOW_START_SQL}`,
    [accountId],
  );
  if (skus) await db.transaction((tx) => removePurchases(tx, { accountId, skus, orderId: null }));
}

/** Recomputes the statistics of `accountId`, or of every account if it is null, from the orders. */
function rebuildPurchaseStats(db, accountId = null) {
  const scope = '($1::uuid IS NULL OR account_id = $1)';
  return db.transaction(async (tx) => {
    await tx.run('LOCK TABLE purchase_stats, purchases IN EXCLUSIVE MODE');
    await tx.run(`DELETE FROM purchase_stats WHERE ${scope}`, [accountId]);
    await tx.run(`DELETE FROM purchases WHERE ${scope}`, [accountId]);
    await tx.run(buildPurchasesInsertSql(scope), [accountId]);
    await tx.run(buildStatsInsertSql(scope), [accountId]);
  });
}

module.exports = { recordPurchase, revertPurchase, expirePurchases, rebuildPurchaseStats };
