const { cleanedBy, text } = require('../fields');
const { MAX_SKU_CHARS } = require('../limits');
const { QTY_MESSAGE, isQty, parseQty } = require('../quantity');

const LABELS_PER_SHEET = 30;
const MAX_SELECTED_LABELS = 120;

/** Accepts a number from an API client, or the text typed in a form or a file. */
const defaultQty = cleanedBy(parseQty, (value) => {
  const qty = typeof value === 'string' ? parseQty(value) : value;
  return isQty(qty) ? undefined : QTY_MESSAGE;
});

const binLabelForm = {
  // Code 128 encodes ASCII only.
  code: text('Label code', {
    max: 40,
    optional: true,
    pattern: /^(?=.*[A-Za-z0-9])[ -~]+$/,
    message: 'A label code needs letters or digits, and no accents or special symbols.',
  }),
  sku: text('Part number', { max: MAX_SKU_CHARS }),
  defaultQty,
  location: text('Location', { max: 60, optional: true }),
};

const labelSheetForm = {
  start: text('First label', {
    optional: true,
    pattern: /^([1-9]|[12]\d|30)$/,
    message: `Enter a position from 1 to ${LABELS_PER_SHEET}.`,
  }),
};

module.exports = { LABELS_PER_SHEET, MAX_SELECTED_LABELS, binLabelForm, labelSheetForm };
