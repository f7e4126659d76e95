// A set of product ids is a RoaringBitmap32. It lives in WebAssembly memory, which the garbage
// collector does not measure, so each set has one owner that disposes it.
const { RoaringBitmap32 } = require('roaring-wasm');

const EMPTY_SET = new RoaringBitmap32().freeze();

/** Creates, combines and owns sets of the ids from 0 to `maxId`. A result can be an operand. */
class SetAlgebra {
  #maxId;
  #ownedSets = [];

  constructor(maxId) {
    this.#maxId = maxId;
  }

  /**
   * `ids` can be null, unsorted or repeated. Ids above `maxId` come from an import that committed
   * after the snapshot was read, and are omitted.
   */
  createSet(ids) {
    return this.createSetFromChunks([Uint32Array.from(ids ?? [])]);
  }

  /** Like `createSet`, for an iterable of Uint32Arrays. */
  createSetFromChunks(chunks) {
    const set = this.#takeOwnership(new RoaringBitmap32());
    for (const ids of chunks) set.addMany(ids);
    return set.removeRange(this.#maxId + 1);
  }

  /** The copy stays valid when the owner of `set` changes or disposes it. */
  copySet(set) {
    return this.#takeOwnership(set.clone());
  }

  /** `sets` must contain at least one set. */
  intersectSets(sets) {
    const [smallest, second, ...others] = [...new Set(sets)].sort((a, b) => a.size - b.size);
    if (!second || smallest.isEmpty) return smallest;
    const intersection = RoaringBitmap32.and(smallest, second);
    for (const set of others) intersection.andInPlace(set);
    return this.#deduplicateResult(intersection, smallest);
  }

  unionSets(sets) {
    const operands = [...new Set(sets)].filter((set) => !set.isEmpty);
    const [largest = EMPTY_SET, second, ...others] = operands.sort((a, b) => b.size - a.size);
    if (!second) return largest;
    const union = RoaringBitmap32.or(largest, second);
    for (const set of others) union.orInPlace(set);
    return this.#deduplicateResult(union, largest);
  }

  subtractSet(minuend, subtrahend) {
    if (subtrahend.isEmpty) return minuend;
    return this.#deduplicateResult(RoaringBitmap32.andNot(minuend, subtrahend), minuend);
  }

  /** Frees every set that this instance created. */
  dispose() {
    for (const set of this.#ownedSets.splice(0)) set.dispose();
  }

  #takeOwnership(set) {
    this.#ownedSets.push(set);
    return set;
  }

  /** Returns `operand`, a subset or superset of `result`, if the two are equal. */
  #deduplicateResult(result, operand) {
    if (result.size !== operand.size) return this.#takeOwnership(result);
    result.dispose();
    return operand;
  }
}

module.exports = { EMPTY_SET, SetAlgebra };
