const express = require('express');
const { spendingLimitsForm } = require('@keyway/rules/forms/spending-limits');
const { requireAdmin } = require('../middleware/auth');
const { inBody, recordId, validate } = require('../middleware/validate');
const { listSpendingLimits, setSpendingLimits } = require('../services/approvals/limits');
const { reply } = require('../utils/reply');

module.exports = function createSpendingLimitsRouter({ db, settings }) {
  const router = express.Router();
  router.use(requireAdmin);
  router.param('userId', recordId('That member'));

  router.get('/', async (req, res) => {
    const items = await listSpendingLimits(db, settings, req.user.accountId);
    reply(res, { items, nextCursor: null });
  });

  router.put('/:userId', validate(inBody(spendingLimitsForm)), async (req, res) => {
    reply(res, await setSpendingLimits(db, req.user.accountId, req.params.userId, req.input));
  });

  return router;
};
