const express = require('express');
const { periodForm } = require('@keyway/rules/forms/period');
const { requireAdmin } = require('../middleware/auth');
const { inQuery, validate } = require('../middleware/validate');
const { getSpendReport } = require('../services/spend');
const { reply } = require('../utils/reply');

module.exports = function createSpendRouter(dependencies) {
  const router = express.Router();

  router.get('/', requireAdmin, validate(inQuery(periodForm)), async (req, res) => {
    reply(res, await getSpendReport(dependencies, req.user.accountId, req.input));
  });

  return router;
};
