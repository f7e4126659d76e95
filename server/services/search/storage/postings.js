// Decodes rows of search_postings into product sets.
const { SEGMENT_SIZE, decodeBitmap } = require('./format');

/** The select list that `decodePosting` reads, for a query that is grouped by key. */
const POSTING_COLUMNS_SQL = `key, sum(product_count) AS product_count,
  json_agg(length(bitmap) ORDER BY segment) AS byte_counts,
  string_agg(bitmap, '' ORDER BY segment) AS bitmaps`;

const idBuffer = new Uint32Array(SEGMENT_SIZE);

/** Yields the ids of each segment in `row`. An array is valid until the next one is requested. */
function* readSegmentIds({ bitmaps, byteCounts }) {
  let byteOffset = 0;
  for (const byteCount of byteCounts) {
    const bitmap = decodeBitmap(bitmaps.subarray(byteOffset, byteOffset + byteCount));
    const ids = bitmap.toUint32Array(idBuffer);
    bitmap.dispose();
    byteOffset += byteCount;
    yield ids;
  }
}

const decodePosting = (sets, row) => sets.concatenateChunks(readSegmentIds(row), row.productCount);

function readPostingRows(db, keys) {
  return db.all(
    `SELECT ${POSTING_COLUMNS_SQL} FROM search_postings WHERE key = ANY($1) GROUP BY key`,
    [keys],
  );
}

/** Returns a Map from each of `keys` that has products to its set. `sets` is a SetAlgebra. */
async function readPostings(db, sets, keys) {
  const rows = await readPostingRows(db, keys);
  return new Map(rows.map((row) => [row.key, decodePosting(sets, row)]));
}

/** Returns the ascending product ids of the posting `key`. */
async function readPostingIds(db, key) {
  const [row] = await readPostingRows(db, [key]);
  return row ? Array.from(readSegmentIds(row), (ids) => [...ids]).flat() : [];
}

module.exports = { POSTING_COLUMNS_SQL, decodePosting, readPostingIds, readPostings };
