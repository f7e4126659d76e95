const express = require('express');
const { MAX_PHOTO_BYTES } = require('@keyway/rules/limits');
const { PHOTO_ERRORS } = require('@keyway/rules/photo');
const { createFileReceiver } = require('../middleware/file-upload');
const { searchByPhoto } = require('../services/vision/photo-search');
const { reply } = require('../utils/reply');

const receivePhoto = createFileReceiver({
  field: 'photo',
  maxBytes: MAX_PHOTO_BYTES,
  tooLargeMessage: PHOTO_ERRORS.tooLarge,
  missingMessage: 'Attach one photo.',
});

module.exports = function createImageSearchRouter(dependencies) {
  const router = express.Router();

  router.post('/', receivePhoto, async (req, res) => {
    reply(res, await searchByPhoto(dependencies, req.user, req.file.buffer));
  });

  return router;
};
