const express = require('express');
const createAddressRouter = require('./account/addresses');

function createAccountRouter(dependencies) {
  const router = express.Router();
  router.use('/addresses', createAddressRouter(dependencies));
  return router;
}

module.exports = createAccountRouter;
