// The keys of search_postings. Each key names a set of products that are on sale. The frequent keys
// are memoized, because a Map lookup is several times faster with a string that it has seen before.
const { crc32 } = require('node:zlib');
const { partKey } = require('@keyway/rules/part-number');
const { memoize } = require('../text/memoize');
const { separateSizeTokens } = require('../text/size-order');

/** Word pairs share this many keys. A collision has only a small effect on one product's rank. */
const PAIR_BUCKET_COUNT = 65_521;

const ON_SALE_KEY = 'on-sale';
const FEATURED_KEY = 'featured';
const REPAIR_PART_KEY = 'repair-part';
const OUT_OF_STOCK_KEY = 'out-of-stock';

/** Products that have `term` in any field. */
const toTermKey = memoize((term) => `t:${term}`);

/** Products that have `term` only outside the main part of the name: in a spec, or after "for". */
const toSecondaryKey = memoize((term) => `s:${term}`);

/** Products whose head noun is `term`. */
const toHeadKey = memoize((term) => `h:${term}`);

/** Products that have the number `term` with `unit`, or with no unit if `unit` is null. */
const toMeasureKey = (term, unit) => `m:${term} ${unit ?? ''}`;

/** Products that have the number `term` after "x". */
const toDimensionKey = memoize((term) => `x:${term}`);

/** Products whose name contains the hyphenated part number `number`, ignoring its dashes. */
const toNameNumberKey = (number) => `n:${partKey(number)}`;

const hashTerm = memoize((term) => crc32(term) % PAIR_BUCKET_COUNT);
const toPairBucketKey = memoize((bucket) => `p:${bucket}`);

/** Products in whose name `secondTerm` directly follows `firstTerm`. */
function toPairKey(firstTerm, secondTerm) {
  return toPairBucketKey((31 * hashTerm(firstTerm) + hashTerm(secondTerm)) % PAIR_BUCKET_COUNT);
}

/** Products in category `categoryId` or its descendants. */
const toCategoryKey = memoize((categoryId) => `c:${categoryId}`);

const toBrandKey = memoize((mfrName) => `b:${mfrName.toLowerCase()}`);

/** Products that match `filter`, a spec in the form "Name:Value". */
const toSpecFilterKey = (filter) => `f:${filter}`;

const toSpecFacetPrefix = (categoryId) => `v:${categoryId}\t`;

/** Products directly in category `categoryId` whose spec `name` is `value`. */
const toSpecFacetKey = (categoryId, name, value) =>
  `${toSpecFacetPrefix(categoryId)}${name}\t${value}`;

/** Products of one category and brand whose `nameTokens` are equal apart from sizes. */
function toFamilyKey({ categoryId, mfrName }, nameTokens) {
  const terms = separateSizeTokens(nameTokens).familyTokens.map((token) => token.term);
  return `y:${categoryId} ${crc32(`${mfrName?.toLowerCase()} ${terms.join(' ')}`)}`;
}

module.exports = {
  FEATURED_KEY,
  ON_SALE_KEY,
  OUT_OF_STOCK_KEY,
  REPAIR_PART_KEY,
  toBrandKey,
  toCategoryKey,
  toDimensionKey,
  toFamilyKey,
  toHeadKey,
  toMeasureKey,
  toNameNumberKey,
  toPairKey,
  toSecondaryKey,
  toSpecFacetKey,
  toSpecFacetPrefix,
  toSpecFilterKey,
  toTermKey,
};
