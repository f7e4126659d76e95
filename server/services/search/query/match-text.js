const { applyCorrections, findCorrections } = require('./corrections');
const { selectLeadingIds } = require('./diversity');
const { evaluateQuery, findFullMatches, intersectClauses } = require('./evaluate-clauses');
const { findNearestProducts } = require('./nearest');
const { selectTopProducts } = require('./ranking');
const { MAX_ANALYZED_PRODUCTS } = require('./scoped-postings');
const { calculateClauseWeight, listClauseSignals, loadSignals } = require('./signals');

/** A shorter result list is padded to this length with partial matches. */
const MIN_RESULT_COUNT = 10;
const NO_CORRECTIONS = { corrections: [], correctedQuery: null };

/** Evaluates `query`, and corrects its spelling if `canCorrect` is true and nothing matches. */
async function evaluateWithCorrections(reader, query, { canCorrect, canPad, matchesByPartNumber }) {
  const strictEvaluation = await findFullMatches(reader, query, matchesByPartNumber);
  const hasEnoughMatches = strictEvaluation.fullMatches.size >= (canPad ? MIN_RESULT_COUNT : 1);
  if (hasEnoughMatches) return { ...strictEvaluation, ...NO_CORRECTIONS };

  // Corrections and partial matches need each clause's products in the whole catalog.
  const { clauses, fullMatches } = await evaluateQuery(reader, query, matchesByPartNumber);
  const corrections =
    fullMatches.isEmpty && canCorrect ? await findCorrections(reader, clauses) : [];
  if (corrections.length === 0) return { clauses, fullMatches, ...NO_CORRECTIONS };

  const correctedQuery = applyCorrections(query, corrections);
  return {
    ...(await evaluateQuery(reader, correctedQuery, matchesByPartNumber)),
    corrections: corrections.map(({ token, text }) => ({ from: token.text, to: text })),
    correctedQuery,
  };
}

/** Drops the words that no product has. If that is not enough, returns the nearest products. */
function relaxClauses(reader, clauses) {
  const knownClauses = clauses.filter((clause) => !clause.relaxedMatches.isEmpty);
  const matches = intersectClauses(reader, knownClauses);
  return matches.isEmpty ? findNearestProducts(reader, clauses) : matches;
}

/** Returns `{ matches, signals }`, with `matches` extended by the best partial matches. */
async function padWithPartialMatches(reader, matches, clauses) {
  const { sets, snapshot } = reader;
  const rankProducts = (products, signals) =>
    selectTopProducts(reader, products, {
      ordering: 'relevance',
      signals,
      limit: MAX_ANALYZED_PRODUCTS - matches.size,
    });
  const candidates = sets.subtractSet(findNearestProducts(reader, clauses), matches);
  const shortlistEntries = rankProducts(candidates, listClauseSignals(clauses));
  const shortlist = sets.createSet(shortlistEntries.map(({ id }) => id));
  const signals = await loadSignals(reader, clauses, sets.unionSets([matches, shortlist]));
  const paddingIds = selectLeadingIds(snapshot, rankProducts(shortlist, signals), {
    clauses,
    limit: MIN_RESULT_COUNT - matches.size,
  });
  return { matches: sets.unionSets([matches, sets.createSet(paddingIds)]), signals };
}

/**
 * Matches normalized `query` against the text of products. Options:
 * - `canCorrect`: if no product has every word, correct the spelling
 * - `canRelax`: if there is still none, return the nearest products
 * - `canPad`: with `canRelax`, append partial matches to a short result list
 * - `matchesByPartNumber`: see `evaluateQuery`
 * - `clauseWeights`: the weights from a cursor, which replace the calculated ones
 *
 * Returns `{ matches, fullMatches, clauses, signals, corrections, correctedQuery, isNearest }`.
 */
async function matchText(reader, query, options) {
  const { canRelax, canPad, clauseWeights } = options;
  const evaluation = await evaluateWithCorrections(reader, query, options);
  const clauses = evaluation.clauses.map((clause, index) => ({
    ...clause,
    weight: clauseWeights?.[index] ?? calculateClauseWeight(clause, reader.onSale.size),
  }));

  const isNearest = evaluation.fullMatches.isEmpty && canRelax;
  const matches = isNearest ? relaxClauses(reader, clauses) : evaluation.fullMatches;
  if (matches.isEmpty) return { ...evaluation, matches, clauses, signals: [], isNearest: false };

  const result = { ...evaluation, clauses, isNearest };
  if (canRelax && canPad && matches.size < MIN_RESULT_COUNT) {
    return { ...result, ...(await padWithPartialMatches(reader, matches, clauses)) };
  }
  return { ...result, matches, signals: await loadSignals(reader, clauses, matches) };
}

module.exports = { matchText };
