const express = require('express');
const { getProfile } = require('../services/account/profile');
const { reply } = require('../utils/reply');

function createMeRouter({ db }) {
  const router = express.Router();

  router.get('/', async (req, res) => {
    reply(res, await getProfile(db, req.user.id));
  });

  return router;
}

module.exports = createMeRouter;
