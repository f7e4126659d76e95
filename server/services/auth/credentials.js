const { verifyPassword } = require('./passwords');
const { createSession } = require('./sessions');

/** Returns a new session, or null if `email` and `password` match no member. */
async function signInWithPassword(db, { email, password }) {
  const user = await db.one(
    `SELECT id, password_hash FROM users
     WHERE lower(email) = lower($1) AND removed_at IS NULL AND NOT is_invited`,
    [email],
  );
  if (!(await verifyPassword(password, user?.passwordHash))) return null;
  return db.transaction((tx) => createSession(tx, user.id));
}

module.exports = { signInWithPassword };
