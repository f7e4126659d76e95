const { DELIVERY_OPTIONS } = require('../delivery');
const { id, oneOf, text } = require('../fields');

const PAY_METHODS = ['terms', 'card'];

/** The order form while it is being filled in, so every field may be empty. */
const checkoutForm = {
  addressId: id('Address', { optional: true }),
  poNumber: text('PO number', { max: 40, optional: true }),
  jobName: text('Job name', { max: 80, optional: true }),
  deliveryOption: oneOf('Delivery', DELIVERY_OPTIONS, { optional: true }),
  payMethod: oneOf('Payment method', PAY_METHODS, { optional: true }),
  paymentMethodId: id('Card', { optional: true }),
};

module.exports = { PAY_METHODS, checkoutForm };
