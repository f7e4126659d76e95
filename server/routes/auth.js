const cookieParser = require('cookie-parser');
const express = require('express');
const { signInForm } = require('@keyway/rules/forms/auth');
const { inBody, validate } = require('../middleware/validate');
const { createPasswordSession, findUserByPassword } = require('../services/auth/credentials');
const { deleteSession, rotateRefreshToken } = require('../services/auth/sessions');
const { createSignInLimits } = require('../services/auth/sign-in-limits');
const { AppError } = require('../utils/app-error');
const { reply } = require('../utils/reply');
const createCodeRouter = require('./auth/codes');
const {
  clearRefreshCookie,
  getRefreshToken,
  requireOwnOriginForCookie,
  sendSession,
} = require('./auth/session-transport');

function createAuthRouter(dependencies) {
  const { db, settings } = dependencies;
  const { limitPasswordFailures } = createSignInLimits(db);
  const router = express.Router();
  router.use(cookieParser(), requireOwnOriginForCookie(settings));
  router.use(createCodeRouter(dependencies));

  router.post('/login', validate(inBody(signInForm)), async (req, res) => {
    const user = await limitPasswordFailures({ email: req.input.email, ip: req.ip }, () =>
      findUserByPassword(db, req.input),
    );
    const session = user ? await createPasswordSession(db, user) : null;
    if (!session) {
      throw new AppError(401, 'wrong_credentials', 'That email and password do not match.');
    }
    await sendSession(dependencies, req, res, session);
  });

  router.post('/refresh', async (req, res) => {
    const refreshToken = getRefreshToken(req);
    const session = refreshToken ? await rotateRefreshToken(db, refreshToken) : null;
    if (!session) throw new AppError(401, 'signed_out', 'Sign in to continue.');
    await sendSession(dependencies, req, res, session);
  });

  router.post('/logout', async (req, res) => {
    const refreshToken = getRefreshToken(req);
    if (refreshToken) {
      await deleteSession(db, refreshToken);
      clearRefreshCookie(settings, req, res);
    }
    reply(res, {});
  });

  return router;
}

module.exports = createAuthRouter;
module.exports.isPublic = true;
