const express = require('express');
const { periodForm } = require('@keyway/rules/forms/period');
const { requireAdmin } = require('../../middleware/auth');
const { inQuery, validate } = require('../../middleware/validate');
const { findOrderIdsInPeriod, writeOrderLinesCsv } = require('../../services/orders/export');

module.exports = function createOrderExportRouter(dependencies) {
  const router = express.Router();

  router.get('/export.csv', requireAdmin, validate(inQuery(periodForm)), async (req, res) => {
    const orderIds = await findOrderIdsInPeriod(dependencies, req.user.accountId, req.input);
    res.attachment('keyway-order-lines.csv');
    await writeOrderLinesCsv(dependencies, orderIds, res);
  });

  return router;
};
