const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { TEST_CARDS } = require('../../../../dev/card-gateway');
const { addCard } = require('../cards');

const MAX_CHANGES_PER_ORDER = 3;
const DUPLICATE_REQUEST_RATE = 0.1;
const DECLINE_RATE = 0.1;

/** Creates a member of `account` who orders from `skus` through `client`, as `random` dictates. */
async function createBuyer(cluster, { account, client, skus, random }) {
  const user = await cluster.addUser({ account });
  const validPayments = [{ payMethod: 'terms' }, await addCard(cluster, user)];
  const declinedPayment = await addCard(cluster, user, TEST_CARDS.decline);
  const authHeaders = { Authorization: `Bearer ${user.token}` };

  /** Sends some requests to both servers at once, like a retry that overtakes its original. */
  async function sendRequest(request) {
    const requests = random.nextBoolean(DUPLICATE_REQUEST_RATE) ? [request, request] : [request];
    const [response] = await Promise.all(requests.map(client.sendRequest));
    return response;
  }

  /** Returns the server's `cart`, and the buyer's own record of it as `qtyBySku`. */
  async function fillCart() {
    const changeCount = random.nextInteger(1, MAX_CHANGES_PER_ORDER);
    const qtyBySku = {};
    let cart;
    for (let index = 0; index < changeCount; index += 1) {
      const sku = random.pickItem(skus);
      const qty = random.nextInteger(1, 9);
      const { status, body } = await sendRequest({
        method: 'PUT',
        path: '/cart',
        headers: authHeaders,
        body: { changes: [{ id: randomUUID(), op: 'add', sku, qty }] },
      });
      assert.equal(status, 200, body.message);
      qtyBySku[sku] = (qtyBySku[sku] ?? 0) + qty;
      cart = body.data;
    }
    return { cart, qtyBySku, changeCount };
  }

  /** Returns the placed order. After a failed payment, tries again with a new idempotency key. */
  async function checkOutCart(cart) {
    const isDeclined = random.nextBoolean(DECLINE_RATE);
    const { status, body } = await sendRequest({
      method: 'POST',
      path: '/orders',
      headers: { ...authHeaders, 'Idempotency-Key': randomUUID() },
      body: {
        cartVersion: cart.version,
        expectedTotalCents: cart.totalCents,
        addressId: cart.checkout.addressId,
        deliveryOption: cart.checkout.deliveryOption,
        backorderSkus: cart.lines.map((line) => line.sku),
        ...(isDeclined ? declinedPayment : random.pickItem(validPayments)),
      },
    });
    if (status === 402) return checkOutCart(cart);
    assert.equal(status, 201, body.message);
    return body.data;
  }

  /** Fills the cart and orders it. Returns what the servers acknowledged. */
  async function placeOrder() {
    const startedAt = performance.now();
    const { cart, qtyBySku, changeCount } = await fillCart();
    const { number, payMethod } = await checkOutCart(cart);
    return {
      number,
      payMethod,
      qtyBySku,
      changeCount,
      totalCents: cart.totalCents,
      email: user.email,
      durationMs: performance.now() - startedAt,
    };
  }

  return { placeOrder };
}

module.exports = { createBuyer };
