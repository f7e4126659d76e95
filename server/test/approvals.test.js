const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { TEST_CARDS } = require('../../dev/card-gateway');
const { addCard } = require('./support/cards');
const {
  addLimitedBuyer,
  fillCart,
  getOrder,
  getStockQty,
  listOrders,
  placeOrder,
  requestApproval,
} = require('./support/orders');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const { keyway, gateway } = useKeywayWithGateway();

const TOTAL_CENTS = 6000;

/** Returns a pending request for 6 of a product's 10 units, on terms unless `cardNumber` is set. */
async function createRequest({ cardNumber, ...fields } = {}) {
  const { admin, buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 5000 });
  const { sku } = await keyway.addProduct({ stockQty: 10 });
  const payment = cardNumber ? await addCard(keyway, buyer, cardNumber) : {};
  const approval = await requestApproval(buyer, [{ sku, qty: 6 }], { ...payment, ...fields });
  return { admin, buyer, sku, path: `/approvals/${approval.id}` };
}

const postApprove = (user, path, fields) =>
  user.post(`${path}/approve`, { expectedTotalCents: TOTAL_CENTS, ...fields });

const getApproval = async (user, path) => (await user.get(path).expect(200)).body.data;

describe('request', () => {
  test('creates no order and takes no stock', async () => {
    const { buyer, sku } = await createRequest({ cardNumber: TEST_CARDS.success });
    assert.deepEqual(await listOrders(buyer), []);
    assert.equal(await getStockQty(keyway, sku), 10);
  });

  test('empties the cart', async () => {
    const { buyer } = await createRequest();
    assert.deepEqual((await buyer.getCart()).lines, []);
  });

  test('mails the admin a link to it', async () => {
    const { admin, path } = await createRequest();
    assert.ok((await keyway.inbox.take(admin.email, /Approval needed/)).text.includes(path));
  });

  test('is created once for a repeated Idempotency-Key', async () => {
    const { buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
    const body = await fillCart(buyer, [await keyway.addProduct()]);
    const postRequest = () =>
      buyer.post('/approvals', body).set('Idempotency-Key', 'key').expect(201);
    const [first, second] = await Promise.all([postRequest(), postRequest()]);
    assert.equal(first.body.data.id, second.body.data.id);
  });

  test("is hidden from other buyers and from other accounts' admins", async () => {
    const { buyer, path } = await createRequest();
    const colleague = await keyway.addUser({ account: buyer.account });
    const otherAdmin = await keyway.addUser({ role: 'admin' });
    for (const user of [colleague, otherAdmin]) {
      await user.get(path).expect(404);
      assert.deepEqual((await user.get('/approvals').expect(200)).body.data.items, []);
    }
  });
});

describe('approve', () => {
  test("places the order in the buyer's name", async () => {
    const { admin, buyer, path } = await createRequest({ poNumber: 'PO-7' });
    const order = (await postApprove(admin, path).expect(200)).body.data;
    assert.deepEqual([order.status, order.userId, order.poNumber], ['placed', buyer.id, 'PO-7']);
    assert.equal((await getApproval(buyer, path)).order.id, order.id);
  });

  test("leaves the buyer's new cart unchanged", async () => {
    const { admin, buyer, sku, path } = await createRequest();
    await buyer.addToCart(sku, 2);
    await postApprove(admin, path).expect(200);
    assert.equal((await buyer.getCart()).lines[0].qty, 2);
  });

  for (const [payMethod, cardNumber] of [['terms'], ['card', TEST_CARDS.success]]) {
    test(`two concurrent approvals create one order (${payMethod})`, async () => {
      const { admin, buyer, sku, path } = await createRequest({ cardNumber });
      const otherAdmin = await keyway.addUser({ account: admin.account, role: 'admin' });
      await Promise.all([postApprove(admin, path), postApprove(otherAdmin, path)]);
      assert.equal((await listOrders(buyer)).length, 1);
      assert.equal(await getStockQty(keyway, sku), 4);
    });
  }

  test('returns 403 for a buyer', async () => {
    const { buyer, path } = await createRequest();
    await postApprove(buyer, path).expect(403);
  });

  test('requires the current total after a price change', async () => {
    const { admin, sku, path } = await createRequest();
    await keyway.db.run('UPDATE products SET list_price_cents = 1100 WHERE sku = $1', [sku]);
    assert.equal((await postApprove(admin, path).expect(409)).body.code, 'total_changed');
    await postApprove(admin, path, { expectedTotalCents: 6600 }).expect(200);
  });

  test('requires consent to backorder after stock fell', async () => {
    const { admin, sku, path } = await createRequest();
    await placeOrder(admin, [{ sku, qty: 6 }]);
    assert.equal((await postApprove(admin, path).expect(409)).body.code, 'stock_short');
    await postApprove(admin, path, { backorderSkus: [sku] }).expect(200);
  });

  test('ships to the address as it was requested', async () => {
    const { admin, path } = await createRequest();
    await admin.delete(`/account/addresses/${admin.account.addressId}`).expect(200);
    const order = (await postApprove(admin, path).expect(200)).body.data;
    assert.equal(order.address.line1, '1 Mill Road');
  });

  test('can be repeated on terms after a declined card', async () => {
    const { admin, path } = await createRequest({ cardNumber: TEST_CARDS.decline });
    const { orderId } = (await postApprove(admin, path).expect(402)).body;
    const response = await postApprove(admin, path, { payMethod: 'terms' }).expect(200);
    assert.equal(response.body.data.id, orderId);
  });

  test('returns 409 for the request of a removed buyer', async () => {
    const { admin, buyer, path } = await createRequest();
    await keyway.db.run('UPDATE users SET removed_at = now() WHERE id = $1', [buyer.id]);
    assert.equal((await postApprove(admin, path).expect(409)).body.code, 'buyer_removed');
  });

  test('returns 409 for a withdrawn request', async () => {
    const { admin, buyer, path } = await createRequest();
    await buyer.post(`${path}/withdraw`).expect(200);
    assert.equal((await postApprove(admin, path).expect(409)).body.code, 'already_decided');
  });
});

describe('reject', () => {
  test('mails the note to the buyer', async () => {
    const { admin, buyer, path } = await createRequest();
    await admin.post(`${path}/reject`, { note: 'Order half.' }).expect(200);
    assert.match((await keyway.inbox.take(buyer.email, /rejected/)).text, /Order half\./);
  });

  test('cancels the unpaid order of a declined approval', async () => {
    const { admin, path } = await createRequest({ cardNumber: TEST_CARDS.decline });
    const { orderId } = (await postApprove(admin, path).expect(402)).body;
    await admin.post(`${path}/reject`, {}).expect(200);
    assert.equal((await getOrder(admin, orderId)).status, 'cancelled');
  });

  test('returns 409 while a charge for the request is unsettled', async () => {
    const { admin, path } = await createRequest({ cardNumber: TEST_CARDS.success });
    gateway.injectFault('charge', { type: 'disconnect' });
    await postApprove(admin, path).expect(409);
    assert.equal((await admin.post(`${path}/reject`, {}).expect(409)).body.code, 'payment_pending');
  });
});

describe('restore', () => {
  test('returns the lines and the PO number to an empty cart', async () => {
    const { admin, buyer, path } = await createRequest({ poNumber: 'PO-7' });
    await admin.post(`${path}/reject`, {}).expect(200);
    await buyer.post(`${path}/restore`).expect(200);
    const cart = await buyer.getCart();
    assert.deepEqual([cart.lines[0].qty, cart.checkout.poNumber], [6, 'PO-7']);
  });

  test('adds to an existing line once when repeated', async () => {
    const { buyer, sku, path } = await createRequest();
    await buyer.addToCart(sku, 1);
    await buyer.post(`${path}/withdraw`).expect(200);
    await Promise.all([buyer.post(`${path}/restore`), buyer.post(`${path}/restore`)]);
    assert.equal((await buyer.getCart()).lines[0].qty, 7);
  });

  test('returns 409 if a line would exceed the maximum quantity', async () => {
    const { buyer, sku, path } = await createRequest();
    await buyer.addToCart(sku, 9999);
    await buyer.post(`${path}/withdraw`).expect(200);
    assert.equal((await buyer.post(`${path}/restore`).expect(409)).body.code, 'cart_full');
  });

  test('returns 409 for a pending request', async () => {
    const { buyer, path } = await createRequest();
    await buyer.post(`${path}/restore`).expect(409);
  });
});
