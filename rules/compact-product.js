// A product row as an array without keys, the form in which devices cache many products.

/** Devices have stored arrays in this order, so a new field must be appended. */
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

const encodeProduct = (product) => PRODUCT_FIELDS.map((field) => product[field]);

const decodeProduct = (values) =>
  Object.fromEntries(PRODUCT_FIELDS.map((field, index) => [field, values[index]]));

module.exports = { encodeProduct, decodeProduct };
