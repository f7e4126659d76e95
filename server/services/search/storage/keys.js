// The keys of search_postings. Each key names a set of products that are on sale.
const { hash } = require('node:crypto');
const { crc32 } = require('node:zlib');
const { separateSizeTokens } = require('../text/size-order');

/** Word pairs share this many keys. A collision matters only on a product that has both words. */
const PAIR_BUCKET_COUNT = 65_536;

const ON_SALE_KEY = 'on-sale';
const FEATURED_KEY = 'featured';
const REPAIR_PART_KEY = 'repair-part';
const OUT_OF_STOCK_KEY = 'out-of-stock';

/** Products that have `term` in any field. */
const toTermKey = (term) => `t:${term}`;

/** Products that have `term` only outside the main part of the name: in a spec, or after "for". */
const toSecondaryKey = (term) => `s:${term}`;

/** Products whose head noun is `term`. */
const toHeadKey = (term) => `h:${term}`;

/** Products whose title (the words up to the head noun, without the brand) starts with `term`. */
const toLeadKey = (term) => `l:${term}`;

/** Products that have the number `term` with `unit`, or with no unit if `unit` is null. */
const toMeasureKey = (term, unit) => `m:${term} ${unit ?? ''}`;

/** Products that have the number `term` after "x". */
const toDimensionKey = (term) => `x:${term}`;

/** Products in whose name `secondTerm` directly follows `firstTerm`. */
const toPairKey = (firstTerm, secondTerm) =>
  `p:${crc32(`${firstTerm} ${secondTerm}`) % PAIR_BUCKET_COUNT}`;

/** Products in category `categoryId` or its descendants. */
const toCategoryKey = (categoryId) => `c:${categoryId}`;

const toBrandKey = (brandId) => `b:${brandId}`;

/** Products that match `filter`, a spec in the form "Name:Value". */
const toSpecFilterKey = (filter) => `f:${filter}`;

const toSpecFacetPrefix = (categoryId) => `v:${categoryId}\t`;

/** Products directly in category `categoryId` whose spec `name` is `value`. */
const toSpecFacetKey = (categoryId, name, value) =>
  `${toSpecFacetPrefix(categoryId)}${name}\t${value}`;

/** Products of one category and brand whose `nameTokens` are equal apart from sizes. */
function toFamilyKey({ categoryId, mfrName }, nameTokens) {
  const terms = separateSizeTokens(nameTokens).familyTokens.map((token) => token.term);
  const family = `${categoryId} ${mfrName?.toLowerCase()} ${terms.join(' ')}`;
  return `y:${hash('sha1', family, 'base64url').slice(0, 12)}`;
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
  toLeadKey,
  toMeasureKey,
  toPairKey,
  toSecondaryKey,
  toSpecFacetKey,
  toSpecFacetPrefix,
  toSpecFilterKey,
  toTermKey,
};
