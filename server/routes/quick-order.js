const express = require('express');
const { cleanedBy, text } = require('@keyway/rules/fields');
const { MAX_QUICK_ORDER_ROWS, MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { MAX_LIST_CHARS } = require('@keyway/rules/quick-order/parse');
const { createTextListChain } = require('../middleware/text-list');
const { inBody, validate } = require('../middleware/validate');
const { lookUpPartNumbers } = require('../services/part-lookup');
const { validatePartList } = require('../services/quick-order');
const { reply } = require('../utils/reply');

// The list is not trimmed, because a leading tab is an empty first cell.
const listForm = { text: cleanedBy((value) => value, text('The list', { max: MAX_LIST_CHARS })) };

// A row such as "HX 2040" has two readings, so it needs two lookups.
const numberList = createTextListChain(
  'numbers',
  text('Part number', { max: MAX_SKU_CHARS }),
  2 * MAX_QUICK_ORDER_ROWS,
);

module.exports = function createQuickOrderRouter({ db }) {
  const router = express.Router();

  router.post('/validate', validate(inBody(listForm)), async (req, res) => {
    reply(res, { rows: await validatePartList(db, req.user.accountId, req.input.text) });
  });

  router.post('/lookup', validate(numberList), async (req, res) => {
    reply(res, { items: await lookUpPartNumbers(db, req.user.accountId, req.input.numbers) });
  });

  return router;
};
