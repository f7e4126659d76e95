const multer = require('multer');
const { AppError, invalid } = require('../utils/app-error');

const MAX_FILE_MEGABYTES = 5;

const parseUpload = multer({
  limits: { fileSize: MAX_FILE_MEGABYTES * 1024 * 1024, files: 1, fields: 0 },
}).single('file');

/** Reads the multipart field `file`, a CSV or XLSX table, into `req.file.buffer`. */
function receiveTableFile(req, res, next) {
  parseUpload(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new AppError(413, 'too_large', `A file can be up to ${MAX_FILE_MEGABYTES} MB.`));
    } else if (error || !req.file) {
      next(invalid('file', 'Attach one CSV or XLSX file.'));
    } else {
      next();
    }
  });
}

module.exports = { receiveTableFile };
