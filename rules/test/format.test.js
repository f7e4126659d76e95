process.env.TZ = 'America/Los_Angeles';

const assert = require('node:assert/strict');
const { test } = require('node:test');
const { formatDay, formatMoney, formatUnit } = require('../format');

test('formatDay keeps the calendar date in a time zone behind UTC', () => {
  assert.equal(formatDay('2027-01-11'), 'Monday, January 11');
});

test('formatMoney formats cents as dollars', () => {
  assert.deepEqual([124056, 5].map(formatMoney), ['$1,240.56', '$0.05']);
});

test('formatUnit prefixes "per" to every unit except each', () => {
  assert.deepEqual(['EA', 'foot'].map(formatUnit), ['each', 'per foot']);
});
