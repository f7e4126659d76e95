const { AppError, forbidden } = require('../../../server/utils/app-error');
const { getAccessToken } = require('../state');

function createSession(state, email) {
  const user = state.users.find((candidate) => candidate.email === email);
  if (!user) throw new AppError(401, 'bad_credentials', 'That email and password do not match.');
  return { token: getAccessToken(state, user.id), refreshToken: user.email, user };
}

module.exports = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/login': ({ state, body }) => createSession(state, body.email),
  'POST /auth/magic-link': () => ({}),
  'POST /auth/magic-link/verify': ({ state, body }) => createSession(state, body.email),
  'POST /auth/refresh': ({ state, body }) => createSession(state, body.refreshToken),
  'POST /auth/logout': () => ({}),
  'GET /me': ({ user }) => user,
  'GET /account': ({ state }) => state.account,
  'GET /account/addresses': ({ state }) => ({ items: state.addresses, nextCursor: null }),

  'PATCH /account': ({ state, user, body }) => {
    if (user.role !== 'admin') throw forbidden('Only an account admin can do this.');
    return Object.assign(state.account, body);
  },
};
