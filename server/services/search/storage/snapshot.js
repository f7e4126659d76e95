// The part of the index that a server process keeps in memory for one catalog version.
const { LRUCache } = require('lru-cache');
const { RoaringBitmap32 } = require('roaring-wasm');
const { AppError } = require('../../../utils/app-error');
const { queueJob } = require('../../job-queue');
const { loadDictionary } = require('../query/dictionary');
const { loadBrands } = require('./brands');
const { loadCategories } = require('./categories');
const { loadColumns } = require('./columns');
const { INDEX_FORMAT_VERSION } = require('./format');
const { ON_SALE_KEY, OUT_OF_STOCK_KEY } = require('./keys');
const { readPostings } = require('./postings');
const { buildStockChangesSql } = require('./stock-changes');

const POSTING_CACHE_BYTES = 24 * 1024 * 1024;
/** The approximate memory that a cached posting takes in addition to its serialized size. */
const POSTING_OVERHEAD_BYTES = 1000;
const MAX_CACHED_SPEC_VALUES = 20_000;

const ALL_CHANGES_SQL = buildStockChangesSql(`
  SELECT DISTINCT ON (product_id) product_id, is_in_stock FROM search_stock_changes
  ORDER BY product_id, id DESC`);

/**
 * The products changed by transactions that database snapshot $1 did not see. It reads their current
 * stock, because a restored backup can hold old log rows with future transaction ids.
 */
const UNSEEN_CHANGES_SQL = buildStockChangesSql(`
  SELECT product_id, qty > 0 AS is_in_stock FROM stock WHERE product_id = ANY (ARRAY(
    SELECT product_id FROM search_stock_changes
    WHERE transaction_id BETWEEN pg_snapshot_xmax($1) AND pg_snapshot_xmax(pg_current_snapshot())
       OR transaction_id = ANY (ARRAY(SELECT pg_snapshot_xip($1)))))`);

function createCaches() {
  return {
    postingCache: new LRUCache({
      maxSize: POSTING_CACHE_BYTES,
      sizeCalculation: (set) =>
        set.getSerializationSizeInBytes('portable') + POSTING_OVERHEAD_BYTES,
      dispose: (set) => set.dispose(),
    }),
    specCache: new LRUCache({
      maxSize: MAX_CACHED_SPEC_VALUES,
      sizeCalculation: (entries) => entries.length + 1,
    }),
  };
}

/** Queues a rebuild and throws a 503 error if the stored index has another format. */
async function checkIndexFormat(db) {
  const { formatVersion, lastIndexedId } = await db.one('SELECT * FROM search_state');
  if (formatVersion === INDEX_FORMAT_VERSION || lastIndexedId === 0) return;
  await queueJob(db, 'update-search-index', {}, { key: 'update-search-index' });
  throw new AppError(
    503,
    'search_updating',
    'Search is being updated. Try again in a few minutes.',
  );
}

/** Loads a consistent snapshot of the index. `previous` is the snapshot that it replaces, if any. */
async function loadSnapshot(db, previous) {
  await checkIndexFormat(db);
  return db.transaction(async (tx) => {
    await tx.run('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const { version, specNames, lastIndexedId, ...stockState } = await tx.one(
      `SELECT version, spec_names, last_indexed_id, pg_current_snapshot()::text AS database_snapshot,
              stock_changes.*
       FROM catalog_state, search_state, (${ALL_CHANGES_SQL}) stock_changes`,
    );
    const categories = await loadCategories(tx);
    const postings = await readPostings(tx, [ON_SALE_KEY, OUT_OF_STOCK_KEY]);
    const [onSale, outOfStock] = postings.values();
    const snapshot = {
      version,
      specNames,
      maxId: lastIndexedId,
      categories,
      categoryIdCount: [...categories.keys()].reduce((max, id) => Math.max(max, id), 0) + 1,
      brands: await loadBrands(tx),
      dictionary: await loadDictionary(tx),
      ...(await loadColumns(tx, previous)),
      onSale,
      outOfStock,
      inStock: RoaringBitmap32.andNot(onSale, outOfStock),
      ...createCaches(),
    };
    applyStockChanges(snapshot, stockState);
    return snapshot;
  });
}

function applyStockChanges(snapshot, { soldOutIds, restockedIds, databaseSnapshot }) {
  const { onSale, inStock, outOfStock } = snapshot;
  outOfStock.removeMany(restockedIds).addMany(soldOutIds);
  inStock.removeMany(soldOutIds).addMany(restockedIds?.filter((id) => onSale.has(id)));
  snapshot.databaseSnapshot = databaseSnapshot;
  // The text form is "xmin:xmax:active ids".
  snapshot.nextTransactionId = Number(databaseSnapshot.split(':')[1]);
}

/** Returns `snapshot` with current stock, or a new snapshot if the catalog version changed. */
async function refreshSnapshot(db, snapshot) {
  if (!snapshot) return loadSnapshot(db);
  const { version, ...stockState } = await db.one(
    `SELECT version, pg_current_snapshot()::text AS database_snapshot, stock_changes.*
     FROM catalog_state, (${UNSEEN_CHANGES_SQL}) stock_changes`,
    [snapshot.databaseSnapshot],
  );
  if (version !== snapshot.version) return loadSnapshot(db, snapshot);
  applyStockChanges(snapshot, stockState);
  return snapshot;
}

function disposeSnapshot({ onSale, inStock, outOfStock, postingCache }) {
  for (const set of [onSale, inStock, outOfStock]) set.dispose();
  postingCache.clear();
}

module.exports = { disposeSnapshot, refreshSnapshot };
