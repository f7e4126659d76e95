const assert = require('node:assert/strict');
const { before, test } = require('node:test');
const fc = require('fast-check');
const { roaringLibraryInitialize } = require('roaring-wasm');
const { countByColumn } = require('../services/search/query/scan');
const { SEGMENT_SIZE } = require('../services/search/storage/format');
const { SetAlgebra } = require('../services/search/storage/set-algebra');

const MAX_ID = 15;
const ALL_IDS = Array.from({ length: MAX_ID + 1 }, (_, id) => id);
const RUN_OPTIONS = { seed: 1, numRuns: 100 };

before(() => roaringLibraryInitialize());

const operations = {
  intersectSets: {
    combineSets: (sets, operands) => sets.intersectSets(operands),
    isExpected: (memberships) => memberships.every(Boolean),
  },
  unionSets: {
    combineSets: (sets, operands) => sets.unionSets(operands),
    isExpected: (memberships) => memberships.some(Boolean),
  },
  subtractSet: {
    combineSets: (sets, [minuend, subtrahend]) => sets.subtractSet(minuend, subtrahend),
    isExpected: ([isInMinuend, isInSubtrahend]) => isInMinuend && !isInSubtrahend,
  },
};

function assertForAllOperands(assertOperands) {
  const idListsArbitrary = fc.array(fc.subarray(ALL_IDS), { minLength: 2, maxLength: 4 });
  const property = fc.property(idListsArbitrary, (idLists) => {
    const sets = new SetAlgebra(MAX_ID);
    assertOperands({ sets, idLists, operands: idLists.map((ids) => sets.createSet(ids)) });
  });
  fc.assert(property, RUN_OPTIONS);
}

for (const [name, { combineSets, isExpected }] of Object.entries(operations)) {
  test(`${name} agrees with the same operation on arrays`, () => {
    assertForAllOperands(({ sets, idLists, operands }) => {
      const expectedIds = ALL_IDS.filter((id) =>
        isExpected(idLists.map((ids) => ids.includes(id))),
      );
      assert.deepEqual(combineSets(sets, operands).toArray(), expectedIds);
    });
  });

  test(`${name} leaves its operands unchanged`, () => {
    assertForAllOperands(({ sets, idLists, operands }) => {
      combineSets(sets, operands);
      assert.deepEqual(
        operands.map((set) => set.toArray()),
        idLists,
      );
    });
  });
}

test('createSet omits ids above maxId', () => {
  assert.deepEqual(new SetAlgebra(MAX_ID).createSet([MAX_ID + 1, MAX_ID]).toArray(), [MAX_ID]);
});

test('dispose frees a result', () => {
  const sets = new SetAlgebra(MAX_ID);
  const union = sets.unionSets([sets.createSet([1]), sets.createSet([2])]);
  sets.dispose();
  assert.ok(union.isDisposed);
});

test('dispose keeps an operand of another owner that was returned as a result', () => {
  const operand = new SetAlgebra(MAX_ID).createSet([1, 2]);
  const sets = new SetAlgebra(MAX_ID);
  sets.unionSets([operand, sets.createSet([1])]);
  sets.dispose();
  assert.deepEqual(operand.toArray(), [1, 2]);
});

test('countByColumn reads each id of a set from its own segment', () => {
  const segments = [0, 1, 2];
  const maxId = segments.length * SEGMENT_SIZE - 1;
  const columns = segments.map((segment) => ({
    segment: new Uint8Array(SEGMENT_SIZE).fill(segment),
  }));
  const property = fc.property(
    fc.nat(maxId),
    fc.constantFrom(1, 7, 100, 70_000, 2 * SEGMENT_SIZE),
    (firstId, step) => {
      const ids = [];
      const expectedCounts = segments.map((id) => ({ id, count: 0 }));
      for (let id = firstId; id <= maxId; id += step) {
        ids.push(id);
        expectedCounts[Math.floor(id / SEGMENT_SIZE)].count += 1;
      }
      const products = new SetAlgebra(maxId).createSet(ids);
      products.runOptimize();
      assert.deepEqual(
        countByColumn({ columns }, products, 'segment', segments.length),
        expectedCounts.filter(({ count }) => count > 0),
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
