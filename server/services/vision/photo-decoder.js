const sharp = require('sharp');
const { MAX_PHOTO_PIXELS } = require('@keyway/rules/limits');
const { PHOTO_ERRORS, PHOTO_SIZE } = require('@keyway/rules/photo');
const { AppError, invalid } = require('../../utils/app-error');
const { COLOR_IMAGE_SIZE, shrinkToFit, toPipeline, toRaster } = require('./analysis/raster');

// SVG is excluded: its rendering time is not bounded by its size.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

function throwUnreadableError() {
  throw invalid('photo', PHOTO_ERRORS.unreadable);
}

/**
 * Validates and decodes the bytes of `upload`. Returns the upright rasters `colorImage` and
 * `grayImage`, and `jpeg`, which is encoded from the pixels alone and so has no metadata.
 */
async function decodePhoto(upload) {
  if (upload.length === 0) throwUnreadableError();
  const pipeline = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await pipeline.metadata().catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableError();
  if (width * height > MAX_PHOTO_PIXELS)
    throw new AppError(413, 'too_large', PHOTO_ERRORS.tooLarge);

  shrinkToFit(pipeline, PHOTO_SIZE).flatten({ background: 'white' }).toColorspace('srgb');
  const image = await toRaster(pipeline).catch(throwUnreadableError);
  const [colorImage, grayImage, jpeg] = await Promise.all([
    toRaster(shrinkToFit(toPipeline(image), COLOR_IMAGE_SIZE)),
    toRaster(toPipeline(image).grayscale()),
    toPipeline(image).jpeg({ optimizeCoding: false }).toBuffer(),
  ]);
  return { colorImage, grayImage, jpeg };
}

module.exports = { decodePhoto };
