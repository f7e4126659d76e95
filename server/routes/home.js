const express = require('express');
const { getHome } = require('../services/home/home');
const { reply } = require('../utils/reply');

module.exports = function createHomeRouter(dependencies) {
  const router = express.Router();

  router.get('/', async (req, res) => {
    reply(res, await getHome(dependencies, req.user));
  });

  return router;
};
