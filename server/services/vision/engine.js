const { AppError } = require('../../utils/app-error');
const { createTextReader } = require('./analysis/text-reader');
const { readEncoderConfig } = require('./encoder-config');
const { decodePhoto } = require('./photo-decoder');
const { createWorkerClient } = require('./worker-client');

const MAX_PENDING_PHOTOS = 16;

function createBusyError() {
  return new AppError(429, 'busy', 'Photo search is busy. Try again in a few seconds.', {
    retryAfterSeconds: 5,
  });
}

/** The process's image analysis. Its threads, models and vectors all load on first use. */
async function createVisionEngine({ settings }) {
  const encoder = await readEncoderConfig(settings.visionModelDir);
  const worker = createWorkerClient({ encoderConfig: encoder, settings });
  const textReader = createTextReader();
  let pendingPhotoCount = 0;

  async function readText(grayImage) {
    return textReader.readLines(await worker.runTask('extractTextLines', grayImage));
  }

  /** Returns `{ jpeg, barcodes, textLines, neighbors, label }` for the bytes of `upload`. */
  async function analyzePhoto(upload) {
    if (pendingPhotoCount >= MAX_PENDING_PHOTOS) throw createBusyError();
    pendingPhotoCount += 1;
    try {
      const { colorImage, grayImage, jpeg } = await decodePhoto(upload);
      // Text is queued first, so that Tesseract's thread runs in parallel with the other two tasks.
      const [textLines, barcodes, { neighbors, label }] = await Promise.all([
        readText(grayImage),
        worker.runTask('findBarcodeTexts', grayImage),
        worker.runTask('findSimilarImages', colorImage),
      ]);
      return { jpeg, barcodes, textLines, neighbors, label };
    } finally {
      pendingPhotoCount -= 1;
    }
  }

  return {
    encoder,
    analyzePhoto,
    encodeCatalogImage: (imagePath) => worker.runTask('encodeCatalogImage', imagePath),
    close: () => Promise.all([worker.close(), textReader.close()]),
  };
}

module.exports = { MAX_PENDING_PHOTOS, createVisionEngine };
