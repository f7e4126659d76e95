const { InferenceSession, Tensor } = require('onnxruntime-node');
const { toPipeline, toRaster } = require('./raster');
const { normalizeVector } = require('./vectors');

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

async function createOnnxEncoder(config) {
  const session = await InferenceSession.create(config.modelPath, { intraOpNumThreads: 1 });

  async function encodeImage(image) {
    const { inputSize } = config;
    const view = await toRaster(toPipeline(image).resize(inputSize, inputSize, { fit: 'fill' }));
    const outputs = await session.run({ [session.inputNames[0]]: toInputTensor(view, config) });
    return normalizeVector(outputs[config.embeddingOutput].data);
  }

  return { encodeImage };
}

module.exports = { createOnnxEncoder };
