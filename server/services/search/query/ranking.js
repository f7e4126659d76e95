// Selects the best products of a set, in order of descending rank and then ascending id.
const { scanScores } = require('./scan');

const NAME_WORD_PENALTY = 10;

/** A product's rank is its score plus `factor` times its value in column `columnName`. */
const ORDERINGS = {
  relevance: { columnName: 'nameWordCount', factor: -NAME_WORD_PENALTY },
  catalog: { columnName: 'nameWordCount', factor: 0 },
  price_asc: { columnName: 'priceCents', factor: -1 },
  price_desc: { columnName: 'priceCents', factor: 1 },
};

function insertEntry(entries, entry, limit) {
  const index = entries.findLastIndex(({ rank }) => rank >= entry.rank) + 1;
  entries.splice(index, 0, entry);
  if (entries.length > limit) entries.pop();
}

/** Merges the products of one segment into `entries`, the sorted best `limit` so far. */
function collectEntries(entries, { ids, firstId, scores }, { column, factor, after, limit }) {
  let minRank = entries.length === limit ? entries.at(-1).rank : -Infinity;
  for (let index = 0; index < ids.length; index += 1) {
    const id = ids[index];
    const rank = scores[id - firstId] + factor * column[id - firstId];
    if (rank <= minRank) continue;
    if (after && (rank > after.rank || (rank === after.rank && id <= after.id))) continue;
    insertEntry(entries, { rank, id }, limit);
    if (entries.length === limit) minRank = entries.at(-1).rank;
  }
}

/**
 * Ranks all `products`, and returns `{ rank, id }` for the `limit` that follow the entry `after`.
 * `ordering` is a key of ORDERINGS, and `signals` is the input of `scanScores`.
 */
function selectTopProducts(reader, products, { ordering, signals, after, limit }) {
  const { columnName, factor } = ORDERINGS[ordering];
  const entries = [];
  for (const scan of scanScores(reader, products, signals)) {
    const column = reader.snapshot.columns[scan.segment][columnName];
    collectEntries(entries, scan, { column, factor, after, limit });
    if (ordering === 'catalog' && entries.length === limit) break;
  }
  return entries;
}

module.exports = { selectTopProducts };
