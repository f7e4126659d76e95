// Products that every demo catalog starts with, whatever its `count` and `seed`.
const { FAMILIES } = require('./families');
const { createProduct, createProductLine } = require('./product-lines');

/** Creates the variant named `overrides.name` in the first product line of its family. */
function createFixedProduct(productIndex, overrides) {
  for (const family of FAMILIES) {
    const variant = family.variants.find(({ description }) => description === overrides.name);
    if (variant) {
      return {
        ...createProduct(createProductLine(family, 0), variant, productIndex),
        ...overrides,
      };
    }
  }
  throw new Error(`No family has a variant named "${overrides.name}".`);
}

const PRODUCT_A100 = createFixedProduct(0, {
  sku: 'A100',
  name: 'Deep Groove Ball Bearing, 6203-2RS, 17 x 40 x 12 mm, Double Sealed',
  listPrice: 8.75,
  stockQty: 2400,
});

const PRODUCT_B200 = createFixedProduct(1, {
  sku: 'B200',
  name: 'Ball Valve, 1/2" NPT, Brass, Full Port',
  listPrice: 14.2,
  stockQty: 860,
});

const FEATURED_PRODUCT = createFixedProduct(2, {
  sku: 'F400',
  name: 'Hard Hat, Type 1 Class E, 6-Point Ratchet Suspension, Yellow',
  listPrice: 40,
  featuredDiscountPct: 25,
  stockQty: 640,
});

/** The product for bin label BL-1042, whose default quantity of 6 is one pack. */
const BIN_LABEL_PRODUCT = createFixedProduct(3, {
  sku: 'C300',
  name: 'Socket Head Cap Screw, 3/8"-16 x 1-1/2", 18-8 Stainless Steel',
  listPrice: 1.53,
  packQty: 6,
  stockQty: 4800,
});

const REPLACEMENT_PRODUCT = createFixedProduct(4, {
  sku: 'D510',
  name: 'Cordless Drill/Driver, 18 V, 1/2" Chuck, Brushless, 1-Battery Kit',
  listPrice: 189,
  stockQty: 75,
});

const DISCONTINUED_PRODUCT = createFixedProduct(5, {
  sku: 'D500',
  name: 'Cordless Drill/Driver, 18 V, 1/2" Chuck, Brushed, 1-Battery Kit',
  listPrice: 149,
  discontinued: true,
  replacementSku: REPLACEMENT_PRODUCT.sku,
});

const FIXED_PRODUCTS = [
  PRODUCT_A100,
  PRODUCT_B200,
  FEATURED_PRODUCT,
  BIN_LABEL_PRODUCT,
  REPLACEMENT_PRODUCT,
  DISCONTINUED_PRODUCT,
];

module.exports = {
  FIXED_PRODUCTS,
  PRODUCT_A100,
  PRODUCT_B200,
  BIN_LABEL_PRODUCT,
  REPLACEMENT_PRODUCT,
};
