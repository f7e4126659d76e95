const { extractIds, getBit } = require('./bitset');

/** Returns the index of the first of `sortedIds` that is at least `id`. */
function findLowerBound(sortedIds, id) {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** An immutable set of product ids: sorted `ids` if it is sparse, or a `bitset` if it is dense. */
class ProductSet {
  constructor({ ids = null, bitset = null, size = ids.length }) {
    this.ids = ids;
    this.bitset = bitset;
    this.size = size;
  }

  get isEmpty() {
    return this.size === 0;
  }

  get byteLength() {
    return (this.ids ?? this.bitset).byteLength;
  }

  has(id) {
    if (this.bitset) return getBit(this.bitset, id) === 1;
    return this.ids[findLowerBound(this.ids, id)] === id;
  }

  toArray() {
    return [...(this.ids ?? extractIds(this.bitset, 0, new Uint32Array(this.size)))];
  }

  /**
   * Returns the ids from `firstId` up to but excluding `endId`, both multiples of 32. The result is
   * read-only, and can be a view of `buffer`.
   */
  readRange(firstId, endId, buffer) {
    if (this.bitset)
      return extractIds(this.bitset.subarray(firstId / 32, endId / 32), firstId, buffer);
    return this.ids.subarray(findLowerBound(this.ids, firstId), findLowerBound(this.ids, endId));
  }
}

module.exports = { ProductSet, findLowerBound };
