const { randomUUID } = require('node:crypto');

/** Returns a POST /orders body for the current cart of `user`, on terms unless `fields` differ. */
async function buildOrderBody(user, fields = {}) {
  const { addressId, deliveryOption } = fields;
  const response = await user.patch('/cart/checkout', { addressId, deliveryOption }).expect(200);
  const cart = response.body.data;
  return {
    cartVersion: cart.version,
    expectedTotalCents: cart.totalCents,
    addressId: cart.checkout.addressId,
    deliveryOption: cart.checkout.deliveryOption,
    payMethod: 'terms',
    ...fields,
  };
}

/** Returns the supertest request. */
const postOrder = (user, body, idempotencyKey = randomUUID()) =>
  user.post('/orders', body).set('Idempotency-Key', idempotencyKey);

/** Adds `lines` of `{ sku, qty? }` to the cart, then returns `buildOrderBody(user, fields)`. */
async function fillCart(user, lines, fields) {
  await user.changeCart(...lines.map(({ sku, qty = 1 }) => ({ op: 'add', sku, qty })));
  return buildOrderBody(user, fields);
}

/** Orders `lines` through the API and returns the order. `fields` override the request body. */
async function placeOrder(user, lines, fields) {
  const response = await postOrder(user, await fillCart(user, lines, fields)).expect(201);
  return response.body.data;
}

/** Requests approval for `lines` through the API and returns the request. */
async function requestApproval(user, lines, fields) {
  const body = await fillCart(user, lines, fields);
  const request = user.post('/approvals', body).set('Idempotency-Key', randomUUID());
  return (await request.expect(201)).body.data;
}

/** Returns `{ admin, buyer }` of a new account, where the buyer has `limits`. */
async function addLimitedBuyer(keyway, limits) {
  const admin = await keyway.addUser({ role: 'admin' });
  const buyer = await keyway.addUser({ account: admin.account });
  const body = { orderLimitCents: null, monthlyLimitCents: null, ...limits };
  await admin.put(`/spending-limits/${buyer.id}`, body).expect(200);
  return { admin, buyer };
}

async function getStockQty(keyway, sku) {
  const { qty } = await keyway.db.one(
    'SELECT qty FROM stock WHERE product_id = (SELECT id FROM products WHERE sku = $1)',
    [sku],
  );
  return qty;
}

const getOrder = async (user, orderId) =>
  (await user.get(`/orders/${orderId}`).expect(200)).body.data;

const listOrders = async (user, query = {}) =>
  (await user.get('/orders').query(query).expect(200)).body.data.items;

module.exports = {
  buildOrderBody,
  postOrder,
  fillCart,
  placeOrder,
  requestApproval,
  addLimitedBuyer,
  getStockQty,
  getOrder,
  listOrders,
};
