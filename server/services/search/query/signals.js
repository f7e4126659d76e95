// Relevance is the sum of the weights of the signals that a product matches, less a penalty for the
// length of its name. Weights are integers, so that a cursor can hold a score exactly.
const { toDimensionKey, toHeadKey, toPairKey, toSecondaryKey } = require('../storage/keys');
const { loadScopedPostings } = require('./scoped-postings');

const BASE_CLAUSE_WEIGHT = 400;
const RARITY_WEIGHT = 80;
const HEAD_CLAUSE_FACTOR = 1.2;

/** The share of a clause's weight that a fallback alternative earns. */
const FALLBACK_SHARE = 0.6;
const UNREQUESTED_QUALIFIER_WEIGHT = -100;
const EXACT_FORM_WEIGHT = 200;
/** Ranks the word as typed above its synonyms and its joined or split forms. */
const LITERAL_WORD_WEIGHT = 100;
const SECONDARY_FIELD_WEIGHT = -150;
const ADJACENT_PAIR_WEIGHT = 150;
const DIMENSION_WEIGHT = 100;
const SAME_HEAD_WEIGHT = 250;
const OTHER_HEAD_WEIGHT = 80;

/** Returns the weight of `clause`, which grows with its inverse document frequency. */
function calculateClauseWeight(clause, productCount) {
  const rarity = Math.log(1 + productCount / (1 + clause.relaxedMatches.size));
  let weight = BASE_CLAUSE_WEIGHT + RARITY_WEIGHT * rarity;
  if (clause.isHead) weight *= HEAD_CLAUSE_FACTOR;
  return Math.round(weight);
}

function listPairKeysBetween(firstClause, secondClause) {
  return firstClause.alternatives.flatMap((first) =>
    secondClause.alternatives.map((second) => {
      // An alternative that spans both clauses ("bath room" as "bathroom") counts as adjacent.
      if (first.terms === second.terms && first.keys.length === 1) return first.keys[0];
      if (first.terms === second.terms) return toPairKey(first.terms[0], first.terms[1]);
      return toPairKey(first.terms.at(-1), second.terms[0]);
    }),
  );
}

/**
 * Returns the pairs that turn expansion `terms` into that of a more specific shorthand, such as
 * "flat socket" (FHSCS) for "socket cap screw" (SHCS).
 */
function listQualifierKeys({ expansions }, terms) {
  return expansions
    .filter((expansion) => terms.every((term, index) => term === expansion[index + 1]))
    .map((expansion) => toPairKey(expansion[0], expansion[1]));
}

/** Returns the signals of `clause` as `{ keys, weight }`. A product matches any of the `keys`. */
function listPostingSignals(dictionary, clause, nextClause) {
  const { token, alternatives, isHead } = clause;
  const lastTerms = alternatives.map(({ terms }) => terms.at(-1));
  const phrases = alternatives.map(({ terms }) => terms).filter((terms) => terms.length > 2);
  const signals = [
    { keys: lastTerms.slice(0, 1).map(toSecondaryKey), weight: SECONDARY_FIELD_WEIGHT },
    { keys: phrases.map((terms) => toPairKey(terms[0], terms[1])), weight: ADJACENT_PAIR_WEIGHT },
    {
      keys: phrases.flatMap((terms) => listQualifierKeys(dictionary, terms)),
      weight: UNREQUESTED_QUALIFIER_WEIGHT,
    },
  ];
  if (token.kind === 'word') {
    signals.push({
      keys: lastTerms.map(toHeadKey),
      weight: isHead ? SAME_HEAD_WEIGHT : OTHER_HEAD_WEIGHT,
    });
  }
  if (token.isDimension) {
    signals.push({ keys: [toDimensionKey(token.term)], weight: DIMENSION_WEIGHT });
  }
  if (nextClause) {
    signals.push({ keys: listPairKeysBetween(clause, nextClause), weight: ADJACENT_PAIR_WEIGHT });
  }
  return signals;
}

/** Returns the signals for how well a product satisfies each of the weighted `clauses`. */
function listClauseSignals(clauses) {
  return clauses.flatMap(({ relaxedMatches, matches, exactMatches, literalMatches, weight }) => [
    { matches: relaxedMatches, weight: Math.round(weight * FALLBACK_SHARE) },
    { matches, weight: Math.round(weight * (1 - FALLBACK_SHARE)) },
    { matches: exactMatches, weight: EXACT_FORM_WEIGHT },
    { matches: literalMatches, weight: LITERAL_WORD_WEIGHT },
  ]);
}

/** Returns all signals that rank `products` for the weighted `clauses`, as `{ matches, weight }`. */
async function loadSignals(reader, clauses, products) {
  const postingSignals = clauses.flatMap((clause, index) =>
    listPostingSignals(reader.snapshot.dictionary, clause, clauses[index + 1]),
  );
  const postings = await loadScopedPostings(
    reader,
    postingSignals.flatMap((signal) => signal.keys),
    products,
  );
  return [
    ...listClauseSignals(clauses),
    ...postingSignals.map(({ keys, weight }) => ({
      matches: reader.sets.unionSets(keys.map((key) => postings.get(key))),
      weight,
    })),
  ];
}

module.exports = { calculateClauseWeight, listClauseSignals, loadSignals };
