const { generateToken, hashToken } = require('../../utils/tokens');

const SESSION_IDLE_DAYS = 180;
const GRACE_SECONDS = 60;
// A superseded token is retained this long so that its reuse can be detected.
const REUSE_DETECTION_DAYS = 7;

async function issueRefreshToken(tx, sessionId, generation) {
  const refreshToken = generateToken();
  await tx.run(
    'INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES ($1, $2, $3)',
    [hashToken(refreshToken), sessionId, generation],
  );
  return refreshToken;
}

/** Returns the new session as `{ id, userId, refreshToken }`. */
async function createSession(tx, userId) {
  const { id } = await tx.one('INSERT INTO sessions (user_id) VALUES ($1) RETURNING id', [userId]);
  return { id, userId, refreshToken: await issueRefreshToken(tx, id, 1) };
}

/**
 * Exchanges `refreshToken` for a new one. Returns `{ id, userId, refreshToken }`, or null if refused.
 *
 * A token is superseded when the client first uses a successor, which proves that a response
 * arrived, so a lost response never ends a session. It then works for `GRACE_SECONDS` more, for
 * requests from another tab. Later use means that two clients hold the session, which is deleted.
 */
function rotateRefreshToken(db, refreshToken) {
  const tokenHash = hashToken(refreshToken);
  return db.transaction(async (tx) => {
    // The row lock serializes concurrent refreshes of one session.
    const session = await tx.one(
      `UPDATE sessions s SET refreshed_at = now()
       FROM refresh_tokens t, users u
       WHERE t.token_hash = $1 AND s.id = t.session_id AND u.id = s.user_id
         AND u.removed_at IS NULL AND s.refreshed_at > now() - make_interval(days => $2)
       RETURNING s.id, s.user_id`,
      [tokenHash, SESSION_IDLE_DAYS],
    );
    if (!session) return null;

    const token = await tx.one(
      `SELECT generation FROM refresh_tokens
       WHERE token_hash = $1
         AND (superseded_at IS NULL OR superseded_at > now() - make_interval(secs => $2))`,
      [tokenHash, GRACE_SECONDS],
    );
    if (!token) {
      await tx.run('DELETE FROM sessions WHERE id = $1', [session.id]);
      return null;
    }

    await tx.run(
      `UPDATE refresh_tokens SET superseded_at = now()
       WHERE session_id = $1 AND superseded_at IS NULL AND generation <= $2 AND token_hash <> $3`,
      [session.id, token.generation, tokenHash],
    );
    const nextToken = await issueRefreshToken(tx, session.id, token.generation + 1);
    return { ...session, refreshToken: nextToken };
  });
}

const deleteSession = (db, refreshToken) =>
  db.run(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [hashToken(refreshToken)],
  );

const deleteUserSessions = (tx, userId, { exceptSessionId = null } = {}) =>
  tx.run('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);

async function deleteExpiredSessions(db) {
  await db.run('DELETE FROM sessions WHERE refreshed_at < now() - make_interval(days => $1)', [
    SESSION_IDLE_DAYS,
  ]);
  await db.run(
    'DELETE FROM refresh_tokens WHERE superseded_at < now() - make_interval(days => $1)',
    [REUSE_DETECTION_DAYS],
  );
}

module.exports = {
  SESSION_IDLE_DAYS,
  createSession,
  rotateRefreshToken,
  deleteSession,
  deleteUserSessions,
  deleteExpiredSessions,
};
