const { invalid } = require('../utils/app-error');

const KEY_PATTERN = /^[\x20-\x7e]{1,200}$/;

/** Adds the Idempotency-Key header to `req.input`. Mount it after `validate`. */
function requireIdempotencyKey(req, res, next) {
  const idempotencyKey = req.get('Idempotency-Key') ?? '';
  if (!KEY_PATTERN.test(idempotencyKey)) {
    throw invalid('Idempotency-Key', 'Send an Idempotency-Key header of 1 to 200 characters.');
  }
  req.input.idempotencyKey = idempotencyKey;
  next();
}

module.exports = { requireIdempotencyKey };
