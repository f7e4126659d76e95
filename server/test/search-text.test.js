const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { calculateEditCost } = require('../services/search/text/edit-cost');
const { sortBySize } = require('../services/search/text/size-order');
const { extractTerms, normalizeText, tokenize } = require('../services/search/text/tokenize');

describe('extractTerms', () => {
  const cases = [
    [['0.375-16'], ['3/8-16', '3/8"-16', '3/8 16', '3/8 in.-16', '.375-16', '3/8” – 16']],
    [['0.375'], ['3/8', '.375', '0.3750', '⅜']],
    [['1.5'], ['1-1/2"', '1 1/2 in', '1.5in', '1½"', '1-½ inches']],
    [['1.5-6'], ['1-1/2"-6']],
    [['10-32'], ['#10-32', '10-32', '10/32']],
    [
      ['m8', '1.25', '30'],
      ['M8x1.25x30', 'M8-1.25 x 30mm', 'm8 × 1.25 × 30 mm'],
    ],
    [
      ['6203', '2', 'rs'],
      ['6203-2RS', '6203 2rs'],
    ],
    [
      ['0.25-20', '0.5'],
      ['1/4-20 1/2', '1/4-20x.5'],
    ],
    [['grade', '8', '0.5'], ['Grade 8 1/2"']],
    [['8', '0.5'], ['#8 1/2"']],
    [
      ['18-8', '0.25'],
      ['18-8 1/4', '18/8 1/4'],
    ],
    [['120', '240'], ['120/240V']],
    [['12000'], ['12,000 BTU']],
    [['0145017'], ['0145017']],
    [
      ['ss', 'shcs'],
      ['S/S SHCS', 'S/SSHCS'],
    ],
    [['battery', 'box', 'glass'], ['Batteries, boxes and glasses']],
    [['cafe'], ['Café™']],
  ];
  for (const [expectedTerms, texts] of cases) {
    for (const text of texts) {
      test(`reads ${text} as ${expectedTerms.join(', ')}`, () => {
        assert.deepEqual(extractTerms(text), expectedTerms);
      });
    }
  }
});

describe('tokenize', () => {
  const unitCases = [
    ['18-Volt', 'v'],
    ['24VDC', 'v'],
    ["8'", 'ft'],
    ['5 cu. ft.', 'cuft'],
    ['25 A-2', null],
    ['4 V-Belt', null],
    ['3 inserts', null],
  ];
  for (const [text, expectedUnit] of unitCases) {
    test(`reads the unit of ${text} as ${expectedUnit}`, () => {
      assert.equal(tokenize(text)[0].unit, expectedUnit);
    });
  }

  test('returns ordered, non-overlapping slices of the normalized text for any input', () => {
    const notation = fc.string({ unit: fc.constantFrom(...'0123468/-. "#xms,½'), maxLength: 30 });
    const property = fc.property(fc.oneof(notation, fc.string({ unit: 'grapheme' })), (source) => {
      let previousEnd = 0;
      for (const { text, start, end } of tokenize(source)) {
        assert.ok(start >= previousEnd && end > start);
        assert.equal(normalizeText(source).slice(start, end), text);
        previousEnd = end;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('sortBySize', () => {
  const cases = {
    lengths: ['3/16"', '1/4"', '10 mm', '1/2"', '1"', '1-1/2"', '10"', '3 ft'],
    threads: ['#4-40', '#10-24', '#10-32', 'M6 x 1', '1/4"-20', '1/4"-28', 'M10 x 1.5', '1"-8'],
    'garment sizes': ['Small', 'Medium', 'Large', 'X-Large', '2XL'],
    'text after numbers': ['316 Stainless', 'Brass', 'Steel'],
  };
  for (const [name, expectedLabels] of Object.entries(cases)) {
    test(`orders ${name}`, () => {
      assert.deepEqual(sortBySize(expectedLabels.toReversed(), String), expectedLabels);
    });
  }
});

test('calculateEditCost charges less for a transposition than for an unrelated letter', () => {
  assert.ok(calculateEditCost('vlave', 'valve') < calculateEditCost('vamve', 'valve'));
});
