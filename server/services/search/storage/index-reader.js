const { readPostings } = require('./postings');
const { SetAlgebra } = require('./set-algebra');

/**
 * One request's access to the index. It works on copies of the snapshot's sets, because another
 * request can update, evict or dispose those while this one awaits a query.
 */
class IndexReader {
  #postings = new Map();

  constructor(db, snapshot) {
    this.db = db;
    this.snapshot = snapshot;
    this.sets = new SetAlgebra(snapshot.maxId);
    this.onSale = this.sets.copySet(snapshot.onSale);
    this.inStock = this.sets.copySet(snapshot.inStock);
    this.outOfStock = this.sets.copySet(snapshot.outOfStock);
  }

  /** Makes `keys` available to `getPosting`, with one query for those that are not cached. */
  async loadPostings(keys) {
    const { postingCache, maxId } = this.snapshot;
    const missingKeys = [];
    for (const key of new Set(keys)) {
      if (this.#postings.has(key)) continue;
      const cachedPosting = postingCache.get(key);
      if (cachedPosting) this.#postings.set(key, this.sets.copySet(cachedPosting));
      else missingKeys.push(key);
    }
    if (missingKeys.length === 0) return;

    for (const [key, posting] of await readPostings(this.db, missingKeys)) {
      // Ids above `maxId` come from an import that committed after the snapshot was read.
      posting.removeRange(maxId + 1);
      this.#postings.set(key, this.sets.copySet(posting));
      postingCache.set(key, posting);
    }
  }

  getPosting(key) {
    return this.#postings.get(key);
  }

  getPostings(keys) {
    return keys.map((key) => this.#postings.get(key));
  }

  /** Intersects `scope` with `sets`, which hold only products on sale, as all postings do. */
  intersectInScope(scope, sets) {
    const isScopeRedundant = scope === this.onSale && sets.length > 0;
    return this.sets.intersectSets(isScopeRedundant ? sets : [scope, ...sets]);
  }

  /** Frees every set that was obtained through this reader. */
  dispose() {
    this.sets.dispose();
  }
}

module.exports = { IndexReader };
