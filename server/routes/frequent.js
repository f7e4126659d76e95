const express = require('express');
const { getFrequentItems } = require('../services/frequent');
const { expirePurchases } = require('../services/purchase-stats');
const { reply } = require('../utils/reply');

const ITEM_LIMIT = 50;

module.exports = function createFrequentRouter({ db }) {
  const router = express.Router();

  router.get('/', async (req, res) => {
    await expirePurchases(db, req.user.accountId);
    const items = await getFrequentItems(db, req.user.accountId, ITEM_LIMIT);
    reply(res, { items, nextCursor: null });
  });

  return router;
};
