// Finds the products that satisfy most of a query. A product's coverage is the total weight of the
// clauses that it satisfies.
const { EMPTY_SET } = require('../storage/set-algebra');
const { scanScores } = require('./scan');

const MIN_COVERAGE_RATIO = 0.45;
/** If this many products share the best coverage, no others are returned. */
const SUFFICIENT_COUNT = 100;

const sumWeights = (signals) => signals.reduce((sum, signal) => sum + signal.weight, 0);

/** Returns a coverage that some product has. `signals` are in descending order of weight. */
function estimateBestCoverage(reader, signals) {
  let intersection = signals[0].matches;
  let coverage = 0;
  for (const { matches, weight } of signals) {
    const narrowed = reader.sets.intersectSets([intersection, matches]);
    if (narrowed.isEmpty) continue;
    intersection = narrowed;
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
    groups.push(reader.sets.intersectSets(required.map((signal) => signal.matches)));
  }
  return reader.sets.unionSets(groups);
}

function updateBestProduct(best, { ids, firstId, scores }) {
  for (let index = 0; index < ids.length; index += 1) {
    const coverage = scores[ids[index] - firstId];
    if (coverage > best.coverage) Object.assign(best, { id: ids[index], coverage, count: 0 });
    if (coverage === best.coverage) best.count += 1;
  }
}

/** Returns the best `coverage`, the `id` of a product that has it, and the `count` of those. */
function findBestProduct(reader, signals) {
  const candidates = selectCandidates(reader, signals, estimateBestCoverage(reader, signals));
  const best = { id: 0, coverage: -1, count: 0 };
  for (const scan of scanScores(reader, candidates, signals)) updateBestProduct(best, scan);
  return best;
}

function selectIdsByScore({ ids, firstId, scores }, minScore) {
  const selectedIds = new Uint32Array(ids.length);
  let count = 0;
  for (let index = 0; index < ids.length; index += 1) {
    if (scores[ids[index] - firstId] < minScore) continue;
    selectedIds[count] = ids[index];
    count += 1;
  }
  return selectedIds.subarray(0, count);
}

function* scanCoveredIds(reader, candidates, signals, minCoverage) {
  for (const scan of scanScores(reader, candidates, signals))
    yield selectIdsByScore(scan, minCoverage);
}

/** True for a whole number that is not written as a size. It can be a count or a model number. */
function isPlainInteger({ kind, term, unit, isDimension }) {
  return kind === 'number' && !unit && !isDimension && Number.isInteger(Number(term));
}

/**
 * Returns the matches of each number that product `bestId` has, so that no other size is offered
 * beside a right one. If it is itself a partial match, its plain integers may match by chance.
 */
function listRequiredNumberMatches(signals, bestId) {
  const matchedSignals = signals.filter(({ matches }) => matches.has(bestId));
  const isFullMatch = matchedSignals.length === signals.length;
  return matchedSignals
    .filter(({ token }) => token.kind !== 'word' && (isFullMatch || !isPlainInteger(token)))
    .map((signal) => signal.matches);
}

/** Returns the products with at least MIN_COVERAGE_RATIO of the best coverage of `clauses`. */
function findNearestProducts(reader, clauses) {
  const signals = clauses
    .filter((clause) => !clause.relaxedMatches.isEmpty)
    .map(({ token, relaxedMatches, weight }) => ({ token, matches: relaxedMatches, weight }))
    .sort((a, b) => b.weight - a.weight);
  if (signals.length === 0) return EMPTY_SET;

  const best = findBestProduct(reader, signals);
  const minCoverage = best.coverage * (best.count >= SUFFICIENT_COUNT ? 1 : MIN_COVERAGE_RATIO);
  const numberMatches = listRequiredNumberMatches(signals, best.id);
  const scope = reader.intersectInScope(reader.onSale, numberMatches);
  const scopedSignals = signals.map(({ matches, weight }) => ({
    matches: reader.intersectInScope(scope, [matches]),
    weight,
  }));
  const candidates = selectCandidates(reader, scopedSignals, minCoverage);
  const chunks = scanCoveredIds(reader, candidates, scopedSignals, minCoverage);
  return reader.sets.createSetFromChunks(chunks);
}

module.exports = { findNearestProducts };
