const assert = require('node:assert/strict');
const { test } = require('node:test');
const { parse } = require('csv-parse/sync');
const { cancelOrder } = require('../services/orders/status');
const { placeOrder } = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const sumTotalCents = (rows) => rows.reduce((sum, row) => sum + row.totalCents, 0);

async function getSpend(admin, period = {}) {
  return (await admin.get('/spend').query(period).expect(200)).body.data;
}

async function getExportRows(admin) {
  const response = await admin.get('/orders/export.csv').expect(200);
  return parse(response.text, { bom: true, columns: true });
}

async function addAdminWithOrder(orderFields) {
  const admin = await keyway.addUser({ role: 'admin' });
  const order = await placeOrder(admin, [await keyway.addProduct()], orderFields);
  return { admin, order };
}

async function addAccountWithMixedOrders() {
  const admin = await keyway.addUser({ role: 'admin' });
  const buyer = await keyway.addUser({ account: admin.account });
  const screw = await keyway.addProduct({ listPrice: 250, featuredDiscountPct: 7 });
  const valve = await keyway.addProduct({ listPrice: 4308, category: 'Plumbing' });
  const orders = [
    await placeOrder(admin, [{ sku: screw.sku, qty: 7 }, valve], { jobName: 'Press 4' }),
    await placeOrder(buyer, [{ sku: valve.sku, qty: 3 }], { deliveryOption: 'standard' }),
    await placeOrder(buyer, [screw], { jobName: 'Press 4' }),
  ];
  return { admin, expectedTotalCents: sumTotalCents(orders) };
}

test('every breakdown sums to the order totals', async () => {
  const { admin, expectedTotalCents } = await addAccountWithMixedOrders();
  const spend = await getSpend(admin);
  assert.equal(spend.totalCents, expectedTotalCents);
  assert.equal(sumTotalCents(spend.byMonth), expectedTotalCents);
  assert.equal(sumTotalCents(spend.byJob), expectedTotalCents);
  assert.equal(sumTotalCents(spend.byBuyer), expectedTotalCents);
  assert.equal(sumTotalCents(spend.byCategory), expectedTotalCents - 1295);
});

test('savings are reported per category', async () => {
  const { admin } = await addAccountWithMixedOrders();
  const { byCategory } = await getSpend(admin);
  const savingsByName = Object.fromEntries(byCategory.map((row) => [row.name, row.savingsCents]));
  assert.deepEqual(savingsByName, { Fasteners: 8 * 17, Plumbing: 0 });
});

test('a cancelled order is excluded', async () => {
  const { admin, order } = await addAdminWithOrder();
  await cancelOrder(keyway.db, order.number);
  assert.equal((await getSpend(admin)).totalCents, 0);
  assert.deepEqual(await getExportRows(admin), []);
});

test('period boundaries use the warehouse time zone', async () => {
  const { admin, order } = await addAdminWithOrder();
  await keyway.db.run("UPDATE orders SET placed_at = '2026-12-01T03:00Z' WHERE id = $1", [
    order.id,
  ]);
  assert.equal((await getSpend(admin, { to: '2026-11-30' })).byMonth[0].name, '2026-11');
  assert.equal((await getSpend(admin, { from: '2026-12-01' })).orderCount, 0);
});

test('an invalid period gets 400', async () => {
  const admin = await keyway.addUser({ role: 'admin' });
  for (const period of [{ from: '2027-02-30' }, { from: '2027-02-02', to: '2027-02-01' }]) {
    assert.equal((await admin.get('/spend').query(period)).status, 400);
  }
});

test('exported line totals and delivery fees sum to the order totals', async () => {
  const { admin, expectedTotalCents } = await addAccountWithMixedOrders();
  const rows = await getExportRows(admin);
  const dollars = rows.reduce(
    (sum, row) => sum + Number(row['Line total']) + Number(row['Delivery fee']),
    0,
  );
  assert.equal(Math.round(dollars * 100), expectedTotalCents);
});

test('the export escapes text that a spreadsheet would evaluate', async () => {
  const { admin } = await addAdminWithOrder({ poNumber: '=1+1', jobName: '@SUM(A1);"x"' });
  const [row] = await getExportRows(admin);
  assert.deepEqual([row['PO number'], row.Job], ["'=1+1", `'@SUM(A1);"x"`]);
});
