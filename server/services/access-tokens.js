const { createSecretKey } = require('node:crypto');
const jwt = require('jsonwebtoken');
const { LRUCache } = require('lru-cache');

const LIFETIME = '15m';

const keyOf = (settings) => createSecretKey(Buffer.from(settings.jwtSecret));

const signAccessToken = (settings, sessionId) =>
  jwt.sign({ sid: sessionId }, keyOf(settings), { expiresIn: LIFETIME });

/** Returns a function from a token to its session's id, or to null if it is forged or expired. */
function accessTokenReader(settings) {
  const key = keyOf(settings);
  // An open app sends the same token every three seconds; its signature is checked once.
  const claimsOf = new LRUCache({
    max: 20_000,
    memoMethod: (token) => jwt.verify(token, key, { algorithms: ['HS256'] }),
  });
  return (token) => {
    try {
      const { sid, exp } = claimsOf.memo(token);
      return exp * 1000 > Date.now() ? sid : null;
    } catch {
      return null;
    }
  };
}

module.exports = { signAccessToken, accessTokenReader };
