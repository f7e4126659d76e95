const express = require('express');
const { text } = require('@keyway/rules/fields');
const { LABEL_SNAPSHOT_FORMAT, encodeLabel } = require('@keyway/rules/label-snapshot');
const { MAX_CODES_PER_LOOKUP, MAX_SCAN_CODE_CHARS } = require('@keyway/rules/scan-code');
const { createTextListChain } = require('../middleware/text-list');
const { validate } = require('../middleware/validate');
const { MAX_LABELS_PER_ACCOUNT } = require('../services/bin-labels/labels');
const { getLabelsVersion, listBinLabels } = require('../services/bin-labels/queries');
const { listPartsOnOrder, lookUpScannedCodes } = require('../services/scans');
const { reply, replyIfUnchanged } = require('../utils/reply');

const codeList = createTextListChain(
  'codes',
  text('Code', { max: MAX_SCAN_CODE_CHARS }),
  MAX_CODES_PER_LOOKUP,
);

module.exports = function createScanRouter({ db }) {
  const router = express.Router();

  router.post('/lookup', validate(codeList), async (req, res) => {
    reply(res, { items: await lookUpScannedCodes(db, req.user.accountId, req.input.codes) });
  });

  router.get('/snapshot', async (req, res) => {
    const { accountId } = req.user;
    // The version is read before the labels, so a concurrent change causes another download.
    const version = await getLabelsVersion(db, accountId);
    if (replyIfUnchanged(req, res, `${LABEL_SNAPSHOT_FORMAT}.${version}`)) return;
    const { items } = await listBinLabels(db, accountId, { pageSize: MAX_LABELS_PER_ACCOUNT });
    reply(res, { labels: items.map(encodeLabel) });
  });

  router.get('/on-order', async (req, res) => {
    reply(res, { items: await listPartsOnOrder(db, req.user.accountId) });
  });

  return router;
};
