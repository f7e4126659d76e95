const { roaringLibraryInitialize } = require('roaring-wasm');
const { BatchAnalyzer } = require('./indexing/batch-analyzer');
const { readProductBatches } = require('./indexing/product-batches');
const { SegmentWriter } = require('./indexing/segment-writer');
const { loadBrands } = require('./storage/brands');
const { loadCategories } = require('./storage/categories');
const { INDEX_FORMAT_VERSION, SEGMENT_SIZE, getSegment } = require('./storage/format');
const { buildStockChangesSql } = require('./storage/stock-changes');

/** Removes the products from $1 to $2 from the stock log, and returns their last changes. */
const COMPACT_STOCK_CHANGES_SQL = `
  WITH logged AS (DELETE FROM search_stock_changes WHERE product_id BETWEEN $1 AND $2 RETURNING *)
  ${buildStockChangesSql('SELECT DISTINCT ON (product_id) * FROM logged ORDER BY product_id, id DESC')}`;

/** Indexes the changed products up to `lastIndexedId` and all later ones. Returns their count. */
async function indexSegments(tx, analyzer, { lastIndexedId, maxId, onProgress }) {
  const brands = await loadBrands(tx);
  let indexedCount = 0;
  for (let segment = 0; segment <= getSegment(maxId); segment += 1) {
    const firstId = segment * SEGMENT_SIZE;
    const lastId = Math.min(firstId + SEGMENT_SIZE - 1, maxId);
    const writer = new SegmentWriter(tx, segment, brands);
    writer.applyStockChanges(
      await tx.one(COMPACT_STOCK_CHANGES_SQL, [firstId, Math.min(lastId, lastIndexedId)]),
    );
    const batches = readProductBatches(tx, firstId, lastId, lastIndexedId);
    for await (const analysis of analyzer.analyzeBatches(batches)) {
      await writer.applyBatch(analysis);
      indexedCount += analysis.products.length;
      onProgress?.(indexedCount);
    }
    await writer.flushChanges();
  }
  await brands.saveNewBrands(tx);
  return indexedCount;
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

  const analyzer = new BatchAnalyzer(await loadCategories(tx));
  const indexing = indexSegments(tx, analyzer, { lastIndexedId, maxId, onProgress });
  const indexedCount = await indexing.finally(() => analyzer.close());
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
