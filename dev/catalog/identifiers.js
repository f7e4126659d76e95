// Omits letters that read as digits (B, I, O, Q, S, Z) or as size notation (M, X).
const SKU_LETTERS = 'ACDEFGHJKLNPRTUVWY';
const LETTER_PAIRS = [...SKU_LETTERS].flatMap((first) =>
  [...SKU_LETTERS].map((second) => first + second),
);
const SKU_COUNT = 90 * LETTER_PAIRS.length * 1000;
// Coprime with SKU_COUNT, so multiplying by it permutes the indexes.
const SKU_STRIDE = 18_021_869;
// GS1 reserves this prefix for demonstrations, so no real product has one of these barcodes.
const GTIN_PREFIX = '952';

/** Returns a SKU such as "31KD482", unique for each `productIndex` below SKU_COUNT. */
function createSku(productIndex) {
  const code = (productIndex * SKU_STRIDE) % SKU_COUNT;
  const prefix = 10 + (Math.floor(code / 1000) % 90);
  const letters = LETTER_PAIRS[Math.floor(code / 90_000)];
  return `${prefix}${letters}${String(code % 1000).padStart(3, '0')}`;
}

/** Returns a GTIN-13 with a valid check digit, unique for each `productIndex`. */
function createGtin(productIndex) {
  const digits = `${GTIN_PREFIX}${410_000_000 + productIndex}`;
  let weightedSum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    weightedSum += Number(digits[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

module.exports = { SKU_COUNT, createSku, createGtin };
