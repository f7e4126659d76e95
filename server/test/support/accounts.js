const { randomUUID } = require('node:crypto');
const bcrypt = require('bcryptjs');
const { createApiClient } = require('./records');

const FAST_BCRYPT_COST = 4;

const generateEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Gives `user` a random password and returns it. */
async function setRandomPassword(keyway, user) {
  const password = randomUUID();
  await keyway.db.run('UPDATE users SET password_hash = $2 WHERE id = $1', [
    user.id,
    bcrypt.hashSync(password, FAST_BCRYPT_COST),
  ]);
  return password;
}

/** Like `keyway.addUser`, with a random `password`. */
async function addUserWithPassword(keyway, options) {
  const user = await keyway.addUser(options);
  return { ...user, password: await setRandomPassword(keyway, user) };
}

/** Returns the supertest request for POST /auth/login. */
const postLogin = (keyway, { email, password }) =>
  keyway.anonymousClient.post('/auth/login', { email, password });

/** Returns the supertest request for GET /me with the access token `token`. */
const getMe = (keyway, token) => createApiClient(keyway.url, token).get('/me');

/** Waits for the next code mail to `email`. Returns `{ code, url }`. */
async function receiveCode(keyway, email) {
  const mail = await keyway.inbox.take(email, /sign-in code|Reset|invitation/);
  const [url] = mail.text.match(/http\S+/);
  return { code: new URL(url).searchParams.get('code'), url };
}

/** Invites a member as `admin`. Returns the member with the `code` and `url` of the mail. */
async function inviteMember(keyway, admin, { email = generateEmail(), role = 'buyer' } = {}) {
  const response = await admin
    .post('/account/members', { name: 'New member', email, role })
    .expect(201);
  return { ...response.body.data, ...(await receiveCode(keyway, email)) };
}

module.exports = {
  generateEmail,
  setRandomPassword,
  addUserWithPassword,
  postLogin,
  getMe,
  receiveCode,
  inviteMember,
};
