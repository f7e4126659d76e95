// Finds the nearest products when none satisfies every clause.
const { scanScores } = require('./scan');

/** A near match has at least this share of the clause weight that the best product has. */
const MIN_COVERAGE_RATIO = 0.75;

const sumWeights = (signals) => signals.reduce((sum, signal) => sum + signal.weight, 0);

/** Returns a superset of the near matches, so that frequent terms alone are not scanned. */
function selectCandidates(reader, signals) {
  const rarestFirst = signals.toSorted((a, b) => b.weight - a.weight);
  let intersection = rarestFirst[0].matches;
  let attainableWeight = 0;
  for (const { matches, weight } of rarestFirst) {
    if (!intersection.intersects(matches)) continue;
    intersection = reader.intersectBitmaps([intersection, matches]);
    attainableWeight += weight;
  }
  const essentialSignals = rarestFirst.filter(
    (signal, index) =>
      sumWeights(rarestFirst.slice(index)) >= attainableWeight * MIN_COVERAGE_RATIO,
  );
  return reader.unionBitmaps(essentialSignals.map((signal) => signal.matches));
}

function findMaxScore({ ids, firstId, scores }) {
  let maxScore = 0;
  for (let index = 0; index < ids.length; index += 1) {
    maxScore = Math.max(maxScore, scores[ids[index] - firstId]);
  }
  return maxScore;
}

/** Overwrites the start of `ids` with the ids that have at least `minScore`, and returns them. */
function retainIds({ ids, firstId, scores }, minScore) {
  let retainedCount = 0;
  for (let index = 0; index < ids.length; index += 1) {
    if (scores[ids[index] - firstId] < minScore) continue;
    ids[retainedCount] = ids[index];
    retainedCount += 1;
  }
  return ids.subarray(0, retainedCount);
}

/** Returns the products that cover most of the weight of `clauses`, each of which has matches. */
function findNearestProducts(reader, clauses) {
  const signals = clauses.map(({ relaxedMatches, weight }) => ({
    matches: relaxedMatches,
    weight,
  }));
  const candidates = selectCandidates(reader, signals);
  let maxScore = 0;
  for (const scan of scanScores(reader, candidates, signals)) {
    maxScore = Math.max(maxScore, findMaxScore(scan));
  }
  const nearest = reader.createBitmap();
  for (const scan of scanScores(reader, candidates, signals)) {
    nearest.addMany(retainIds(scan, maxScore * MIN_COVERAGE_RATIO));
  }
  return nearest;
}

module.exports = { findNearestProducts };
