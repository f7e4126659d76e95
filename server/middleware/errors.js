const { AppError, notFound } = require('../utils/app-error');

function unknownRoute() {
  throw notFound('That address');
}

function toAppError(error) {
  if (error instanceof AppError) return error;
  if (error.type === 'entity.too.large')
    return new AppError(413, 'too_large', 'A request can be up to 1 MB.');
  if (error.status >= 400 && error.status < 500)
    return new AppError(error.status, 'invalid', 'That request could not be read.');
  return null;
}

const answerErrors = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const appError = toAppError(error);
  if (!appError) log.error(`${req.id} ${error.stack}`);
  const { status, code, message, details } =
    appError ?? new AppError(500, 'server_error', 'Something went wrong on our side. Try again.');
  if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
  return res.status(status).json({ success: false, code, message, ...details });
};

module.exports = { unknownRoute, answerErrors };
