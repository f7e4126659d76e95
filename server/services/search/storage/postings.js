// Decodes rows of search_postings into product sets.
const { SEGMENT_SIZE, decodeBitmap } = require('./format');

/** The select list for `decodePostings`. Base64 is a third shorter than pg's hexadecimal text. */
const POSTING_COLUMNS_SQL = "key, segment, product_count, encode(bitmap, 'base64') AS bitmap";

const idBuffer = new Uint32Array(SEGMENT_SIZE);
/** A serialized bitmap takes at most one bit for each id of its segment, plus a short header. */
const byteBuffer = Buffer.alloc(SEGMENT_SIZE / 4);

/** Yields the ids of the `rows` of one key in ascending order. Each array replaces the previous. */
function* readSegmentIds(rows) {
  for (const row of rows.toSorted((a, b) => a.segment - b.segment)) {
    const byteCount = byteBuffer.write(row.bitmap, 'base64');
    const bitmap = decodeBitmap(byteBuffer.subarray(0, byteCount));
    const ids = bitmap.toUint32Array(idBuffer);
    bitmap.dispose();
    yield ids;
  }
}

/** Returns a Map from each key in `rows` to its set. `sets` is a SetAlgebra. */
function decodePostings(sets, rows) {
  const rowsByKey = new Map(rows.map((row) => [row.key, []]));
  for (const row of rows) rowsByKey.get(row.key).push(row);
  const postings = new Map();
  for (const [key, keyRows] of rowsByKey) {
    const productCount = keyRows.reduce((sum, row) => sum + row.productCount, 0);
    postings.set(key, sets.concatenateChunks(readSegmentIds(keyRows), productCount));
  }
  return postings;
}

function readPostingRows(db, keys) {
  return db.all(`SELECT ${POSTING_COLUMNS_SQL} FROM search_postings WHERE key = ANY($1)`, [keys]);
}

/** Returns a Map from each of `keys` that has products to its set. */
async function readPostings(db, sets, keys) {
  return decodePostings(sets, await readPostingRows(db, keys));
}

/** Returns the ascending product ids of the posting `key`. */
async function readPostingIds(db, key) {
  const rows = await readPostingRows(db, [key]);
  return Array.from(readSegmentIds(rows), (ids) => [...ids]).flat();
}

module.exports = { POSTING_COLUMNS_SQL, decodePostings, readPostingIds, readPostings };
