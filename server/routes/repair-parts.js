const express = require('express');
const { pagedQueryForm, repairPartSearchForm } = require('@keyway/rules/forms/search');
const { inQuery, validate } = require('../middleware/validate');
const {
  listManufacturers,
  searchRepairParts,
  suggestModels,
} = require('../services/search/repair-parts');
const { reply } = require('../utils/reply');

module.exports = function createRepairPartRouter(dependencies) {
  const router = express.Router();

  router.get('/', validate(inQuery(repairPartSearchForm)), async (req, res) => {
    reply(res, await searchRepairParts(dependencies, req.user.accountId, req.input));
  });

  router.get('/manufacturers', validate(inQuery(pagedQueryForm)), async (req, res) => {
    reply(res, await listManufacturers(dependencies, req.input));
  });

  router.get('/models', validate(inQuery(repairPartSearchForm)), async (req, res) => {
    reply(res, await suggestModels(dependencies, req.input));
  });

  return router;
};
