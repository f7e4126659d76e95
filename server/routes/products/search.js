const express = require('express');
const { productSearchForm, toValueList } = require('@keyway/rules/forms/search');
const { inQuery, validate } = require('../../middleware/validate');
const { searchProducts } = require('../../services/search/search-products');
const { reply } = require('../../utils/reply');

const isEnabled = (flag) => flag === 'true' || flag === '1';

module.exports = function createProductSearchRouter(dependencies) {
  const router = express.Router();

  router.get('/', validate(inQuery(productSearchForm)), async (req, res) => {
    const { q, category, brand, spec, inStock, featured, sort, limit, cursor } = req.input;
    const result = await searchProducts(dependencies, req.user.accountId, {
      q,
      categoryId: category,
      brands: toValueList(brand),
      specs: toValueList(spec),
      inStock: isEnabled(inStock),
      featured: isEnabled(featured),
      sort,
      limit: limit ? Number(limit) : undefined,
      cursor,
    });
    reply(res, result);
  });

  return router;
};
