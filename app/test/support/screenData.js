// One record for each screen to render. Routes that the stand-in lacks get fixed responses.
import { getAccessToken } from '../../../dev/api-stand-in/state';
import { server } from './renderApp';

const toPage = (...items) => ({ items, total: items.length, nextCursor: null });

async function requestAsAdmin(method, path, body) {
  const response = await server.fetch(`http://keyway.test/api${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${getAccessToken(server.state, server.state.admin.id)}`,
      'Idempotency-Key': 'seed',
    },
    body: JSON.stringify(body),
  });
  return (await response.json()).data;
}

function addCartLine(sku, qty) {
  return requestAsAdmin('PUT', '/cart', { changes: [{ id: sku, op: 'add', sku, qty }] });
}

async function placeOrder() {
  const cart = await addCartLine('A100', 6);
  return requestAsAdmin('POST', '/orders', {
    ...cart.checkout,
    cartVersion: cart.version,
    expectedTotalCents: cart.totalCents,
    payMethod: 'terms',
  });
}

function toPendingApproval(order) {
  return {
    ...order,
    number: 501,
    status: 'pending',
    lineCount: order.lines.length,
    lines: order.lines.map((line) => ({ ...line, requestedUnitPriceCents: line.unitPriceCents })),
    requestedTotalCents: order.totalCents,
    exceededLimit: { kind: 'order', limitCents: 1000 },
    problems: [],
  };
}

function toSpendReport({ totalCents, placedAt, buyerName }) {
  const totals = { orderCount: 1, totalCents, savingsCents: 0 };
  return {
    ...totals,
    deliveryFeeCents: 0,
    byMonth: [{ name: placedAt.slice(0, 7), ...totals }],
    byJob: [{ name: 'Line 2 rebuild', ...totals }],
    byBuyer: [{ name: buyerName, ...totals }],
    byCategory: [{ name: 'Fasteners', ...totals }],
  };
}

function stubResponses({ order, cards }) {
  const { users, buyer, binLabels, products } = server.state;
  const product = products.get('A100');
  const approval = toPendingApproval(order);
  const limits = { orderLimitCents: 50_000, monthlyLimitCents: null, monthSpentCents: 0 };
  server.addRoutes({
    'GET /account/members': () => toPage(...users),
    'GET /approvals': () => toPage(approval),
    'GET /approvals/:id': () => approval,
    'GET /bin-labels': () => toPage({ ...binLabels[0], product }),
    'GET /part-numbers': () => toPage({ number: 'MRO-0412', sku: product.sku, product }),
    'GET /payment-methods': () => ({ items: cards, cardsEnabled: true }),
    'GET /repair-parts/manufacturers': () => toPage({ name: 'Test Pumps', partCount: 3 }),
    'GET /spend': () => toSpendReport(order),
    'GET /spending-limits': () => toPage({ userId: buyer.id, name: buyer.name, ...limits }),
    'GET /support': () => ({ email: 'help@example.com', phone: '555-0100', hours: 'Always' }),
  });
}

/** Gives the admin an order, a list and a cart line. Resolves to `{ order, list, quote }`. */
export async function seedScreenData() {
  const order = await placeOrder();
  const items = [{ sku: 'C300', qty: 1 }];
  const list = await requestAsAdmin('POST', '/lists', { name: 'Spares', shared: false, items });
  await addCartLine('B200', 12);
  const { cards } = await requestAsAdmin('GET', '/checkout');
  stubResponses({ order, cards });
  return { order, list, quote: server.state.quotes[0] };
}
