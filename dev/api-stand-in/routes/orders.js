const { randomUUID } = require('node:crypto');
const { AppError, conflict } = require('../../../server/utils/app-error');
const { getCart, saveCartLines } = require('../cart');

const FIRST_ORDER_NUMBER = 100_001;

module.exports = {
  'GET /orders': ({ state }) => ({ items: [...state.orders].reverse(), nextCursor: null }),

  // Every card is declined.
  'POST /orders': ({ state, user, headers, body }) => {
    const idempotencyKey = headers['Idempotency-Key'];
    const previousOrder = state.orders.find((order) => order.idempotencyKey === idempotencyKey);
    if (previousOrder?.status === 'placed') return previousOrder;

    const { version, revision, checkout, ...cart } = getCart(state, user);
    if (body.cartVersion !== version) throw conflict('cart_changed', 'The cart has changed.');

    const isDeclined = body.payMethod === 'card';
    const order = {
      ...body,
      ...cart,
      id: randomUUID(),
      idempotencyKey,
      number: FIRST_ORDER_NUMBER + state.orders.length,
      status: isDeclined ? 'pending_payment' : 'placed',
      createdAt: new Date().toISOString(),
    };
    state.orders.push(order);
    if (isDeclined) throw new AppError(402, 'card_declined', 'The card was declined.', { order });
    saveCartLines(state, user, []);
    return order;
  },
};
