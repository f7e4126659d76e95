// Compares the database, the gateway and the inbox with `orders`, the buyers' own records of what
// the servers acknowledged. Each check returns a list of violations, which must be empty.
const { isDeepStrictEqual } = require('node:util');

/** Takes two lists of `[key, value]`. Describes each key that is missing, extra or different. */
function diffEntries(expectedEntries, actualEntries) {
  const expected = new Map(expectedEntries);
  const actual = new Map(actualEntries);
  const keys = [...new Set([...expected.keys(), ...actual.keys()])];
  return keys
    .filter((key) => !isDeepStrictEqual(expected.get(key), actual.get(key)))
    .map((key) => ({ key, expected: expected.get(key), actual: actual.get(key) }));
}

/** Turns `[key, value]` entries into `[key, values]` entries. */
function groupEntries(entries) {
  const valuesByKey = new Map();
  for (const [key, value] of entries)
    valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), value]);
  return [...valuesByKey];
}

async function checkOrders({ db }, orders) {
  const storedOrders = await db.all(
    `SELECT number, status, total_cents,
            (SELECT json_object_agg(sku, qty) FROM order_lines WHERE order_id = orders.id) AS qty_by_sku
     FROM orders`,
  );
  const toEntry = ({ number, status, totalCents, qtyBySku }) => [
    number,
    { status, totalCents, qtyBySku },
  ];
  const leftoverCartLines = await db.all('SELECT user_id, sku, qty FROM cart_lines');
  return [...diffEntries(orders.map(toEntry), storedOrders.map(toEntry)), ...leftoverCartLines];
}

function checkCharges({ gateway }, orders) {
  const expectedCharges = orders
    .filter((order) => order.payMethod === 'card')
    .map(({ number, status, totalCents }) => [
      String(number),
      { amountCents: totalCents, refunds: status === 'cancelled' ? [totalCents] : [] },
    ]);
  const refundsByChargeId = new Map(
    groupEntries(gateway.listRefunds().map((refund) => [refund.chargeId, refund.amountCents])),
  );
  const actualCharges = gateway
    .listCharges()
    .filter((charge) => charge.status === 'succeeded')
    .map(({ id, reference, amountCents }) => [
      reference,
      { amountCents, refunds: refundsByChargeId.get(id) ?? [] },
    ]);
  return diffEntries(groupEntries(expectedCharges), groupEntries(actualCharges));
}

async function checkStock({ db }, products) {
  const rows = await db.all(
    `SELECT p.sku, s.qty + coalesce(allocated.qty, 0) AS stock_qty
     FROM products p JOIN stock s ON s.product_id = p.id
     LEFT JOIN (
       SELECT l.sku, sum(l.qty - l.backordered_qty) AS qty
       FROM order_lines l JOIN orders o ON o.id = l.order_id WHERE o.status = 'placed' GROUP BY l.sku
     ) allocated USING (sku)`,
  );
  const toEntry = ({ sku, stockQty }) => [sku, stockQty];
  return diffEntries(products.map(toEntry), rows.map(toEntry));
}

/** SMTP delivery is at least once, so deliveries with the same Message-ID count as one message. */
const listDistinctMessages = (inbox) => [
  ...new Map(inbox.messages.map((message) => [message.messageId, message])).values(),
];

function checkMail({ inbox }, orders) {
  const toEntry = (order, predicate) => [
    `Your Keyway order ${order.number} ${predicate}`,
    order.email,
  ];
  const cancelledOrders = orders.filter((order) => order.status === 'cancelled');
  const expectedMessages = [
    ...orders.map((order) => toEntry(order, 'is placed')),
    ...cancelledOrders.map((order) => toEntry(order, 'was canceled')),
  ];
  const actualMessages = listDistinctMessages(inbox)
    .filter((message) => message.subject.startsWith('Your Keyway order'))
    .map((message) => [message.subject, message.to.text]);
  return diffEntries(groupEntries(expectedMessages), groupEntries(actualMessages));
}

/** Only a server that the drill killed is replaced, so a crash leaves fewer than two. */
function checkServers(cluster, countsByStatus) {
  const violations = [];
  const runningCount = cluster.listRunningServers().length;
  if (runningCount !== 2) violations.push(`${runningCount} of 2 servers are running`);
  if (countsByStatus[500]) violations.push(`${countsByStatus[500]} responses had status 500`);
  return violations;
}

async function findViolations(cluster, { orders, products, countsByStatus }) {
  return {
    orders: await checkOrders(cluster, orders),
    charges: checkCharges(cluster, orders),
    stock: await checkStock(cluster, products),
    mail: checkMail(cluster, orders),
    servers: checkServers(cluster, countsByStatus),
  };
}

module.exports = { findViolations, listDistinctMessages };
