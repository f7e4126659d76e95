const { roaringLibraryInitialize } = require('roaring-wasm');
const { IndexReader } = require('./storage/index-reader');
const { refreshSnapshot } = require('./storage/snapshot');

/** Creates a server process's handle on the search index. The first search loads the snapshot. */
async function createSearchIndex({ db }) {
  await roaringLibraryInitialize();
  let snapshot = null;
  let activeRefresh = null;
  let queuedRefresh = null;

  async function runQueuedRefresh() {
    await Promise.allSettled([activeRefresh]);
    activeRefresh = queuedRefresh;
    queuedRefresh = null;
    snapshot = await refreshSnapshot(db, snapshot);
    return snapshot;
  }

  /**
   * Returns a snapshot that includes every transaction committed before the call. A refresh that is
   * already active may have missed one, so concurrent callers share the next refresh.
   */
  function getCurrentSnapshot() {
    queuedRefresh ??= runQueuedRefresh();
    return queuedRefresh;
  }

  /** Calls `callback` with an IndexReader on the current index, and returns its result. */
  async function readIndex(callback) {
    return callback(new IndexReader(db, await getCurrentSnapshot()));
  }

  return { readIndex };
}

module.exports = { createSearchIndex };
