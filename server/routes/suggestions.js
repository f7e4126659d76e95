const express = require('express');
const { optionalQueryForm, requiredQueryForm } = require('@keyway/rules/forms/search');
const { inBody, inQuery, validate } = require('../middleware/validate');
const {
  deleteRecentSearches,
  listRecentSearches,
  recordSearch,
} = require('../services/search/recent-searches');
const { getSuggestions } = require('../services/search/suggestions');
const { reply } = require('../utils/reply');

module.exports = function createSuggestionRouter(dependencies) {
  const { db } = dependencies;
  const router = express.Router();

  router.get('/', validate(inQuery(optionalQueryForm)), async (req, res) => {
    reply(res, await getSuggestions(dependencies, req.user, req.input.q));
  });

  router.post('/recent', validate(inBody(requiredQueryForm)), async (req, res) => {
    await recordSearch(db, req.user.id, req.input.q);
    reply(res, { recent: await listRecentSearches(db, req.user.id) });
  });

  router.delete('/recent', validate(inQuery(optionalQueryForm)), async (req, res) => {
    await deleteRecentSearches(db, req.user.id, req.input.q ?? null);
    reply(res, { recent: await listRecentSearches(db, req.user.id) });
  });

  return router;
};
