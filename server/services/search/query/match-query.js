// Combines the part number, model and text matches of a query.
const { normalizeText } = require('../text/tokenize');
const { matchText } = require('./match-text');
const { isSizeNotation, matchEmbeddedNumbers, matchPartNumber } = require('./part-numbers');
const { loadSignals } = require('./signals');

/** Exceeds any text score. Each tier weighs twice as much as the next. */
const LOWEST_TIER_WEIGHT = 2 ** 20;

/** Returns the match result of an empty query: every product on sale. */
function matchAllProducts(reader) {
  return {
    matches: reader.snapshot.onSale,
    tiers: [],
    signals: [],
    clauses: [],
    corrections: [],
    correctedQuery: null,
    isNearest: false,
    isTruncated: false,
  };
}

/**
 * Returns the result of `matchText`, extended to part numbers and to `modelTiers` (bitmaps of the
 * parts that fit a model), with:
 * - `tiers`: `{ matchType, matches }` in order of precedence
 * - `signals`: the input of `selectPage`
 * - `isTruncated`: true if more products have the prefix than `matches` contains
 */
async function matchQuery(reader, accountId, q, { isExhaustive, clauseWeights, modelTiers = [] }) {
  if (!q) return matchAllProducts(reader);
  const query = normalizeText(q);
  const numbers = await matchPartNumber(reader, accountId, q, { isExhaustive });
  const tiers = [
    ...numbers.exactTiers.map((matches) => ({ matchType: 'exact_number', matches })),
    ...modelTiers.map((matches) => ({ matchType: 'model', matches })),
  ];
  const hasDigit = /\d/.test(query);
  const isIdentified =
    tiers.some((tier) => !tier.matches.isEmpty) || (hasDigit && !numbers.prefixMatches.isEmpty);
  const text = await matchText(reader, query, {
    canRelax: !isIdentified,
    matchesByPartNumber: await matchEmbeddedNumbers(reader, accountId, query),
    clauseWeights,
  });

  // A word or a size that products contain is not also read as the start of a part number.
  const hasLiteralMatches = !text.matches.isEmpty && !text.isNearest && !text.correctedQuery;
  const usesPrefix = !hasLiteralMatches || (hasDigit && !isSizeNotation(query));
  if (usesPrefix) tiers.push({ matchType: 'number_prefix', matches: numbers.prefixMatches });
  tiers.push({ matchType: 'text', matches: text.matches });

  const tierSignals = tiers
    .toReversed()
    .map(({ matches }, index) => ({ matches, weight: LOWEST_TIER_WEIGHT * 2 ** index }));
  return {
    ...text,
    matches: reader.restrictToSnapshot(reader.unionBitmaps(tiers.map((tier) => tier.matches))),
    tiers,
    signals: [
      ...tierSignals,
      ...(await loadSignals(reader, text.matches.isEmpty ? [] : text.clauses)),
    ],
    isTruncated: usesPrefix && numbers.isTruncated,
  };
}

module.exports = { matchQuery };
