const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  addUserWithPassword,
  generateEmail,
  getMe,
  inviteMember,
  postLogin,
  receiveCode,
} = require('./support/accounts');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();
const NEW_PASSWORD = 'a new password';

const postMagicLink = (email) => keyway.anonymousClient.post('/auth/magic-link', { email });

const postVerify = ({ email, code }) =>
  keyway.anonymousClient.post('/auth/magic-link/verify', { email, code });

const postSetPassword = ({ email, code }) =>
  keyway.anonymousClient.post('/auth/set-password', { email, code, password: NEW_PASSWORD });

/** Requests a code from the route at `path`. Returns `{ email, code, url }`. */
async function requestCode(path, { email, isFromApp }) {
  await keyway.anonymousClient.post(path, { email, isFromApp }).expect(200);
  return { email, ...(await receiveCode(keyway, email)) };
}

const requestMagicLink = (user) => requestCode('/auth/magic-link', user);
const requestPasswordReset = (user) => requestCode('/auth/password-reset', user);

describe('magic link', () => {
  test('the mailed code signs the user in', async () => {
    const user = await keyway.addUser();
    const { body } = await postVerify(await requestMagicLink(user)).expect(200);
    assert.equal(body.data.user.id, user.id);
  });

  test('the link contains the code but not the email', async () => {
    const { code, url } = await requestMagicLink(await keyway.addUser());
    assert.equal(url, `${keyway.url}/sign-in?code=${code}`);
  });

  test('a link requested from the phone app is marked to open the app', async () => {
    const { email } = await keyway.addUser();
    const { url } = await requestMagicLink({ email, isFromApp: true });
    assert.match(url, /&open=app$/);
  });

  test('a code is accepted in lowercase and with a separator', async () => {
    const { email, code } = await requestMagicLink(await keyway.addUser());
    const typedCode = `${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    await postVerify({ email, code: typedCode }).expect(200);
  });

  test('only one of several concurrent uses of a code succeeds', async () => {
    const credentials = await requestMagicLink(await keyway.addUser());
    const responses = await Promise.all(Array.from({ length: 4 }, () => postVerify(credentials)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401, 401]);
  });

  test("a code is rejected with another user's email", async () => {
    const { code } = await requestMagicLink(await keyway.addUser());
    const otherUser = await keyway.addUser();
    await postVerify({ email: otherUser.email, code }).expect(401);
  });

  test('a code expires after 15 minutes', async () => {
    const credentials = await requestMagicLink(await keyway.addUser());
    await keyway.db.run("UPDATE sign_in_codes SET expires_at = expires_at - interval '15 minutes'");
    await postVerify(credentials).expect(401);
  });

  test('a new code does not reset the limit on wrong codes', async () => {
    const user = await keyway.addUser();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await postVerify({ email: user.email, code: '00000000' }).expect(401);
    }
    await postVerify(await requestMagicLink(user)).expect(429);
  });

  test('known and unknown emails get identical responses, including the rate limit', async () => {
    const { email } = await keyway.addUser();
    const unknownEmail = generateEmail();
    for (const expectedStatus of [200, 200, 200, 200, 200, 429]) {
      const knownResponse = await postMagicLink(email).expect(expectedStatus);
      const unknownResponse = await postMagicLink(unknownEmail).expect(expectedStatus);
      assert.deepEqual(unknownResponse.body.data, knownResponse.body.data);
      assert.equal(unknownResponse.body.message, knownResponse.body.message);
    }
  });

  test('a code is not written to the log', async () => {
    const credentials = await requestMagicLink(await keyway.addUser());
    await fetch(credentials.url);
    await postVerify(credentials).expect(200);
    assert.doesNotMatch(keyway.logLines.join('\n'), new RegExp(credentials.code));
  });

  test('a magic link code cannot set a password', async () => {
    await postSetPassword(await requestMagicLink(await keyway.addUser())).expect(401);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const user = await addUserWithPassword(keyway);
    await postSetPassword(await requestPasswordReset(user)).expect(200);
    await postLogin(keyway, user).expect(401);
    await postLogin(keyway, { email: user.email, password: NEW_PASSWORD }).expect(200);
  });

  test('ends existing sessions', async () => {
    const user = await keyway.addUser();
    await postSetPassword(await requestPasswordReset(user)).expect(200);
    await getMe(keyway, user.token).expect(401);
  });

  test('revokes unused codes', async () => {
    const user = await keyway.addUser();
    const magicLink = await requestMagicLink(user);
    await postSetPassword(await requestPasswordReset(user)).expect(200);
    await postVerify(magicLink).expect(401);
  });
});

describe('invitation', () => {
  const addAdmin = () => keyway.addUser({ role: 'admin' });

  test("accepting signs the member in to the admin's account", async () => {
    const admin = await addAdmin();
    const { body } = await postSetPassword(await inviteMember(keyway, admin)).expect(200);
    assert.equal(body.data.user.accountId, admin.accountId);
  });

  test('resending mails a usable code', async () => {
    const admin = await addAdmin();
    const { id, email } = await inviteMember(keyway, admin);
    await admin.post(`/account/members/${id}/resend`).expect(200);
    const { code } = await receiveCode(keyway, email);
    await postSetPassword({ email, code }).expect(200);
  });

  test('a cancelled invitation cannot be accepted', async () => {
    const admin = await addAdmin();
    const invitation = await inviteMember(keyway, admin);
    await admin.delete(`/account/members/${invitation.id}`).expect(200);
    await postSetPassword(invitation).expect(401);
  });

  test('an invited user who requests a magic link receives a new invitation', async () => {
    const invitation = await inviteMember(keyway, await addAdmin());
    const { url } = await requestMagicLink(invitation);
    assert.equal(new URL(url).pathname, '/invitation');
  });

  test("inviting another account's member does not affect that member's sign-in", async () => {
    const user = await keyway.addUser();
    await inviteMember(keyway, await addAdmin(), { email: user.email });
    const { body } = await postVerify(await requestMagicLink(user)).expect(200);
    assert.equal(body.data.user.accountId, user.accountId);
  });

  test("another account's member cannot accept", async () => {
    const { email } = await keyway.addUser();
    const invitation = await inviteMember(keyway, await addAdmin(), { email });
    await postSetPassword(invitation).expect(409, /email_in_use/);
  });
});
