const { loadAvailabilitySignal } = require('./availability');
const { encodeCursor } = require('./cursor');
const { DIVERSITY_POOL_SIZE, selectLeadingIds } = require('./diversity');
const { selectTopProducts } = require('./ranking');

/** Precedes the entry of every product. */
const START_ENTRY = { rank: 2 ** 31, id: 0 };

/**
 * Returns `{ ids, nextCursor }` for one page of `results`. `match` is the result of `matchQuery`, and
 * `after` is the decoded cursor or null. In order of relevance, the list starts with the products
 * from `selectLeadingIds`. The cursor records them, and all others follow in order of rank.
 */
async function selectPage(reader, results, match, { ordering, after, limit }) {
  const isByRelevance = ordering === 'relevance';
  const hasLeadingIds = isByRelevance && !after;
  const signals = isByRelevance
    ? [...match.signals, await loadAvailabilitySignal(reader, after)]
    : [];
  const products = reader.sets.subtractSet(results, reader.sets.createSet(after?.leadingIds));
  const entryCount = Math.max(limit + 1, hasLeadingIds ? DIVERSITY_POOL_SIZE : 0);
  const entries = selectTopProducts(reader, products, {
    ordering,
    signals,
    after,
    limit: entryCount,
  });

  const leadingIds = hasLeadingIds
    ? selectLeadingIds(reader.snapshot, entries, { clauses: match.clauses, limit })
    : [];
  const rankedEntries = entries
    .filter(({ id }) => !leadingIds.includes(id))
    .slice(0, limit - leadingIds.length);
  const ids = [...leadingIds, ...rankedEntries.map(({ id }) => id)];
  if (entries.length <= limit) return { ids, nextCursor: null };

  const nextCursor = encodeCursor({
    ...(rankedEntries.at(-1) ?? START_ENTRY),
    stockTransactionId: after?.stockTransactionId ?? reader.snapshot.nextTransactionId,
    clauseWeights: match.clauses.map((clause) => clause.weight),
    leadingIds: after?.leadingIds ?? leadingIds,
  });
  return { ids, nextCursor };
}

module.exports = { selectPage };
