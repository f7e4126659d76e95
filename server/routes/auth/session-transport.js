// A request with `cookie: true` in its body exchanges the refresh token through an HttpOnly cookie.
// Any other request exchanges it as `refreshToken` in the JSON body.
const { ownOrigins } = require('../../middleware/security');
const { signAccessToken } = require('../../services/access-tokens');
const { getProfile } = require('../../services/account/profile');
const { SESSION_IDLE_DAYS } = require('../../services/auth/sessions');
const { forbidden } = require('../../utils/app-error');
const { reply } = require('../../utils/reply');

const COOKIE_NAME = 'keyway_refresh';
const COOKIE_MAX_AGE_MS = SESSION_IDLE_DAYS * 24 * 60 * 60 * 1000;

const isCookieRequest = (req) => req.body?.cookie === true;

const getCookieOptions = (settings) => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: settings.publicUrl.startsWith('https:'),
  path: '/api/auth',
});

/** Middleware that rejects a cookie request unless it is same-origin or its `Origin` is listed. */
function requireOwnOriginForCookie(settings) {
  const listedOrigins = ownOrigins(settings);
  return (req, res, next) => {
    const { origin } = req.headers;
    const isOwnOrigin =
      listedOrigins.includes(origin) || origin === `${req.protocol}://${req.host}`;
    if (isCookieRequest(req) && !isOwnOrigin) {
      throw forbidden(`Open Keyway at ${settings.publicUrl} to sign in.`);
    }
    next();
  };
}

/** Returns the request's refresh token, or null if it is missing or not a string. */
function getRefreshToken(req) {
  const refreshToken = isCookieRequest(req) ? req.cookies[COOKIE_NAME] : req.body?.refreshToken;
  return typeof refreshToken === 'string' ? refreshToken : null;
}

/** Responds with `{ token, user }` and the refresh token of `session`. */
async function sendSession({ db, settings }, req, res, session) {
  const body = {
    token: signAccessToken(settings, session.id),
    user: await getProfile(db, session.userId),
  };
  if (isCookieRequest(req)) {
    const options = { ...getCookieOptions(settings), maxAge: COOKIE_MAX_AGE_MS };
    res.cookie(COOKIE_NAME, session.refreshToken, options);
  } else {
    body.refreshToken = session.refreshToken;
  }
  reply(res, body);
}

function clearRefreshCookie(settings, req, res) {
  if (isCookieRequest(req)) res.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}

module.exports = { requireOwnOriginForCookie, getRefreshToken, sendSession, clearRefreshCookie };
