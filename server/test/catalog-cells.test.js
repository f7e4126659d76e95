const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { formatMoney } = require('@keyway/rules/format');
const { CellError } = require('../services/catalog/import/cell-parsers');
const { getField } = require('../services/catalog/import/fields');

const VALID_CELLS = [
  ['listPrice', '$1,234.50', 123450],
  ['listPrice', '.5', 50],
  ['listPrice', '19.9900', 1999],
  ['featuredDiscountPct', '25%', 25],
  ['stockQty', '1,200', 1200],
  ['discontinued', 'YES', true],
  ['gtin', '36000291452', '00036000291452'],
  ['categoryPath', 'Pipe / 1/2" Tees', ['Pipe', '1/2" Tees']],
  ['categoryPath', 'Vacuums > Wet / Dry', ['Vacuums', 'Wet / Dry']],
  ['categoryPath', 'A > B > C > D > E > F', ['A', 'B', 'C', 'F']],
];

const INVALID_CELLS = [
  ['listPrice', '1,50'],
  ['listPrice', '1.234,50'],
  ['listPrice', '1.999'],
  ['listPrice', '-5'],
  ['listPrice', '0.00'],
  ['listPrice', '99999999999'],
  ['featuredDiscountPct', '26'],
  ['packQty', '0'],
  ['stockQty', '1.5'],
  ['discontinued', 'maybe'],
  ['gtin', '123'],
  ['sku', '8.84912E+11'],
];

describe('catalog cell parsers', () => {
  for (const [field, text, expectedValue] of VALID_CELLS) {
    test(`parses ${field} "${text}"`, () => {
      assert.deepEqual(getField(field).parse(text), expectedValue);
    });
  }

  for (const [field, text] of INVALID_CELLS) {
    test(`rejects ${field} "${text}"`, () => {
      assert.throws(() => getField(field).parse(text), CellError);
    });
  }

  test('rejects "1.500" as ambiguous in a semicolon-separated file', () => {
    assert.throws(() => getField('listPrice').parse('1.500', ';'), /ambiguous/);
  });

  test('parses every formatted amount back to its cents', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), (cents) => {
      assert.equal(getField('listPrice').parse(formatMoney(cents)), cents);
    });
    fc.assert(property, { seed: 1 });
  });
});
