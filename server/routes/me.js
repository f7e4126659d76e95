const express = require('express');
const { preferencesForm, profileForm } = require('@keyway/rules/forms/account');
const { changePasswordForm } = require('@keyway/rules/forms/auth');
const { inBody, validate } = require('../middleware/validate');
const { getProfile, updateName, updatePreferences } = require('../services/account/profile');
const { changePassword, findUserByPassword } = require('../services/auth/credentials');
const { createSignInLimits } = require('../services/auth/sign-in-limits');
const { invalid } = require('../utils/app-error');
const { reply } = require('../utils/reply');

function createMeRouter({ db }) {
  const { limitPasswordFailures } = createSignInLimits(db);
  const router = express.Router();

  router.get('/', async (req, res) => {
    reply(res, await getProfile(db, req.user.id));
  });

  router.patch('/', validate(inBody(profileForm)), async (req, res) => {
    await updateName(db, req.user.id, req.input.name);
    reply(res, await getProfile(db, req.user.id));
  });

  router.patch(
    '/preferences',
    validate(inBody(preferencesForm, { partial: true })),
    async (req, res) => {
      await updatePreferences(db, req.user, req.input);
      reply(res, await getProfile(db, req.user.id));
    },
  );

  router.put('/password', validate(inBody(changePasswordForm)), async (req, res) => {
    const { email } = req.user;
    const verifiedUser = await limitPasswordFailures({ email, ip: req.ip }, () =>
      findUserByPassword(db, { email, password: req.input.currentPassword }),
    );
    // A 401 would make the client refresh its token and repeat the request.
    if (!verifiedUser) throw invalid('currentPassword', 'That is not your current password.');
    await changePassword(db, req.user, req.input.newPassword);
    reply(res, {});
  });

  return router;
}

module.exports = createMeRouter;
