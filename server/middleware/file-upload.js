const multer = require('multer');
const { AppError, invalid } = require('../utils/app-error');

const MAX_TABLE_MEGABYTES = 5;

/** Returns middleware that reads the one file of the multipart `field` into `req.file.buffer`. */
function createFileReceiver({ field, maxBytes, tooLargeMessage, missingMessage }) {
  const parseUpload = multer({ limits: { fileSize: maxBytes, files: 1, fields: 0 } }).single(field);
  return function receiveFile(req, res, next) {
    parseUpload(req, res, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new AppError(413, 'too_large', tooLargeMessage));
      } else if (error || !req.file) {
        next(invalid(field, missingMessage));
      } else {
        next();
      }
    });
  };
}

const receiveTableFile = createFileReceiver({
  field: 'file',
  maxBytes: MAX_TABLE_MEGABYTES * 1024 * 1024,
  tooLargeMessage: `A file can be up to ${MAX_TABLE_MEGABYTES} MB.`,
  missingMessage: 'Attach one CSV or XLSX file.',
});

module.exports = { createFileReceiver, receiveTableFile };
