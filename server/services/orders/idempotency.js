const { createHash } = require('node:crypto');
const { conflict } = require('../../utils/app-error');

/** Hashes the fields of `input`, ignoring their order and any that are null or undefined. */
function hashRequest(input) {
  const fieldNames = Object.keys(input).filter((name) => input[name] !== null);
  return createHash('sha256').update(JSON.stringify(input, fieldNames.sort())).digest('base64');
}

/** Throws a 409 if `input` reuses an idempotency key that was stored with another request. */
function assertSameRequest(storedHash, input) {
  if (storedHash === hashRequest(input)) return;
  throw conflict(
    'idempotency_key_reused',
    'This Idempotency-Key was already used for a different request.',
  );
}

module.exports = { hashRequest, assertSameRequest };
