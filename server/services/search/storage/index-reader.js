const { RoaringBitmap32 } = require('roaring-wasm');
const { decodeBitmap, encodeBitmap } = require('./format');

/** The approximate memory that a cached Buffer takes in addition to its contents. */
const CACHE_ENTRY_OVERHEAD_BYTES = 400;

/** Merges `rows` of search_postings into a Map from key to one serialized bitmap. */
function mergeSegments(rows) {
  const buffersByKey = new Map();
  for (const { key, bitmap } of rows) {
    if (!buffersByKey.has(key)) buffersByKey.set(key, []);
    buffersByKey.get(key).push(bitmap);
  }
  const merged = new Map();
  for (const [key, buffers] of buffersByKey) {
    const bitmap = decodeBitmap(buffers);
    merged.set(key, encodeBitmap(bitmap));
    bitmap.dispose();
  }
  return merged;
}

const getCachedSize = (buffer) => buffer.length + CACHE_ENTRY_OVERHEAD_BYTES;

/**
 * One request's access to the index. Bitmaps live in WebAssembly memory, so the reader owns every
 * bitmap that it creates and frees them in `close`. No operation modifies its operands.
 */
class IndexReader {
  #postings = new Map();
  #ownedBitmaps = [];

  constructor(db, snapshot) {
    this.db = db;
    this.snapshot = snapshot;
  }

  /** Makes `keys` available to `getPosting`, with one query for those that are not cached. */
  async loadPostings(keys) {
    const { cache } = this.snapshot;
    const missingKeys = [];
    for (const key of new Set(keys)) {
      if (this.#postings.has(key)) continue;
      const buffer = cache.get(key);
      if (buffer) this.#postings.set(key, this.deserializeBitmap(buffer));
      else missingKeys.push(key);
    }
    if (missingKeys.length === 0) return;

    const buffers = mergeSegments(
      await this.db.all('SELECT key, bitmap FROM search_postings WHERE key = ANY($1)', [
        missingKeys,
      ]),
    );
    for (const key of missingKeys) {
      const buffer = buffers.get(key) ?? Buffer.alloc(0);
      cache.set(key, buffer, { size: getCachedSize(buffer) });
      this.#postings.set(key, this.deserializeBitmap(buffer));
    }
  }

  getPosting(key) {
    return this.#postings.get(key);
  }

  getPostings(keys) {
    return keys.map((key) => this.#postings.get(key));
  }

  createBitmap(productIds) {
    return this.#ownBitmap(new RoaringBitmap32(productIds));
  }

  deserializeBitmap(buffer) {
    return this.#ownBitmap(decodeBitmap([buffer]));
  }

  /** `bitmaps` must not be empty. */
  intersectBitmaps(bitmaps) {
    const [smallest, ...others] = bitmaps.toSorted((a, b) => a.size - b.size);
    if (others.length === 0 || smallest.isEmpty) return smallest;
    const intersection = this.#ownBitmap(RoaringBitmap32.and(smallest, others[0]));
    for (const bitmap of others.slice(1)) intersection.andInPlace(bitmap);
    return intersection;
  }

  unionBitmaps(bitmaps) {
    const operands = bitmaps.filter((bitmap) => !bitmap.isEmpty);
    return operands.length === 1 ? operands[0] : this.#ownBitmap(RoaringBitmap32.orMany(operands));
  }

  subtractBitmap(minuend, subtrahend) {
    if (minuend.isEmpty || subtrahend.isEmpty) return minuend;
    return this.#ownBitmap(RoaringBitmap32.andNot(minuend, subtrahend));
  }

  /** Removes from `bitmap` the products of an import that committed after the snapshot was read. */
  restrictToSnapshot(bitmap) {
    const firstUnknownId = this.snapshot.lastIndexedId + 1;
    if (bitmap.isEmpty || bitmap.maximum() < firstUnknownId) return bitmap;
    return this.#ownBitmap(bitmap.clone()).removeRange(firstUnknownId);
  }

  close() {
    for (const bitmap of this.#ownedBitmaps) bitmap.dispose();
  }

  #ownBitmap(bitmap) {
    this.#ownedBitmaps.push(bitmap);
    return bitmap;
  }
}

module.exports = { IndexReader, getCachedSize, mergeSegments };
