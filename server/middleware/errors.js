const { AppError, notFound } = require('../utils/app-error');
const { isDatabaseUnavailable } = require('../utils/database-errors');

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

/** Logs an `error` that the request did not cause, and returns the AppError to respond with. */
function reportServerError(log, requestId, error) {
  if (isDatabaseUnavailable(error)) {
    log.error(`${requestId} Database unavailable: ${error.message || error.code}`);
    return new AppError(503, 'unavailable', 'Keyway is unavailable for a moment. Try again.', {
      retryAfterSeconds: 2,
    });
  }
  log.error(`${requestId} ${error.stack}`);
  return new AppError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

const createErrorHandler = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, code, message, details } =
    toAppError(error) ?? reportServerError(log, req.id, error);
  if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
  return res.status(status).json({ success: false, code, message, ...details });
};

module.exports = { unknownRoute, createErrorHandler };
