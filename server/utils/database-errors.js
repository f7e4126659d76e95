const { DatabaseError } = require('pg');

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, statement timeout), a database
// that is read-only after a failover (25006), and the idle transaction timeout (25P03).
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25006|25P03)/;

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg sets no `code` on the errors that it creates itself.
const DRIVER_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.includes(error?.code) ||
    DRIVER_MESSAGE_PREFIXES.some((prefix) => error?.message?.startsWith(prefix))
  );
}

/** Whether `error` means that PostgreSQL is unreachable or overloaded, so a retry may succeed. */
function isDatabaseUnavailable(error) {
  if (error instanceof DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code);
  return isConnectionError(error);
}

module.exports = { isConnectionError, isDatabaseUnavailable };
