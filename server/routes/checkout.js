const express = require('express');
const { getCheckoutOptions } = require('../services/orders/checkout');
const { reply } = require('../utils/reply');

module.exports = function createCheckoutRouter(dependencies) {
  const router = express.Router();

  router.get('/', async (req, res) => {
    reply(res, await getCheckoutOptions(dependencies, req.user));
  });

  return router;
};
