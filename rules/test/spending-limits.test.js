const assert = require('node:assert/strict');
const { test } = require('node:test');
const { parseLimitCents } = require('../forms/spending-limits');

test('parseLimitCents accepts a dollar sign, thousands separators and cents', () => {
  const amounts = ['0', '19.99', ' $1,250.5 ', '$ 500'];
  assert.deepEqual(amounts.map(parseLimitCents), [0, 1999, 125050, 50000]);
});

test('parseLimitCents returns null for blank input', () => {
  assert.equal(parseLimitCents(' '), null);
});

test('parseLimitCents returns NaN for ambiguous or malformed input', () => {
  for (const amount of ['1,50', '1.250', '-5', '1e3', 'ten']) {
    assert.equal(parseLimitCents(amount), NaN, amount);
  }
});
