/** An expected failure. `message` is shown to the user; `details` is merged into the response body. */
class AppError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const invalid = (field, message) =>
  new AppError(400, 'invalid', message, { errors: [{ field, message }] });

const forbidden = (message) => new AppError(403, 'forbidden', message);

const notFound = (what) => new AppError(404, 'not_found', `${what} was not found.`);

const conflict = (code, message, details) => new AppError(409, code, message, details);

module.exports = { AppError, invalid, forbidden, notFound, conflict };
