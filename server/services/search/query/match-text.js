const { evaluateQuery, intersectClauses } = require('./clauses');
const {
  applyCorrections,
  correctKnownWord,
  correctUnknownWords,
  hasMatches,
} = require('./corrections');
const { findNearestProducts } = require('./nearest');
const { calculateClauseWeight } = require('./signals');

/** Corrects `query` until a product has all its words. Returns `{ query, clauses, corrections }`. */
async function correctQuery(reader, initial, matchesByPartNumber) {
  let { query, clauses } = initial;
  const corrections = [];
  async function acceptCorrections(accepted) {
    if (accepted.length === 0) return;
    corrections.push(...accepted.map(({ token, text }) => ({ from: token.text, to: text })));
    query = applyCorrections(query, accepted);
    clauses = await evaluateQuery(reader, query, matchesByPartNumber);
  }

  await acceptCorrections(await correctUnknownWords(reader, clauses));
  const knownClauses = clauses.filter(hasMatches);
  if (intersectClauses(reader, knownClauses).isEmpty) {
    await acceptCorrections(await correctKnownWord(reader, knownClauses));
  }
  return { query, clauses, corrections };
}

/**
 * Matches normalized `query` against the text of products. If no product has every word and
 * `canRelax` is true, it corrects the spelling, and then falls back to the nearest products.
 * `clauseWeights`, from a cursor, replaces the calculated weights.
 *
 * Returns `{ matches, clauses, corrections, correctedQuery, isNearest }`.
 */
async function matchText(reader, query, { canRelax, matchesByPartNumber, clauseWeights }) {
  let parsed = {
    query,
    clauses: await evaluateQuery(reader, query, matchesByPartNumber),
    corrections: [],
  };
  let matches = intersectClauses(reader, parsed.clauses);
  if (matches.isEmpty && canRelax) {
    parsed = await correctQuery(reader, parsed, matchesByPartNumber);
    matches = intersectClauses(reader, parsed.clauses);
  }
  const clauses = parsed.clauses.map((clause, index) => ({
    ...clause,
    weight: clauseWeights?.[index] ?? calculateClauseWeight(clause, reader.snapshot.onSale.size),
  }));

  const knownClauses = clauses.filter(hasMatches);
  const isNearest = matches.isEmpty && canRelax && knownClauses.length > 0;
  if (isNearest) {
    matches = intersectClauses(reader, knownClauses);
    if (matches.isEmpty) matches = findNearestProducts(reader, knownClauses);
  }
  const { corrections } = parsed;
  const correctedQuery = corrections.length > 0 ? parsed.query : null;
  return { matches, clauses, corrections, correctedQuery, isNearest };
}

module.exports = { matchText };
