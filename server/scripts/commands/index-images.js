const PROGRESS_INTERVAL_MS = 5000;

async function indexAllImages(dependencies) {
  const { indexImageBatch, syncCatalogImages } = require('../../services/vision/image-indexer');
  await syncCatalogImages(dependencies.db);

  const totals = { indexedCount: 0, skippedCount: 0 };
  let reportedAt = Date.now();
  let cursor = 0;
  while (cursor !== null) {
    const batch = await indexImageBatch(dependencies, cursor);
    totals.indexedCount += batch.indexedCount;
    totals.skippedCount += batch.skippedCount;
    cursor = batch.nextCursor;
    if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      console.log(`${totals.indexedCount} images indexed so far`);
      reportedAt = Date.now();
    }
  }
  return totals;
}

module.exports = function registerIndexImages(program, withDependencies) {
  program
    .command('index-images')
    .helpGroup('Search:')
    .description("bring photo search up to date with the catalog's images")
    .action(
      withDependencies(async (dependencies) => {
        const { createVisionEngine } = require('../../services/vision/engine');
        const vision = await createVisionEngine(dependencies);
        console.log(`Indexing with ${vision.encoder.name}.`);
        try {
          const { indexedCount, skippedCount } = await indexAllImages({ ...dependencies, vision });
          console.log(`Images indexed: ${indexedCount}. Unreadable: ${skippedCount}.`);
          if (skippedCount > 0) process.exitCode = 2;
        } finally {
          await vision.close();
        }
      }),
    );
};
