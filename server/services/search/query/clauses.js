// A query has one clause for each token. A product satisfies a clause if it matches any of the
// clause's alternatives, and it matches an alternative if it is in the postings of all its `keys`.
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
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

module.exports = { MAX_SYNONYM_TOKENS, buildClauses };
