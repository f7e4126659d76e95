// Finds the products that satisfy the clauses of a query.
const { EMPTY_SET } = require('../storage/set-algebra');
const { buildClauses } = require('./clauses');

/** The fallbacks of a size, such as "1/4" and "20" for "1/4-20", have large postings. */
function removeNumberFallbacks(clause) {
  if (clause.token.kind === 'word') return clause;
  const alternatives = clause.alternatives.filter(({ strength }) => strength !== 'fallback');
  return { ...clause, alternatives };
}

/** Returns the products that have the word `token` itself, from its evaluated `alternatives`. */
function getLiteralMatches(token, alternatives) {
  if (token.kind !== 'word') return EMPTY_SET;
  return alternatives.find(({ terms }) => terms.join(' ') === token.term)?.matches ?? EMPTY_SET;
}

/** Adds the sets that `evaluateQuery` describes to `clause`, restricted to the products in `scope`. */
function evaluateClause(reader, clause, scope) {
  const alternatives = clause.alternatives
    .map((alternative) => ({
      ...alternative,
      matches: reader.intersectInScope(scope, reader.getPostings(alternative.keys)),
    }))
    .filter((alternative) => !alternative.matches.isEmpty);
  const selectMatches = (strength) =>
    alternatives
      .filter((alternative) => alternative.strength === strength)
      .map((alternative) => alternative.matches);
  const numberMatches = clause.partNumberMatches.map((matches) =>
    reader.intersectInScope(scope, [matches]),
  );

  const exactMatches = reader.sets.unionSets([...selectMatches('exact'), ...numberMatches]);
  const matches = reader.sets.unionSets([exactMatches, ...selectMatches('variant')]);
  const relaxedMatches = reader.sets.unionSets([matches, ...selectMatches('fallback')]);
  const literalMatches = getLiteralMatches(clause.token, alternatives);
  return { ...clause, alternatives, literalMatches, exactMatches, matches, relaxedMatches };
}

function loadClausePostings(reader, clauses) {
  const alternatives = clauses.flatMap((clause) => clause.alternatives);
  return reader.loadPostings(alternatives.flatMap((alternative) => alternative.keys));
}

/** Returns an upper bound on the number of products that match an alternative of `clause`. */
function estimateMatchCount(reader, clause) {
  const getSize = (key) => reader.getPosting(key).size;
  return clause.alternatives.reduce((sum, { keys }) => sum + Math.min(...keys.map(getSize)), 0);
}

/** Returns the products that satisfy all `clauses`. No clauses match no products. */
function intersectClauses(reader, clauses) {
  if (clauses.length === 0) return EMPTY_SET;
  return reader.sets.intersectSets(clauses.map((clause) => clause.matches));
}

/**
 * Returns the `clauses` of normalized `query`, and the `fullMatches` that satisfy all of them. Each
 * clause has four nested sets: `literalMatches`, `exactMatches`, `matches` and `relaxedMatches`.
 * `matchesByPartNumber` maps words of `query` to the products with that part number.
 */
async function evaluateQuery(reader, query, matchesByPartNumber) {
  const { dictionary } = reader.snapshot;
  const parsedClauses = buildClauses(dictionary, query, matchesByPartNumber);
  await loadClausePostings(reader, parsedClauses);
  const clauses = parsedClauses.map((clause) => evaluateClause(reader, clause, reader.onSale));
  return { clauses, fullMatches: intersectClauses(reader, clauses) };
}

/**
 * A faster `evaluateQuery`, whose clause sets are complete only within `fullMatches`. It starts with
 * the rarest clause, and evaluates each of the others within the products that remain.
 */
async function findFullMatches(reader, query, matchesByPartNumber = new Map()) {
  const { dictionary } = reader.snapshot;
  const clauses = buildClauses(dictionary, query, matchesByPartNumber).map(removeNumberFallbacks);
  await loadClausePostings(reader, clauses);
  const compareByRarity = (a, b) => estimateMatchCount(reader, a) - estimateMatchCount(reader, b);
  const evaluatedClauses = [];
  let remaining = clauses.length > 0 ? reader.onSale : EMPTY_SET;
  for (const clause of clauses.toSorted(compareByRarity)) {
    const evaluatedClause = evaluateClause(reader, clause, remaining);
    evaluatedClauses[clauses.indexOf(clause)] = evaluatedClause;
    remaining = evaluatedClause.matches;
  }
  return { clauses: evaluatedClauses, fullMatches: remaining };
}

module.exports = { evaluateQuery, findFullMatches, intersectClauses };
