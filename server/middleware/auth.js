const { accessTokenReader } = require('../services/access-tokens');
const { createCallerAdmitter } = require('../services/callers');
const { AppError, forbidden } = require('../utils/app-error');

/** Sets `req.user` to `{ id, accountId, role, name, email, sessionId }`, within the rate limit. */
function requireUser({ db, settings }) {
  const readSessionId = accessTokenReader(settings);
  const admitCaller = createCallerAdmitter(db);
  return async (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const sessionId = token && readSessionId(token);
    const caller = sessionId && (await admitCaller(sessionId));
    if (!caller) throw new AppError(401, 'signed_out', 'Sign in to continue.');

    const { requestCount, cartTag, ...user } = caller;
    if (requestCount > settings.rateLimitPerMinute) {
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
