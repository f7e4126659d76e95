const express = require('express');
const { ownPartNumberForm } = require('@keyway/rules/forms/own-part-number');
const { requireAdmin } = require('../middleware/auth');
const { receiveTableFile } = require('../middleware/file-upload');
const { inBody, inPath, inQuery, validate } = require('../middleware/validate');
const {
  deleteOwnPartNumber,
  importOwnPartNumbers,
  listOwnPartNumbers,
  setOwnPartNumber,
} = require('../services/own-part-numbers');
const { filteredPageForm } = require('../utils/filtered-page');
const { reply } = require('../utils/reply');

const numberInPath = inPath({ number: ownPartNumberForm.number });
const productInBody = inBody({ sku: ownPartNumberForm.sku });

module.exports = function createPartNumberRouter({ db }) {
  const router = express.Router();

  router.get('/', validate(inQuery(filteredPageForm)), async (req, res) => {
    reply(res, await listOwnPartNumbers(db, req.user.accountId, req.input));
  });

  router.post('/import', requireAdmin, receiveTableFile, async (req, res) => {
    reply(res, await importOwnPartNumbers(db, req.user.accountId, req.file.buffer));
  });

  router.put('/:number', validate(numberInPath, productInBody), async (req, res) => {
    const { number, sku } = req.input;
    reply(res, await setOwnPartNumber(db, req.user.accountId, number, sku));
  });

  router.delete('/:number', validate(numberInPath), async (req, res) => {
    await deleteOwnPartNumber(db, req.user.accountId, req.input.number);
    reply(res, null);
  });

  return router;
};
