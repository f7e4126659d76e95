const express = require('express');
const { oneOf, text } = require('@keyway/rules/fields');
const { inQuery, validate } = require('../middleware/validate');
const { getCategory, listCategories } = require('../services/catalog/categories');
const { notFound } = require('../utils/app-error');
const { reply } = require('../utils/reply');

const CATEGORY_ID = /^\d{1,9}$/;

const filterForm = {
  parentId: text('Parent category', {
    optional: true,
    pattern: CATEGORY_ID,
    message: 'Parent category is not valid.',
  }),
  maxLevel: oneOf('Maximum level', ['1', '2', '3', '4'], { optional: true }),
};

module.exports = function createCategoryRouter({ db }) {
  const router = express.Router();

  router.get('/', validate(inQuery(filterForm)), async (req, res) => {
    reply(res, { items: await listCategories(db, req.input), nextCursor: null });
  });

  router.get('/:id', async (req, res) => {
    if (!CATEGORY_ID.test(req.params.id)) throw notFound('That category');
    reply(res, await getCategory(db, req.params.id));
  });

  return router;
};
