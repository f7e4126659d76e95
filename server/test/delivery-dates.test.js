const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getDeliveryEstimate } = require('../services/delivery-dates');

const SETTINGS = { warehouseTimeZone: 'America/Chicago' };

const NEXT_DAY_CASES = [
  ['uses the warehouse date, not the UTC date', '2027-01-08T03:00Z', '2027-01-08'],
  ['skips the weekend after a Friday order', '2027-01-08T18:00Z', '2027-01-11'],
  ['is Monday for a Saturday order', '2027-01-09T18:00Z', '2027-01-11'],
  ['skips Memorial Day', '2027-05-28T18:00Z', '2027-06-01'],
  ['skips the Monday after a Sunday July 4', '2027-07-02T18:00Z', '2027-07-06'],
  ['skips Labor Day', '2027-09-03T18:00Z', '2027-09-07'],
  ['skips Thanksgiving', '2027-11-24T18:00Z', '2027-11-26'],
  ['skips the Friday before a Saturday Christmas', '2027-12-23T18:00Z', '2027-12-27'],
  ["skips New Year's Day observed in the previous year", '2027-12-30T18:00Z', '2028-01-03'],
  ['is unaffected by the start of daylight saving time', '2027-03-13T05:30Z', '2027-03-15'],
];

for (const [description, orderedAt, expectedDate] of NEXT_DAY_CASES) {
  test(`next_day ${description}`, () => {
    assert.deepEqual(getDeliveryEstimate(SETTINGS, 'next_day', new Date(orderedAt)), {
      earliest: expectedDate,
      latest: expectedDate,
    });
  });
}

test('standard spans two to five business days', () => {
  assert.deepEqual(getDeliveryEstimate(SETTINGS, 'standard', new Date('2027-01-08T18:00Z')), {
    earliest: '2027-01-12',
    latest: '2027-01-15',
  });
});

test('the holidays setting replaces the default holidays', () => {
  const settings = { ...SETTINGS, holidays: ['2027-11-24'] };
  const estimate = getDeliveryEstimate(settings, 'next_day', new Date('2027-11-23T18:00Z'));
  assert.equal(estimate.latest, '2027-11-25');
});
