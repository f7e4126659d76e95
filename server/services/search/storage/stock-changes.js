/**
 * Returns SQL for one row of `sold_out_ids` and `restocked_ids`, from the logged changes that meet
 * `conditionSql`. A product's first change counts if `direction` is 'ASC', and its last if 'DESC'.
 */
function buildStockChangesSql(conditionSql, direction) {
  return `
    SELECT json_agg(product_id) FILTER (WHERE NOT is_in_stock) AS sold_out_ids,
           json_agg(product_id) FILTER (WHERE is_in_stock) AS restocked_ids
    FROM (SELECT DISTINCT ON (product_id) product_id, is_in_stock FROM search_stock_changes
          WHERE ${conditionSql} ORDER BY product_id, id ${direction}) change`;
}

/** Returns the snapshot's out-of-stock set with `addedIds` and without `removedIds`. */
function updateOutOfStock({ sets, outOfStock }, { addedIds, removedIds }) {
  const remaining = sets.subtractSet(outOfStock, sets.createSet(removedIds));
  return sets.unionSets([remaining, sets.createSet(addedIds)]);
}

module.exports = { buildStockChangesSql, updateOutOfStock };
