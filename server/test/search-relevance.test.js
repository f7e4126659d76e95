const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { getData } = require('./support/get-data');
const { getSkus, searchSkus, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

/** Returns `count` sizes of the product `name`, each of another brand. */
function buildSizes(skuPrefix, name, count) {
  return Array.from({ length: count }, (unused, index) => ({
    sku: `${skuPrefix}-${index}`,
    name: `${name}, ${200 + index} mm`,
    mfrName: `Maker ${index}`,
  }));
}

const PRODUCTS = [
  { sku: 'KW-STRUT', name: 'Strut Channel, 96"' },
  { sku: 'KW-LADDER', name: 'Step Ladder, 6 ft' },
  { sku: 'KW-SHORT-LEVEL', name: 'Level, 24"' },
  { sku: 'KW-LONG-LEVEL', name: 'Level, 48"' },
  { sku: 'KW-QUART', name: 'Cutting Oil, 1 qt' },
  { sku: 'KW-GALLON', name: 'Cutting Oil, 1 gal' },
  { sku: 'KW-CABINET', name: 'Storage Cabinet' },
  { sku: 'KW-LOCKING', name: 'Locking Cabinet' },
  { sku: 'KW-SANDER', name: 'Orbital Sander' },
  { sku: 'KW-CORDLESS', name: 'Cordless Sander' },
  { sku: 'KW-SLEDGEHAMMER', name: 'Sledgehammer' },
  { sku: 'KW-SLEDGE', name: 'Sledge Handle' },
  { sku: 'KW-HAMMER', name: 'Claw Hammer' },
  { sku: 'KW-COUNTERSINK', name: 'Countersink' },
  { sku: 'KW-MISSPELLED', name: 'Rachet' },
  { sku: 'KW-MOTOR', name: 'DC Motor' },
  { sku: 'KW-RAGS', name: 'Rags, Pack of 745' },
  ...buildSizes('KW-RATCHET', 'Ratchet', 2),
  ...buildSizes('KW-BOOM', 'Absorbent Boom', 4),
  ...buildSizes('KW-BROOM', 'Yellow Broom', 12),
  ...buildSizes('KW-CASTER', 'Swivel Caster', 12),
];

describe('GET /products relevance', () => {
  const buyer = useCatalogBuyer(keyway, PRODUCTS);
  const searchProducts = (q) => getData(buyer, '/products', { q });
  const listAllSkus = async (q) => getSkus((await searchProducts(q)).items);
  const getCorrectedQuery = async (q) => (await searchProducts(q)).interpretation.correctedQuery;

  const matchCases = [
    ['feet to the same length in inches', '8 ft strut', 'KW-STRUT'],
    ['inches to the same length in feet', '72" ladder', 'KW-LADDER'],
    ['a container size without a number to one of that unit', 'oil gallon', 'KW-GALLON'],
    ['an inflection of a split word', 'counter sinking', 'KW-COUNTERSINK'],
  ];
  for (const [subject, q, expectedSku] of matchCases) {
    test(`matches ${subject}`, async () => {
      assert.deepEqual(await searchSkus(buyer, { q }), [expectedSku]);
    });
  }

  const nearestCases = [
    ['falls back from a foot mark to inches', "48' level", 'KW-LONG-LEVEL'],
    ['falls back to a word with the same root', 'lockable cabinet', 'KW-LOCKING'],
    ['does not fall back to an opposite in -less', 'corded sander', 'KW-SANDER'],
  ];
  for (const [title, q, expectedFirstSku] of nearestCases) {
    test(title, async () => {
      assert.equal((await listAllSkus(q))[0], expectedFirstSku);
    });
  }

  test('pads a compound with matches of its last part only', async () => {
    assert.deepEqual(await listAllSkus('sledgehammer'), ['KW-SLEDGEHAMMER', 'KW-HAMMER']);
  });

  test('pads a misspelling that the catalog contains with the frequent spelling', async () => {
    assert.deepEqual(await listAllSkus('rachet'), [
      'KW-MISSPELLED',
      'KW-RATCHET-0',
      'KW-RATCHET-1',
    ]);
  });

  test('does not require a plain integer that only a partial match has', async () => {
    assert.ok((await listAllSkus('745 caster')).includes('KW-CASTER-0'));
  });

  test('varies the omitted word among the first ten partial matches', async () => {
    const leadingSkus = (await listAllSkus('yellow swivel')).slice(0, 10);
    assert.ok(leadingSkus.includes('KW-BROOM-0'));
  });

  test('splits joined words that no product has together', async () => {
    assert.equal(await getCorrectedQuery('laddercaster'), 'ladder caster');
  });

  test('keeps a frequent word if its replacement gives no full match', async () => {
    assert.equal(await getCorrectedQuery('yellow boom ladder'), null);
  });

  test('does not correct the letters that start a part number', async () => {
    assert.equal(await getCorrectedQuery('dcc900 motor'), null);
  });
});
