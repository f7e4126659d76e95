const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const { cancelOrder } = require('../services/orders/status');
const { rebuildPurchaseStats, recordPurchase } = require('../services/purchase-stats');
const { placeOrder } = require('./support/orders');
const { addPastOrders } = require('./support/purchase-history');
const { addQuote } = require('./support/quotes');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

let buyer;
let sku;
beforeEach(async () => {
  buyer = await keyway.addUser();
  ({ sku } = await keyway.addProduct());
});

const getItems = async (user = buyer) => (await user.get('/frequent').expect(200)).body.data.items;

const getCounts = async () => (await getItems()).map(({ count }) => count);

test('counts the orders of every member, not the units', async () => {
  const colleague = await keyway.addUser({ account: buyer.account });
  await Promise.all([buyer, colleague].map((user) => placeOrder(user, [{ sku, qty: 40 }])));
  assert.deepEqual(await getCounts(), [2]);
});

test("does not count another account's orders", async () => {
  await placeOrder(await keyway.addUser(), [{ sku }]);
  assert.deepEqual(await getItems(), []);
});

test('has the quantity and time of the last order', async () => {
  await placeOrder(buyer, [{ sku, qty: 40 }]);
  const lastOrder = await placeOrder(buyer, [{ sku, qty: 6 }]);
  const [item] = await getItems();
  assert.deepEqual([item.lastQty, item.lastOrderedAt], [6, lastOrder.placedAt]);
});

test('counts a SKU on a quoted and a normal line of one order once', async () => {
  await addQuote(keyway, buyer, { status: 'converted', lines: [{ sku, qty: 10 }] });
  await placeOrder(buyer, [{ sku }]);
  assert.deepEqual(await getCounts(), [1]);
});

test('recordPurchase is idempotent', async () => {
  const order = await placeOrder(buyer, [{ sku }]);
  await recordPurchase(keyway.db, order.id);
  assert.deepEqual(await getCounts(), [1]);
});

test('returns the 50 SKUs with the highest count', async () => {
  const otherProducts = await Promise.all(Array.from({ length: 55 }, () => keyway.addProduct()));
  await placeOrder(buyer, [{ sku }]);
  await placeOrder(buyer, [{ sku }]);
  await placeOrder(buyer, otherProducts);
  const items = await getItems();
  assert.deepEqual([items.length, items[0].sku], [50, sku]);
});

test('cancelling an order restores the previous statistics', async () => {
  await placeOrder(buyer, [{ sku, qty: 4 }]);
  const expectedItems = await getItems();
  const order = await placeOrder(buyer, [{ sku, qty: 9 }, await keyway.addProduct()]);
  await cancelOrder(keyway.db, order.number, {});
  assert.deepEqual(await getItems(), expectedItems);
});

test('a rebuild counts only the last 12 months', async () => {
  await addPastOrders(keyway, buyer, sku, ['12 months 1 minute', '12 months -1 minute']);
  assert.deepEqual(await getCounts(), [1]);
});

test('an order stops counting as soon as it leaves the window, with no job', async () => {
  const oldOrder = await placeOrder(buyer, [{ sku }, await keyway.addProduct()]);
  await placeOrder(buyer, [{ sku }]);
  await keyway.db.run(
    "UPDATE purchases SET ordered_at = now() - interval '12 months' WHERE order_id = $1",
    [oldOrder.id],
  );
  assert.deepEqual(await getCounts(), [1]);
});

test('concurrent orders and cancellations leave the same statistics as a rebuild', async () => {
  const lines = [{ sku }, await keyway.addProduct()];
  async function placeTwoAndCancelOne() {
    const member = await keyway.addUser({ account: buyer.account });
    const order = await placeOrder(member, lines);
    await Promise.all([cancelOrder(keyway.db, order.number, {}), placeOrder(member, lines)]);
  }
  await Promise.all(Array.from({ length: 5 }, placeTwoAndCancelOne));

  const items = await getItems();
  await rebuildPurchaseStats(keyway.db, buyer.accountId);
  assert.deepEqual(items, await getItems());
  assert.deepEqual(await getCounts(), [5, 5]);
});
