// A query has one clause for each token. A product satisfies a clause if it matches any of the
// clause's alternatives, and it matches an alternative if it is in the postings of all its `keys`.
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { EMPTY_SET } = require('../sets/set-algebra');
const { toMeasureKey, toPairKey, toTermKey } = require('../storage/keys');
const { findHeadIndex, isSearchable, tokenize } = require('../text/tokenize');
const { IMPLICIT_UNITS } = require('../text/units');
const { toSingular, toStem } = require('../text/word-forms');
const { PREFIX_CHARS } = require('./dictionary');
const { listSegmentations } = require('./spelling');

/** Unicode normalization can expand a query, so its tokens are limited as its characters are. */
const MAX_TOKENS = MAX_SEARCH_CHARS;
/** Later tokens get no alternatives, so they are reported as dropped. */
const MAX_MATCHED_TOKENS = 32;
const MAX_SYNONYM_TOKENS = 5;
const MAX_DERIVED_TERMS = 3;

/**
 * `strength` is 'exact', 'variant' (matches, but ranks lower) or 'fallback' (matches only if no
 * product satisfies every clause without it).
 */
function createAlternative(strength, terms, keys = terms.map(toTermKey)) {
  return { strength, terms, keys };
}

function createAdjacentAlternative(firstTerm, secondTerm) {
  const keys = [toTermKey(firstTerm), toTermKey(secondTerm), toPairKey(firstTerm, secondTerm)];
  return createAlternative('exact', [firstTerm, secondTerm], keys);
}

function listMeasureAlternatives({ term, unit }) {
  const unitlessStrength = IMPLICIT_UNITS.has(unit) ? 'variant' : 'fallback';
  return [
    createAlternative('exact', [term], [toMeasureKey(term, unit)]),
    createAlternative(unitlessStrength, [term], [toMeasureKey(term, null)]),
  ];
}

/** Returns frequent terms that extend or shorten `term`: "sealant" for "seal", "coax" for "coaxial". */
function listDerivedTerms({ termsByPrefix }, term) {
  const stem = toStem(term);
  return (termsByPrefix.get(stem.slice(0, PREFIX_CHARS)) ?? [])
    .filter((other) => other !== term && (other.startsWith(stem) || term.startsWith(other)))
    .slice(0, MAX_DERIVED_TERMS);
}

function listWordVariants(dictionary, { term, text }) {
  const inflections = (dictionary.termsByStem.get(toStem(term)) ?? [])
    .filter((inflection) => inflection !== term)
    .map((inflection) => createAlternative('variant', [inflection]));
  const compounds = listSegmentations(dictionary, text, 2)
    .filter((parts) => parts.length === 2 && dictionary.countsByTerm.has(term))
    .map((parts) => createAdjacentAlternative(...parts.map(toSingular)));
  const derivations = listDerivedTerms(dictionary, term).map((derived) =>
    createAlternative('fallback', [derived]),
  );
  return [...inflections, ...compounds, ...derivations];
}

function listAlternatives(dictionary, token) {
  if (token.unit) return listMeasureAlternatives(token);
  const alternatives = [createAlternative('exact', [token.term])];
  if (token.kind === 'thread') {
    alternatives.push(createAlternative('fallback', token.term.split('-')));
  } else if (token.kind === 'word') {
    alternatives.push(...listWordVariants(dictionary, token));
  }
  // A leading letter can be written apart: "R30" and "R 30", "oring" and "O-Ring".
  const remainder = token.term.slice(1);
  if (token.kind === 'code' || (remainder.length > 2 && dictionary.countsByTerm.has(remainder))) {
    alternatives.push(createAdjacentAlternative(token.term[0], remainder));
  }
  return alternatives;
}

/** Returns the alternatives that stand for all of `tokens`: synonyms, and two tokens joined. */
function listSpanAlternatives(dictionary, tokens) {
  const phrase = tokens.map((token) => token.term).join(' ');
  const strength = dictionary.shorthands.has(phrase) ? 'exact' : 'variant';
  const synonyms = dictionary.synonyms.get(phrase) ?? [];
  const alternatives = synonyms.map((terms) => createAlternative(strength, terms));
  if (tokens.length === 2 && tokens[0].kind === 'word') {
    const joinedTerm = toSingular(tokens[0].text + tokens[1].text);
    if (dictionary.countsByTerm.has(joinedTerm) || /^[a-z]\d+$/.test(joinedTerm)) {
      alternatives.push(createAlternative('exact', [joinedTerm]));
    }
  }
  return alternatives;
}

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
  return { ...clause, alternatives, exactMatches, matches, relaxedMatches };
}

/**
 * Returns the clauses of normalized `query` with three nested sets: `exactMatches`, `matches` and
 * `relaxedMatches`. `matchesByPartNumber` maps words of `query` to the products with that part number.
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
