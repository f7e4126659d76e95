const { InferenceSession, Tensor } = require('onnxruntime-node');
const { getBoundingBox } = require('./components');
const { findForeground } = require('./foreground');
const { shrinkToFit, toPipeline, toRaster } = require('./raster');
const { averageVectors, normalizeVector } = require('./vectors');

const SEGMENTATION_SIZE = 192;
const CROP_TO_OBJECT_RATIO = 1.2;
const MIN_CROP_TO_IMAGE_RATIO = 0.15;

/** Converts an RGB raster to a standardized NCHW tensor. `mean` and `std` are on a scale of 0 to 1. */
function toInputTensor({ data, width, height }, { mean, std }) {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel += 1) {
    for (let index = 0; index < pixelCount; index += 1) {
      const intensity = data[index * 3 + channel] / 255;
      values[channel * pixelCount + index] = (intensity - mean[channel]) / std[channel];
    }
  }
  return new Tensor(values, [1, 3, height, width]);
}

/** Returns the `region` of `image` around its foreground, as square as fits, and the `background`. */
async function locateObject(image) {
  const preview = await toRaster(shrinkToFit(toPipeline(image), SEGMENTATION_SIZE));
  const { pixelIndexes, backgroundColor } = findForeground(preview);
  const [r, g, b] = backgroundColor;
  const background = { r, g, b };
  if (pixelIndexes.length === 0) {
    return { region: { left: 0, top: 0, width: image.width, height: image.height }, background };
  }

  const box = getBoundingBox(pixelIndexes, preview.width);
  const imageSize = Math.max(image.width, image.height);
  const scale = imageSize / Math.max(preview.width, preview.height);
  const objectSize = Math.max(box.width, box.height) * scale;
  const cropSize = Math.ceil(
    Math.max(objectSize * CROP_TO_OBJECT_RATIO, imageSize * MIN_CROP_TO_IMAGE_RATIO),
  );
  const getOffset = (center, limit) =>
    Math.round(Math.max(0, Math.min(limit - cropSize, center * scale - cropSize / 2)));
  const region = {
    left: getOffset(box.left + box.width / 2, image.width),
    top: getOffset(box.top + box.height / 2, image.height),
    width: Math.min(cropSize, image.width),
    height: Math.min(cropSize, image.height),
  };
  return { region, background };
}

function cropObject(image, { region, background }, size) {
  return toRaster(
    toPipeline(image).extract(region).resize(size, size, { fit: 'contain', background }),
  );
}

/** Mirrors the square raster `view` and rotates it by 45 degrees, keeping its size and scale. */
async function createDiagonalView(view, background) {
  const rotated = await toRaster(toPipeline(view).flop().rotate(45, { background }));
  const offset = Math.floor((rotated.width - view.width) / 2);
  return toRaster(
    toPipeline(rotated).extract({
      left: offset,
      top: offset,
      width: view.width,
      height: view.height,
    }),
  );
}

/** Returns the most probable of `labels` (class index to text) as `{ text, probability }`. */
function selectLabel(probabilities, labels) {
  const candidates = Object.entries(labels).map(([classIndex, text]) => ({
    text,
    probability: probabilities[classIndex],
  }));
  return candidates.sort((a, b) => b.probability - a.probability)[0];
}

/** `config` is the result of `readEncoderConfig` for an ONNX model. */
async function createOnnxEncoder(config) {
  const { modelPath, inputSize, embeddingOutput, classifier } = config;
  const session = await InferenceSession.create(modelPath, { intraOpNumThreads: 1 });
  if (!session.outputNames.includes(embeddingOutput)) {
    throw new Error(
      `${modelPath} has no output "${embeddingOutput}", only: ${session.outputNames}`,
    );
  }

  const runModel = (view) => session.run({ [session.inputNames[0]]: toInputTensor(view, config) });
  const getEmbedding = (outputs) => normalizeVector(outputs[embeddingOutput].data);

  async function encodeImage(image) {
    const view = await cropObject(image, await locateObject(image), inputSize);
    return getEmbedding(await runModel(view));
  }

  /** Averages three views, which limits the effect of a wrong crop or an unusual angle. */
  async function encodeQuery(image) {
    const location = await locateObject(image);
    const croppedView = await cropObject(image, location, inputSize);
    const diagonalView = await createDiagonalView(croppedView, location.background);
    const fullView = await toRaster(
      toPipeline(image).resize(inputSize, inputSize, { fit: 'fill' }),
    );
    const results = await Promise.all([croppedView, diagonalView, fullView].map(runModel));

    const vector = averageVectors(results.map(getEmbedding));
    if (!classifier) return { vector, label: null };
    const probabilities = averageVectors(results.map((outputs) => outputs[classifier.output].data));
    return { vector, label: selectLabel(probabilities, classifier.labels) };
  }

  return { encodeImage, encodeQuery };
}

module.exports = { createOnnxEncoder };
