// Finds the products that satisfy most of a query. A product's coverage is the total weight of the
// clauses that it satisfies.
const { scanScores } = require('./scan');

const MIN_COVERAGE_RATIO = 0.45;

const sumWeights = (signals) => signals.reduce((sum, signal) => sum + signal.weight, 0);

/** Returns a coverage that some product has. `signals` are in descending order of weight. */
function estimateBestCoverage(reader, signals) {
  let intersection = signals[0].matches;
  let coverage = 0;
  for (const { matches, weight } of signals) {
    if (!intersection.intersects(matches)) continue;
    intersection = reader.intersectBitmaps([intersection, matches]);
    coverage += weight;
  }
  return coverage;
}

/**
 * Returns a superset of the products with at least `minCoverage`, so that the products that have
 * only frequent terms are not scanned. `signals` are in descending order of weight.
 */
function selectCandidates(reader, signals, minCoverage) {
  const groups = [];
  for (const [index, heaviest] of signals.entries()) {
    // The group holds the products whose heaviest signal is `heaviest`.
    const remaining = signals.slice(index);
    const slack = sumWeights(remaining) - minCoverage;
    if (slack < 0) break;
    const required = remaining.filter((signal) => signal === heaviest || signal.weight > slack);
    groups.push(reader.intersectBitmaps(required.map((signal) => signal.matches)));
  }
  return reader.unionBitmaps(groups);
}

function updateBestProduct(best, { ids, firstId, scores }) {
  for (let index = 0; index < ids.length; index += 1) {
    const coverage = scores[ids[index] - firstId];
    if (coverage > best.coverage) Object.assign(best, { id: ids[index], coverage });
  }
}

function findBestProduct(reader, signals) {
  const candidates = selectCandidates(reader, signals, estimateBestCoverage(reader, signals));
  const best = { id: 0, coverage: -1 };
  for (const scan of scanScores(reader, candidates, signals)) updateBestProduct(best, scan);
  return best;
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

/**
 * Returns the products with at least MIN_COVERAGE_RATIO of the best coverage of `clauses`.
 * Each has every number that the best product has, so no other size is offered beside a right one.
 */
function findNearestProducts(reader, clauses) {
  const signals = clauses
    .filter((clause) => !clause.relaxedMatches.isEmpty)
    .map(({ token, relaxedMatches, weight }) => ({ token, matches: relaxedMatches, weight }))
    .sort((a, b) => b.weight - a.weight);
  const nearest = reader.createBitmap();
  if (signals.length === 0) return nearest;

  const best = findBestProduct(reader, signals);
  const minCoverage = best.coverage * MIN_COVERAGE_RATIO;
  const numberMatches = signals
    .filter(({ token, matches }) => token.kind !== 'word' && matches.has(best.id))
    .map((signal) => signal.matches);
  const candidates = reader.intersectBitmaps([
    selectCandidates(reader, signals, minCoverage),
    ...numberMatches,
  ]);
  for (const scan of scanScores(reader, candidates, signals)) {
    nearest.addMany(retainIds(scan, minCoverage));
  }
  return nearest;
}

module.exports = { findNearestProducts };
