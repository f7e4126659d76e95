const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const deleteExpiredCredentials = require('../jobs/delete-expired-credentials');
const { addUserWithPassword, generateEmail, getMe, postLogin } = require('./support/accounts');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

async function createSession(user) {
  const credentials = user ?? (await addUserWithPassword(keyway));
  const response = await postLogin(keyway, credentials).expect(200);
  return response.body.data;
}

const postRefresh = ({ refreshToken }) =>
  keyway.anonymousClient.post('/auth/refresh', { refreshToken });

async function refreshSession(session) {
  const response = await postRefresh(session).expect(200);
  return response.body.data;
}

/** Moves the timestamps of every session and refresh token back by the SQL `interval`. */
async function advanceTime(interval) {
  await keyway.db.run('UPDATE sessions SET refreshed_at = refreshed_at - $1::interval', [interval]);
  await keyway.db.run('UPDATE refresh_tokens SET superseded_at = superseded_at - $1::interval', [
    interval,
  ]);
}

async function exhaustPasswordLimit({ email }) {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await postLogin(keyway, { email, password: 'wrong' }).expect(401);
  }
}

describe('POST /auth/login', () => {
  test('returns the same profile as GET /me', async () => {
    const { token, user } = await createSession();
    await getMe(keyway, token).expect(200, { success: true, data: user });
  });

  test('ignores the case and surrounding whitespace of the email', async () => {
    const { email, password } = await addUserWithPassword(keyway);
    await postLogin(keyway, { email: ` ${email.toUpperCase()} `, password }).expect(200);
  });

  test('returns the same 401 for a wrong password and an unknown email', async () => {
    const { email } = await addUserWithPassword(keyway);
    const { body } = await postLogin(keyway, { email, password: 'wrong' }).expect(401);
    await postLogin(keyway, { email: generateEmail(), password: 'wrong' }).expect(401, body);
  });

  test('rejects a user who has no password', async () => {
    const { email } = await keyway.addUser();
    await postLogin(keyway, { email, password: 'anything' }).expect(401);
  });

  test('returns 400 for values that are not plain text', async () => {
    for (const value of [null, 7, {}, [], ['a@example.com'], 'a\0@example.com']) {
      await postLogin(keyway, { email: value, password: value }).expect(400);
    }
  });

  test('rejects the correct password after ten failures', async () => {
    const user = await addUserWithPassword(keyway);
    await exhaustPasswordLimit(user);
    await postLogin(keyway, user).expect(429, /Try again in 15 minutes/);
  });

  test("one user's failures do not block another user at the same IP address", async () => {
    await exhaustPasswordLimit(await addUserWithPassword(keyway));
    await postLogin(keyway, await addUserWithPassword(keyway)).expect(200);
  });

  test('failures from one IP address do not block the same user at another', async () => {
    const user = await addUserWithPassword(keyway);
    await exhaustPasswordLimit(user);
    await postLogin(keyway, user).set('X-Forwarded-For', '192.0.2.7').expect(200);
  });

  test('successful sign-ins are not rate limited', async () => {
    const user = await addUserWithPassword(keyway);
    await Promise.all(Array.from({ length: 15 }, () => postLogin(keyway, user).expect(200)));
  });
});

describe('refresh tokens', () => {
  test('a refresh returns a different refresh token', async () => {
    const session = await createSession();
    const refreshedSession = await refreshSession(session);
    assert.notEqual(refreshedSession.refreshToken, session.refreshToken);
  });

  test('a refresh token is stored as its SHA-256 hash', async () => {
    const { refreshToken } = await createSession();
    const rowCount = await keyway.db.run(
      'SELECT FROM refresh_tokens WHERE token_hash = sha256($1)',
      [Buffer.from(refreshToken)],
    );
    assert.equal(rowCount, 1);
  });

  test('concurrent refreshes with one token each return a usable token', async () => {
    const session = await createSession();
    const tabSessions = await Promise.all([refreshSession(session), refreshSession(session)]);
    for (const tabSession of tabSessions) await postRefresh(tabSession).expect(200);
  });

  test('a token whose response was lost still works months later', async () => {
    const session = await createSession();
    await refreshSession(session);
    await advanceTime('150 days');
    await deleteExpiredCredentials.run(keyway.dependencies);
    await postRefresh(session).expect(200);
  });

  test('reuse of a superseded token after the grace period ends the session', async () => {
    const firstSession = await createSession();
    const latestSession = await refreshSession(await refreshSession(firstSession));
    await advanceTime('61 seconds');
    await postRefresh(firstSession).expect(401);
    await postRefresh(latestSession).expect(401);
  });

  test('a session expires after 180 idle days', async () => {
    const session = await createSession();
    await advanceTime('181 days');
    await postRefresh(session).expect(401);
  });

  test('the cleanup job deletes expired sessions', async () => {
    const { user } = await createSession();
    await advanceTime('181 days');
    await deleteExpiredCredentials.run(keyway.dependencies);
    assert.equal(await keyway.db.run('SELECT FROM sessions WHERE user_id = $1', [user.id]), 0);
  });

  test('a malformed token returns 401', async () => {
    for (const refreshToken of [undefined, null, 7, {}, '\0']) {
      await postRefresh({ refreshToken }).expect(401);
    }
  });

  test('logout revokes the access token immediately', async () => {
    const { token, refreshToken } = await createSession();
    await keyway.anonymousClient.post('/auth/logout', { refreshToken }).expect(200);
    await getMe(keyway, token).expect(401);
  });
});

describe('the refresh cookie', () => {
  async function signInWithCookie() {
    const { email, password } = await addUserWithPassword(keyway);
    const response = await keyway.anonymousClient
      .post('/auth/login', { email, password, cookie: true })
      .set('Origin', keyway.url)
      .expect(200);
    return { session: response.body.data, cookie: response.headers['set-cookie'][0] };
  }

  const postCookieRefresh = (cookie) =>
    keyway.anonymousClient.post('/auth/refresh', { cookie: true }).set('Cookie', cookie);

  test('is HttpOnly and SameSite=Strict', async () => {
    const { cookie } = await signInWithCookie();
    assert.match(cookie, /HttpOnly; SameSite=Strict/);
  });

  test('replaces the refresh token in the response body', async () => {
    const { session } = await signInWithCookie();
    assert.deepEqual(Object.keys(session), ['token', 'user']);
  });

  test("is accepted from the server's own origin", async () => {
    const { cookie } = await signInWithCookie();
    await postCookieRefresh(cookie).set('Origin', keyway.url).expect(200);
  });

  test('is rejected from an unlisted origin', async () => {
    const { cookie } = await signInWithCookie();
    await postCookieRefresh(cookie).set('Origin', 'https://other.example').expect(403);
  });

  test('is rejected without an Origin header', async () => {
    const { cookie } = await signInWithCookie();
    await postCookieRefresh(cookie).expect(403);
  });
});

describe('PUT /me/password', () => {
  const putPassword = (user, newPassword) =>
    user.put('/me/password', { currentPassword: user.password, newPassword });

  test('replaces the password, preserving its whitespace', async () => {
    const user = await addUserWithPassword(keyway);
    await putPassword(user, ' new password ').expect(200);
    await postLogin(keyway, { email: user.email, password: 'new password' }).expect(401);
    await postLogin(keyway, { email: user.email, password: ' new password ' }).expect(200);
  });

  test("ends every session except the caller's", async () => {
    const user = await addUserWithPassword(keyway);
    const otherSession = await createSession(user);
    await putPassword(user, 'new password').expect(200);
    await getMe(keyway, otherSession.token).expect(401);
    await getMe(keyway, user.token).expect(200);
  });

  test('requires the current password', async () => {
    const user = await addUserWithPassword(keyway);
    await putPassword({ ...user, password: 'wrong' }, 'new password').expect(
      400,
      /currentPassword/,
    );
  });

  test("rejects a password over bcrypt's 72-byte limit", async () => {
    const user = await addUserWithPassword(keyway);
    await putPassword(user, 'é'.repeat(37)).expect(400, /too long/);
  });
});
