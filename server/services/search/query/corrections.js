// Chooses among spelling candidates by how often they occur with the rest of the query.
const { toTermKey } = require('../storage/keys');
const { calculateEditCost } = require('../text/edit-cost');
const { UNIT_WORDS } = require('../text/units');
const { intersectClauses } = require('./clauses');
const { findSpellingCandidates, scoreCandidate } = require('./spelling');

/** Bounds the work for a long query. */
const MAX_CHECKED_WORDS = 8;
const CONTEXT_WEIGHT = 6;
const FULL_MATCH_BONUS = 3;
const MAX_UNIT_COST = 0.7;
/** A word that the catalog contains is replaced only by a candidate of at most this cost. */
const MAX_KNOWN_WORD_COST = 1;
/** A costlier candidate is accepted only if it occurs with another word of the query. */
const MAX_UNSUPPORTED_COST = 1.25;

/** Adds `matches` to each of the spelling `candidates`. */
async function loadCandidateMatches(reader, candidates) {
  const { synonyms } = reader.snapshot.dictionary;
  const listForms = (term) => [[term], ...(synonyms.get(term) ?? [])];
  const matchForm = (terms) => reader.sets.intersectSets(reader.getPostings(terms.map(toTermKey)));
  const matchTerm = (term) => reader.sets.unionSets(listForms(term).map(matchForm));

  const terms = candidates.flatMap((candidate) => candidate.terms);
  await reader.loadPostings(terms.flatMap(listForms).flat().map(toTermKey));
  return candidates.map((candidate) => ({
    ...candidate,
    matches: reader.sets.intersectSets(candidate.terms.map(matchTerm)),
  }));
}

function scoreInContext({ sets }, { matches, cost }, context) {
  const [fullMatchCount, ...sharedCounts] = sets.countIntersections(matches, [
    context.matches,
    ...context.clauses.map((clause) => clause.matches),
  ]);
  let support = fullMatchCount > 0 ? FULL_MATCH_BONUS : 0;
  for (const [index, clause] of context.clauses.entries()) {
    const overlap = sharedCounts[index] / Math.min(matches.size, clause.matches.size);
    support += CONTEXT_WEIGHT * overlap ** 0.25;
  }
  const isUnsupported = context.clauses.length > 0 && support === 0;
  if (isUnsupported && cost > MAX_UNSUPPORTED_COST) return -Infinity;
  return scoreCandidate({ productCount: matches.size, cost }) + support;
}

/**
 * Returns the best replacement for the word of `clause`, or null. A word that the catalog contains
 * competes with its candidates, since it can be an error too ("bell valve").
 */
async function correctWord(reader, clause, otherClauses) {
  const isKnown = !clause.matches.isEmpty;
  const candidates = findSpellingCandidates(reader.snapshot.dictionary, clause.token.text, {
    maxCost: isKnown ? MAX_KNOWN_WORD_COST : Infinity,
    minProductCount: clause.matches.size + 1,
  });
  if (candidates.length === 0) return null;

  const context = { clauses: otherClauses, matches: intersectClauses(reader, otherClauses) };
  let bestText = null;
  let bestScore = isKnown
    ? scoreInContext(reader, { matches: clause.matches, cost: 0 }, context)
    : -Infinity;
  for (const candidate of await loadCandidateMatches(reader, candidates)) {
    if (candidate.matches.isEmpty) continue;
    const score = scoreInContext(reader, candidate, context);
    if (score <= bestScore) continue;
    bestText = candidate.text;
    bestScore = score;
  }
  return bestText;
}

/** Returns the unit that an unknown word after a number misspells ("10 guage"), or undefined. */
function correctUnit(clause, previousToken) {
  if (!clause.matches.isEmpty || previousToken?.kind !== 'number' || previousToken.unit)
    return undefined;
  return UNIT_WORDS.find((word) => calculateEditCost(clause.token.text, word) <= MAX_UNIT_COST);
}

/** Returns `{ token, text }` for each word of `clauses` that should be replaced, in query order. */
async function findCorrections(reader, clauses) {
  const { shorthands } = reader.snapshot.dictionary;
  const wordClauses = clauses.filter(
    ({ token }) => token.kind === 'word' && !shorthands.has(token.term),
  );
  const corrections = [];
  for (const clause of wordClauses.slice(0, MAX_CHECKED_WORDS)) {
    const otherClauses = clauses.filter((other) => other !== clause && !other.matches.isEmpty);
    const previousToken = clauses[clauses.indexOf(clause) - 1]?.token;
    const text =
      correctUnit(clause, previousToken) ?? (await correctWord(reader, clause, otherClauses));
    if (text) corrections.push({ token: clause.token, text });
  }
  return corrections;
}

/** Returns normalized `query` with the result of `findCorrections` applied. */
function applyCorrections(query, corrections) {
  let corrected = query;
  for (const { token, text } of corrections.toReversed()) {
    corrected = corrected.slice(0, token.start) + text + corrected.slice(token.end);
  }
  return corrected;
}

module.exports = { applyCorrections, findCorrections };
