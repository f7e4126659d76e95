// Combines the part number, model and text matches of a query.
const { normalizeText } = require('../text/tokenize');
const { toSingular } = require('../text/word-forms');
const { matchText } = require('./match-text');
const { isSizeNotation, matchEmbeddedNumbers, matchPartNumber } = require('./part-numbers');

/** Exceeds any text score. Each tier weighs twice as much as the next. */
const LOWEST_TIER_WEIGHT = 2 ** 19;

/** Splits the unknown words of `q` at their capitals, as in "HxJamNut". */
function splitCamelCase({ countsByTerm }, q) {
  return q.replace(/[a-z]+/gi, (word) => {
    if (countsByTerm.has(toSingular(word.toLowerCase()))) return word;
    return word.replace(/(?<=..)(?=[A-Z][a-z])(?!.s$)/g, ' ');
  });
}

/** Returns the match result of an empty query: every product on sale. */
function matchAllProducts(reader) {
  return {
    matches: reader.onSale,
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
 * Returns the result of `matchText`, extended to part numbers and to `modelTiers` (sets of the
 * parts that fit a model), with:
 * - `tiers`: `{ matchType, matches }` in order of precedence
 * - `signals`: the input of `selectTopProducts`
 * - `isTruncated`: true if more products have the prefix than `matches` contains
 */
async function matchQuery(reader, accountId, q, options) {
  const { isExhaustive, canRelax, canPad, clauseWeights, modelTiers = [] } = options;
  if (!q) return matchAllProducts(reader);
  const query = normalizeText(splitCamelCase(reader.snapshot.dictionary, q));
  const numbers = await matchPartNumber(reader, accountId, q, { isExhaustive });
  const tiers = [
    ...numbers.exactTiers.map((matches) => ({ matchType: 'exact_number', matches })),
    ...modelTiers.map((matches) => ({ matchType: 'model', matches })),
  ];
  const hasDigit = /\d/.test(query);
  const isIdentified =
    tiers.some((tier) => !tier.matches.isEmpty) || (hasDigit && !numbers.prefixMatches.isEmpty);
  const text = await matchText(reader, query, {
    canCorrect: !isIdentified,
    canRelax: canRelax && !isIdentified,
    canPad,
    matchesByPartNumber: await matchEmbeddedNumbers(reader, accountId, query),
    clauseWeights,
  });

  // A word or a size that products contain is not also read as the start of a part number.
  const hasLiteralMatches = !text.fullMatches.isEmpty && !text.correctedQuery;
  const usesPrefix = !hasLiteralMatches || (hasDigit && !isSizeNotation(query));
  if (usesPrefix) tiers.push({ matchType: 'number_prefix', matches: numbers.prefixMatches });
  tiers.push(
    { matchType: 'text', matches: text.fullMatches },
    { matchType: 'partial', matches: text.matches },
  );

  const tierSignals = tiers
    .toReversed()
    .map(({ matches }, index) => ({ matches, weight: LOWEST_TIER_WEIGHT * 2 ** index }));
  return {
    ...text,
    matches: reader.sets.unionSets(tiers.map((tier) => tier.matches)),
    tiers,
    signals: [...tierSignals, ...text.signals],
    isTruncated: usesPrefix && numbers.isTruncated,
  };
}

module.exports = { matchQuery };
