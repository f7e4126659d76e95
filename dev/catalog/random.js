const { createHash } = require('node:crypto');

// The MINSTD linear congruential generator. Math.random cannot be seeded.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a deterministic random source. `seed` is a number or a string. */
function createRandom(seed) {
  const seedHash = createHash('sha256').update(String(seed)).digest().readUInt32BE();
  let state = 1 + (seedHash % (MODULUS - 1));

  function nextFloat() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextBoolean = (probability) => nextFloat() < probability;
  const nextInteger = (min, max) => min + Math.floor(nextFloat() * (max - min + 1));
  const pickItem = (items) => items[nextInteger(0, items.length - 1)];

  function shuffleItems(items) {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index -= 1) {
      const swapIndex = nextInteger(0, index);
      [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
    }
    return shuffled;
  }

  return { nextFloat, nextBoolean, nextInteger, pickItem, shuffleItems };
}

module.exports = { createRandom };
