// A raster is `{ data, width, height, channels }`, with one byte for each channel of each pixel.
const sharp = require('sharp');

const COLOR_IMAGE_SIZE = 800;

async function toRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

const toPipeline = ({ data, width, height, channels }) =>
  sharp(data, { raw: { width, height, channels } });

const shrinkToFit = (pipeline, maxSize) =>
  pipeline.resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true });

/** Decodes `input`, a file path or a buffer, to the RGB raster that the encoders take. */
function decodeColorImage(input) {
  const pipeline = sharp(input).flatten({ background: 'white' }).toColorspace('srgb');
  return toRaster(shrinkToFit(pipeline, COLOR_IMAGE_SIZE));
}

module.exports = { COLOR_IMAGE_SIZE, toRaster, toPipeline, shrinkToFit, decodeColorImage };
