const { conflict } = require('../../utils/app-error');
const { queueMail } = require('../mail');
const { consumeCode, deleteUserCodes } = require('./codes');
const { hashPassword, verifyPassword } = require('./passwords');
const { createSession, deleteUserSessions } = require('./sessions');

/** Returns `{ id, passwordHash }` of the member with this `email` and `password`, or null. */
async function findUserByPassword(db, { email, password }) {
  const user = await db.one(
    `SELECT id, password_hash FROM users
     WHERE lower(email) = lower($1) AND removed_at IS NULL AND NOT is_invited`,
    [email],
  );
  const isMatch = await verifyPassword(password, user?.passwordHash);
  return isMatch ? user : null;
}

/** Creates a session for a `findUserByPassword` result. Returns null if the password changed since. */
const createPasswordSession = (db, user) =>
  db.transaction(async (tx) => {
    const rowCount = await tx.run(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [user.id, user.passwordHash],
    );
    return rowCount === 1 ? createSession(tx, user.id) : null;
  });

/** Stores `passwordHash`, revokes the user's codes and other sessions, and notifies the user. */
async function replacePassword(tx, userId, passwordHash, { exceptSessionId } = {}) {
  const { email } = await tx.one(
    'UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING email',
    [userId, passwordHash],
  );
  await deleteUserSessions(tx, userId, { exceptSessionId });
  await deleteUserCodes(tx, userId);
  await queueMail(tx, {
    to: email,
    subject: 'Your Keyway password was changed',
    heading: 'Your password was changed',
    paragraphs: [
      'Your other devices have been signed out. Sign in on them with the new password.',
      'If you did not make this change, contact us right away.',
    ],
    action: { label: 'Contact support', path: '/support' },
  });
}

async function changePassword(db, user, newPassword) {
  const passwordHash = await hashPassword(newPassword);
  await db.transaction((tx) =>
    replacePassword(tx, user.id, passwordHash, { exceptSessionId: user.sessionId }),
  );
}

async function acceptInvitation(tx, userId, passwordHash) {
  try {
    await tx.run('UPDATE users SET is_invited = false, password_hash = $2 WHERE id = $1', [
      userId,
      passwordHash,
    ]);
  } catch (error) {
    if (error.constraint !== 'users_email') throw error;
    throw conflict(
      'email_in_use',
      'This email already signs in to another company. Ask to be invited at a different email, or to be removed from the other company first.',
    );
  }
}

/** Returns a session for `storedCode` (a `findCode` result), or null if the code is already consumed. */
const redeemMagicLink = (db, storedCode) =>
  db.transaction(async (tx) => {
    if (!(await consumeCode(tx, storedCode))) return null;
    return createSession(tx, storedCode.userId);
  });

/** Like `redeemMagicLink`, for an invitation or password reset code. Also sets `password`. */
async function redeemPasswordCode(db, storedCode, password) {
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    if (!(await consumeCode(tx, storedCode))) return null;
    if (storedCode.purpose === 'invitation') {
      await acceptInvitation(tx, storedCode.userId, passwordHash);
    } else {
      await replacePassword(tx, storedCode.userId, passwordHash);
    }
    return createSession(tx, storedCode.userId);
  });
}

module.exports = {
  findUserByPassword,
  createPasswordSession,
  changePassword,
  redeemMagicLink,
  redeemPasswordCode,
};
