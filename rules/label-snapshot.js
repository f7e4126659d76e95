// The compact form in which the server sends bin labels and devices store them: arrays without keys.

/** Increment this when the fields change; devices then discard their stored copy. */
const LABEL_SNAPSHOT_FORMAT = 1;

const PRODUCT_FIELDS = [
  'sku',
  'name',
  'mfrName',
  'ownPartNo',
  'listPrice',
  'featuredDiscountPct',
  'priceCents',
  'uom',
  'packQty',
  'stockQty',
  'thumbnailUrl',
  'discontinued',
  'replacementSku',
];

function encodeLabel({ code, defaultQty, location, product }) {
  return [code, defaultQty, location, ...PRODUCT_FIELDS.map((field) => product[field])];
}

function decodeLabel([code, defaultQty, location, ...values]) {
  const product = Object.fromEntries(PRODUCT_FIELDS.map((field, index) => [field, values[index]]));
  return { code, sku: product.sku, defaultQty, location, product };
}

module.exports = { LABEL_SNAPSHOT_FORMAT, encodeLabel, decodeLabel };
