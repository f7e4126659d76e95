/** Large enough to decide between products that differ only in the length of their names. */
const OUT_OF_STOCK_WEIGHT = -45;

/** Returns the products that were out of stock before transaction `transactionId` began. */
async function loadEarlierOutOfStock(reader, transactionId) {
  const { soldOutIds, restockedIds } = await reader.db.one(
    `SELECT json_agg(product_id) FILTER (WHERE NOT is_in_stock) AS sold_out_ids,
            json_agg(product_id) FILTER (WHERE is_in_stock) AS restocked_ids
     FROM (SELECT DISTINCT ON (product_id) product_id, is_in_stock FROM search_stock_changes
           WHERE transaction_id BETWEEN $1 AND pg_snapshot_xmax(pg_current_snapshot())
           ORDER BY product_id, id) first_change`,
    [transactionId],
  );
  const unchanged = reader.subtractBitmap(
    reader.snapshot.outOfStock,
    reader.createBitmap(soldOutIds),
  );
  return reader.unionBitmaps([unchanged, reader.createBitmap(restockedIds)]);
}

/**
 * Returns the ranking signal that puts in-stock products first among equals. With the decoded cursor
 * `after`, it uses the stock at the time of the first page, so that orders do not reorder the list.
 */
async function loadAvailabilitySignal(reader, after) {
  const matches = after
    ? await loadEarlierOutOfStock(reader, after.stockTransactionId)
    : reader.snapshot.outOfStock;
  return { matches, weight: OUT_OF_STOCK_WEIGHT };
}

module.exports = { loadAvailabilitySignal };
