// Matches SKUs, manufacturer part numbers, GTINs and the account's own part numbers. These are
// unique to a product, so they are read from B-tree indexes and have no postings.
const { gtinKey, partKey } = require('@keyway/rules/part-number');
const { toPrefixRange } = require('../storage/format');
const { toNameNumberKey } = require('../storage/keys');
const { isSearchable, tokenize } = require('../text/tokenize');

const MIN_PREFIX_CHARS = 3;
const MIN_EMBEDDED_CHARS = 4;
const MAX_EMBEDDED_NUMBERS = 3;
/** An unfiltered search reads at most this many prefix matches from each kind of number. */
const MAX_PREFIX_MATCHES = 1000;

/** Returns the ids of exact matches, as one array for each kind of number, best kind first. */
async function findExactIds(db, accountId, text) {
  const row = await db.one(
    `SELECT ARRAY(SELECT id FROM products WHERE sku_key = $2 AND upper(sku) = upper($4)) AS by_spelling,
            ARRAY(SELECT id FROM products WHERE sku_key = $2) AS by_sku,
            ARRAY(SELECT p.id FROM own_part_numbers own JOIN products p USING (sku)
                  WHERE own.account_id = $1 AND own.number_key = $2) AS by_own_number,
            ARRAY(SELECT id FROM products WHERE gtin = $3) AS by_gtin,
            ARRAY(SELECT id FROM products WHERE mfr_part_key = $2) AS by_mfr_number`,
    [accountId, partKey(text), gtinKey(text), text],
  );
  return [row.bySpelling, row.bySku, row.byOwnNumber, row.byGtin, row.byMfrNumber];
}

/** Returns the ids of prefix matches, as one array for each kind of number. `limit` can be null. */
async function findPrefixIds(db, accountId, text, limit) {
  const row = await db.one(
    `SELECT to_json(ARRAY(SELECT id FROM products WHERE sku_key BETWEEN $2 AND $3 AND NOT discontinued
                          ORDER BY sku_key LIMIT $4)) AS by_sku,
            to_json(ARRAY(SELECT id FROM products WHERE mfr_part_key BETWEEN $2 AND $3 AND NOT discontinued
                          ORDER BY mfr_part_key LIMIT $4)) AS by_mfr_number,
            to_json(ARRAY(SELECT p.id FROM own_part_numbers own JOIN products p USING (sku)
                          WHERE own.account_id = $1 AND own.number_key BETWEEN $2 AND $3
                            AND NOT p.discontinued
                          ORDER BY own.number_key LIMIT $4)) AS by_own_number`,
    [accountId, ...toPrefixRange(partKey(text)), limit],
  );
  return Object.values(row);
}

/**
 * Matches all of `text` as a part number. Returns `{ exactTiers, prefixMatches, isTruncated }`,
 * where `exactTiers` holds sets in order of precedence. `isExhaustive` lifts the prefix limit.
 */
async function matchPartNumber(reader, accountId, text, { isExhaustive }) {
  const limit = isExhaustive ? null : MAX_PREFIX_MATCHES;
  const hasPrefix = partKey(text).length >= MIN_PREFIX_CHARS;
  const [exactIds, prefixIds] = await Promise.all([
    findExactIds(reader.db, accountId, text),
    hasPrefix ? findPrefixIds(reader.db, accountId, text, limit) : [],
  ]);
  return {
    exactTiers: exactIds.map((ids) => reader.sets.createSet(ids)),
    prefixMatches: reader.sets.unionSets(prefixIds.map((ids) => reader.sets.createSet(ids))),
    isTruncated: prefixIds.some((ids) => ids.length === limit),
  };
}

/** True if `text` is only a size, such as "10-32", "M8x30", "1/2" or "120V". */
function isSizeNotation(text) {
  const tokens = tokenize(text).filter(isSearchable);
  const isSize = (token) =>
    token.kind === 'thread' ||
    token.unit !== null ||
    token.isDimension ||
    /^m\d\d?$|\./.test(token.term);
  return tokens.every((token) => token.kind !== 'word') && tokens.some(isSize);
}

/** A `number` without a letter is as often a quantity, so it must match in full. */
function findEmbeddedIds(db, accountId, number) {
  if (/[a-z]/.test(number)) return findPrefixIds(db, accountId, number, null);
  return findExactIds(db, accountId, number);
}

/**
 * Finds the part numbers among the words of normalized `query`, as in "acme dcd771 drill". Returns
 * a Map from each such word to the products on sale that have the number.
 */
async function matchEmbeddedNumbers(reader, accountId, query) {
  const words = query.split(/[ ,]+/);
  const numbers = words
    .filter(
      (word) =>
        partKey(word).length >= MIN_EMBEDDED_CHARS && /\d/.test(word) && !isSizeNotation(word),
    )
    .slice(0, MAX_EMBEDDED_NUMBERS);
  await reader.loadPostings(numbers.map(toNameNumberKey));
  const matchesByPartNumber = new Map();
  for (const number of numbers) {
    // `matchPartNumber` has already looked up a query of one word.
    const ids = words.length > 1 ? await findEmbeddedIds(reader.db, accountId, number) : [];
    const products = reader.sets.intersectSets([reader.sets.createSet(ids.flat()), reader.onSale]);
    matchesByPartNumber.set(
      number,
      reader.sets.unionSets([products, reader.getPosting(toNameNumberKey(number))]),
    );
  }
  return matchesByPartNumber;
}

module.exports = { isSizeNotation, matchEmbeddedNumbers, matchPartNumber };
