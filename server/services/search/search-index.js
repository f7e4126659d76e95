const { roaringLibraryInitialize } = require('roaring-wasm');
const { IndexReader } = require('./storage/index-reader');
const { disposeSnapshot, refreshSnapshot } = require('./storage/snapshot');

/** Bounds WebAssembly memory, which never shrinks. Further searches wait for their turn. */
const MAX_CONCURRENT_READERS = 8;

/** Creates a server process's handle on the search index. The first search loads the snapshot. */
async function createSearchIndex({ db }) {
  await roaringLibraryInitialize();
  const { default: createLimiter } = await import('p-limit');
  const limitConcurrency = createLimiter(MAX_CONCURRENT_READERS);
  let snapshot = null;
  let activeRefresh = null;
  let queuedRefresh = null;

  async function runQueuedRefresh() {
    await Promise.allSettled([activeRefresh]);
    activeRefresh = queuedRefresh;
    queuedRefresh = null;
    const previousSnapshot = snapshot;
    snapshot = await refreshSnapshot(db, previousSnapshot);
    if (previousSnapshot && previousSnapshot !== snapshot) disposeSnapshot(previousSnapshot);
  }

  /**
   * Makes `snapshot` include every transaction committed before the call. A refresh that is
   * already active may have missed one, so concurrent callers share the next refresh.
   */
  function updateSnapshot() {
    queuedRefresh ??= runQueuedRefresh();
    return queuedRefresh;
  }

  async function runWithReader(callback) {
    await updateSnapshot();
    const reader = new IndexReader(db, snapshot);
    try {
      return await callback(reader);
    } finally {
      reader.dispose();
    }
  }

  /** Calls `callback` with an IndexReader on the current index. Its result must not hold a set. */
  function readIndex(callback) {
    return limitConcurrency(runWithReader, callback);
  }

  return { readIndex };
}

module.exports = { createSearchIndex };
