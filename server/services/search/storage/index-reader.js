const { EMPTY_SET } = require('../sets/set-algebra');
const { readPostings } = require('./postings');

/** The approximate memory that a cached set takes in addition to its ids. */
const CACHE_ENTRY_OVERHEAD_BYTES = 500;

const getCachedSize = (set) => set.byteLength + CACHE_ENTRY_OVERHEAD_BYTES;

/** One request's access to the index. It retains loaded postings even if the cache evicts them. */
class IndexReader {
  #postings = new Map();

  constructor(db, snapshot) {
    this.db = db;
    this.snapshot = snapshot;
    this.sets = snapshot.sets;
  }

  /** Makes `keys` available to `getPosting`, with one query for those that are not cached. */
  async loadPostings(keys) {
    const { cache } = this.snapshot;
    const missingKeys = [];
    for (const key of new Set(keys)) {
      const posting = this.#postings.get(key) ?? cache.get(key);
      if (posting) this.#postings.set(key, posting);
      else missingKeys.push(key);
    }
    if (missingKeys.length === 0) return;

    const postings = await readPostings(this.db, this.sets, missingKeys);
    for (const key of missingKeys) {
      const posting = postings.get(key) ?? EMPTY_SET;
      cache.set(key, posting, { size: getCachedSize(posting) });
      this.#postings.set(key, posting);
    }
  }

  getPosting(key) {
    return this.#postings.get(key);
  }

  getPostings(keys) {
    return keys.map((key) => this.#postings.get(key));
  }
}

module.exports = { IndexReader, getCachedSize };
