const { randomUUID } = require('node:crypto');
const { DateTime } = require('luxon');
const { requestApproval } = require('../../server/services/approvals/requests');
const { changeCart } = require('../../server/services/cart');
const { getDeliveryEstimate } = require('../../server/services/delivery-dates');
const { checkOutCart } = require('../../server/services/orders/checkout');
const { deliverOrder, shipOrder } = require('../../server/services/orders/status');
const { rebuildPurchaseStats } = require('../../server/services/purchase-stats');
const { REPLACEMENT_PRODUCT } = require('../catalog/fixed-products');
const { toLines } = require('./products');

const PAST_ORDER_COUNT = 30;
const DAYS_BETWEEN_ORDERS = 11;
const JOB_NAMES = [
  'Crib restock',
  'Line 2 conveyor',
  'Crib restock',
  'Press 4 rebuild',
  'Coolant system',
];

/** Puts `lines` in the cart of `user` and returns the checkout input for that cart. */
async function prepareCheckout(dependencies, user, lines) {
  const changes = lines.map((line) => ({ id: randomUUID(), op: 'add', ...line }));
  const cart = await changeCart(dependencies, user, changes);
  return {
    ...cart.checkout,
    idempotencyKey: randomUUID(),
    cartVersion: cart.version,
    expectedTotalCents: cart.totalCents,
    payMethod: 'terms',
    backorderSkus: lines.map(({ sku }) => sku),
  };
}

async function placeOrder(dependencies, user, lines, orderIndex) {
  return checkOutCart(dependencies, user, {
    ...(await prepareCheckout(dependencies, user, lines)),
    poNumber: `PO-${4410 + orderIndex}`,
    jobName: JOB_NAMES[orderIndex % JOB_NAMES.length],
  });
}

function backdateOrder({ db, settings }, orderId, ageDays) {
  const placedAt = DateTime.now().minus({ days: ageDays }).toJSDate();
  const { latest } = getDeliveryEstimate(settings, 'next_day', placedAt);
  return db.run(
    `UPDATE orders
     SET created_at = $2, placed_at = $2, exported_at = $2, earliest_delivery = $3, est_delivery = $3,
         shipped_at = $2::timestamptz + interval '3 hours', delivered_at = $3::date + interval '17 hours'
     WHERE id = $1`,
    [orderId, placedAt, latest],
  );
}

/** Consumables recur every 2 to 5 orders, so that they have distinct reorder intervals. */
function createPastOrderLines({ consumables, equipment }, orderIndex) {
  const dueConsumables = consumables.filter(
    (product, index) => (orderIndex + index) % (2 + (index % 4)) === 0,
  );
  return [
    ...toLines(dueConsumables, 2 + (orderIndex % 3)),
    ...toLines([equipment[orderIndex % equipment.length]], 2),
  ];
}

async function seedPastOrders(dependencies, { admin, buyer }, products) {
  for (let orderIndex = 0; orderIndex < PAST_ORDER_COUNT; orderIndex += 1) {
    const user = orderIndex % 3 === 0 ? admin : buyer;
    const order = await placeOrder(
      dependencies,
      user,
      createPastOrderLines(products, orderIndex),
      orderIndex,
    );
    await shipOrder(dependencies.db, order.number, {
      carrier: 'Keyway Freight',
      trackingNumber: `KF${order.number}73`,
    });
    await deliverOrder(dependencies.db, order.number);
    await backdateOrder(
      dependencies,
      order.id,
      (PAST_ORDER_COUNT - orderIndex) * DAYS_BETWEEN_ORDERS + 5,
    );
  }
}

/** Seeds a year of delivered orders, one open order and one pending approval request. */
async function seedOrders(dependencies, members, products) {
  const { db } = dependencies;
  // Notifications are off meanwhile, so that past orders queue no mail.
  await db.run('UPDATE users SET notify_orders = false');
  await seedPastOrders(dependencies, members, products);
  await db.run('UPDATE users SET notify_orders = true');
  await rebuildPurchaseStats(db, members.accountId);

  await placeOrder(
    dependencies,
    members.buyer,
    toLines(products.equipment.slice(1, 4), 2),
    PAST_ORDER_COUNT,
  );

  const approvalLines = [{ sku: REPLACEMENT_PRODUCT.sku, qty: 2 }];
  await requestApproval(dependencies, members.limitedBuyer, {
    ...(await prepareCheckout(dependencies, members.limitedBuyer, approvalLines)),
    jobName: 'Line 2 conveyor',
    note: 'Both drills on second shift are worn out.',
  });
}

module.exports = { seedOrders };
