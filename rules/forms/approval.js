const { oneOf, text } = require('../fields');
const { orderForm } = require('./order');

const noteForm = { note: text('Note', { max: 500, optional: true }) };

const approvalRequestForm = { ...orderForm, ...noteForm };

/** An approver may add a PO number, or replace the buyer's card with account terms. */
const approveForm = {
  ...noteForm,
  expectedTotalCents: orderForm.expectedTotalCents,
  backorderSkus: orderForm.backorderSkus,
  poNumber: orderForm.poNumber,
  payMethod: oneOf('Payment method', ['terms'], { optional: true }),
};

module.exports = { noteForm, approvalRequestForm, approveForm };
