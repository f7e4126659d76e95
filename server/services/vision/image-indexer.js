const path = require('node:path');
const { queueJob } = require('../job-queue');

const BATCH_SIZE = 50;
const MAX_PRODUCTS_PER_IMAGE = 6;

/**
 * Runs `work(tx)` as the only indexer. No image is then encoded twice, and vector ids become
 * visible in ascending order, which vector-index.js relies on.
 */
function runWithIndexLock(db, work) {
  return db.runLongTransaction(async (tx) => {
    await tx.run("SELECT pg_advisory_xact_lock(hashtext('keyway image index'))");
    return work(tx);
  });
}

/** Rebuilds `catalog_images` from `products` if the catalog version has changed. */
function syncCatalogImages(db) {
  return runWithIndexLock(db, async (tx) => {
    const updatedRowCount = await tx.run(
      `UPDATE image_index_state SET catalog_version = catalog_state.version
       FROM catalog_state WHERE catalog_version <> catalog_state.version`,
    );
    if (updatedRowCount === 0) return;

    // Ordering by `category_rank` samples every category that shares an image.
    await tx.run(
      `WITH image_usages AS (
         SELECT image_key COLLATE "C", id,
                row_number() OVER (PARTITION BY image_key COLLATE "C", category_id ORDER BY id) AS category_rank
         FROM products, unnest(image_keys) AS image_key
         WHERE NOT discontinued
       ), active_images AS (
         SELECT image_key, (array_agg(id ORDER BY category_rank, id))[1:${MAX_PRODUCTS_PER_IMAGE}] AS product_ids
         FROM image_usages GROUP BY image_key
       ), differences AS (
         SELECT stored.id, image_key, active.product_ids
         FROM catalog_images stored FULL JOIN active_images active USING (image_key)
         WHERE stored.product_ids IS DISTINCT FROM active.product_ids
       ), deleted AS (
         DELETE FROM catalog_images WHERE id IN (SELECT id FROM differences WHERE product_ids IS NULL)
       ), updated AS (
         UPDATE catalog_images SET product_ids = differences.product_ids FROM differences
         WHERE catalog_images.id = differences.id AND differences.product_ids IS NOT NULL
       )
       INSERT INTO catalog_images (image_key, product_ids)
       SELECT image_key, product_ids FROM differences WHERE id IS NULL ORDER BY image_key`,
    );
  });
}

function findUnindexedImages(db, encoderId, afterImageId = 0) {
  return db.all(
    `SELECT id, image_key FROM catalog_images
     WHERE id > $2 AND NOT EXISTS (
       SELECT FROM image_vectors WHERE image_id = catalog_images.id AND image_id > $2 AND encoder_id = $1
     )
     ORDER BY id LIMIT ${BATCH_SIZE}`,
    [encoderId, afterImageId],
  );
}

/**
 * Encodes the next batch of images after `afterImageId` that have no vector. An unreadable file is
 * logged and skipped, so the next pass retries it. `nextCursor` is null after the last batch.
 */
function indexImageBatch({ db, log, settings, vision }, afterImageId) {
  return runWithIndexLock(db, async (tx) => {
    const images = await findUnindexedImages(tx, vision.encoder.id, afterImageId);
    let skippedCount = 0;
    for (const { id, imageKey } of images) {
      const imagePath = path.join(settings.mediaDir, 'products', `${imageKey}.webp`);
      const { vector, decodeError } = await vision.encodeCatalogImage(imagePath);
      if (decodeError) {
        log.error(`Cannot index ${imagePath}: ${decodeError}`);
        skippedCount += 1;
        continue;
      }
      await tx.run('INSERT INTO image_vectors (encoder_id, image_id, vector) VALUES ($1, $2, $3)', [
        vision.encoder.id,
        id,
        vector,
      ]);
    }
    return {
      indexedCount: images.length - skippedCount,
      skippedCount,
      nextCursor: images.length === BATCH_SIZE ? images.at(-1).id : null,
    };
  });
}

const queueImageIndexing = (db, payload = {}) =>
  queueJob(db, 'index-images', payload, { key: 'index-images' });

module.exports = { syncCatalogImages, findUnindexedImages, indexImageBatch, queueImageIndexing };
