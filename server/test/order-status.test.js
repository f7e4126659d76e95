const assert = require('node:assert/strict');
const fs = require('node:fs/promises');
const path = require('node:path');
const { describe, test } = require('node:test');
const { exportPlacedOrders } = require('../services/orders/fulfillment');
const { cancelOrder, deliverOrder, shipOrder } = require('../services/orders/status');
const { getOrder, getStockQty, placeOrder } = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

/** Places an order for 6 units, backordering any beyond `stockQty`. */
async function createOrder({ stockQty = 10 } = {}) {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct({ stockQty });
  const order = await placeOrder(buyer, [{ sku, qty: 6 }], { backorderSkus: [sku] });
  return { buyer, sku, order, orderNumber: String(order.number) };
}

const getTempPath = (fileName) => path.join(keyway.tempDirectory, fileName);

describe('operator commands', () => {
  test('list-orders prints a placed order', async () => {
    const { orderNumber } = await createOrder();
    const { stdout } = await keyway.runAdmin(['list-orders']);
    assert.match(stdout, new RegExp(`${orderNumber}.+Test Works.+\\$60\\.00`));
  });

  test('ship-order stores the carrier and tracking number', async () => {
    const { buyer, order, orderNumber } = await createOrder();
    await keyway.runAdmin(['ship-order', orderNumber, '--carrier', 'UPS', '--tracking', '1Z99']);
    const { status, carrier, trackingNumber } = await getOrder(buyer, order.id);
    assert.deepEqual([status, carrier, trackingNumber], ['shipped', 'UPS', '1Z99']);
  });

  test('correcting the carrier keeps the tracking number', async () => {
    const { orderNumber } = await createOrder();
    await shipOrder(keyway.db, orderNumber, { carrier: 'UPS', trackingNumber: '1Z99' });
    const { carrier, trackingNumber } = await shipOrder(keyway.db, orderNumber, { carrier: 'DHL' });
    assert.deepEqual([carrier, trackingNumber], ['DHL', '1Z99']);
  });

  test('deliver-order exits with 1 for an order that has not shipped', async () => {
    const { orderNumber } = await createOrder();
    const { code, stderr } = await keyway.runAdmin(['deliver-order', orderNumber]);
    assert.equal(code, 1);
    assert.match(stderr, /Only a shipped order can be delivered/);
  });

  test('cancel-order returns only the stock that was taken', async () => {
    const { sku, orderNumber } = await createOrder({ stockQty: 4 });
    await keyway.runAdmin(['cancel-order', orderNumber]);
    assert.equal(await getStockQty(keyway, sku), 4);
  });

  test('export-orders writes an order to the first export only', async () => {
    const { sku } = await createOrder();
    await keyway.runAdmin(['export-orders', getTempPath('first.csv')]);
    assert.ok((await fs.readFile(getTempPath('first.csv'), 'utf8')).includes(sku));
    assert.equal(await exportPlacedOrders(keyway.dependencies, getTempPath('second.csv'), {}), 0);
  });

  test('a failed export marks no order as exported', async () => {
    await createOrder();
    const failedExport = exportPlacedOrders(keyway.dependencies, getTempPath('missing/a.csv'), {});
    await assert.rejects(failedExport, { code: 'output_file' });
    assert.equal(await exportPlacedOrders(keyway.dependencies, getTempPath('retry.csv'), {}), 1);
  });
});

describe('cancelOrder', () => {
  test('returns stock once when called concurrently', async () => {
    const { sku, order } = await createOrder();
    await Promise.allSettled([
      cancelOrder(keyway.db, order.number),
      cancelOrder(keyway.db, order.number),
    ]);
    assert.equal(await getStockQty(keyway, sku), 10);
  });

  test('removes the order from the purchase statistics', async () => {
    const { buyer, order } = await createOrder();
    const countFrequentItems = async () => (await buyer.get('/frequent')).body.data.items.length;
    assert.equal(await countFrequentItems(), 1);
    await cancelOrder(keyway.db, order.number);
    assert.equal(await countFrequentItems(), 0);
  });

  test('rejects a shipped order', async () => {
    const { order } = await createOrder();
    await shipOrder(keyway.db, order.number);
    await assert.rejects(cancelOrder(keyway.db, order.number), { code: 'invalid_transition' });
  });
});

describe('status mail', () => {
  test('placed lists the backorder and links to the order', async () => {
    const { buyer, order } = await createOrder({ stockQty: 4 });
    const { text } = await keyway.inbox.take(buyer.email, /is placed/);
    assert.match(text, new RegExp(`2 backordered.+/orders/${order.id}`, 's'));
  });

  test('shipped contains the tracking number', async () => {
    const { buyer, order } = await createOrder();
    await shipOrder(keyway.db, order.number, { carrier: 'UPS', trackingNumber: '1Z99' });
    assert.match((await keyway.inbox.take(buyer.email, /has shipped/)).text, /UPS 1Z99/);
  });

  test('cancelled contains the reason', async () => {
    const { buyer, order } = await createOrder();
    await cancelOrder(keyway.db, order.number, { reason: 'Duplicate order.' });
    assert.match((await keyway.inbox.take(buyer.email, /canceled/)).text, /Duplicate order\./);
  });

  test('is sent only while notifyOrders is true', async () => {
    const { buyer, order } = await createOrder();
    const setNotifyOrders = (isEnabled) =>
      keyway.db.run('UPDATE users SET notify_orders = $2 WHERE id = $1', [buyer.id, isEnabled]);
    await keyway.inbox.take(buyer.email, /is placed/);

    await setNotifyOrders(false);
    await shipOrder(keyway.db, order.number);
    await setNotifyOrders(true);
    await deliverOrder(keyway.db, order.number);
    assert.match((await keyway.inbox.take(buyer.email)).subject, /was delivered/);
  });
});
