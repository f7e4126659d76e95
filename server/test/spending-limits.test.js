const assert = require('node:assert/strict');
const { test } = require('node:test');
const { cancelOrder } = require('../services/orders/status');
const { addCard } = require('./support/cards');
const {
  addLimitedBuyer,
  fillCart,
  listOrders,
  placeOrder,
  postOrder,
  requestApproval,
} = require('./support/orders');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const { keyway, gateway } = useKeywayWithGateway();

/** Returns cart lines that total `dollars`. */
async function createLines(dollars) {
  const { sku } = await keyway.addProduct({ listPrice: 100 });
  return [{ sku, qty: dollars }];
}

async function assertApprovalRequired(buyer, dollars) {
  const response = await postOrder(buyer, await fillCart(buyer, await createLines(dollars)));
  assert.deepEqual([response.status, response.body.code], [409, 'approval_required']);
}

async function assertPlaced(buyer, dollars) {
  assert.equal((await placeOrder(buyer, await createLines(dollars))).status, 'placed');
}

test('the order limit is inclusive', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 5000 });
  await assertPlaced(buyer, 50);
  await assertApprovalRequired(buyer, 51);
});

test('the monthly limit applies to the sum of orders', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { monthlyLimitCents: 10_000 });
  await assertPlaced(buyer, 60);
  await assertPlaced(buyer, 40);
  await assertApprovalRequired(buyer, 1);
});

test('concurrent orders from several devices stay within the monthly limit', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { monthlyLimitCents: 10_000 });
  const lines = await createLines(30);
  for (let round = 0; round < 5; round += 1) {
    const body = await fillCart(buyer, lines);
    await Promise.all(Array.from({ length: 4 }, () => postOrder(buyer, body)));
  }
  const orders = await listOrders(buyer);
  assert.deepEqual(
    orders.map((order) => order.totalCents),
    [3000, 3000, 3000],
  );
});

test('an order whose charge is still unsettled counts toward the monthly limit', async () => {
  const limits = { orderLimitCents: 5000, monthlyLimitCents: 10_000 };
  const { admin, buyer } = await addLimitedBuyer(keyway, limits);
  const approval = await requestApproval(
    buyer,
    await createLines(80),
    await addCard(keyway, buyer),
  );
  gateway.injectFault('charge', { type: 'disconnect' });
  await admin.post(`/approvals/${approval.id}/approve`, { expectedTotalCents: 8000 }).expect(409);
  await assertApprovalRequired(buyer, 30);
});

test('a cancelled order does not count toward the monthly limit', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { monthlyLimitCents: 10_000 });
  const order = await placeOrder(buyer, await createLines(100));
  await cancelOrder(keyway.db, order.number);
  await assertPlaced(buyer, 100);
});

test('the month starts at midnight in the warehouse time zone', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { monthlyLimitCents: 10_000 });
  const order = await placeOrder(buyer, await createLines(100));
  await keyway.db.run(
    `UPDATE orders SET placed_at = date_trunc('month', now(), 'America/Chicago') - interval '1 second'
     WHERE id = $1`,
    [order.id],
  );
  await assertPlaced(buyer, 100);
});

test('limits stop applying when the buyer becomes an admin', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  await keyway.db.run("UPDATE users SET role = 'admin' WHERE id = $1", [buyer.id]);
  await assertPlaced(buyer, 1);
});

test('only an admin of the same account can set limits', async () => {
  const { buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  const otherAdmin = await keyway.addUser({ role: 'admin' });
  const body = { orderLimitCents: null, monthlyLimitCents: null };
  await buyer.put(`/spending-limits/${buyer.id}`, body).expect(403);
  await otherAdmin.put(`/spending-limits/${buyer.id}`, body).expect(404);
});

test('a limit must be null or a whole number of cents', async () => {
  const { admin, buyer } = await addLimitedBuyer(keyway, {});
  for (const orderLimitCents of [-1, 1.5, '100', 1e20, undefined]) {
    const body = { orderLimitCents, monthlyLimitCents: null };
    await admin.put(`/spending-limits/${buyer.id}`, body).expect(400);
  }
});
