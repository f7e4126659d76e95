const { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } = require('./limits');

/** The longest side, in pixels, at which a photo is uploaded and analyzed. */
const PHOTO_SIZE = 1600;
const PHOTO_RETENTION_DAYS = 30;

const PHOTO_ERRORS = {
  unreadable: 'That file is not a photo that we can read. Use a JPEG, PNG or WebP.',
  tooLarge: `A photo can be up to ${MAX_PHOTO_BYTES / 2 ** 20} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
};

module.exports = { PHOTO_SIZE, PHOTO_RETENTION_DAYS, PHOTO_ERRORS };
