// A raster is `{ data, width, height, channels }`, with one byte for each channel of each pixel.
const sharp = require('sharp');

async function toRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

const toPipeline = ({ data, width, height, channels }) =>
  sharp(data, { raw: { width, height, channels } });

const shrinkToFit = (pipeline, maxSize) =>
  pipeline.resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true });

/** Decodes a file path or buffer to an upright RGB raster of at most `maxSize` pixels a side. */
function decodeImage(input, maxSize) {
  const pipeline = sharp(input, { autoOrient: true, failOn: 'error' }).flatten({
    background: 'white',
  });
  return toRaster(shrinkToFit(pipeline, maxSize).toColorspace('srgb'));
}

module.exports = { toRaster, toPipeline, shrinkToFit, decodeImage };
