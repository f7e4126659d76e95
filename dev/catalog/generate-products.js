const { FAMILIES } = require('./families');
const { FIXED_PRODUCTS } = require('./fixed-products');
const { SKU_COUNT } = require('./identifiers');
const { createProduct, createProductLine } = require('./product-lines');
const { createRandom } = require('./random');

const DISCONTINUED_RATE = 0.015;
const REPLACEMENT_RATE = 0.8;
const OUT_OF_STOCK_RATE = 0.05;
const FEATURED_RATE = 0.03;
const SPECIALTY_RATE = 0.3;
const DISCOUNT_PERCENTAGES = [5, 10, 10, 15, 15, 20, 25];
const FIXED_NAMES = new Set(FIXED_PRODUCTS.map((product) => product.name));

function selectVariants(family, lineIndex, random) {
  const variants = family.variants.filter((variant) => {
    if (lineIndex === 0 && FIXED_NAMES.has(variant.description)) return false;
    if (!variant.isSpecialty) return true;
    return lineIndex >= family.brands.length && random.nextBoolean(SPECIALTY_RATE);
  });
  return random.shuffleItems(variants);
}

/**
 * Yields `{ line, variant }` without end. Families are interleaved round-robin, so that a small
 * catalog contains all of them.
 */
function* generateLineVariants(random) {
  for (let lineIndex = 0; ; lineIndex += 1) {
    let queues = FAMILIES.map((family) => ({
      line: createProductLine(family, lineIndex),
      variants: selectVariants(family, lineIndex, random),
    }));
    while (queues.length > 0) {
      for (const { line, variants } of queues) {
        yield { line, variant: variants.pop() };
      }
      queues = queues.filter(({ variants }) => variants.length > 0);
    }
  }
}

/** Returns a stock quantity in whole packs, which is higher for cheaper packs. */
function pickStockQty({ listPrice, packQty }, random) {
  const maxPackCount = 1500 / Math.sqrt(listPrice * packQty);
  return packQty * Math.ceil(maxPackCount * random.nextFloat() ** 1.5);
}

function* generateProducts(count, random) {
  yield* FIXED_PRODUCTS;

  // A discontinued product's replacement is the same variant in an earlier product line.
  const activeSkuByVariant = new Map();
  const lineVariants = generateLineVariants(random);
  for (let productIndex = FIXED_PRODUCTS.length; productIndex < count; productIndex += 1) {
    const { line, variant } = lineVariants.next().value;
    const product = createProduct(line, variant, productIndex);
    if (random.nextBoolean(DISCONTINUED_RATE)) {
      product.discontinued = true;
      if (random.nextBoolean(REPLACEMENT_RATE)) {
        product.replacementSku = activeSkuByVariant.get(variant) ?? null;
      }
    } else if (!random.nextBoolean(OUT_OF_STOCK_RATE)) {
      activeSkuByVariant.set(variant, product.sku);
      product.stockQty = pickStockQty(product, random);
      if (random.nextBoolean(FEATURED_RATE)) {
        product.featuredDiscountPct = random.pickItem(DISCOUNT_PERCENTAGES);
      }
    }
    yield product;
  }
}

/**
 * Returns an iterator of `count` products with the catalog file's fields (`listPrice` in dollars).
 * For one `seed`, a smaller catalog is a prefix of a larger one.
 */
function generateDemoProducts({ count = 20_000, seed = 1 } = {}) {
  if (!Number.isInteger(count) || count < FIXED_PRODUCTS.length || count > SKU_COUNT) {
    throw new RangeError(
      `count must be an integer from ${FIXED_PRODUCTS.length} to ${SKU_COUNT}; received ${count}.`,
    );
  }
  return generateProducts(count, createRandom(seed));
}

module.exports = { generateDemoProducts };
