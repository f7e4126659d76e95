const assert = require('node:assert/strict');
const { test } = require('node:test');
const { decodeLabel } = require('@keyway/rules/label-snapshot');
const { deliverOrder, shipOrder } = require('../services/orders/status');
const { importProducts } = require('./support/catalog');
const { addBinLabel } = require('./support/crib');
const { getData } = require('./support/get-data');
const { placeOrder } = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

async function lookUpCode(user, code) {
  const response = await user.post('/scan/lookup', { codes: [code] }).expect(200);
  return response.body.data.items[0];
}

/** Returns a buyer with one label, and `revalidate`, a conditional GET of the current snapshot. */
async function addBuyerWithSnapshot() {
  const buyer = await keyway.addUser();
  const label = await addBinLabel(keyway, buyer);
  const { etag } = (await buyer.get('/scan/snapshot')).headers;
  return { buyer, label, revalidate: () => buyer.get('/scan/snapshot').set('If-None-Match', etag) };
}

test('a bin label takes precedence over a SKU with the same code', async () => {
  const buyer = await keyway.addUser();
  const label = await addBinLabel(keyway, buyer, { code: (await keyway.addProduct()).sku });
  assert.equal((await lookUpCode(buyer, label.code)).product.sku, label.sku);
});

test("another account's label is not found", async () => {
  const { code } = await addBinLabel(keyway, await keyway.addUser());
  assert.equal((await lookUpCode(await keyway.addUser(), code)).status, 'not_found');
});

test('a GS1 code matches by its GTIN', async () => {
  const { sku } = await keyway.addProduct({ gtin: '884912129741' });
  assert.equal(
    (await lookUpCode(await keyway.addUser(), '010088491212974110LOT7')).product.sku,
    sku,
  );
});

for (const codes of ['A100', [7], [null], ['A\0'], Array(201).fill('A')]) {
  test(`codes = ${JSON.stringify(codes).slice(0, 20)} is a 400`, async () => {
    await (await keyway.addUser()).post('/scan/lookup', { codes }).expect(400);
  });
}

test('an unchanged snapshot is a 304', async () => {
  const { revalidate } = await addBuyerWithSnapshot();
  await revalidate().expect(304);
});

test('editing a label changes the snapshot', async () => {
  const { buyer, label, revalidate } = await addBuyerWithSnapshot();
  await buyer.patch(`/bin-labels/${label.code}`, { defaultQty: 9 }).expect(200);
  const { labels } = (await revalidate().expect(200)).body.data;
  assert.equal(decodeLabel(labels[0]).defaultQty, 9);
});

test('a catalog import changes the snapshot', async () => {
  const { label, revalidate } = await addBuyerWithSnapshot();
  await importProducts(keyway, [{ sku: label.sku, name: 'Renamed Screw' }]);
  const { labels } = (await revalidate().expect(200)).body.data;
  assert.equal(decodeLabel(labels[0]).product.name, 'Renamed Screw');
});

test("on-order sums the account's undelivered orders", async () => {
  const buyer = await keyway.addUser();
  const colleague = await keyway.addUser({ account: buyer.account });
  const { sku } = await keyway.addProduct();
  await placeOrder(await keyway.addUser(), [{ sku, qty: 100 }]);
  await placeOrder(buyer, [{ sku, qty: 2 }]);
  const { number } = await placeOrder(colleague, [{ sku, qty: 3 }]);
  const { items } = await getData(buyer, '/scan/on-order');
  assert.deepEqual(items, [{ sku, qty: 5, orderNumber: Number(number) }]);
});

test('on-order omits a delivered order', async () => {
  const buyer = await keyway.addUser();
  const { number } = await placeOrder(buyer, [{ sku: (await keyway.addProduct()).sku, qty: 2 }]);
  await shipOrder(keyway.db, number, {});
  await deliverOrder(keyway.db, number);
  assert.deepEqual((await getData(buyer, '/scan/on-order')).items, []);
});
