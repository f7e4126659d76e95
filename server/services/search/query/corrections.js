// Chooses among spelling candidates by how often they occur with the rest of the query.
const { toTermKey } = require('../storage/keys');
const { intersectClauses } = require('./clauses');
const { findSpellingCandidates, scoreCandidate } = require('./spelling');

/** Bounds the work for a long query. */
const MAX_CHECKED_WORDS = 8;
const CONTEXT_WEIGHT = 4;
/** A word that the catalog contains is replaced only by a candidate of at most this cost. */
const MAX_KNOWN_WORD_COST = 1;

const hasMatches = (clause) => !clause.relaxedMatches.isEmpty;

/** Returns the spelling candidates for `token` that match a product, each with its `matches`. */
async function loadCandidates(reader, token, maxCost = Infinity) {
  const { dictionary } = reader.snapshot;
  const candidates = findSpellingCandidates(dictionary, token.text).filter(
    ({ cost }) => cost <= maxCost,
  );
  const listForms = (term) => [[term], ...(dictionary.synonyms.get(term) ?? [])];
  const matchForm = (terms) => reader.intersectBitmaps(reader.getPostings(terms.map(toTermKey)));
  const matchTerm = (term) => reader.unionBitmaps(listForms(term).map(matchForm));

  const terms = candidates.flatMap((candidate) => candidate.terms);
  await reader.loadPostings(terms.flatMap(listForms).flat().map(toTermKey));
  return candidates
    .map((candidate) => ({
      ...candidate,
      token,
      matches: reader.intersectBitmaps(candidate.terms.map(matchTerm)),
    }))
    .filter((candidate) => !candidate.matches.isEmpty);
}

function scoreInContext({ matches, cost }, contextClauses) {
  let score = scoreCandidate({ productCount: matches.size, cost });
  for (const { relaxedMatches } of contextClauses) {
    const overlap =
      matches.andCardinality(relaxedMatches) / Math.min(matches.size, relaxedMatches.size);
    score += CONTEXT_WEIGHT * overlap ** 0.25;
  }
  return score;
}

const selectBest = (candidates) => candidates.toSorted((a, b) => b.score - a.score).slice(0, 1);

const selectWordClauses = (clauses) =>
  clauses.filter((clause) => clause.token.kind === 'word').slice(0, MAX_CHECKED_WORDS);

/** Returns corrections `{ token, text }` for the words of `clauses` that match no product. */
async function correctUnknownWords(reader, clauses) {
  const contextClauses = clauses.filter(hasMatches);
  const corrections = [];
  for (const { token } of selectWordClauses(clauses.filter((clause) => !hasMatches(clause)))) {
    const candidates = await loadCandidates(reader, token);
    const scored = candidates.map((candidate) => ({
      ...candidate,
      score: scoreInContext(candidate, contextClauses),
    }));
    corrections.push(...selectBest(scored));
  }
  return corrections;
}

/**
 * Handles a typing error that is itself a catalog word, as in "bell valve". Returns at most one
 * correction: to a more frequent word with which some product satisfies all `clauses`.
 */
async function correctKnownWord(reader, clauses) {
  const scored = [];
  for (const clause of selectWordClauses(clauses)) {
    const context = intersectClauses(
      reader,
      clauses.filter((other) => other !== clause),
    );
    if (context.isEmpty || reader.snapshot.dictionary.shorthands.has(clause.token.term)) continue;
    for (const candidate of await loadCandidates(reader, clause.token, MAX_KNOWN_WORD_COST)) {
      const productCount = candidate.matches.andCardinality(context);
      if (productCount === 0 || candidate.matches.size <= clause.matches.size) continue;
      scored.push({ ...candidate, score: scoreCandidate({ productCount, cost: candidate.cost }) });
    }
  }
  return selectBest(scored);
}

/** Returns normalized `query` with `corrections`, which are in query order, applied. */
function applyCorrections(query, corrections) {
  let corrected = query;
  for (const { token, text } of corrections.toReversed()) {
    corrected = corrected.slice(0, token.start) + text + corrected.slice(token.end);
  }
  return corrected;
}

module.exports = { applyCorrections, correctKnownWord, correctUnknownWords, hasMatches };
