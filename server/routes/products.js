const express = require('express');
const { text } = require('@keyway/rules/fields');
const { MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { getProduct } = require('../services/catalog/products');
const { findOtherSizes } = require('../services/search/other-sizes');
const { notFound } = require('../utils/app-error');
const { reply } = require('../utils/reply');
const createProductSearchRouter = require('./products/search');

const getSkuError = text('SKU', { max: MAX_SKU_CHARS });

function validateSkuParam(req, res, next, sku) {
  if (getSkuError(sku)) throw notFound('That product');
  next();
}

module.exports = function createProductRouter(dependencies) {
  const router = express.Router();
  router.use(createProductSearchRouter(dependencies));
  router.param('sku', validateSkuParam);

  router.get('/:sku', async (req, res) => {
    reply(res, await getProduct(dependencies, req.user, req.params.sku));
  });

  // Separate from the GET, because the app prefetches products that the user then does not open.
  router.post('/:sku/views', async (req, res) => {
    const { sku } = await getProduct(dependencies, req.user, req.params.sku);
    dependencies.productViews.recordView(req.user.id, sku);
    reply(res, { sku });
  });

  // Separate from the product, because it takes four queries and the page shows it last.
  router.get('/:sku/sizes', async (req, res) => {
    const items = await findOtherSizes(dependencies.db, req.user.accountId, req.params.sku);
    reply(res, { items, nextCursor: null });
  });

  return router;
};
