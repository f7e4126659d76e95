const express = require('express');
const { flag } = require('@keyway/rules/fields');
const { codeRequestForm, codeSignInForm, setPasswordForm } = require('@keyway/rules/forms/auth');
const { inBody, validate } = require('../../middleware/validate');
const { queueRequestedCode } = require('../../services/auth/code-mails');
const { findCode } = require('../../services/auth/codes');
const { redeemMagicLink, redeemPasswordCode } = require('../../services/auth/credentials');
const { createSignInLimits } = require('../../services/auth/sign-in-limits');
const { AppError } = require('../../utils/app-error');
const { reply } = require('../../utils/reply');
const { sendSession } = require('./session-transport');

const validateCodeRequest = validate(
  inBody({ ...codeRequestForm, isFromApp: flag('isFromApp', { optional: true }) }),
);

const createWrongCodeError = () =>
  new AppError(
    401,
    'wrong_code',
    'That code is wrong, used or expired. Check your email and code, or send a new code.',
  );

/** Routes that mail a one-time code, and routes that exchange a code for a session. */
function createCodeRouter(dependencies) {
  const { db } = dependencies;
  const { countCodeRequest, limitCodeFailures } = createSignInLimits(db);
  const router = express.Router();

  async function requestCode(req, purpose) {
    const { email, isFromApp } = req.input;
    await countCodeRequest({ email, ip: req.ip });
    await queueRequestedCode(db, { email, purpose, isFromApp });
  }

  async function requireCode(req, purposes) {
    const { email, code } = req.input;
    const storedCode = await limitCodeFailures({ email, ip: req.ip }, () =>
      findCode(dependencies, { email, code, purposes }),
    );
    if (!storedCode) throw createWrongCodeError();
    return storedCode;
  }

  router.post('/magic-link', validateCodeRequest, async (req, res) => {
    await requestCode(req, 'magic_link');
    reply(res, {});
  });

  router.post('/magic-link/verify', validate(inBody(codeSignInForm)), async (req, res) => {
    const storedCode = await requireCode(req, ['magic_link']);
    const session = await redeemMagicLink(db, storedCode);
    if (!session) throw createWrongCodeError();
    await sendSession(dependencies, req, res, session);
  });

  router.post('/password-reset', validateCodeRequest, async (req, res) => {
    await requestCode(req, 'password_reset');
    reply(res, {});
  });

  router.post('/set-password', validate(inBody(setPasswordForm)), async (req, res) => {
    const storedCode = await requireCode(req, ['password_reset', 'invitation']);
    const session = await redeemPasswordCode(db, storedCode, req.input.password);
    if (!session) throw createWrongCodeError();
    await sendSession(dependencies, req, res, session);
  });

  return router;
}

module.exports = createCodeRouter;
