const express = require('express');
const { id, oneOf } = require('@keyway/rules/fields');
const { quoteForm } = require('@keyway/rules/forms/quote');
const { LINE_OPS } = require('@keyway/rules/lines');
const { QUOTE_STATUSES } = require('@keyway/rules/quotes');
const { inBody, inQuery, recordId, validate } = require('../middleware/validate');
const { createChangesChain, createLinesChain } = require('../middleware/validate-lines');
const { convertQuote } = require('../services/quotes/convert');
const {
  changeDraftLines,
  copyToDraft,
  createDraft,
  deleteDraft,
  submitDraft,
  updateDraft,
} = require('../services/quotes/drafts');
const { countQuotesByStatus, getQuote, getQuotesPage } = require('../services/quotes/read');
const { cursorField } = require('../utils/number-paging');
const { reply } = require('../utils/reply');

const pageForm = {
  status: oneOf('Status', QUOTE_STATUSES, { optional: true }),
  cursor: cursorField,
};
const draftChains = [...inBody(quoteForm, { partial: true }), createLinesChain('lines')];
const draftIdChains = inBody({ draftId: id('Draft id', { optional: true }) });

module.exports = function createQuotesRouter({ db }) {
  const router = express.Router();
  router.param('id', recordId('That quote'));

  router.get('/', validate(inQuery(pageForm)), async (req, res) => {
    const [page, counts] = await Promise.all([
      getQuotesPage(db, req.user.accountId, req.input),
      countQuotesByStatus(db, req.user.accountId),
    ]);
    reply(res, { ...page, counts });
  });

  router.post('/', validate(draftChains, draftIdChains), async (req, res) => {
    reply(res, await createDraft(db, req.user, req.input), 201);
  });

  router.get('/:id', async (req, res) => {
    reply(res, await getQuote(db, req.user.accountId, req.params.id));
  });

  router.patch('/:id', validate(draftChains), async (req, res) => {
    reply(res, await updateDraft(db, req.user, req.params.id, req.input));
  });

  router.delete('/:id', async (req, res) => {
    await deleteDraft(db, req.user, req.params.id);
    reply(res, null);
  });

  router.put('/:id/lines', validate(createChangesChain(LINE_OPS)), async (req, res) => {
    reply(res, await changeDraftLines(db, req.user, req.params.id, req.input.changes));
  });

  router.post('/:id/submit', async (req, res) => {
    reply(res, await submitDraft(db, req.user, req.params.id));
  });

  router.post('/:id/convert', async (req, res) => {
    reply(res, await convertQuote(db, req.user, req.params.id));
  });

  router.post('/:id/copy', validate(draftIdChains), async (req, res) => {
    reply(res, await copyToDraft(db, req.user, req.params.id, req.input), 201);
  });

  return router;
};
