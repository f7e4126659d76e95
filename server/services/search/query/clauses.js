// A query has one clause for each token. A product satisfies a clause if it matches any of the
// clause's alternatives, and it matches an alternative if it is in the postings of all its `keys`.
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { EMPTY_SET } = require('../storage/set-algebra');
const { findHeadIndex, isSearchable, tokenize } = require('../text/tokenize');
const { listAlternatives, listSpanAlternatives } = require('./alternatives');

/** Unicode normalization can expand a query, so its tokens are limited as its characters are. */
const MAX_TOKENS = MAX_SEARCH_CHARS;
/** Later tokens get no alternatives, so they are reported as dropped. */
const MAX_MATCHED_TOKENS = 32;
const MAX_SYNONYM_TOKENS = 5;

/** Returns the sets in `matchesByPartNumber` whose number, a word of `query`, contains `token`. */
function listPartNumberMatches(query, token, matchesByPartNumber) {
  return [...matchesByPartNumber]
    .filter(([number]) => {
      const start = query.indexOf(number);
      return token.start >= start && token.start < start + number.length;
    })
    .map(([, matches]) => matches);
}

/** Returns the clauses of `query`, as `{ token, isHead, alternatives, partNumberMatches }`. */
function buildClauses(dictionary, query, matchesByPartNumber) {
  const allTokens = tokenize(query).slice(0, MAX_TOKENS);
  const headToken = allTokens[findHeadIndex(allTokens)];
  const tokens = allTokens.filter(isSearchable);
  const matchedCount = Math.min(tokens.length, MAX_MATCHED_TOKENS);
  const clauses = tokens.map((token, index) => ({
    token,
    isHead: token === headToken,
    alternatives: index < matchedCount ? listAlternatives(dictionary, token) : [],
    partNumberMatches: listPartNumberMatches(query, token, matchesByPartNumber),
  }));
  for (let start = 0; start < matchedCount; start += 1) {
    const maxEnd = Math.min(start + MAX_SYNONYM_TOKENS, matchedCount);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      const alternatives = listSpanAlternatives(dictionary, tokens.slice(start, end));
      for (const clause of clauses.slice(start, end)) clause.alternatives.push(...alternatives);
    }
  }
  return clauses;
}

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

module.exports = { MAX_SYNONYM_TOKENS, evaluateQuery, findFullMatches, intersectClauses };
