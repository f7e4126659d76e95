const { TEST_CARDS } = require('../../../../dev/card-gateway');
const { issueCode } = require('../../../services/auth/codes');
const { addUserWithPassword, generateEmail, postLogin } = require('../accounts');
const { CARD_FIELDS, createCardFormPath } = require('../cards');

async function prepareLogin({ keyway }) {
  const { email, password } = await addUserWithPassword(keyway);
  return { body: { email, password, cookie: false }, headers: { Origin: keyway.url } };
}

async function prepareRefreshToken({ keyway }) {
  const response = await postLogin(keyway, await addUserWithPassword(keyway)).expect(200);
  const { refreshToken } = response.body.data;
  return {
    body: { refreshToken, cookie: false },
    headers: { Origin: keyway.url, Cookie: `keyway_refresh=${refreshToken}` },
  };
}

const prepareCodeRequest = () => ({ body: { email: generateEmail(), isFromApp: true } });

async function issueCodeToNewUser(keyway, purpose) {
  const { id, email } = await keyway.addUser();
  return { email, code: await issueCode(keyway.dependencies, id, purpose) };
}

async function prepareCardForm({ keyway, user }) {
  const formUrl = new URL(await createCardFormPath(user), keyway.url);
  return { query: { token: formUrl.searchParams.get('token') } };
}

const access = 'public';

module.exports = {
  'GET /health': { access },
  'POST /auth/login': { access, prepare: prepareLogin },
  'POST /auth/refresh': { access, prepare: prepareRefreshToken },
  'POST /auth/logout': { access, prepare: prepareRefreshToken },
  'POST /auth/magic-link': { access, prepare: prepareCodeRequest },
  'POST /auth/password-reset': { access, prepare: prepareCodeRequest },
  'POST /auth/magic-link/verify': {
    access,
    prepare: async ({ keyway }) => ({ body: await issueCodeToNewUser(keyway, 'magic_link') }),
  },
  'POST /auth/set-password': {
    access,
    prepare: async ({ keyway }) => ({
      body: { ...(await issueCodeToNewUser(keyway, 'password_reset')), password: 'a new password' },
    }),
  },
  'GET /support': { access },
  'POST /support/guest-requests': {
    access,
    status: 201,
    prepare: () => ({
      body: { name: 'Guest', email: generateEmail(), orderNumber: '100001', message: 'Help' },
    }),
  },
  'GET /card-form': { access, prepare: prepareCardForm },
  'POST /card-form': {
    access,
    status: 303,
    prepare: async (context) => ({
      ...(await prepareCardForm(context)),
      form: { ...CARD_FIELDS, number: TEST_CARDS.success },
    }),
  },
  'GET /card-form/assets/:name': { access, prepare: () => ({ params: { name: 'styles.css' } }) },
};
