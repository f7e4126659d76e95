const express = require('express');
const { id, text } = require('@keyway/rules/fields');
const { binLabelForm } = require('@keyway/rules/forms/bin-label');
const { MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { inBody, inQuery, validate } = require('../middleware/validate');
const { requireAdmin } = require('../middleware/auth');
const { receiveTableFile } = require('../middleware/file-upload');
const { importBinLabels } = require('../services/bin-labels/import');
const { createBinLabel, deleteBinLabel, updateBinLabel } = require('../services/bin-labels/labels');
const { getBinLabel, listBinLabels } = require('../services/bin-labels/queries');
const { notFound } = require('../utils/app-error');
const { filteredPageForm } = require('../utils/filtered-page');
const { reply } = require('../utils/reply');

const { code: codeField, ...editableFields } = binLabelForm;
const createForm = { ...binLabelForm, requestId: id('Request id', { optional: true }) };
const listForm = { ...filteredPageForm, sku: text('SKU', { max: MAX_SKU_CHARS, optional: true }) };

function rejectMalformedCode(req, res, next, code) {
  next(codeField(code) ? notFound('That label') : undefined);
}

module.exports = function createBinLabelRouter({ db }) {
  const router = express.Router();
  router.param('code', rejectMalformedCode);

  router.get('/', validate(inQuery(listForm)), async (req, res) => {
    reply(res, await listBinLabels(db, req.user.accountId, req.input));
  });

  router.post('/', validate(inBody(createForm)), async (req, res) => {
    reply(res, await createBinLabel(db, req.user.accountId, req.input), 201);
  });

  router.post('/import', requireAdmin, receiveTableFile, async (req, res) => {
    reply(res, await importBinLabels(db, req.user.accountId, req.file.buffer));
  });

  router.get('/:code', async (req, res) => {
    reply(res, await getBinLabel(db, req.user.accountId, req.params.code));
  });

  router.patch('/:code', validate(inBody(editableFields, { partial: true })), async (req, res) => {
    reply(res, await updateBinLabel(db, req.user.accountId, req.params.code, req.input));
  });

  router.delete('/:code', async (req, res) => {
    await deleteBinLabel(db, req.user.accountId, req.params.code);
    reply(res, null);
  });

  return router;
};
