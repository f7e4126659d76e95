const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { SetAlgebra } = require('../services/search/sets/set-algebra');

const MAX_ID = 31_999;
const sets = new SetAlgebra(MAX_ID);
const ALL_IDS = Array.from({ length: MAX_ID + 1 }, (_, id) => id);

/** Produces small sets, sparse sets (up to 999 ids) and dense sets, as multiples of a step. */
const idLists = fc
  .oneof(
    fc.integer({ min: 107, max: 40_000 }),
    fc.integer({ min: 33, max: 106 }),
    fc.integer({ min: 1, max: 32 }),
  )
  .map((step) => ALL_IDS.filter((id) => (id + 1) % step === 0));

const listIds = (set) => [...set.readRange(0, MAX_ID + 1, new Uint32Array(MAX_ID + 1))];

function assertForAllPairs(assertPair) {
  fc.assert(fc.property(idLists, idLists, assertPair), { seed: 1, numRuns: 100 });
}

const operations = [
  ['intersectSets', (a, b) => sets.intersectSets([a, b]), (isInA, isInB) => isInA && isInB],
  ['unionSets', (a, b) => sets.unionSets([a, b]), (isInA, isInB) => isInA || isInB],
  ['subtractSet', (a, b) => sets.subtractSet(a, b), (isInA, isInB) => isInA && !isInB],
];
for (const [name, combineSets, isExpected] of operations) {
  test(`${name} agrees with the same operation on arrays`, () => {
    assertForAllPairs((a, b) => {
      const [idsOfA, idsOfB] = [new Set(a), new Set(b)];
      const expectedIds = ALL_IDS.filter((id) => isExpected(idsOfA.has(id), idsOfB.has(id)));
      assert.deepEqual(listIds(combineSets(sets.createSet(a), sets.createSet(b))), expectedIds);
    });
  });
}

test('countIntersections counts the ids that both sets have', () => {
  assertForAllPairs((a, b) => {
    const [setA, setB] = [sets.createSet(a), sets.createSet(b)];
    const expectedCount = ALL_IDS.filter((id) => setA.has(id) && setB.has(id)).length;
    assert.deepEqual(sets.countIntersections(setA, [setB]), [expectedCount]);
  });
});

test('createSet omits ids above maxId', () => {
  assert.equal(sets.createSet([MAX_ID + 1, MAX_ID]).size, 1);
});
