const { createHash } = require('node:crypto');
const { RateLimiterPostgres } = require('rate-limiter-flexible');
const { plural } = require('@keyway/rules/format');
const { AppError } = require('../utils/app-error');

function createRateLimitError(description, { msBeforeNext }) {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const delay = plural(Math.ceil(retryAfterSeconds / 60), 'minute');
  return new AppError(429, 'rate_limited', `${description} Try again in ${delay}.`, {
    retryAfterSeconds,
  });
}

/**
 * Creates a limit of `maxCount` events per key in `windowMinutes`, shared by all server processes.
 * `getKey(subject)` selects the counter. Exceeding the limit throws a 429 that starts with `message`.
 */
function createRateLimit(db, { name, maxCount, windowMinutes, getKey, message }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMinutes * 60,
  });
  // Hashing bounds the key's length and keeps emails and IP addresses out of the table.
  const hashKey = (subject) => createHash('sha256').update(getKey(subject)).digest('base64url');

  /** Counts one event, and throws if it exceeds the limit. */
  async function consume(subject) {
    const counter = await limiter.penalty(hashKey(subject));
    if (counter.consumedPoints > maxCount) throw createRateLimitError(message, counter);
  }

  /** Throws if the limit is already reached, without counting an event. */
  async function assertAvailable(subject) {
    const counter = await limiter.get(hashKey(subject));
    if (counter?.remainingPoints === 0) throw createRateLimitError(message, counter);
  }

  return { consume, assertAvailable };
}

const deleteExpiredRateLimits = (db) =>
  db.run('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);

module.exports = { createRateLimit, deleteExpiredRateLimits };
