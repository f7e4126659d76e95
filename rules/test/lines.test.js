const assert = require('node:assert/strict');
const { test } = require('node:test');
const { MAX_LINES } = require('../limits');
const { applyLineChange } = require('../lines');

const product = { packQty: 12 };
const fullLines = Array.from({ length: MAX_LINES }, (_, index) => ({ sku: `S${index}`, qty: 12 }));

test('add sums with the existing quantity and stops under 9,999', () => {
  const change = { op: 'add', sku: 'A', qty: 100 };
  const { lines } = applyLineChange([{ sku: 'A', qty: 9984 }], change, product);
  assert.equal(lines[0].qty, 9996);
});

test('a new line past the limit is refused', () => {
  const { outcome } = applyLineChange(fullLines, { op: 'add', sku: 'NEW', qty: 1 }, product);
  assert.equal(outcome.code, 'too_many_lines');
});

test('an existing line can change at the limit', () => {
  const { lines } = applyLineChange(fullLines, { op: 'set', sku: 'S0', qty: 24 }, product);
  assert.equal(lines[0].qty, 24);
});
