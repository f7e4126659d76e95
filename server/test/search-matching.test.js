const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { getData } = require('./support/get-data');
const { getSkus, searchSkus, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const PRODUCTS = [
  { sku: 'KW-LOCK', name: 'Nylon Insert Hex Nut, 3/8"-16, Zinc-Plated Steel' },
  { sku: 'KW-NUT', name: 'Hex Nut, 3/8"-16, Galvanized Steel' },
  { sku: 'KW-FINE', name: 'Hex Nut, 3/8"-24, Brass, Pack of 16' },
  { sku: 'KW-HANDLE', name: 'Handle for Ball Valve' },
  { sku: 'KW-HALF', name: 'Ball Valve, 1/2" NPT, Brass', mfrName: 'Aquilon' },
  { sku: 'KW-LARGE', name: 'Ball Valve, 1-1/2" NPT, Brass' },
  { sku: 'KW-METRIC', name: 'Socket Head Cap Screw, M8 x 1.25 x 30 mm, 18-8 Stainless Steel' },
  { sku: 'KW-SHORT', name: 'Socket Head Cap Screw, M6 x 1 x 8 mm, Alloy Steel' },
  { sku: 'KW-PAN', name: 'Pan Head Machine Screw, #10-32 x 2", SS' },
  { sku: 'KW-BEARING', name: 'Ball Bearing, 6203-2RS' },
  { sku: 'KW-DRIVER', name: 'Slotted Screwdriver', 'spec:Grip': 'Cushioned' },
  { sku: 'KW-TUBING', name: 'Copper Tubing, 18"', categoryPath: 'Plumbing > Supply Lines' },
  {
    sku: 'KW-DRILL',
    name: 'Cordless Drill, 18 V',
    mfrName: 'Corvex',
    mfrPartNo: 'CDX-771-B',
    gtin: '884912129741',
  },
  { sku: 'KW-CHUCK', name: 'CDX-771-B Chuck', mfrPartNo: 'CDX-771-B2' },
  { sku: 'KW-OLD', name: 'Cordless Ratchet', discontinued: true },
  { sku: '103299', name: 'Mop Bucket' },
  { sku: 'KW-MOP', name: 'Mop Wringer', mfrPartNo: '103-299' },
  { sku: 'KW-EMPTY', name: 'Pry Bar', stockQty: 0 },
  { sku: 'KW-STOCKED', name: 'Pry Bar' },
];

describe('GET /products', () => {
  const buyer = useCatalogBuyer(keyway, PRODUCTS);
  const searchProducts = (q) => getData(buyer, '/products', { q });

  const matchCases = [
    ['a thread size', ['3/8-16', '3/8"-16', '3/8 16'], ['KW-LOCK', 'KW-NUT']],
    ['a decimal for a fraction', ['.375 brass nut'], ['KW-FINE']],
    ['a mixed number', ['1-1/2" valve', '1 1/2 in valve', '1.5in valve'], ['KW-LARGE']],
    ['a metric thread', ['M8x1.25x30', 'm8 x 30mm', 'M8'], ['KW-METRIC']],
    ['a screw number', ['#10-32', '10-32'], ['KW-PAN']],
    ['a bearing number', ['6203-2RS', '6203 2rs', '62032RS'], ['KW-BEARING']],
    ['a number only with its unit', ['18 volt'], ['KW-DRILL']],
    ['shorthand', ['SS SHCS', 'SsShcs'], ['KW-METRIC']],
    ['shorthand in a product name', ['stainless machine screw'], ['KW-PAN']],
    ['a plural', ['galv nuts'], ['KW-NUT']],
    ['an inflection', ['copper tube'], ['KW-TUBING']],
    ['a misspelling', ['scerwdriver', 'screwdrver', 'sloted'], ['KW-DRIVER']],
    ['a split word', ['screw driver'], ['KW-DRIVER']],
    ['joined words', ['ballbearing'], ['KW-BEARING']],
    ['joined words with a misspelling', ['ballbaering', 'ballnbearing'], ['KW-BEARING']],
    ['the start of a word', ['ball bear', 'ball beari'], ['KW-BEARING']],
    ['a brand', ['aquilon valve'], ['KW-HALF']],
    ['a spec value', ['cushioned'], ['KW-DRIVER']],
    ['a category name', ['plumbing'], ['KW-TUBING']],
    ['a SKU', ['kw-drill', 'KWDRILL', 'KW DRILL'], ['KW-DRILL']],
    ['a barcode', ['884912129741', '0884912129741'], ['KW-DRILL']],
    ['the start of a part number', ['CDX-7', 'cdx77'], ['KW-CHUCK', 'KW-DRILL']],
    ['a part number among words', ['corvex cdx771 drill'], ['KW-DRILL']],
    ['only products on sale by text', ['cordless'], ['KW-DRILL']],
    ['a discontinued product by its SKU', ['KW-OLD'], ['KW-OLD']],
  ];
  for (const [subject, queries, expectedSkus] of matchCases) {
    for (const q of queries) {
      test(`matches ${subject}: ${q}`, async () => {
        assert.deepEqual((await searchSkus(buyer, { q })).sort(), expectedSkus);
      });
    }
  }

  const orderCases = [
    ['an exact number before a prefix', 'cdx771b', ['KW-DRILL', 'KW-CHUCK']],
    ["a SKU before a manufacturer's number", '103299', ['103299', 'KW-MOP']],
    ['a product before its accessory', 'ball valve', ['KW-HALF', 'KW-LARGE', 'KW-HANDLE']],
    ['a plain product before a special one', '3/8-16 hex nut', ['KW-NUT', 'KW-LOCK']],
    ['an in-stock product before its equal', 'pry bar', ['KW-STOCKED', 'KW-EMPTY']],
  ];
  for (const [subject, q, expectedSkus] of orderCases) {
    test(`ranks ${subject}`, async () => {
      assert.deepEqual(await searchSkus(buyer, { q }), expectedSkus);
    });
  }

  for (const q of ['1/2', '1/2 ball valve', '1/2 copper ball valve']) {
    test(`does not list 1-1/2, even as a partial match, for ${q}`, async () => {
      assert.deepEqual(getSkus((await searchProducts(q)).items), ['KW-HALF']);
    });
  }

  test('reports a spelling correction', async () => {
    const { interpretation } = await searchProducts('brass vavle');
    assert.deepEqual(interpretation, {
      corrections: [{ from: 'vavle', to: 'valve' }],
      correctedQuery: 'brass valve',
      droppedWords: [],
      isNearest: false,
    });
  });

  test('does not correct a number', async () => {
    assert.equal((await searchProducts('6204')).total, 0);
  });

  test('returns the nearest products and the dropped word if none has every word', async () => {
    const { items, interpretation } = await searchProducts('galvanized hex nut xylophone');
    assert.equal(items[0].sku, 'KW-NUT');
    assert.equal(interpretation.isNearest, true);
    assert.deepEqual(interpretation.droppedWords, ['xylophone']);
  });

  test('pads a short list with marked partial matches', async () => {
    const { items } = await searchProducts('galvanized hex nut');
    assert.deepEqual(
      items.map((item) => item.matchType),
      ['text', 'partial', 'partial'],
    );
  });

  test('does not pad a list that is sorted by price', async () => {
    const { items } = await getData(buyer, '/products', {
      q: 'galvanized hex nut',
      sort: 'price_asc',
    });
    assert.deepEqual(getSkus(items), ['KW-NUT']);
  });

  describe('with an own part number', () => {
    async function addOwner() {
      const owner = await keyway.addUser({ role: 'admin' });
      await owner.put('/part-numbers/ZQ-5500', { sku: 'KW-BEARING' });
      return owner;
    }

    for (const q of ['zq5500', 'ZQ-55']) {
      test(`matches ${q} for the account that owns it`, async () => {
        assert.deepEqual(await searchSkus(await addOwner(), { q }), ['KW-BEARING']);
      });

      test(`does not match ${q} for another account`, async () => {
        await addOwner();
        assert.equal((await searchProducts(q)).total, 0);
      });
    }
  });

  describe('after a shorthand command', () => {
    test('applies an added shorthand without an import', async () => {
      await keyway.runAdmin(['add-shorthand', 'QZV', 'Brass Valves']);
      assert.deepEqual(await searchSkus(buyer, { q: '1/2 qzv' }), ['KW-HALF']);
    });

    test('ignores a removed shorthand', async () => {
      assert.deepEqual(await searchSkus(buyer, { q: 'zp' }), ['KW-LOCK']);
      await keyway.runAdmin(['remove-shorthand', 'ZP']);
      assert.deepEqual(await searchSkus(buyer, { q: 'zp' }), []);
    });

    test('exits with 1 for a shorthand without a searchable word', async () => {
      const { code } = await keyway.runAdmin(['add-shorthand', '!!', 'valve']);
      assert.equal(code, 1);
    });
  });

  for (const q of [
    '-',
    '%_\\',
    "'; --",
    'the',
    'constructor',
    '__proto__',
    '🔩',
    '0/0',
    '9'.repeat(200),
  ]) {
    test(`returns no products for ${q.slice(0, 20)}`, async () => {
      assert.equal((await searchProducts(q)).total, 0);
    });
  }

  const invalidQueries = [
    `q=${'a'.repeat(201)}`,
    'q=a%00',
    'q=a&q=b',
    'category=x',
    'category=99999999999',
    'brand=%00',
    'spec=Length',
    'inStock=maybe',
    'sort=name',
    'limit=101',
    'cursor=abc',
  ];
  for (const queryString of invalidQueries) {
    test(`responds 400 to ${queryString.slice(0, 30)}`, async () => {
      await buyer.get(`/products?${queryString}`).expect(400);
    });
  }

  test('responds 401 without a token', async () => {
    await keyway.anonymousClient.get('/products?q=nut').expect(401);
  });
});
