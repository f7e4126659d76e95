const { AppError } = require('./app-error');
const { isConnectionError } = require('./database-errors');

// SQLSTATE codes for a rejected role, a wrong password and an unknown database.
const LOGIN_ERROR_CODES = ['28000', '28P01', '3D000'];

const isLoginError = (error) =>
  LOGIN_ERROR_CODES.includes(error.code) || /^SASL/.test(error.message);

function describeError(error) {
  if (error instanceof AppError) return error.message;
  if (error.code === 'EADDRINUSE') return `Port ${error.port} is taken. Set PORT to a free one.`;
  if (isLoginError(error) || isConnectionError(error)) {
    return `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`;
  }
  if (error.code === '42P01')
    return 'The database is not up to date. Run: npm run admin -- migrate';
  return error.stack;
}

/** Prints a description of `error` to stderr and exits with code 1. */
function exitWithError(error) {
  console.error(describeError(error));
  process.exit(1);
}

module.exports = { exitWithError };
