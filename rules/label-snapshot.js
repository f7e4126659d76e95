// The compact form in which the server sends bin labels and devices store them: arrays without keys.
const { decodeProduct, encodeProduct } = require('./compact-product');

/** Increment this when the fields change; devices then discard their stored copy. */
const LABEL_SNAPSHOT_FORMAT = 1;

function encodeLabel({ code, defaultQty, location, product }) {
  return [code, defaultQty, location, ...encodeProduct(product)];
}

function decodeLabel([code, defaultQty, location, ...values]) {
  const product = decodeProduct(values);
  return { code, sku: product.sku, defaultQty, location, product };
}

module.exports = { LABEL_SNAPSHOT_FORMAT, encodeLabel, decodeLabel };
