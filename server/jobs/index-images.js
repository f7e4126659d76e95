const {
  indexImageBatch,
  queueImageIndexing,
  syncCatalogImages,
} = require('../services/vision/image-indexer');

/** Indexes one batch and queues the next, so a shutdown waits for one batch at most. */
async function indexNextBatch(dependencies, { afterImageId = 0 }) {
  await syncCatalogImages(dependencies.db);
  const { nextCursor } = await indexImageBatch(dependencies, afterImageId);
  if (nextCursor !== null) await queueImageIndexing(dependencies.db, { afterImageId: nextCursor });
}

module.exports = { run: indexNextBatch };
