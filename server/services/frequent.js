// Reads purchase_stats. Call `expirePurchases` first, so that the 12-month window is exact.
const { productRowSql, toProductRow } = require('./product-rows');

const MIN_ORDERS_FOR_REORDER = 3;

const RANKING_SQL = 'order_count DESC, last_ordered_at DESC, sku';
const MEAN_INTERVAL_SQL = '(last_ordered_at - first_ordered_at) / nullif(order_count - 1, 0)';

async function selectTopItems(db, accountId, condition, limit) {
  const rows = await db.all(
    `SELECT sku, order_count AS count, last_ordered_at, last_qty,
            round(extract(epoch FROM ${MEAN_INTERVAL_SQL}) / 86400) AS usual_interval_days,
            (SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = s.sku) AS product
     FROM purchase_stats s WHERE account_id = $1 AND ${condition}
     ORDER BY ${RANKING_SQL} LIMIT $2`,
    [accountId, limit],
  );
  return rows.map((row) => ({ ...row, product: toProductRow(row.product) }));
}

/** The `limit` SKUs on the most orders of the account. */
const getFrequentItems = (db, accountId, limit) => selectTopItems(db, accountId, 'true', limit);

/**
 * The available SKUs whose mean interval between orders has passed since the last one. An interval
 * under one day is a single job split over several orders, so it predicts nothing.
 */
function getItemsDueForReorder(db, accountId, limit) {
  const isDueSql = `
    order_count >= ${MIN_ORDERS_FOR_REORDER}
    AND ${MEAN_INTERVAL_SQL} BETWEEN interval '1 day' AND now() - last_ordered_at
    AND NOT (SELECT discontinued FROM products WHERE sku = s.sku)`;
  return selectTopItems(db, accountId, isDueSql, limit);
}

module.exports = { getFrequentItems, getItemsDueForReorder };
