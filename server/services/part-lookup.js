const { gtinKey, partKey, toSingleMatch } = require('@keyway/rules/part-number');
const { AppError } = require('../utils/app-error');
const { productRowSql, toProductRow } = require('./product-rows');

const MAX_CANDIDATES = 20;
const MAX_RESTORED_ZEROS = 8;

// `priority` is the matching order: SKU, own part number, GTIN, manufacturer's number. An exact
// spelling outranks it. Only the matches that share the best rank are returned.
const BEST_MATCHES_SQL = `
  SELECT input.number,
         (SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = best.sku) AS product
  FROM unnest($2::text[], $3::text[], $4::text[]) AS input (number, key, gtin)
  CROSS JOIN LATERAL (
    SELECT sku FROM (
      SELECT sku, 1 AS priority, sku = input.number AS is_exact
      FROM products WHERE sku_key = input.key
      UNION ALL
      SELECT sku, 2, number = input.number
      FROM own_part_numbers WHERE account_id = $1 AND number_key = input.key
      UNION ALL
      (SELECT sku, 3, input.number = input.key
       FROM products WHERE gtin = input.gtin LIMIT ${MAX_CANDIDATES})
      UNION ALL
      (SELECT sku, 4, mfr_part_no = input.number
       FROM products WHERE mfr_part_key = input.key ORDER BY 3 DESC, discontinued LIMIT ${MAX_CANDIDATES})
    ) matches
    ORDER BY is_exact DESC, priority
    FETCH FIRST ROW WITH TIES
  ) best
  ORDER BY best.sku`;

/** Returns a Map from each of `numbers` to the product rows that match it best. */
async function findBestMatches(db, accountId, numbers) {
  const productsByNumber = new Map(numbers.map((number) => [number, []]));
  const searchableNumbers = [...productsByNumber.keys()].filter((number) => partKey(number) !== '');
  if (searchableNumbers.length === 0) return productsByNumber;

  const rows = await db.all(BEST_MATCHES_SQL, [
    accountId,
    searchableNumbers,
    searchableNumbers.map(partKey),
    searchableNumbers.map(gtinKey),
  ]);
  for (const { number, product } of rows) productsByNumber.get(number).push(toProductRow(product));
  return productsByNumber;
}

/** Spreadsheets drop leading zeros, so a numeric `number` may stand for any of these spellings. */
function listZeroPaddedSpellings(number) {
  if (!/^\d+$/.test(number)) return [];
  return Array.from({ length: MAX_RESTORED_ZEROS }, (_, index) => '0'.repeat(index + 1) + number);
}

function collectSuggestions(number, productsBySpelling) {
  const products = listZeroPaddedSpellings(number).flatMap((spelling) =>
    productsBySpelling.get(spelling),
  );
  const productsBySku = new Map(products.map((product) => [product.sku, product]));
  return [...productsBySku.values()].slice(0, MAX_CANDIDATES);
}

/**
 * Resolves each of `numbers` (trimmed strings) for the account `accountId`.
 *
 * Returns one `{ number, status, product, candidates }` per number, in order. `product` is a product
 * row when `status` is 'matched' or 'discontinued', and null otherwise. `candidates` holds the
 * choices when `status` is 'ambiguous', and suggestions when it is 'not_found'.
 */
async function lookUpPartNumbers(db, accountId, numbers) {
  const productsByNumber = await findBestMatches(db, accountId, numbers);
  const unmatchedNumbers = numbers.filter((number) => productsByNumber.get(number).length === 0);
  const paddedSpellings = unmatchedNumbers.flatMap(listZeroPaddedSpellings);
  const productsBySpelling = await findBestMatches(db, accountId, paddedSpellings);

  return numbers.map((number) => {
    const products = productsByNumber.get(number);
    if (products.length === 0) {
      const candidates = collectSuggestions(number, productsBySpelling);
      return { number, status: 'not_found', product: null, candidates };
    }
    if (products.length > 1) {
      return { number, status: 'ambiguous', product: null, candidates: products };
    }
    return { number, ...toSingleMatch(products[0]) };
  });
}

/** Returns the user-facing reason that `lookup` has no product. */
function describeFailedLookup({ number, status, candidates }) {
  const skus = candidates.map(({ sku }) => sku).join(', ');
  if (status === 'ambiguous') return `${number} matches several parts. Use one SKU: ${skus}.`;
  const suggestion = candidates.length > 0 ? ` Did you mean ${skus}?` : '';
  return `Part ${number} was not found.${suggestion}`;
}

/** Returns the product row that `number` names, or throws an AppError for the form field `sku`. */
async function requireProduct(db, accountId, number) {
  const [lookup] = await lookUpPartNumbers(db, accountId, [number]);
  if (lookup.product) return lookup.product;
  const message = describeFailedLookup(lookup);
  const httpStatus = lookup.status === 'ambiguous' ? 400 : 404;
  throw new AppError(httpStatus, lookup.status, message, { errors: [{ field: 'sku', message }] });
}

module.exports = { lookUpPartNumbers, describeFailedLookup, requireProduct };
