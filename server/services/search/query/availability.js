const { buildStockChangesSql } = require('../storage/stock-changes');

const LATER_CHANGES_SQL = buildStockChangesSql(`
  SELECT DISTINCT ON (product_id) product_id, is_in_stock FROM search_stock_changes
  WHERE transaction_id BETWEEN $1 AND pg_snapshot_xmax(pg_current_snapshot())
  ORDER BY product_id, id`);

/** Large enough to decide between products that differ only in the length of their names. */
const OUT_OF_STOCK_WEIGHT = -45;

/** Returns the products that were out of stock before transaction `transactionId` began. */
async function loadEarlierOutOfStock({ db, sets, outOfStock }, transactionId) {
  const { soldOutIds, restockedIds } = await db.one(LATER_CHANGES_SQL, [transactionId]);
  const unchanged = sets.subtractSet(outOfStock, sets.createSet(soldOutIds));
  return sets.unionSets([unchanged, sets.createSet(restockedIds)]);
}

/**
 * Returns the ranking signal that puts in-stock products first among equals. With the decoded cursor
 * `after`, it uses the stock at the time of the first page, so that orders do not reorder the list.
 */
async function loadAvailabilitySignal(reader, after) {
  const matches = after
    ? await loadEarlierOutOfStock(reader, after.stockTransactionId)
    : reader.outOfStock;
  return { matches, weight: OUT_OF_STOCK_WEIGHT };
}

module.exports = { loadAvailabilitySignal };
