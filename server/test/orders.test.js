const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { getDeliveryEstimate } = require('../services/delivery-dates');
const {
  buildOrderBody,
  fillCart,
  getOrder,
  getStockQty,
  listOrders,
  placeOrder,
  postOrder,
} = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

/** Returns a buyer whose cart holds `qty` of a new product, and the order body for that cart. */
async function prepareCheckout({ qty = 1, account, ...productFields } = {}) {
  const buyer = await keyway.addUser({ account: await keyway.addAccount(account) });
  const { sku } = await keyway.addProduct(productFields);
  return { buyer, sku, body: await fillCart(buyer, [{ sku, qty }]) };
}

const updateProduct = (sku, assignment) =>
  keyway.db.run(`UPDATE products SET ${assignment} WHERE sku = $1`, [sku]);

describe('POST /orders on terms', () => {
  test('computes totals from the rounded unit price', async () => {
    const { buyer, body } = await prepareCheckout({
      listPrice: 4308,
      featuredDiscountPct: 20,
      qty: 36,
    });
    const order = (await postOrder(buyer, body).expect(201)).body.data;
    assert.equal(order.status, 'placed');
    assert.equal(order.lines[0].unitPriceCents, 3446);
    assert.equal(order.totalCents, 124056);
    assert.equal(order.savingsCents, 31032);
  });

  test('decrements stock', async () => {
    const { buyer, sku, body } = await prepareCheckout({ stockQty: 10, qty: 6 });
    await postOrder(buyer, body).expect(201);
    assert.equal(await getStockQty(keyway, sku), 4);
  });

  test('empties the cart and resets its PO number', async () => {
    const { buyer, body } = await prepareCheckout();
    await buyer.patch('/cart/checkout', { poNumber: 'PO-1' }).expect(200);
    await postOrder(buyer, body).expect(201);
    const cart = await buyer.getCart();
    assert.deepEqual(cart.lines, []);
    assert.equal(cart.checkout.poNumber, undefined);
  });

  test('keeps the name and price after the product changes', async () => {
    const { buyer, sku, body } = await prepareCheckout({ name: 'Wedge Anchor', listPrice: 250 });
    const { id } = (await postOrder(buyer, body).expect(201)).body.data;
    await updateProduct(sku, "name = 'Renamed', list_price_cents = 999");
    const [line] = (await getOrder(buyer, id)).lines;
    assert.deepEqual([line.name, line.unitPriceCents], ['Wedge Anchor', 250]);
  });

  test('stores a total above the 32-bit range', async () => {
    const { buyer, body } = await prepareCheckout({ listPrice: 5_000_000, qty: 9999 });
    const response = await postOrder(buyer, body).expect(201);
    assert.equal(response.body.data.totalCents, 49_995_000_000);
  });

  test('uses standard delivery when next_day is requested for an ineligible address', async () => {
    const { buyer, body } = await prepareCheckout({ account: { postalCode: '99501' } });
    const response = await postOrder(buyer, { ...body, deliveryOption: 'next_day' }).expect(201);
    const expectedEstimate = getDeliveryEstimate(keyway.dependencies.settings, 'standard');
    assert.equal(response.body.data.deliveryFeeCents, 1295);
    assert.equal(response.body.data.estDelivery, expectedEstimate.latest);
  });
});

describe('idempotency', () => {
  test('five concurrent requests with one key return one order', async () => {
    const { buyer, body } = await prepareCheckout();
    const key = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postOrder(buyer, body, key).expect(201)),
    );
    assert.equal(new Set(responses.map((response) => response.body.data.id)).size, 1);
    assert.equal((await listOrders(buyer)).length, 1);
  });

  test('concurrent requests with different keys order one cart once', async () => {
    const { buyer, body } = await prepareCheckout();
    const responses = await Promise.all([postOrder(buyer, body), postOrder(buyer, body)]);
    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  test('rejects a key reused with a different body', async () => {
    const { buyer, sku, body } = await prepareCheckout();
    await postOrder(buyer, body, 'key-1').expect(201);
    const response = await postOrder(buyer, await fillCart(buyer, [{ sku }]), 'key-1').expect(409);
    assert.equal(response.body.code, 'idempotency_key_reused');
  });

  test('rejects a request without an Idempotency-Key header', async () => {
    const { buyer, body } = await prepareCheckout();
    await buyer.post('/orders', body).expect(400);
  });
});

describe('stock shortage', () => {
  test('of two concurrent orders for 6 of 10, one is placed and one is offered 4', async () => {
    const { buyer, sku, body } = await prepareCheckout({ stockQty: 10, qty: 6 });
    const otherBuyer = await keyway.addUser();
    const otherBody = await fillCart(otherBuyer, [{ sku, qty: 6 }]);
    const responses = await Promise.all([postOrder(buyer, body), postOrder(otherBuyer, otherBody)]);
    const [placed, rejected] = responses.sort((a, b) => a.status - b.status);
    assert.deepEqual([placed.status, rejected.status], [201, 409]);
    assert.deepEqual(rejected.body.problems, [
      { kind: 'stock_short', sku, quoteId: null, qty: 6, availableQty: 4, suggestedQty: 4 },
    ]);
  });

  test('suggests a reduction to whole packs', async () => {
    const { buyer, body } = await prepareCheckout({ stockQty: 30, packQty: 12, qty: 48 });
    const response = await postOrder(buyer, body).expect(409);
    assert.equal(response.body.problems[0].suggestedQty, 24);
  });

  test('records the quantity beyond stock as backordered', async () => {
    const { buyer, sku, body } = await prepareCheckout({ stockQty: 4, qty: 6 });
    const response = await postOrder(buyer, { ...body, backorderSkus: [sku] }).expect(201);
    assert.equal(response.body.data.lines[0].backorderedQty, 2);
    assert.equal(await getStockQty(keyway, sku), 0);
  });

  test('sets no delivery date when every unit is backordered', async () => {
    const { buyer, sku, body } = await prepareCheckout({ stockQty: 0 });
    const response = await postOrder(buyer, { ...body, backorderSkus: [sku] }).expect(201);
    assert.equal(response.body.data.estDelivery, null);
  });

  test('concurrent orders with the same SKUs in opposite order do not deadlock', async () => {
    const account = await keyway.addAccount();
    const products = await Promise.all(
      Array.from({ length: 8 }, () => keyway.addProduct({ stockQty: 6 })),
    );
    const buyers = await Promise.all(Array.from({ length: 6 }, () => keyway.addUser({ account })));
    await Promise.all(
      buyers.map((buyer, index) => placeOrder(buyer, index % 2 ? products : products.toReversed())),
    );
    assert.equal(await getStockQty(keyway, products[0].sku), 0);
  });
});

describe('changes since the buyer saw the cart', () => {
  const productChanges = [
    ['total_changed', 'list_price_cents = 1100'],
    ['discontinued', 'discontinued = true'],
    ['pack_changed', 'pack_qty = 12'],
  ];
  for (const [expectedCode, assignment] of productChanges) {
    test(`returns 409 ${expectedCode} after ${assignment}`, async () => {
      const { buyer, sku, body } = await prepareCheckout();
      await updateProduct(sku, assignment);
      const response = await postOrder(buyer, body).expect(409);
      assert.equal(response.body.code, expectedCode);
      assert.deepEqual(await listOrders(buyer), []);
    });
  }

  test('returns 409 cart_changed for a stale cartVersion', async () => {
    const { buyer, sku, body } = await prepareCheckout();
    await buyer.addToCart(sku);
    assert.equal((await postOrder(buyer, body).expect(409)).body.code, 'cart_changed');
  });

  test('GET /checkout reports a line problem before the order is submitted', async () => {
    const { buyer } = await prepareCheckout({ stockQty: 1, qty: 2 });
    const response = await buyer.get('/checkout').expect(200);
    assert.equal(response.body.data.problems[0].kind, 'stock_short');
  });
});

describe('validation', () => {
  test('rejects an empty cart', async () => {
    const buyer = await keyway.addUser();
    const response = await postOrder(buyer, await buildOrderBody(buyer)).expect(409);
    assert.equal(response.body.code, 'cart_empty');
  });

  test('rejects terms when termsEnabled is false', async () => {
    const { buyer, body } = await prepareCheckout({ account: { termsEnabled: false } });
    assert.equal((await postOrder(buyer, body).expect(400)).body.errors[0].field, 'payMethod');
  });

  test('rejects a card when no gateway is configured', async () => {
    const { buyer, body } = await prepareCheckout();
    const response = await postOrder(buyer, { ...body, payMethod: 'card' }).expect(400);
    assert.equal(response.body.errors[0].field, 'payMethod');
  });

  test('rejects a blank PO number when poRequired is true', async () => {
    const { buyer, body } = await prepareCheckout();
    await keyway.db.run('UPDATE accounts SET po_required = true WHERE id = $1', [buyer.accountId]);
    const response = await postOrder(buyer, { ...body, poNumber: '  ' }).expect(400);
    assert.equal(response.body.errors[0].field, 'poNumber');
  });

  test("returns 404 for another account's address", async () => {
    const { buyer, body } = await prepareCheckout();
    const { addressId } = await keyway.addAccount();
    await postOrder(buyer, { ...body, addressId }).expect(404);
  });

  test('returns 400 for a malformed field', async () => {
    const { buyer, body } = await prepareCheckout();
    const malformedFields = [
      { cartVersion: '1' },
      { expectedTotalCents: 1e30 },
      { addressId: [body.addressId] },
      { deliveryOption: 'drone' },
      { poNumber: 'PO\0' },
      { backorderSkus: 'A100' },
      { backorderSkus: [{}] },
    ];
    for (const fields of malformedFields) {
      await postOrder(buyer, { ...body, ...fields }).expect(400);
    }
  });
});
