// The tasks of the vision worker thread, which runs one at a time.
const { workerData } = require('piscina');
const { openDatabase } = require('../../config/database');
const { findBarcodeTexts } = require('./analysis/barcode-reader');
const { createOutlineEncoder } = require('./analysis/outline-encoder');
const { decodeColorImage } = require('./analysis/raster');
const { cropTextLine, findTextLines } = require('./analysis/text-lines');
const { quantizeVector } = require('./analysis/vectors');
const { createVectorIndex } = require('./vector-index');

const MAX_TEXT_LINE_COUNT = 14;

const { encoderConfig, settings } = workerData;
const vectorIndex = createVectorIndex(
  openDatabase({ ...settings, databasePoolSize: 1 }),
  encoderConfig.id,
);
let encoderPromise;

/** An encoder has `encodeImage(image)` for catalog images and `encodeQuery(image)` for photos. */
function getEncoder() {
  encoderPromise ??= encoderConfig.modelPath
    ? require('./analysis/onnx-encoder').createOnnxEncoder(encoderConfig)
    : createOutlineEncoder();
  return encoderPromise;
}

async function encodeCatalogImage(imagePath) {
  const encoder = await getEncoder();
  let image;
  try {
    image = await decodeColorImage(imagePath);
  } catch (error) {
    return { decodeError: error.message };
  }
  return { vector: quantizeVector(await encoder.encodeImage(image)) };
}

async function findSimilarImages(colorImage) {
  const encoder = await getEncoder();
  const { vector, label } = await encoder.encodeQuery(colorImage);
  return { neighbors: await vectorIndex.findNearestImages(quantizeVector(vector)), label };
}

function extractTextLines(grayImage) {
  const lines = findTextLines(grayImage).slice(0, MAX_TEXT_LINE_COUNT);
  return lines.map((line) => cropTextLine(grayImage, line));
}

module.exports = { encodeCatalogImage, findSimilarImages, extractTextLines, findBarcodeTexts };
