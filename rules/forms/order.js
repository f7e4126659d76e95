const { DELIVERY_OPTIONS } = require('../delivery');
const { id, isBlank, oneOf, text } = require('../fields');
const { MAX_LINES, MAX_SKU_CHARS } = require('../limits');
const { PAY_METHODS, checkoutForm } = require('./checkout');

const PO_REQUIRED_MESSAGE = 'Your company requires a PO number on every order.';

const createIntegerField = (label) => (value) =>
  Number.isSafeInteger(value) && value >= 0 ? undefined : `${label} must be a whole number.`;

const validateSku = text('SKU', { max: MAX_SKU_CHARS });

function validateBackorderSkus(skus) {
  if (isBlank(skus)) return undefined;
  const isValid = Array.isArray(skus) && skus.length <= MAX_LINES && !skus.some(validateSku);
  return isValid ? undefined : `backorderSkus must be a list of up to ${MAX_LINES} SKUs.`;
}

/** The body of POST /orders: the completed checkout form, and what the buyer saw and agreed to. */
const orderForm = {
  ...checkoutForm,
  addressId: id('Address'),
  deliveryOption: oneOf('Delivery', DELIVERY_OPTIONS),
  payMethod: oneOf('Payment method', PAY_METHODS),
  cartVersion: createIntegerField('cartVersion'),
  expectedTotalCents: createIntegerField('expectedTotalCents'),
  backorderSkus: validateBackorderSkus,
};

module.exports = { PO_REQUIRED_MESSAGE, orderForm };
