const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');
const { importProducts } = require('./support/catalog');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const SCREWS = 'Fasteners > Screws > Cap Screws';
const CATALOG = [
  {
    sku: 'CS-100',
    name: 'Cap Screw, 1/4"-20 x 1", Steel',
    listPrice: '40.00',
    featuredDiscountPct: 25,
    categoryPath: SCREWS,
    'spec:Thread size': '1/4"-20',
    'spec:Length': '1"',
  },
  {
    sku: 'CS-050',
    name: 'Cap Screw, 1/4"-20 x 1/2", Steel',
    categoryPath: SCREWS,
    'spec:Thread size': '1/4"-20',
    'spec:Length': '1/2"',
  },
  { sku: 'N 1/4#2', name: 'Hex Nut', categoryPath: 'Fasteners > Nuts' },
  { sku: 'SEAL1', name: 'Pump Seal', isRepairPart: true, compatibleModels: 'P-100|P-200' },
  { sku: 'AB-1', name: 'Bracket' },
  { sku: 'A-B1', name: 'Brace' },
  { sku: 'V1', name: 'Valve', discontinued: true, replacementSku: 'V2', categoryPath: 'Legacy' },
  { sku: 'V2', name: 'Valve II', discontinued: true, replacementSku: 'V3' },
  { sku: 'V3', name: 'Valve III' },
  { sku: 'CYCLE1', name: 'Relay', discontinued: true, replacementSku: 'CYCLE2' },
  { sku: 'CYCLE2', name: 'Relay II', discontinued: true, replacementSku: 'CYCLE1' },
];

describe('catalog routes', () => {
  let user;
  const getData = async (path, client = user) => (await client.get(path).expect(200)).body.data;
  const getNames = (categories) => categories.map(({ name }) => name);

  before(async () => {
    await importProducts(keyway, CATALOG);
    user = await keyway.addUser();
  });

  describe('GET /products/:sku', () => {
    test('returns the list price and the discounted price in cents', async () => {
      const { listPrice, priceCents } = await getData('/products/CS-100');
      assert.deepEqual({ listPrice, priceCents }, { listPrice: 4000, priceCents: 3000 });
    });

    test('returns specs in the column order of the catalog file', async () => {
      const { specs } = await getData('/products/CS-100');
      assert.deepEqual(Object.keys(specs), ['Thread size', 'Length']);
    });

    test('returns the category path', async () => {
      const { categoryPath, breadcrumbs, categoryId } = await getData('/products/CS-100');
      assert.deepEqual(categoryPath, ['Fasteners', 'Screws', 'Cap Screws']);
      assert.equal(breadcrumbs.at(-1).id, categoryId);
    });

    test('returns the compatible models of a repair part', async () => {
      const { compatibleModels } = await getData('/products/SEAL1');
      assert.deepEqual(compatibleModels, ['P-100', 'P-200']);
    });

    test('estimates free next-day delivery for an eligible default address', async () => {
      const { delivery } = await getData('/products/CS-100');
      assert.deepEqual([delivery.option, delivery.feeCents], ['next_day', 0]);
      assert.equal(delivery.earliest, delivery.latest);
    });

    test('estimates a date range at the standard rate for an ineligible address', async () => {
      const account = await keyway.addAccount({ postalCode: '99501' });
      const { delivery } = await getData('/products/CS-100', await keyway.addUser({ account }));
      assert.deepEqual([delivery.option, delivery.feeCents], ['standard', 1295]);
      assert.ok(delivery.earliest < delivery.latest);
    });

    test('follows a replacement chain to the product on sale', async () => {
      assert.equal((await getData('/products/V1')).replacement.sku, 'V3');
    });

    test('returns no replacement for a cyclic chain', async () => {
      assert.equal((await getData('/products/CYCLE1')).replacement, null);
    });

    test('matches a SKU without regard to case or dashes', async () => {
      assert.equal((await getData('/products/cs100')).sku, 'CS-100');
    });

    test('requires the exact spelling when two SKUs normalize alike', async () => {
      assert.equal((await getData('/products/A-B1')).name, 'Brace');
      await user.get('/products/ab1').expect(404);
    });

    test('accepts a SKU with reserved URL characters', async () => {
      assert.equal((await getData(`/products/${encodeURIComponent('N 1/4#2')}`)).name, 'Hex Nut');
    });

    test('lists the sizes of the family in numeric order under /sizes', async () => {
      const { items } = await getData('/products/CS-100/sizes');
      assert.deepEqual(
        items.map(({ sku }) => sku),
        ['CS-050', 'CS-100'],
      );
    });

    test('records no view, because the request may be a prefetch', async () => {
      const viewer = await keyway.addUser();
      await getData('/products/SEAL1', viewer);
      assert.deepEqual(await keyway.dependencies.productViews.getViewedSkus(viewer.id), []);
    });

    test('records a view for a POST to /views', async () => {
      const viewer = await keyway.addUser();
      await viewer.post('/products/SEAL1/views').expect(200);
      assert.deepEqual(await keyway.dependencies.productViews.getViewedSkus(viewer.id), ['SEAL1']);
    });

    test('returns 404 for an unknown or malformed SKU', async () => {
      for (const sku of ['UNKNOWN', 'A%00', 'A'.repeat(500)]) {
        await user.get(`/products/${sku}`).expect(404);
      }
    });
  });

  describe('GET /categories', () => {
    test('lists only categories with products on sale, counting descendants', async () => {
      const { items } = await getData('/categories');
      assert.deepEqual(Object.fromEntries(items.map((item) => [item.name, item.productCount])), {
        Fasteners: 3,
        'Other products': 4,
        Nuts: 1,
        Screws: 2,
        'Cap Screws': 2,
      });
    });

    test('filters by maxLevel', async () => {
      const { items } = await getData('/categories?maxLevel=1');
      assert.deepEqual(getNames(items), ['Fasteners', 'Other products']);
    });

    test('returns one category with its breadcrumbs and children', async () => {
      const { items } = await getData('/categories');
      const screws = items.find(({ name }) => name === 'Screws');
      const { breadcrumbs, children } = await getData(`/categories/${screws.id}`);
      assert.deepEqual(getNames(breadcrumbs), ['Fasteners', 'Screws']);
      assert.deepEqual(getNames(children), ['Cap Screws']);
    });

    test('returns 404 for an unknown or malformed id', async () => {
      for (const id of ['999999', 'abc', '99999999999999']) {
        await user.get(`/categories/${id}`).expect(404);
      }
    });

    test('returns 400 for a malformed filter', async () => {
      for (const query of ['parentId=x', 'maxLevel=9', 'parentId=1&parentId=2']) {
        await user.get(`/categories?${query}`).expect(400);
      }
    });
  });
});
