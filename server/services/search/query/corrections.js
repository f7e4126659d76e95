// Chooses among spelling candidates by how often they occur with the rest of the query.
const { EMPTY_SET } = require('../storage/set-algebra');
const { toTermKey } = require('../storage/keys');
const { calculateEditCost } = require('../text/edit-cost');
const { UNIT_WORDS, findUnit } = require('../text/units');
const { intersectClauses } = require('./evaluate-clauses');
const { findSpellingCandidates, scoreCandidate } = require('./spelling');

/** Bounds the work for a long query. */
const MAX_CHECKED_WORDS = 8;
const MAX_NUMBER_PREFIX_CHARS = 3;
const CONTEXT_WEIGHT = 6;
const FULL_MATCH_BONUS = 3;
const MAX_UNIT_COST = 0.7;
/** A word that the catalog contains is replaced only by a candidate of at most this cost. */
const MAX_KNOWN_WORD_COST = 1;
/** The cost of keeping a word that the catalog contains only in another form. */
const INDIRECT_MATCH_COST = 0.7;
/** A word in more products is replaced only if some product then satisfies the whole query. */
const MAX_SUSPECT_WORD_COUNT = 3;
const MIN_SPLIT_PART_CHARS = 4;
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

function scoreInContext({ matches, cost }, context) {
  let support = matches.intersects(context.matches) ? FULL_MATCH_BONUS : 0;
  for (const clause of context.clauses) {
    const sharedCount = matches.andCardinality(clause.matches);
    const overlap = sharedCount / Math.min(matches.size, clause.matches.size);
    support += CONTEXT_WEIGHT * overlap ** 0.25;
  }
  const isUnsupported = context.clauses.length > 0 && support === 0;
  if (isUnsupported && cost > MAX_UNSUPPORTED_COST) return -Infinity;
  return scoreCandidate({ productCount: matches.size, cost }) + support;
}

/** True if `candidate` splits a word into two that are too long to occur in it by chance. */
function isEvidentSplit({ terms }) {
  return terms.length === 2 && terms.every((term) => term.length >= MIN_SPLIT_PART_CHARS);
}

/**
 * Returns the best replacement `{ text, matches }` for the word of `clause`, or undefined. A word
 * that has matches competes with its candidates, since it can be an error too ("bell valve").
 */
async function correctWord(reader, { token, matches }, otherClauses) {
  const { dictionary } = reader.snapshot;
  const isFrequent = matches.size > MAX_SUSPECT_WORD_COUNT;
  const isKnown = isFrequent || dictionary.countsByTerm.has(token.term);
  const spellings = findSpellingCandidates(dictionary, token.text, {
    maxCost: isKnown ? MAX_KNOWN_WORD_COST : Infinity,
    minProductCount: matches.size + 1,
  });
  if (spellings.length === 0) return undefined;

  const candidates = await loadCandidateMatches(reader, spellings);
  const context = { clauses: otherClauses, matches: intersectClauses(reader, otherClauses) };
  let bestCandidate = matches.isEmpty ? candidates.find(isEvidentSplit) : undefined;
  let bestScore = matches.isEmpty
    ? -Infinity
    : scoreInContext({ matches, cost: isKnown ? 0 : INDIRECT_MATCH_COST }, context);
  for (const candidate of candidates) {
    if (candidate.matches.isEmpty) continue;
    if (isFrequent && !candidate.matches.intersects(context.matches)) continue;
    const score = scoreInContext(candidate, context);
    if (score <= bestScore) continue;
    bestCandidate = candidate;
    bestScore = score;
  }
  return bestCandidate;
}

/** Returns `{ text, matches }` for a misspelled unit after a number ("10 guage"), or undefined. */
function correctUnit(clause, previousToken) {
  if (!clause.matches.isEmpty || previousToken?.kind !== 'number' || previousToken.unit)
    return undefined;
  const text = UNIT_WORDS.find(
    (word) => calculateEditCost(clause.token.text, word) <= MAX_UNIT_COST,
  );
  return text ? { text, matches: EMPTY_SET } : undefined;
}

/** False for numbers, shorthand, units and the letters that start a part number ("dcd771"). */
function isCorrectable({ shorthands }, token, nextToken) {
  if (token.kind !== 'word' || shorthands.has(token.term) || findUnit(token.text)) return false;
  return nextToken?.start !== token.end || token.text.length > MAX_NUMBER_PREFIX_CHARS;
}

/**
 * Returns `{ token, text }` for each word of `clauses` that should be replaced, in query order. The
 * rarest words are checked first, and each correction is context for the words checked after it.
 */
async function findCorrections(reader, clauses) {
  const { dictionary } = reader.snapshot;
  const checkedClauses = clauses
    .filter((clause, index) => isCorrectable(dictionary, clause.token, clauses[index + 1]?.token))
    .sort((a, b) => a.matches.size - b.matches.size)
    .slice(0, MAX_CHECKED_WORDS);
  const correctedClauses = [...clauses];
  const corrections = [];
  for (const clause of checkedClauses) {
    const index = clauses.indexOf(clause);
    const otherClauses = correctedClauses.filter(
      (other) => other !== clause && !other.matches.isEmpty,
    );
    const replacement =
      correctUnit(clause, clauses[index - 1]?.token) ??
      (await correctWord(reader, clause, otherClauses));
    if (!replacement) continue;
    corrections.push({ token: clause.token, text: replacement.text });
    correctedClauses[index] = { ...clause, matches: replacement.matches };
    if (!intersectClauses(reader, correctedClauses).isEmpty) break;
  }
  return corrections.sort((a, b) => a.token.start - b.token.start);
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
