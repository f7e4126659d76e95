const { randomUUID } = require('node:crypto');
const { DELIVERY_OPTIONS, deliveryFeeFor } = require('@keyway/rules/delivery');
const {
  allocateStock,
  findLineProblems,
  getUnresolvedProblems,
} = require('@keyway/rules/order-lines');
const { totalsOf } = require('@keyway/rules/price');
const { getDeliveryEstimate } = require('../../../server/services/delivery-dates');
const { AppError, conflict, notFound } = require('../../../server/utils/app-error');
const { STANDARD_RATE_CENTS, getCart, saveCartLines } = require('../cart');

const SETTINGS = { warehouseTimeZone: 'America/Chicago' };
const FIRST_ORDER_NUMBER = 100001;

/** The only saved card. Every charge to it is declined. */
const DECLINED_CARD = {
  id: randomUUID(),
  brand: 'Visa',
  last4: '0002',
  expiryMonth: 12,
  expiryYear: 2049,
  isExpired: false,
};

const findProblems = (lines) => findLineProblems(allocateStock(lines), new Map());

const findUnpaidOrder = (state, user) =>
  state.orders.find(({ userId, status }) => userId === user.id && status === 'pending_payment');

/** Returns the fields of an order for `cart`, or throws the 409 that the server would. */
function buildDraft(state, cart, body) {
  if (cart.version !== body.cartVersion) throw conflict('cart_changed', 'Your cart has changed.');
  const problems = getUnresolvedProblems(findProblems(cart.lines), body.backorderSkus ?? []);
  if (problems.length > 0) throw conflict(problems[0].kind, 'Review your items.', { problems });
  const totals = totalsOf(cart.lines, deliveryFeeFor(body.deliveryOption, STANDARD_RATE_CENTS));
  if (totals.totalCents !== body.expectedTotalCents) {
    throw conflict('total_changed', 'The total has changed.');
  }
  const address = state.addresses.find(({ id }) => id === body.addressId);
  return { ...body, ...totals, address, lines: allocateStock(cart.lines) };
}

function addUnpaidOrder(state, user) {
  const order = {
    id: randomUUID(),
    number: FIRST_ORDER_NUMBER + state.orders.length,
    accountId: user.accountId,
    userId: user.id,
    buyerName: user.name,
    status: 'pending_payment',
    createdAt: new Date().toISOString(),
  };
  state.orders.push(order);
  return order;
}

function placeOrder({ state, user, headers, body }) {
  const idempotencyKey = headers['Idempotency-Key'];
  const placedOrder = state.orders.find((order) => order.idempotencyKey === idempotencyKey);
  if (placedOrder) return placedOrder;

  const draft = buildDraft(state, getCart(state, user), body);
  const order = Object.assign(findUnpaidOrder(state, user) ?? addUnpaidOrder(state, user), draft);
  if (body.payMethod === 'card') {
    order.payment = { status: 'declined', failureMessage: 'The card was declined.' };
    throw new AppError(402, 'card_declined', order.payment.failureMessage, { orderId: order.id });
  }

  saveCartLines(state, user, []);
  return Object.assign(order, {
    idempotencyKey,
    status: 'placed',
    payment: null,
    placedAt: new Date().toISOString(),
    estDelivery: getDeliveryEstimate(SETTINGS, body.deliveryOption).latest,
  });
}

module.exports = {
  'GET /checkout': ({ state, user }) => ({
    termsEnabled: state.account.termsEnabled,
    poRequired: state.account.poRequired,
    problems: findProblems(getCart(state, user).lines),
    addresses: state.addresses,
    deliveryOptions: DELIVERY_OPTIONS.map((option) => ({
      option,
      feeCents: deliveryFeeFor(option, STANDARD_RATE_CENTS),
      estimate: getDeliveryEstimate(SETTINGS, option),
    })),
    cardsEnabled: true,
    cards: [DECLINED_CARD],
    limits: null,
    unpaidOrder: findUnpaidOrder(state, user) ?? null,
  }),

  'POST /orders': placeOrder,

  'GET /orders': ({ state }) => ({ items: state.orders.toReversed(), nextCursor: null }),

  'GET /orders/:id': ({ state, params }) => {
    const order = state.orders.find(({ id }) => id === params.id);
    if (!order) throw notFound('That order');
    return order;
  },
};
