const { createHash, randomBytes } = require('node:crypto');

const generateToken = () => randomBytes(32).toString('base64url');

/** Only this hash is stored, so a leaked table contains no usable token. */
const hashToken = (token) => createHash('sha256').update(token).digest();

module.exports = { generateToken, hashToken };
