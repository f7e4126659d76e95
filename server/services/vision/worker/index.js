// The tasks of the vision worker thread. `workerData` is the result of `readEncoderConfig`.
const { workerData: encoderConfig } = require('piscina');
const { decodeImage } = require('./raster');
const { quantizeVector } = require('./vectors');

const ENCODER_IMAGE_SIZE = 640;

let encoderPromise;

/** An encoder has `encodeImage(image)` for catalog images and `encodeQuery(image)` for photos. */
function getEncoder() {
  encoderPromise ??= encoderConfig.modelPath
    ? require('./onnx-encoder').createOnnxEncoder(encoderConfig)
    : require('./outline-encoder').createOutlineEncoder();
  return encoderPromise;
}

async function encodeCatalogImage(imagePath) {
  const encoder = await getEncoder();
  let image;
  try {
    image = await decodeImage(imagePath, ENCODER_IMAGE_SIZE);
  } catch (error) {
    return { decodeError: error.message };
  }
  return { vector: quantizeVector(await encoder.encodeImage(image)) };
}

module.exports = { encodeCatalogImage };
