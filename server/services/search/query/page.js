// Selects one page of matches. Products are ordered by descending rank, then by ascending id.
const { invalid } = require('../../../utils/app-error');
const { scanScores } = require('./scan');
const { NAME_WORD_PENALTY } = require('./signals');

const MAX_CLAUSE_WEIGHT = 5000;

/**
 * A cursor holds the last product's rank and id, and the clause weights. Reusing the weights keeps
 * ranks the same when an import changes term frequencies between two pages.
 */
function encodeCursor({ rank, id }, clauses) {
  const values = [rank, id, ...clauses.map((clause) => clause.weight)];
  return Buffer.from(values.join(',')).toString('base64url');
}

/** Returns `{ rank, id, clauseWeights }`, or throws a 400 error if `cursor` is malformed. */
function decodeCursor(cursor) {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [rank, id, ...clauseWeights] = text.split(',').map(Number);
  if (
    !/^-?\d{1,10}(,\d{1,10})+$/.test(text) ||
    clauseWeights.some((weight) => weight > MAX_CLAUSE_WEIGHT)
  ) {
    throw invalid('cursor', 'This page link is not valid. Search again.');
  }
  return { rank, id, clauseWeights };
}

/** A product's rank is its score plus `factor` times its value in column `columnName`. */
const ORDERINGS = {
  relevance: { columnName: 'nameWordCount', factor: -NAME_WORD_PENALTY },
  catalog: { columnName: 'nameWordCount', factor: 0 },
  price_asc: { columnName: 'priceCents', factor: -1 },
  price_desc: { columnName: 'priceCents', factor: 1 },
};

/** Merges the products of one segment into `entries`, the sorted best `capacity` so far. */
function collectEntries(entries, { ids, firstId, scores }, { column, factor, after, capacity }) {
  let minRank = entries.length === capacity ? entries.at(-1).rank : -Infinity;
  for (let index = 0; index < ids.length; index += 1) {
    const id = ids[index];
    const rank = scores[id - firstId] + factor * column[id - firstId];
    if (rank <= minRank) continue;
    if (after && (rank > after.rank || (rank === after.rank && id <= after.id))) continue;
    insertEntry(entries, { rank, id }, capacity);
    if (entries.length === capacity) minRank = entries.at(-1).rank;
  }
}

function insertEntry(entries, entry, capacity) {
  const index = entries.findLastIndex(({ rank }) => rank >= entry.rank) + 1;
  entries.splice(index, 0, entry);
  if (entries.length > capacity) entries.pop();
}

/**
 * Ranks all `products` and returns `{ ids, nextCursor }` for the `limit` that follow the decoded
 * cursor `after`. `match` is the result of `matchQuery`, and `ordering` is a key of ORDERINGS.
 */
function selectPage(reader, products, match, { ordering, after, limit }) {
  const { columnName, factor } = ORDERINGS[ordering];
  const signals = ordering === 'relevance' ? match.signals : [];
  const capacity = limit + 1;
  const entries = [];
  for (const scan of scanScores(reader, products, signals)) {
    const column = reader.snapshot.columns[scan.segment][columnName];
    collectEntries(entries, scan, { column, factor, after, capacity });
    if (ordering === 'catalog' && entries.length === capacity) break;
  }
  return {
    ids: entries.slice(0, limit).map((entry) => entry.id),
    nextCursor: entries.length > limit ? encodeCursor(entries[limit - 1], match.clauses) : null,
  };
}

module.exports = { decodeCursor, selectPage };
