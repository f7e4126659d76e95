// Loops over bitsets. A bitset is an Int32Array in which bit `id % 32` of word `id / 32` means `id`.

function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function countIds(bitset) {
  let count = 0;
  for (let index = 0; index < bitset.length; index += 1) count += countBits(bitset[index]);
  return count;
}

/** Returns 1 if `bitset` contains `id`, otherwise 0. */
const getBit = (bitset, id) => (bitset[id >>> 5] >>> (id & 31)) & 1;

function addIds(bitset, ids) {
  for (let index = 0; index < ids.length; index += 1) {
    bitset[ids[index] >>> 5] |= 1 << (ids[index] & 31);
  }
}

/** Writes the `ids` whose bit in `bitset` equals `expectedBit` to `output`. Returns their count. */
function filterIds(ids, bitset, expectedBit, output) {
  let count = 0;
  for (let index = 0; index < ids.length; index += 1) {
    // Writing every id and advancing only on a match avoids an unpredictable branch.
    output[count] = ids[index];
    count += 1 ^ expectedBit ^ getBit(bitset, ids[index]);
  }
  return count;
}

/** Writes the ids of `bitset`, plus `firstId`, to `output`. Returns the part that it filled. */
function extractIds(bitset, firstId, output) {
  let count = 0;
  for (let index = 0; index < bitset.length; index += 1) {
    for (let word = bitset[index]; word !== 0; word &= word - 1) {
      const lowestBitIndex = 31 - Math.clz32(word & -word);
      output[count] = firstId + 32 * index + lowestBitIndex;
      count += 1;
    }
  }
  return output.subarray(0, count);
}

function intersectInPlace(target, source) {
  for (let index = 0; index < target.length; index += 1) target[index] &= source[index];
}

function unionInPlace(target, source) {
  for (let index = 0; index < target.length; index += 1) target[index] |= source[index];
}

function subtractInPlace(target, source) {
  for (let index = 0; index < target.length; index += 1) target[index] &= ~source[index];
}

module.exports = {
  addIds,
  countBits,
  countIds,
  extractIds,
  filterIds,
  getBit,
  intersectInPlace,
  subtractInPlace,
  unionInPlace,
};
