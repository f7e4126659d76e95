const express = require('express');
const { accountForm } = require('@keyway/rules/forms/account');
const { requireAdmin } = require('../middleware/auth');
const { inBody, validate } = require('../middleware/validate');
const { getAccount, updateAccount } = require('../services/account/accounts');
const { reply } = require('../utils/reply');
const createAddressRouter = require('./account/addresses');
const createMemberRouter = require('./account/members');

function createAccountRouter(dependencies) {
  const { db } = dependencies;
  const router = express.Router();
  router.use('/addresses', createAddressRouter(dependencies));
  router.use('/members', createMemberRouter(dependencies));

  router.get('/', async (req, res) => {
    reply(res, await getAccount(db, req.user.accountId));
  });

  router.patch(
    '/',
    requireAdmin,
    validate(inBody(accountForm, { partial: true })),
    async (req, res) => {
      reply(res, await updateAccount(db, req.user.accountId, req.input));
    },
  );

  return router;
}

module.exports = createAccountRouter;
