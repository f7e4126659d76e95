const express = require('express');
const { formatCount } = require('@keyway/rules/format');
const {
  MAX_SELECTED_LABELS,
  binLabelForm,
  labelSheetForm,
} = require('@keyway/rules/forms/bin-label');
const { inQuery, validate } = require('../middleware/validate');
const { MAX_LABELS_PER_ACCOUNT } = require('../services/bin-labels/labels');
const { findBinLabels, listBinLabels } = require('../services/bin-labels/queries');
const { createSheetRenderer } = require('../services/bin-labels/sheet-renderer');
const { AppError } = require('../utils/app-error');
const { filteredPageForm } = require('../utils/filtered-page');

/** The `code` query parameter is repeated once per selected label. */
function validateCodes(value = []) {
  const codes = [value].flat();
  if (codes.length > MAX_SELECTED_LABELS) {
    return `Select up to ${formatCount(MAX_SELECTED_LABELS)} labels, or print all that match a search.`;
  }
  return codes.map((code) => binLabelForm.code(code)).find(Boolean);
}

const sheetQueryForm = { ...labelSheetForm, q: filteredPageForm.q, code: validateCodes };

async function selectLabels(db, accountId, { code, q }) {
  if (code) return [...(await findBinLabels(db, accountId, [code].flat())).values()];
  const { items } = await listBinLabels(db, accountId, { q, pageSize: MAX_LABELS_PER_ACCOUNT });
  return items;
}

module.exports = function createBinLabelSheetRouter({ db }) {
  const router = express.Router();
  const renderSheets = createSheetRenderer();

  router.get('/', validate(inQuery(sheetQueryForm)), async (req, res) => {
    const labels = await selectLabels(db, req.user.accountId, req.input);
    if (labels.length === 0) throw new AppError(404, 'not_found', 'There are no labels to print.');
    const pdf = await renderSheets(labels, Number(req.input.start ?? 1));
    res.attachment('bin-labels.pdf').send(pdf);
  });

  return router;
};
