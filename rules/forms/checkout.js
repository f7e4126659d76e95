const { DELIVERY_OPTIONS } = require('../delivery');
const { id, oneOf, text } = require('../fields');

const PAY_METHODS = ['terms', 'card'];
const MAX_PO_NUMBER_CHARS = 40;
const MAX_JOB_NAME_CHARS = 80;

/** The order form while it is being filled in, so every field may be empty. */
const checkoutForm = {
  addressId: id('Address', { optional: true }),
  poNumber: text('PO number', { max: MAX_PO_NUMBER_CHARS, optional: true }),
  jobName: text('Job name', { max: MAX_JOB_NAME_CHARS, optional: true }),
  deliveryOption: oneOf('Delivery', DELIVERY_OPTIONS, { optional: true }),
  payMethod: oneOf('Payment method', PAY_METHODS, { optional: true }),
  paymentMethodId: id('Card', { optional: true }),
};

module.exports = { PAY_METHODS, MAX_PO_NUMBER_CHARS, MAX_JOB_NAME_CHARS, checkoutForm };
