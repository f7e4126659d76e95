// A query has one clause for each token. A product satisfies a clause if it matches any of the
// clause's alternatives, and it matches an alternative if it is in the postings of all its `keys`.
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { EMPTY_SET } = require('../sets/set-algebra');
const { findHeadIndex, isSearchable, tokenize } = require('../text/tokenize');
const { listAlternatives, listSpanAlternatives } = require('./alternatives');

/** Unicode normalization can expand a query, so its tokens are limited as its characters are. */
const MAX_TOKENS = MAX_SEARCH_CHARS;
/** Later tokens get no alternatives, so they are reported as dropped. */
const MAX_MATCHED_TOKENS = 32;
const MAX_SYNONYM_TOKENS = 5;

/** Returns the clauses of `query`, as `{ token, isHead, alternatives }`. */
function buildClauses(dictionary, query) {
  const allTokens = tokenize(query).slice(0, MAX_TOKENS);
  const headToken = allTokens[findHeadIndex(allTokens)];
  const tokens = allTokens.filter(isSearchable);
  const matchedCount = Math.min(tokens.length, MAX_MATCHED_TOKENS);
  const clauses = tokens.map((token, index) => ({
    token,
    isHead: token === headToken,
    alternatives: index < matchedCount ? listAlternatives(dictionary, token) : [],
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

/** Returns the products that have the word `token` itself, from its evaluated `alternatives`. */
function getLiteralMatches(token, alternatives) {
  if (token.kind !== 'word') return EMPTY_SET;
  return alternatives.find(({ terms }) => terms.join(' ') === token.term)?.matches ?? EMPTY_SET;
}

function evaluateClause(reader, clause, embeddedNumbers) {
  const alternatives = clause.alternatives
    .map((alternative) => ({
      ...alternative,
      matches: reader.sets.intersectSets(reader.getPostings(alternative.keys)),
    }))
    .filter((alternative) => !alternative.matches.isEmpty);
  const selectMatches = (strength) =>
    alternatives
      .filter((alternative) => alternative.strength === strength)
      .map((alternative) => alternative.matches);
  const numberMatches = embeddedNumbers
    .filter(({ start, end }) => clause.token.start >= start && clause.token.start < end)
    .map((number) => number.matches);

  const exactMatches = reader.sets.unionSets([...selectMatches('exact'), ...numberMatches]);
  const matches = reader.sets.unionSets([exactMatches, ...selectMatches('variant')]);
  const relaxedMatches = reader.sets.unionSets([matches, ...selectMatches('fallback')]);
  const literalMatches = getLiteralMatches(clause.token, alternatives);
  return { ...clause, alternatives, literalMatches, exactMatches, matches, relaxedMatches };
}

/**
 * Returns the clauses of normalized `query` with four nested sets: `literalMatches`, `exactMatches`,
 * `matches` and `relaxedMatches`. `matchesByPartNumber` maps words of `query` to the products with
 * that part number.
 */
async function evaluateQuery(reader, query, matchesByPartNumber = new Map()) {
  const clauses = buildClauses(reader.snapshot.dictionary, query);
  const alternatives = clauses.flatMap((clause) => clause.alternatives);
  await reader.loadPostings(alternatives.flatMap((alternative) => alternative.keys));
  const embeddedNumbers = [...matchesByPartNumber].map(([text, matches]) => {
    const start = query.indexOf(text);
    return { start, end: start + text.length, matches };
  });
  return clauses.map((clause) => evaluateClause(reader, clause, embeddedNumbers));
}

/** Returns the products that satisfy all `clauses`. No clauses match no products. */
function intersectClauses(reader, clauses) {
  if (clauses.length === 0) return EMPTY_SET;
  return reader.sets.intersectSets(clauses.map((clause) => clause.matches));
}

module.exports = { MAX_SYNONYM_TOKENS, evaluateQuery, intersectClauses };
