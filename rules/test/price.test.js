const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { customerPriceCents, totalsOf } = require('../price');

test('$2.50 at 7% off rounds half up to $2.33', () => {
  assert.equal(customerPriceCents(250, 7), 233);
});

test('the discount is capped at 25%', () => {
  assert.equal(customerPriceCents(4000, 60), 3000);
});

test('the rounding error of a price is at most half a cent', () => {
  const property = fc.property(fc.nat(), fc.nat(25), (listPrice, discountPct) => {
    const exactHundredths = listPrice * (100 - discountPct);
    const errorHundredths = customerPriceCents(listPrice, discountPct) * 100 - exactHundredths;
    assert.ok(errorHundredths > -50 && errorHundredths <= 50);
  });
  fc.assert(property, { seed: 1 });
});

test('savings are zero when the unit price exceeds the list price', () => {
  const line = { qty: 2, unitPriceCents: 500, product: { listPrice: 400 } };
  assert.equal(totalsOf([line]).savingsCents, 0);
});

test('the total is the subtotal plus the delivery fee', () => {
  const line = { qty: 2, unitPriceCents: 500, product: { listPrice: 500 } };
  assert.equal(totalsOf([line], 1295).totalCents, 2295);
});

test('an empty cart has no delivery fee', () => {
  assert.equal(totalsOf([], 1295).totalCents, 0);
});
