// Queries combine postings here and not in roaring-wasm, which takes about 3 ms for one operation
// on two dense sets of 2.5 million ids. A query needs dozens of them.
const bitsets = require('./bitset');
const { ProductSet, findLowerBound } = require('./product-set');

/** A set is sparse if it holds at most one in this many ids. */
const SPARSE_RATIO = 32;

/** Sets of up to this size are handled id by id, which is faster than building a bitset. */
const SMALL_SET_SIZE = 300;

const EMPTY_SET = new ProductSet({ ids: new Uint32Array(0) });

/** Creates and combines sets of the ids from 0 to `maxId`. A result can be one of the operands. */
class SetAlgebra {
  #maxId;
  #resultBitset;
  #operandBitset;
  #resultIds;

  constructor(maxId) {
    this.#maxId = maxId;
    this.#resultBitset = new Int32Array(Math.floor(maxId / 32) + 1);
    this.#operandBitset = this.#resultBitset.slice();
    this.#resultIds = new Uint32Array(Math.floor(maxId / SPARSE_RATIO));
  }

  /** `ids` can be null, unsorted or repeated. */
  createSet(ids) {
    const sortedIds = Uint32Array.from(ids ?? []).sort();
    const distinctIds = sortedIds.filter((id, index) => id !== sortedIds[index + 1]);
    return this.concatenateChunks([distinctIds], distinctIds.length);
  }

  /**
   * Creates a set from `chunks`: arrays of ascending ids, at most `maxSize` in total. Ids above `maxId`
   * come from an import that committed after the snapshot was read, and are omitted.
   */
  concatenateChunks(chunks, maxSize) {
    const selectKnownIds = (chunk) => chunk.subarray(0, findLowerBound(chunk, this.#maxId + 1));
    if (maxSize > this.#resultIds.length) {
      const bitset = new Int32Array(this.#resultBitset.length);
      for (const chunk of chunks) bitsets.addIds(bitset, selectKnownIds(chunk));
      return this.#createFromBitset(bitset);
    }
    const ids = new Uint32Array(maxSize);
    let size = 0;
    for (const chunk of chunks) {
      const knownIds = selectKnownIds(chunk);
      ids.set(knownIds, size);
      size += knownIds.length;
    }
    return new ProductSet({ ids: ids.subarray(0, size) });
  }

  /** `sets` must contain at least one set. */
  intersectSets(sets) {
    const [smallest, ...others] = [...new Set(sets)].sort((a, b) => a.size - b.size);
    if (others.length === 0) return smallest;
    if (smallest.ids)
      return others.reduce((result, set) => this.#filterSparseSet(result, set, 1), smallest);
    this.#resultBitset.set(smallest.bitset);
    for (const { bitset } of others) bitsets.intersectInPlace(this.#resultBitset, bitset);
    return this.#createFromBitset(this.#resultBitset, smallest);
  }

  unionSets(sets) {
    const operands = [...new Set(sets)]
      .filter((set) => !set.isEmpty)
      .sort((a, b) => b.size - a.size);
    if (operands.length <= 1) return operands[0] ?? EMPTY_SET;
    if (operands[0].size <= SMALL_SET_SIZE)
      return this.createSet(operands.flatMap((set) => set.toArray()));
    this.#resultBitset.fill(0);
    for (const { ids, bitset } of operands) {
      if (ids) bitsets.addIds(this.#resultBitset, ids);
      else bitsets.unionInPlace(this.#resultBitset, bitset);
    }
    return this.#createFromBitset(this.#resultBitset, operands[0]);
  }

  subtractSet(minuend, subtrahend) {
    if (subtrahend.isEmpty) return minuend;
    if (minuend.ids) return this.#filterSparseSet(minuend, subtrahend, 0);
    this.#resultBitset.set(minuend.bitset);
    bitsets.subtractInPlace(this.#resultBitset, this.#toBitset(subtrahend));
    return this.#createFromBitset(this.#resultBitset, minuend);
  }

  /** Returns the size of the intersection of `set` with each of `otherSets`. */
  countIntersections(set, otherSets) {
    const bitset = this.#toBitset(set);
    return otherSets.map((other) => {
      if (other.ids) return bitsets.filterIds(other.ids, bitset, 1, this.#resultIds);
      if (set.ids) return bitsets.filterIds(set.ids, other.bitset, 1, this.#resultIds);
      this.#resultBitset.set(bitset);
      bitsets.intersectInPlace(this.#resultBitset, other.bitset);
      return bitsets.countIds(this.#resultBitset);
    });
  }

  /** For a sparse `set`, the result is valid until the next call. */
  #toBitset(set) {
    if (set.bitset) return set.bitset;
    bitsets.addIds(this.#operandBitset.fill(0), set.ids);
    return this.#operandBitset;
  }

  #filterSparseSet(sparseSet, otherSet, expectedBit) {
    if (sparseSet.size <= SMALL_SET_SIZE) {
      const ids = sparseSet.ids.filter((id) => Number(otherSet.has(id)) === expectedBit);
      return new ProductSet({ ids });
    }
    const size = bitsets.filterIds(
      sparseSet.ids,
      this.#toBitset(otherSet),
      expectedBit,
      this.#resultIds,
    );
    return size === sparseSet.size
      ? sparseSet
      : new ProductSet({ ids: this.#resultIds.slice(0, size) });
  }

  /** `operand`, a subset or superset of `bitset`, is reused if it has the same size. */
  #createFromBitset(bitset, operand) {
    const size = bitsets.countIds(bitset);
    if (size === operand?.size) return operand;
    if (size <= this.#resultIds.length) {
      return new ProductSet({ ids: bitsets.extractIds(bitset, 0, new Uint32Array(size)) });
    }
    return new ProductSet({
      bitset: bitset === this.#resultBitset ? bitset.slice() : bitset,
      size,
    });
  }
}

module.exports = { EMPTY_SET, SetAlgebra };
