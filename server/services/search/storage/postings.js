const { RoaringBitmap32 } = require('roaring-wasm');
const { decodeBitmap } = require('./format');

/** Returns a Map from each of `keys` to the set of its products. The caller disposes the sets. */
async function readPostings(db, keys) {
  // Base64 is a third shorter than pg's hexadecimal text.
  const rows = await db.all(
    "SELECT key, encode(bitmap, 'base64') AS bitmap FROM search_postings WHERE key = ANY($1)",
    [keys],
  );
  const postings = new Map(keys.map((key) => [key, new RoaringBitmap32()]));
  for (const { key, bitmap } of rows) {
    const segmentSet = decodeBitmap(Buffer.from(bitmap, 'base64'));
    postings.get(key).orInPlace(segmentSet);
    segmentSet.dispose();
  }
  return postings;
}

/** Returns the ascending product ids of the posting `key`. */
async function readPostingIds(db, key) {
  const posting = (await readPostings(db, [key])).get(key);
  const ids = posting.toArray();
  posting.dispose();
  return ids;
}

module.exports = { readPostingIds, readPostings };
