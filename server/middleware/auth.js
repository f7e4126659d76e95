const { accessTokenReader } = require('../services/access-tokens');
const { admitCaller } = require('../services/callers');
const { AppError, forbidden } = require('../utils/app-error');

/** Sets `req.user` to `{ id, accountId, role, name, email, sessionId }`, within the rate limit. */
function requireUser({ db, settings }) {
  const sessionIdOf = accessTokenReader(settings);
  return async (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const sessionId = token && sessionIdOf(token);
    const caller = sessionId && (await admitCaller(db, sessionId));
    if (!caller) throw new AppError(401, 'signed_out', 'Sign in to continue.');

    const { requests, cartTag, ...user } = caller;
    if (requests > settings.rateLimitPerMinute) {
      throw new AppError(
        429,
        'rate_limited',
        `The limit is ${settings.rateLimitPerMinute} requests a minute. Try again shortly.`,
        { retryAfterSeconds: 60 },
      );
    }
    req.user = { ...user, sessionId };
    req.cartTag = cartTag;
    next();
  };
}

function requireAdmin(req, res, next) {
  if (req.user.role !== 'admin') throw forbidden('Only an account admin can do this.');
  next();
}

module.exports = { requireUser, requireAdmin };
