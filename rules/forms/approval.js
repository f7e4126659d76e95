const { oneOf, text } = require('../fields');
const { orderForm } = require('./order');

const MAX_NOTE_CHARS = 500;

const noteForm = { note: text('Note', { max: MAX_NOTE_CHARS, optional: true }) };

const approvalRequestForm = { ...orderForm, ...noteForm };

/** An approver may add a PO number, or replace the buyer's card with account terms. */
const approveForm = {
  ...noteForm,
  expectedTotalCents: orderForm.expectedTotalCents,
  backorderSkus: orderForm.backorderSkus,
  poNumber: orderForm.poNumber,
  payMethod: oneOf('Payment method', ['terms'], { optional: true }),
};

module.exports = { MAX_NOTE_CHARS, noteForm, approvalRequestForm, approveForm };
