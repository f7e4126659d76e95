// Keeps one product line (a brand's sizes and finishes of one item) from filling the top results.
const { SEGMENT_SIZE, getSegment } = require('../storage/format');

/** The leading products are chosen from this many of the best matches. */
const DIVERSITY_POOL_SIZE = 120;
const MAX_LEADING_PRODUCTS = 10;
const REPETITION_PENALTY = 150;

/** Returns the ids of up to `limit` products to list first. `entries` are in order of rank. */
function selectLeadingIds({ columns }, entries, limit) {
  const countsByLine = new Map();
  const penalizedEntries = entries.map(({ id, rank }) => {
    const lineHash = columns[getSegment(id)].lineHash[id % SEGMENT_SIZE];
    const count = (countsByLine.get(lineHash) ?? 0) + 1;
    countsByLine.set(lineHash, count);
    return { id, rank: rank - REPETITION_PENALTY * Math.log(count) };
  });
  return penalizedEntries
    .sort((a, b) => b.rank - a.rank)
    .slice(0, Math.min(limit, MAX_LEADING_PRODUCTS))
    .map((entry) => entry.id);
}

module.exports = { DIVERSITY_POOL_SIZE, selectLeadingIds };
