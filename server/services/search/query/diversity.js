// Keeps the top results from being filled by one product line (a brand's sizes and finishes of one
// item), or by partial matches that all lack the same words.
const { SEGMENT_SIZE, getSegment } = require('../storage/format');

/** The leading products are chosen from this many of the best matches. */
const DIVERSITY_POOL_SIZE = 120;
const MAX_LEADING_PRODUCTS = 10;
const REPEATED_LINE_PENALTY = 250;
const REPEATED_OMISSION_PENALTY = 60;

function incrementCount(counts, key) {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/** Returns the ids of up to `limit` products to list first. `entries` are in order of rank. */
function selectLeadingIds({ columns }, entries, { clauses, limit }) {
  const countsByLine = new Map();
  const countsByOmission = new Map();
  const penalizedEntries = entries.map(({ id, rank }) => {
    const lineHash = columns[getSegment(id)].lineHash[id % SEGMENT_SIZE];
    let penalty = REPEATED_LINE_PENALTY * Math.log(incrementCount(countsByLine, lineHash));
    const omittedClauses = clauses.filter((clause) => !clause.relaxedMatches.has(id));
    if (omittedClauses.length > 0) {
      const omission = omittedClauses.map((clause) => clause.token.term).join(' ');
      penalty += REPEATED_OMISSION_PENALTY * Math.log(incrementCount(countsByOmission, omission));
    }
    return { id, rank: rank - penalty };
  });
  return penalizedEntries
    .sort((a, b) => b.rank - a.rank)
    .slice(0, Math.min(limit, MAX_LEADING_PRODUCTS))
    .map((entry) => entry.id);
}

module.exports = { DIVERSITY_POOL_SIZE, selectLeadingIds };
