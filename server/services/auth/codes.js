const { createHmac, randomInt } = require('node:crypto');
const { CODE_LENGTH } = require('@keyway/rules/forms/auth');

// Excludes 0, 1, I, L and O, which are easily misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const LIFETIME_BY_PURPOSE = {
  magic_link: '15 minutes',
  password_reset: '15 minutes',
  invitation: '7 days',
};

// A code has about 40 bits, so an unkeyed hash in a leaked table could be reversed by brute force.
const hashCode = (settings, code) =>
  createHmac('sha256', settings.jwtSecret).update(`sign-in-code:${code}`).digest();

function generateCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Stores the hash of a new code and returns the code. Earlier codes stay valid, since mail can be reordered. */
async function issueCode({ db, settings }, userId, purpose) {
  const code = generateCode();
  await db.run(
    `INSERT INTO sign_in_codes (user_id, code_hash, purpose, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [userId, hashCode(settings, code), purpose, LIFETIME_BY_PURPOSE[purpose]],
  );
  return code;
}

/** Returns `{ userId, codeHash, purpose }` if `code` is valid for `email` and one of `purposes`. */
const findCode = ({ db, settings }, { email, code, purposes }) =>
  db.one(
    `SELECT c.user_id, c.code_hash, c.purpose FROM users u JOIN sign_in_codes c ON c.user_id = u.id
     WHERE lower(u.email) = lower($1) AND u.removed_at IS NULL
       AND c.code_hash = $2 AND c.purpose = ANY($3) AND c.expires_at > now()`,
    [email, hashCode(settings, code), purposes],
  );

const deleteUserCodes = (tx, userId) =>
  tx.run('DELETE FROM sign_in_codes WHERE user_id = $1', [userId]);

/** Deletes a `findCode` result and the user's other codes. Returns false if it was already used. */
async function consumeCode(tx, { userId, codeHash }) {
  await tx.run('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  const rowCount = await tx.run('DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2', [
    userId,
    codeHash,
  ]);
  if (rowCount === 0) return false;
  await deleteUserCodes(tx, userId);
  return true;
}

const deleteExpiredCodes = (db) => db.run('DELETE FROM sign_in_codes WHERE expires_at < now()');

module.exports = {
  LIFETIME_BY_PURPOSE,
  issueCode,
  findCode,
  consumeCode,
  deleteUserCodes,
  deleteExpiredCodes,
};
