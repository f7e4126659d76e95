const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { findOtherSizes } = require('../services/search/other-sizes');
const { getData } = require('./support/get-data');
const { getSkus, readAllPages, useCatalogBuyer } = require('./support/search');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const LENGTHS = ['10"', '1/2"', '2"', '1-1/2"', '3/4"'];
const SORTED_LENGTHS = ['1/2"', '3/4"', '1-1/2"', '2"', '10"'];
const MATERIALS = ['316 Stainless Steel', '18-8 Stainless Steel', 'Brass'];
const BRANDS = ['Norvane', 'Harlow'];

/** Each of the 30 combinations of length, material and brand occurs once. */
const SCREWS = Array.from({ length: 30 }, (_, index) => ({
  sku: `S${index}`,
  name: `Cap Screw, 1/4"-20 x ${LENGTHS[index % 5]}, ${MATERIALS[index % 3]}`,
  mfrName: BRANDS[index % 2],
  categoryPath: 'Fasteners > Screws',
  listPrice: `${10 + (index % 7)}.00`,
  featuredDiscountPct: index < 4 ? 25 : 0,
  stockQty: index < 20 ? 5 : 0,
  'spec:Length': LENGTHS[index % 5],
  'spec:Material': MATERIALS[index % 3],
}));
const OTHER_PRODUCTS = [
  { sku: 'N1', name: 'Cap Nut, Brass', categoryPath: 'Fasteners > Nuts', 'spec:Material': 'Brass' },
  { sku: 'P1', name: 'Pipe Cap', categoryPath: 'Plumbing' },
];

const toCounts = (values) => values.map(({ value, name, count }) => [value ?? name, count]);

async function getCategoryId(name) {
  const { id } = await keyway.db.one('SELECT id FROM categories WHERE name = $1', [name]);
  return id;
}

describe('a catalog with specs', () => {
  const buyer = useCatalogBuyer(keyway, [...SCREWS, ...OTHER_PRODUCTS]);
  const searchProducts = (parameters) => getData(buyer, '/products', parameters);

  describe('filters', () => {
    const cases = [
      ['no filter', {}, 32],
      ['a brand in any case', { brand: 'NORVANE' }, 15],
      ['either of two brands', { brand: BRANDS }, 30],
      ['an unknown brand', { brand: 'Unknown' }, 0],
      ['an unknown category', { category: 999_999 }, 0],
      ['inStock', { inStock: true }, 22],
      ['featured', { featured: true }, 4],
      ['a spec in every category', { spec: 'Material:Brass' }, 11],
      ['either value of one spec', { spec: ['Length:1/2"', 'Length:2"'] }, 12],
      ['both of two specs', { spec: ['Length:1/2"', 'Material:Brass'] }, 2],
    ];
    for (const [subject, filters, expectedTotal] of cases) {
      test(`total counts all matches for ${subject}`, async () => {
        assert.equal((await searchProducts({ q: 'cap', ...filters })).total, expectedTotal);
      });
    }

    test('a category includes its descendants', async () => {
      const { total } = await searchProducts({ category: await getCategoryId('Fasteners') });
      assert.equal(total, 31);
    });
  });

  describe('facets', () => {
    test('a search lists the categories of its matches', async () => {
      const { facets } = await searchProducts({ q: 'brass' });
      assert.deepEqual(toCounts(facets.categories), [
        ['Screws', 10],
        ['Nuts', 1],
      ]);
    });

    test('browsing lists the children of the category', async () => {
      const { facets } = await searchProducts({});
      assert.deepEqual(toCounts(facets.categories), [
        ['Fasteners', 31],
        ['Plumbing', 1],
      ]);
    });

    test('brand counts apply every filter but the brand', async () => {
      const { facets } = await searchProducts({ q: 'screw', brand: 'Harlow', inStock: true });
      assert.deepEqual(toCounts(facets.brands), [
        ['Norvane', 10],
        ['Harlow', 10],
      ]);
    });

    test('inStockCount counts the matches in stock', async () => {
      assert.equal((await searchProducts({ q: 'screw' })).facets.inStockCount, 20);
    });

    test('a parent category has no spec facets', async () => {
      const { facets } = await searchProducts({ category: await getCategoryId('Fasteners') });
      assert.deepEqual(facets.specs, []);
    });

    test('a leaf category lists spec values in numeric order', async () => {
      const { facets } = await searchProducts({ category: await getCategoryId('Screws') });
      assert.deepEqual(
        toCounts(facets.specs[0].values),
        SORTED_LENGTHS.map((length) => [length, 6]),
      );
    });

    test('spec counts apply every filter but their own spec', async () => {
      const { facets } = await searchProducts({
        q: 'screw',
        spec: ['Length:2"', 'Material:Brass'],
      });
      assert.deepEqual(
        toCounts(facets.specs[0].values),
        SORTED_LENGTHS.map((length) => [length, 2]),
      );
    });

    test('a selected spec value is listed even if nothing matches it', async () => {
      const { facets } = await searchProducts({ q: 'pipe', spec: 'Length:2"' });
      assert.deepEqual(facets.specs, [{ name: 'Length', values: [{ value: '2"', count: 0 }] }]);
    });
  });

  describe('paging', () => {
    for (const sort of ['relevance', 'price_asc', 'price_desc']) {
      test(`returns each match once with sort=${sort}`, async () => {
        const items = await readAllPages(buyer, '/products', { q: 'screw', sort, limit: 7 });
        assert.deepEqual(getSkus(items).sort(), getSkus(SCREWS).sort());
      });
    }

    test('browsing returns all products in catalog order', async () => {
      const items = await readAllPages(buyer, '/products', { limit: 16 });
      assert.deepEqual(getSkus(items), getSkus([...SCREWS, ...OTHER_PRODUCTS]));
    });

    for (const [sort, direction] of [
      ['price_asc', 1],
      ['price_desc', -1],
    ]) {
      test(`sort=${sort} orders all pages by discounted price`, async () => {
        const items = await readAllPages(buyer, '/products', { q: 'screw', sort, limit: 7 });
        const prices = items.map((item) => item.priceCents);
        assert.deepEqual(
          prices,
          prices.toSorted((a, b) => direction * (a - b)),
        );
      });
    }
  });

  describe('findOtherSizes', () => {
    const findSizes = (sku) => findOtherSizes(keyway.db, buyer.accountId, sku);

    test('labels each size with the part of the name that varies, in numeric order', async () => {
      assert.deepEqual(
        (await findSizes('S0')).map((size) => size.sizeLabel),
        SORTED_LENGTHS,
      );
    });

    test('stays within one brand and alloy', async () => {
      assert.deepEqual(getSkus(await findSizes('S0')).sort(), ['S0', 'S12', 'S18', 'S24', 'S6']);
    });

    test('marks the product itself', async () => {
      const sizes = await findSizes('S6');
      assert.deepEqual(getSkus(sizes.filter((size) => size.isCurrent)), ['S6']);
    });

    test('returns nothing for a product with one size', async () => {
      assert.deepEqual(await findSizes('N1'), []);
    });
  });
});

describe('a category with more than MAX_ANALYZED_PRODUCTS matches', () => {
  /** 360 have each material and 216 each length. Half of those are in stock. */
  const rods = Array.from({ length: 1080 }, (_, index) => ({
    sku: `R${index}`,
    name: 'Threaded Rod',
    categoryPath: 'Rods',
    stockQty: index % 2,
    'spec:Length': LENGTHS[index % 5],
    'spec:Material': MATERIALS[index % 3],
  }));
  const buyer = useCatalogBuyer(keyway, rods);

  const cases = [
    ['no other filter', {}, { Length: 216, Material: 360 }],
    ['inStock', { inStock: true }, { Length: 108, Material: 180 }],
    ['one material', { spec: 'Material:Brass' }, { Length: 72, Material: 360 }],
    ['a query', { q: 'brass rod' }, { Length: 72, Material: 360 }],
  ];
  for (const [subject, filters, expectedCounts] of cases) {
    test(`counts spec values with ${subject}`, async () => {
      const category = await getCategoryId('Rods');
      const { facets } = await getData(buyer, '/products', { category, ...filters });
      const firstCounts = facets.specs.map(({ name, values }) => [name, values[0].count]);
      assert.deepEqual(Object.fromEntries(firstCounts), expectedCounts);
    });
  }
});
