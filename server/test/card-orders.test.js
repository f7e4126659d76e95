const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { TEST_CARDS, startCardGateway } = require('../../dev/card-gateway');
const createGateway = require('../dependencies/gateway');
const expireUnpaidOrders = require('../jobs/expire-unpaid-orders');
const settlePayments = require('../jobs/settle-payments');
const { checkOutCart } = require('../services/orders/checkout');
const { cancelOrder } = require('../services/orders/status');
const { getSpendReport } = require('../services/spend');
const { addCard } = require('./support/cards');
const { fillCart, getOrder, getStockQty, listOrders, postOrder } = require('./support/orders');
const { useKeywayWithGateway } = require('./support/use-card-gateway');
const { waitUntil } = require('./support/wait-until');

const { keyway, gateway } = useKeywayWithGateway();

/** Returns a buyer with 6 of a product's 10 units in the cart, and a body that pays by `cardNumber`. */
async function prepareCardCheckout(cardNumber) {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct({ stockQty: 10 });
  const body = await fillCart(buyer, [{ sku, qty: 6 }], await addCard(keyway, buyer, cardNumber));
  return { buyer, sku, body };
}

async function createDeclinedOrder() {
  const checkout = await prepareCardCheckout(TEST_CARDS.decline);
  const response = await postOrder(checkout.buyer, checkout.body).expect(402);
  return { ...checkout, order: response.body.order };
}

/** Returns a checkout whose payment attempt is open, after a charge fault of `faultType`. */
async function createUnsettledOrder(faultType) {
  const checkout = await prepareCardCheckout();
  gateway.injectFault('charge', { type: faultType });
  const response = await postOrder(checkout.buyer, checkout.body).expect(409);
  return { ...checkout, order: await getOrder(checkout.buyer, response.body.orderId) };
}

function overrideSettings(overrides) {
  const settings = { ...keyway.dependencies.settings, ...overrides };
  return { ...keyway.dependencies, settings, gateway: createGateway({ settings }) };
}

/** Runs the settlement job as if the gateway timeout had elapsed for every open attempt. */
const runSettlementJob = () =>
  settlePayments.run({
    ...overrideSettings({ cardGatewayTimeoutMs: 0 }),
    gateway: keyway.dependencies.gateway,
  });

const listSucceededCharges = (order) =>
  gateway
    .listCharges()
    .filter(
      ({ reference, status }) => reference === String(order.number) && status === 'succeeded',
    );

const backdateOrder = (order) =>
  keyway.db.run("UPDATE orders SET created_at = now() - interval '25 hours' WHERE id = $1", [
    order.id,
  ]);

test('spend counts only the final lines of a declined order that was submitted again', async () => {
  const { buyer, sku } = await createDeclinedOrder();
  await buyer.changeCart({ op: 'remove', sku });
  const valve = await keyway.addProduct({ category: 'Plumbing', listPrice: 4308 });
  await postOrder(buyer, await fillCart(buyer, [valve])).expect(201);

  const { byCategory } = await getSpendReport(keyway.dependencies, buyer.accountId, {});
  assert.deepEqual(
    byCategory.map(({ name, totalCents }) => [name, totalCents]),
    [['Plumbing', 4308]],
  );
});

describe('successful charge', () => {
  test('charges the order total and stores the charge id', async () => {
    const { buyer, body } = await prepareCardCheckout();
    const order = (await postOrder(buyer, body).expect(201)).body.data;
    const [charge] = listSucceededCharges(order);
    assert.deepEqual([charge.amountCents, charge.id], [6000, order.paymentRef]);
  });

  test('five concurrent requests with one key create one order and one charge', async () => {
    const { buyer, body } = await prepareCardCheckout();
    const key = randomUUID();
    gateway.injectFault('charge', { type: 'delay', delayMs: 200 });
    await Promise.all(Array.from({ length: 5 }, () => postOrder(buyer, body, key).expect(201)));
    const orders = await listOrders(buyer);
    assert.equal(orders.length, 1);
    assert.equal(listSucceededCharges(orders[0]).length, 1);
  });

  test('concurrent requests from two devices create one charge', async () => {
    const { buyer, body } = await prepareCardCheckout();
    await Promise.all([postOrder(buyer, body), postOrder(buyer, body)]);
    assert.equal((await listOrders(buyer)).flatMap(listSucceededCharges).length, 1);
  });

  test("returns 404 for another member's card", async () => {
    const { buyer, body } = await prepareCardCheckout();
    const colleague = await keyway.addUser({ account: buyer.account });
    await postOrder(buyer, { ...body, ...(await addCard(keyway, colleague)) }).expect(404);
  });
});

describe('declined charge', () => {
  test('leaves the order pending_payment and keeps the cart', async () => {
    const { buyer, order } = await createDeclinedOrder();
    assert.equal((await getOrder(buyer, order.id)).status, 'pending_payment');
    assert.equal((await buyer.getCart()).lines[0].qty, 6);
  });

  test('releases the stock', async () => {
    const { sku } = await createDeclinedOrder();
    assert.equal(await getStockQty(keyway, sku), 10);
  });

  test('is not counted as a purchase', async () => {
    const { buyer } = await createDeclinedOrder();
    assert.deepEqual((await buyer.get('/frequent').expect(200)).body.data.items, []);
  });

  test('two declines and a success use one order number and take stock once', async () => {
    const { buyer, sku, body, order } = await createDeclinedOrder();
    await postOrder(buyer, body).expect(402);
    await postOrder(buyer, { ...body, ...(await addCard(keyway, buyer)) }).expect(201);
    const orders = await listOrders(buyer);
    assert.deepEqual(
      orders.map(({ number, status }) => [number, status]),
      [[order.number, 'placed']],
    );
    assert.equal(await getStockQty(keyway, sku), 4);
  });

  test('a retry on terms orders the current cart under the same number', async () => {
    const { buyer, sku, order } = await createDeclinedOrder();
    const response = await postOrder(buyer, await fillCart(buyer, [{ sku }])).expect(201);
    const { number, lines, card } = response.body.data;
    assert.deepEqual([number, lines[0].qty, card], [order.number, 7, null]);
  });

  test('an order unpaid for a day is cancelled without returning stock twice', async () => {
    const { buyer, sku, order } = await createDeclinedOrder();
    await backdateOrder(order);
    await expireUnpaidOrders.run(keyway.dependencies);
    assert.equal((await getOrder(buyer, order.id)).status, 'cancelled');
    assert.equal(await getStockQty(keyway, sku), 10);
  });
});

describe('charge with an unknown outcome', () => {
  test('blocks payment on terms', async () => {
    const { buyer, body } = await createUnsettledOrder('disconnect');
    const response = await postOrder(buyer, { ...body, payMethod: 'terms' }).expect(409);
    assert.equal(response.body.code, 'payment_pending');
  });

  test('blocks cancellation by the operator', async () => {
    const { order } = await createUnsettledOrder('disconnect');
    await assert.rejects(cancelOrder(keyway.db, order.number), { code: 'payment_pending' });
  });

  test('does not expire after a day', async () => {
    const { buyer, order } = await createUnsettledOrder('disconnect');
    await backdateOrder(order);
    await expireUnpaidOrders.run(keyway.dependencies);
    assert.equal((await getOrder(buyer, order.id)).status, 'pending_payment');
  });

  test('the queued job places an order whose charge succeeded before a timeout', async () => {
    const { buyer, body } = await prepareCardCheckout(TEST_CARDS.timeoutAfterCharge);
    const dependencies = overrideSettings({ cardGatewayTimeoutMs: 500 });
    const checkout = checkOutCart(dependencies, buyer, { ...body, idempotencyKey: 'key' });
    await assert.rejects(checkout, { code: 'payment_pending' });
    const findPlacedOrder = async () => (await listOrders(buyer)).find(({ placedAt }) => placedAt);
    assert.equal(listSucceededCharges(await waitUntil(findPlacedOrder, 'settlement')).length, 1);
  });

  test('settlement removes only the ordered quantity from the cart', async () => {
    const { buyer, sku } = await createUnsettledOrder('disconnect');
    await buyer.addToCart(sku, 2);
    await runSettlementJob();
    assert.equal((await buyer.getCart()).lines[0].qty, 2);
  });

  test('concurrent settlements of an unprocessed charge release the stock once', async () => {
    const { sku } = await createUnsettledOrder('error');
    await Promise.all([runSettlementJob(), runSettlementJob()]);
    assert.equal(await getStockQty(keyway, sku), 10);
  });

  test('the buyer is mailed when settlement finds no charge', async () => {
    const { buyer } = await createUnsettledOrder('error');
    await runSettlementJob();
    const mail = await keyway.inbox.take(buyer.email, /did not go through/);
    assert.match(mail.text, /Nothing was charged/);
  });

  test('a charge request that arrives after the lookup is not processed', async () => {
    const { buyer, body } = await prepareCardCheckout();
    async function createCharge(key, request) {
      await runSettlementJob();
      return keyway.dependencies.gateway.createCharge(key, request);
    }
    const dependencies = { ...keyway.dependencies, gateway: { createCharge } };
    const checkout = checkOutCart(dependencies, buyer, { ...body, idempotencyKey: 'key' });
    await assert.rejects(checkout, { code: 'payment_failed' });
    assert.deepEqual((await listOrders(buyer)).flatMap(listSucceededCharges), []);
  });
});

test('a refused gateway connection allows payment on terms at once', async () => {
  const { buyer, body } = await prepareCardCheckout();
  const stoppedGateway = await startCardGateway();
  await stoppedGateway.stop();
  const dependencies = overrideSettings({ cardGatewayUrl: stoppedGateway.url });
  const checkout = checkOutCart(dependencies, buyer, { ...body, idempotencyKey: 'key' });
  await assert.rejects(checkout, { status: 402, code: 'payment_failed' });
  await postOrder(buyer, { ...body, payMethod: 'terms' }).expect(201);
});

describe('refund', () => {
  async function cancelCardOrder() {
    const { buyer, body } = await prepareCardCheckout();
    const order = (await postOrder(buyer, body).expect(201)).body.data;
    await cancelOrder(keyway.db, order.number);
    await waitUntil(() => listRefunds(order).length > 0, 'the refund');
    return { buyer, order };
  }

  const listRefunds = (order) =>
    gateway.listRefunds().filter(({ chargeId }) => chargeId === order.paymentRef);

  test('cancelling a card order refunds its total', async () => {
    const { order } = await cancelCardOrder();
    assert.equal(listRefunds(order)[0].amountCents, order.totalCents);
  });

  test('a refund whose response was lost is retried without refunding twice', async () => {
    gateway.injectFault('refund', { type: 'disconnect' });
    const { buyer, order } = await cancelCardOrder();
    await runSettlementJob();
    assert.equal((await getOrder(buyer, order.id)).payment.status, 'refunded');
    assert.equal(listRefunds(order).length, 1);
  });
});
