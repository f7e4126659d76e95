const assert = require('node:assert/strict');
const { beforeEach, describe, test } = require('node:test');
const createViewRecorder = require('../dependencies/productViews');
const { placeOrder } = require('./support/orders');
const { addPastOrders } = require('./support/purchase-history');
const { addQuote } = require('./support/quotes');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

let buyer;
beforeEach(async () => {
  // Home reads the whole catalog, so each test starts with no available products.
  await keyway.db.run(
    'UPDATE products SET discontinued = true; UPDATE categories SET product_count = 0',
  );
  buyer = await keyway.addUser();
});

const getHome = async (user = buyer) => (await user.get('/home').expect(200)).body.data;

const addSku = async (fields) => (await keyway.addProduct(fields)).sku;

const getSkus = (items) => items.map(({ sku }) => sku);

async function getSuggestions(user) {
  return (await getHome(user)).suggestions.map(({ product, reason }) => [product.sku, reason]);
}

describe('a new account', () => {
  test('gets the available deals, largest discount first', async () => {
    const smallDeal = await addSku({ featuredDiscountPct: 10 });
    const largeDeal = await addSku({ featuredDiscountPct: 25 });
    await addSku({ featuredDiscountPct: 25, discontinued: true });
    await addSku();
    assert.deepEqual(getSkus((await getHome()).featured), [largeDeal, smallDeal]);
  });

  test('gets a catalog sample when there are no deals', async () => {
    const sku = await addSku();
    assert.deepEqual(getSkus((await getHome()).catalogSample), [sku]);
  });

  test('gets the top categories, largest first', async () => {
    for (const category of ['Abrasives', 'Safety', 'Safety']) await addSku({ category });
    const names = (await getHome()).categories.map(({ name }) => name);
    assert.deepEqual(names, ['Safety', 'Abrasives']);
  });
});

describe('suggestions', () => {
  test('two members with different orders get different suggestions', async () => {
    const colleague = await keyway.addUser({ account: buyer.account });
    const valves = [await addSku({ category: 'Valves' }), await addSku({ category: 'Valves' })];
    const gloves = [await addSku({ category: 'Gloves' }), await addSku({ category: 'Gloves' })];
    await placeOrder(buyer, [{ sku: valves[0] }]);
    await placeOrder(colleague, [{ sku: gloves[1] }]);

    assert.deepEqual(await getSuggestions(buyer), [[valves[1], 'You ordered from Valves']]);
    assert.deepEqual(await getSuggestions(colleague), [[gloves[0], 'You ordered from Gloves']]);
  });

  test('a product view suggests that product and its category', async () => {
    const belts = [await addSku({ category: 'Belts' }), await addSku({ category: 'Belts' })];
    await buyer.post(`/products/${belts[0]}/views`).expect(200);
    assert.deepEqual(await getSuggestions(buyer), [
      [belts[0], 'You viewed this recently'],
      [belts[1], 'You browsed Belts'],
    ]);
  });

  test('products without a category are not suggested for each other', async () => {
    const sku = await addSku({ category: 'Other products' });
    await addSku({ category: 'Other products' });
    await placeOrder(buyer, [{ sku }]);
    assert.deepEqual(await getSuggestions(buyer), []);
  });

  test('a discontinued product is not suggested', async () => {
    const sku = await addSku({ discontinued: true });
    await buyer.post(`/products/${sku}/views`).expect(200);
    assert.deepEqual(await getSuggestions(buyer), []);
  });

  test('views from two server processes merge, most recent first', async () => {
    for (const skus of [
      ['A', 'B'],
      ['C', 'A'],
    ]) {
      const recorder = createViewRecorder(keyway.dependencies);
      for (const sku of skus) recorder.recordView(buyer.id, sku);
      await recorder.close();
    }
    assert.deepEqual(await keyway.dependencies.productViews.getViewedSkus(buyer.id), [
      'A',
      'C',
      'B',
    ]);
  });
});

describe('due for reorder', () => {
  const CASES = [
    ['three orders whose interval has passed', ['100 days', '70 days', '40 days'], true],
    ['three orders whose interval has not passed', ['80 days', '50 days', '20 days'], false],
    ['only two orders', ['70 days', '60 days'], false],
    ['three orders on one day', ['50 hours', '49 hours', '48 hours'], false],
  ];
  for (const [description, orderAges, isDue] of CASES) {
    test(`a SKU with ${description} is ${isDue ? 'due' : 'not due'}`, async () => {
      const sku = await addSku();
      await addPastOrders(keyway, buyer, sku, orderAges);
      assert.deepEqual(getSkus((await getHome()).dueForReorder), isDue ? [sku] : []);
    });
  }
});

test('the frequently purchased preview omits the items that are due for reorder', async () => {
  const [dueSku, otherSku] = [await addSku(), await addSku()];
  await addPastOrders(keyway, buyer, dueSku, ['100 days', '70 days', '40 days']);
  await addPastOrders(keyway, buyer, otherSku, ['9 days', '2 days']);
  assert.deepEqual(getSkus((await getHome()).frequent), [otherSku]);
});

describe('status', () => {
  test('an eligible address is promised free next-day delivery', async () => {
    const { delivery } = await getHome();
    assert.deepEqual([delivery.deliveryOption, delivery.feeCents], ['next_day', 0]);
  });

  test('an ineligible address is promised standard delivery at the standard rate', async () => {
    const account = await keyway.addAccount({ postalCode: '99501' });
    const { delivery } = await getHome(await keyway.addUser({ account }));
    assert.deepEqual([delivery.deliveryOption, delivery.feeCents], ['standard', 1295]);
  });

  test('an account with no address has no delivery promise', async () => {
    await keyway.db.run('DELETE FROM addresses WHERE account_id = $1', [buyer.accountId]);
    assert.equal((await getHome()).delivery, null);
  });

  test('quotes are counted by status', async () => {
    await addQuote(keyway, buyer, { status: 'priced' });
    const { quoteCounts } = await getHome();
    assert.deepEqual([quoteCounts.priced, quoteCounts.draft], [1, 0]);
  });
});
