// Reads the products to index as JSON text, in the form that `analyzeBatch` takes.
const IDS_PER_BATCH = 2048;

const CHANGED_PRODUCTS_SQL = `
  WITH stale AS (
    DELETE FROM search_stale_products WHERE product_id = ANY (ARRAY(
      SELECT product_id FROM search_stale_products WHERE product_id BETWEEN $1 AND $2
      ORDER BY product_id LIMIT ${IDS_PER_BATCH}))
    RETURNING product_id, old_document
  )
  SELECT max(p.id) AS last_id,
         json_agg(json_build_array(
           p.id, p.list_price_cents, p.featured_discount_pct,
           CASE WHEN stale.old_document IS NOT NULL THEN build_search_document(p) END,
           stale.old_document, false) ORDER BY p.id)::text AS rows_json
  FROM stale JOIN products p ON p.id = stale.product_id`;

const NEW_PRODUCTS_SQL = `
  SELECT json_agg(json_build_array(
           p.id, p.list_price_cents, p.featured_discount_pct, build_search_document(p), NULL,
           p.id NOT IN (SELECT product_id FROM stock WHERE product_id BETWEEN $1 AND $2 AND qty > 0)
         ) ORDER BY p.id)::text AS rows_json
  FROM products p WHERE p.id BETWEEN $1 AND $2`;

async function* readChangedProducts(tx, firstId, lastId) {
  let batch = await tx.one(CHANGED_PRODUCTS_SQL, [firstId, lastId]);
  while (batch.rowsJson) {
    yield batch.rowsJson;
    batch = await tx.one(CHANGED_PRODUCTS_SQL, [batch.lastId + 1, lastId]);
  }
}

async function* readNewProducts(tx, firstId, lastId) {
  for (let startId = firstId; startId <= lastId; startId += IDS_PER_BATCH) {
    const endId = Math.min(startId + IDS_PER_BATCH - 1, lastId);
    const { rowsJson } = await tx.one(NEW_PRODUCTS_SQL, [startId, endId]);
    if (rowsJson) yield rowsJson;
  }
}

/** Yields batches of the changed and new products from `firstId` to `lastId`, in order of id. */
async function* readProductBatches(tx, firstId, lastId, lastIndexedId) {
  yield* readChangedProducts(tx, firstId, Math.min(lastId, lastIndexedId));
  yield* readNewProducts(tx, Math.max(firstId, lastIndexedId + 1), lastId);
}

module.exports = { readProductBatches };
