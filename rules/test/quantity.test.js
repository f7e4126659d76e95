const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { MAX_QTY } = require('../limits');
const { parseQty, roundToPack } = require('../quantity');

function checkRounding(assertResult) {
  const requestedQtys = fc.integer({ min: 1, max: 2 * MAX_QTY });
  const packQtys = fc.integer({ min: 1, max: MAX_QTY });
  const property = fc.property(requestedQtys, packQtys, (requestedQty, packQty) => {
    assertResult({ requestedQty, packQty, ...roundToPack(requestedQty, packQty) });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test('parseQty accepts padding, leading zeros and a thousands separator', () => {
  assert.deepEqual(['7', ' 012 ', '1,200'].map(parseQty), [7, 12, 1200]);
});

test('parseQty returns null unless the text is an integer from 1 to 9,999', () => {
  for (const text of ['', '0', '1.5', '1,5', '-2', '1e3', '10000', 'two']) {
    assert.equal(parseQty(text), null, `text: "${text}"`);
  }
});

test('roundToPack returns a multiple of packQty from 1 to MAX_QTY', () => {
  checkRounding(({ qty, packQty }) => {
    assert.equal(qty % packQty, 0);
    assert.ok(qty >= 1 && qty <= MAX_QTY);
  });
});

test('roundToPack adds less than one pack', () => {
  checkRounding(({ qty, requestedQty, packQty }) => assert.ok(qty - requestedQty < packQty));
});

test('roundToPack rounds down only when another pack would exceed MAX_QTY', () => {
  checkRounding(({ qty, requestedQty, packQty }) => {
    assert.ok(qty >= requestedQty || qty + packQty > MAX_QTY);
  });
});

test('roundToPack returns a notice exactly when it changes the quantity', () => {
  checkRounding(({ qty, requestedQty, notice }) => {
    assert.equal(notice !== undefined, qty !== requestedQty);
  });
});
