const {
  BIN_LABEL_PRODUCT,
  FIXED_PRODUCTS,
  PRODUCT_A100,
  PRODUCT_B200,
} = require('../catalog/fixed-products');

const CONSUMABLE_NAMES = [
  BIN_LABEL_PRODUCT.name,
  PRODUCT_A100.name,
  'Disposable Nitrile Gloves',
  'Flap Disc',
  'Jobber Length Drill Bit',
  'Nylon Insert Lock Nut',
  'Aerosol Lubricant',
  'Wraparound Safety Glasses',
  'Nylon Cable Tie',
  'Grease Cartridge',
  'Carbide Turning Insert',
  'Threadlocker',
];

const EQUIPMENT_NAMES = [
  PRODUCT_B200.name,
  'Pillow Block Bearing',
  'Classical V-Belt',
  'Roller Chain Sprocket',
  'Pressure Gauge',
  'Swivel Plate Caster',
  'Angle Grinder',
  'Adjustable Wrench',
  'Round Body Air Cylinder',
  'General Purpose AC Motor',
  'Carbide Square End Mill',
];

function findProductsByNamePrefix(db, namePrefixes) {
  return db.all(
    `SELECT product.* FROM unnest($1::text[]) WITH ORDINALITY AS prefix (text, position), LATERAL (
       SELECT sku, pack_qty, list_price_cents FROM products JOIN stock ON product_id = id
       WHERE starts_with(name, prefix.text) AND NOT discontinued
       ORDER BY sku = ANY($2) DESC, qty DESC LIMIT 1
     ) product
     ORDER BY prefix.position`,
    [namePrefixes, FIXED_PRODUCTS.map(({ sku }) => sku)],
  );
}

/** Returns the products that the demo account buys, each as `{ sku, packQty, listPriceCents }`. */
async function findDemoProducts(db) {
  return {
    consumables: await findProductsByNamePrefix(db, CONSUMABLE_NAMES),
    equipment: await findProductsByNamePrefix(db, EQUIPMENT_NAMES),
  };
}

function toLines(products, packCount) {
  return products.map(({ sku, packQty }) => ({ sku, qty: packQty * packCount }));
}

module.exports = { findDemoProducts, toLines };
