const { createVisionEngine } = require('../services/vision/engine');
const { findUnindexedImages, queueImageIndexing } = require('../services/vision/image-indexer');

module.exports = async function createVision({ settings, log, db }) {
  const vision = await createVisionEngine({ settings });
  log.info(`Photo search uses ${vision.encoder.name}.`);
  if (!vision.encoder.modelPath) {
    log.info('For better matches, install the model: npm run admin -- fetch-model explains how.');
  }

  // A newly installed model has no vectors yet.
  const unindexedImages = await findUnindexedImages(db, vision.encoder.id);
  if (unindexedImages.length > 0) await queueImageIndexing(db);
  return vision;
};
