const { roaringLibraryInitialize } = require('roaring-wasm');
const { SegmentWriter } = require('./indexing/segment-writer');
const { loadBrands } = require('./storage/brands');
const { loadCategories } = require('./storage/categories');
const { INDEX_FORMAT_VERSION, SEGMENT_SIZE, getSegment } = require('./storage/format');

const IDS_PER_BATCH = 2048;

const CHANGED_PRODUCTS_SQL = `
  WITH stale AS (
    DELETE FROM search_stale_products WHERE product_id = ANY (ARRAY(
      SELECT product_id FROM search_stale_products WHERE product_id BETWEEN $1 AND $2
      ORDER BY product_id LIMIT ${IDS_PER_BATCH}))
    RETURNING product_id, old_document
  )
  SELECT p.id, p.list_price_cents, p.featured_discount_pct, stale.old_document,
         CASE WHEN stale.old_document IS NOT NULL THEN build_search_document(p) END AS document
  FROM stale JOIN products p ON p.id = stale.product_id ORDER BY p.id`;

const NEW_PRODUCTS_SQL = `
  SELECT p.id, p.list_price_cents, p.featured_discount_pct, build_search_document(p) AS document,
         p.id NOT IN (SELECT product_id FROM stock WHERE product_id BETWEEN $1 AND $2 AND qty > 0)
           AS is_out_of_stock
  FROM products p WHERE p.id BETWEEN $1 AND $2 ORDER BY p.id`;

async function* readChangedProducts(tx, firstId, lastId) {
  let rows = await tx.all(CHANGED_PRODUCTS_SQL, [firstId, lastId]);
  while (rows.length > 0) {
    yield rows;
    rows = await tx.all(CHANGED_PRODUCTS_SQL, [rows.at(-1).id + 1, lastId]);
  }
}

/** Reads one batch ahead, so that PostgreSQL works while the consumer does. */
async function* readNewProducts(tx, firstId, lastId) {
  function requestBatch(startId) {
    if (startId > lastId) return null;
    const request = tx.all(NEW_PRODUCTS_SQL, [
      startId,
      Math.min(startId + IDS_PER_BATCH - 1, lastId),
    ]);
    // If the consumer fails first, this request is never awaited.
    request.catch(() => {});
    return request;
  }

  let request = requestBatch(firstId);
  for (let startId = firstId + IDS_PER_BATCH; request; startId += IDS_PER_BATCH) {
    const rows = await request;
    request = requestBatch(startId);
    yield rows;
  }
}

/** Yields batches of the products to index between `firstId` and `lastId`, in order of id. */
async function* readProductBatches(tx, firstId, lastId, lastIndexedId) {
  yield* readChangedProducts(tx, firstId, Math.min(lastId, lastIndexedId));
  yield* readNewProducts(tx, Math.max(firstId, lastIndexedId + 1), lastId);
}

/** Moves the logged stock changes of the products from `firstId` to `lastId` into the index. */
async function compactStockChanges(tx, writer, firstId, lastId) {
  const { changes } = await tx.one(
    `WITH logged AS (DELETE FROM search_stock_changes WHERE product_id BETWEEN $1 AND $2 RETURNING *),
     latest AS (SELECT DISTINCT ON (product_id) * FROM logged ORDER BY product_id, id DESC)
     SELECT coalesce(json_agg(json_build_array(product_id, is_in_stock)), '[]') AS changes
     FROM latest`,
    [firstId, lastId],
  );
  for (const [productId, isInStock] of changes) writer.setAvailability(productId, isInStock);
}

async function clearIndex(tx) {
  // DELETE, unlike TRUNCATE, does not block concurrent searches.
  await tx.run(`
    DELETE FROM search_postings;
    DELETE FROM search_columns;
    DELETE FROM search_vocabulary;
    DELETE FROM search_repair_models;
    DELETE FROM search_brands;
    UPDATE search_state SET last_indexed_id = 0`);
}

/**
 * Brings the search index up to date with the products table, inside transaction `tx`. The caller
 * then increases catalog_state.version, which makes every server process load the result.
 * `onProgress` receives the number of products indexed so far, which is also the return value.
 */
async function updateSearchIndex(tx, { onProgress, rebuild = false } = {}) {
  await roaringLibraryInitialize();
  await tx.run("SELECT pg_advisory_xact_lock(hashtext('keyway catalog import'))");
  const { formatVersion } = await tx.one('SELECT format_version FROM search_state');
  if (rebuild || formatVersion !== INDEX_FORMAT_VERSION) await clearIndex(tx);

  const { lastIndexedId, maxId } = await tx.one(
    'SELECT last_indexed_id, (SELECT coalesce(max(id), 0) FROM products) AS max_id FROM search_state',
  );
  // Products above `lastIndexedId` are read in their current state, so their history is obsolete.
  await tx.run('DELETE FROM search_stale_products WHERE product_id > $1', [lastIndexedId]);
  await tx.run('DELETE FROM search_stock_changes WHERE product_id > $1', [lastIndexedId]);

  const lookups = { categories: await loadCategories(tx), brands: await loadBrands(tx) };
  let indexedCount = 0;
  for (let segment = 0; segment <= getSegment(maxId); segment += 1) {
    const firstId = segment * SEGMENT_SIZE;
    const lastId = Math.min(firstId + SEGMENT_SIZE - 1, maxId);
    const writer = new SegmentWriter(tx, segment, lookups);
    await compactStockChanges(tx, writer, firstId, Math.min(lastId, lastIndexedId));
    for await (const products of readProductBatches(tx, firstId, lastId, lastIndexedId)) {
      for (const product of products) writer.indexProduct(product);
      await writer.flushFullBuffers();
      indexedCount += products.length;
      onProgress?.(indexedCount);
    }
    await writer.flushChanges();
  }
  await lookups.brands.saveNewBrands(tx);
  await tx.run('UPDATE search_state SET last_indexed_id = $1, format_version = $2', [
    maxId,
    INDEX_FORMAT_VERSION,
  ]);
  return indexedCount;
}

/** Runs `updateSearchIndex` in a transaction of its own and publishes the result. */
function publishSearchIndex(db, options) {
  return db.runLongTransaction(async (tx) => {
    const indexedCount = await updateSearchIndex(tx, options);
    await tx.run('UPDATE catalog_state SET version = version + 1');
    return indexedCount;
  });
}

module.exports = { publishSearchIndex, updateSearchIndex };
