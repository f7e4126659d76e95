/**
 * Returns SQL for one row of `sold_out_ids` and `restocked_ids`. `changesSql` selects one row of
 * `product_id` and `is_in_stock` for each changed product.
 */
function buildStockChangesSql(changesSql) {
  return `
    SELECT json_agg(product_id) FILTER (WHERE NOT is_in_stock) AS sold_out_ids,
           json_agg(product_id) FILTER (WHERE is_in_stock) AS restocked_ids
    FROM (${changesSql}) change`;
}

module.exports = { buildStockChangesSql };
