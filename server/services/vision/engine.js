const { readEncoderConfig } = require('./encoder-config');
const { createWorkerClient } = require('./worker-client');

/** The process's image analysis. Threads, models and vectors all load on first use. */
async function createVisionEngine({ settings }) {
  const encoder = await readEncoderConfig(settings.visionModelDir);
  const worker = createWorkerClient(encoder);
  return {
    encoder,
    encodeCatalogImage: (imagePath) => worker.runTask('encodeCatalogImage', imagePath),
    close: worker.close,
  };
}

module.exports = { createVisionEngine };
