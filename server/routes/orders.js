const express = require('express');
const { text } = require('@keyway/rules/fields');
const { orderForm } = require('@keyway/rules/forms/order');
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { requireIdempotencyKey } = require('../middleware/idempotency-key');
const { inBody, inQuery, recordId, validate } = require('../middleware/validate');
const { checkOutCart } = require('../services/orders/checkout');
const { renderOrderPdf } = require('../services/orders/pdf');
const { getOrder, listOrders } = require('../services/orders/queries');
const { cursorField } = require('../utils/number-paging');
const { reply } = require('../utils/reply');
const createExportRouter = require('./orders/export');

const listQuery = {
  q: text('Search', { max: MAX_SEARCH_CHARS, optional: true }),
  cursor: cursorField,
};

module.exports = function createOrdersRouter(dependencies) {
  const { db, settings } = dependencies;
  const router = express.Router();
  router.use(createExportRouter(dependencies));
  router.param('id', recordId('That order'));

  router.post('/', validate(inBody(orderForm)), requireIdempotencyKey, async (req, res) => {
    reply(res, await checkOutCart(dependencies, req.user, req.input), 201);
  });

  router.get('/', validate(inQuery(listQuery)), async (req, res) => {
    reply(res, await listOrders(db, req.user.accountId, req.input));
  });

  router.get('/:id', async (req, res) => {
    reply(res, await getOrder(db, req.user.accountId, req.params.id));
  });

  router.get('/:id/pdf', async (req, res) => {
    const order = await getOrder(db, req.user.accountId, req.params.id);
    const pdfBytes = await renderOrderPdf(settings, order);
    res.attachment(`keyway-order-${order.number}.pdf`).send(pdfBytes);
  });

  return router;
};
