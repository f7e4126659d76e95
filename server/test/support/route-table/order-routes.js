const { randomUUID } = require('node:crypto');
const { addCard } = require('../cards');
const { fillCart, placeOrder, requestApproval } = require('../orders');
const { EXPENSIVE_SKU, SKU } = require('./fixtures');

const PERIOD = { from: '2020-01-01', to: '2999-12-31' };
const REFERENCES = { poNumber: 'PO-1', jobName: 'Line 3' };

async function clearCart(user) {
  const { lines } = await user.getCart();
  if (lines.length === 0) return;
  await user.changeCart(...lines.map(({ sku, quoteId }) => ({ op: 'remove', sku, quoteId })));
}

async function prepareCheckout({ keyway, user }, sku, extraFields) {
  await clearCart(user);
  const fields = {
    ...REFERENCES,
    ...(await addCard(keyway, user)),
    backorderSkus: [sku],
    ...extraFields,
  };
  return {
    headers: { 'Idempotency-Key': randomUUID() },
    body: await fillCart(user, [{ sku }], fields),
  };
}

async function prepareOrder({ account, user }) {
  await clearCart(user);
  return { params: await placeOrder(user, [{ sku: SKU }], { jobName: account.marker }) };
}

async function addApproval({ buyer, marker }) {
  await clearCart(buyer);
  return requestApproval(buyer, [{ sku: EXPENSIVE_SKU }], { jobName: marker });
}

function prepareCartChanges() {
  const addId = randomUUID();
  const changes = [
    { id: addId, op: 'add', sku: SKU, qty: 2 },
    { id: randomUUID(), op: 'undo', undoes: addId },
    { id: randomUUID(), op: 'set', sku: SKU, qty: 3, quoteId: null },
    { id: randomUUID(), op: 'remove', sku: 'A200' },
  ];
  return { body: { changes } };
}

module.exports = {
  'GET /cart': { prepare: () => ({ headers: { 'If-None-Match': 'W/"1"' } }) },
  'PUT /cart': { prepare: prepareCartChanges },
  'PATCH /cart/checkout': {
    prepare: async ({ keyway, account, user }) => ({
      body: {
        ...REFERENCES,
        ...(await addCard(keyway, user)),
        addressId: account.addressId,
        deliveryOption: 'standard',
      },
    }),
  },
  'GET /checkout': {},
  'GET /payment-methods': {},
  'POST /payment-methods/form-links': {
    status: 201,
    prepare: () => ({ body: { returnUrl: 'keyway://card-form-closed', selectForCheckout: true } }),
  },
  'DELETE /payment-methods/:id': {
    outsiderStatus: 404,
    prepare: async ({ keyway, user }) => ({
      params: { id: (await addCard(keyway, user)).paymentMethodId },
    }),
  },
  // The outsider's cart has another version.
  'POST /orders': {
    status: 201,
    outsiderStatus: 409,
    prepare: (context) => prepareCheckout(context, SKU),
  },
  'GET /orders': { prepare: () => ({ query: { q: 'screw', cursor: '999999999' } }) },
  'GET /orders/:id': { outsiderStatus: 404, prepare: prepareOrder },
  'GET /orders/:id/pdf': { outsiderStatus: 404, prepare: prepareOrder },
  'GET /orders/export.csv': { access: 'admin', prepare: () => ({ query: PERIOD }) },
  'GET /spend': { access: 'admin', prepare: () => ({ query: PERIOD }) },
  // An admin has no limit to exceed.
  'POST /approvals': {
    status: 201,
    adminStatus: 409,
    outsiderStatus: 409,
    prepare: (context) => prepareCheckout(context, EXPENSIVE_SKU, { note: 'Pump is down' }),
  },
  'GET /approvals': { prepare: () => ({ query: { status: 'pending', cursor: '999999' } }) },
  'GET /approvals/:id': {
    outsiderStatus: 404,
    prepare: async ({ account }) => ({ params: await addApproval(account) }),
  },
  'POST /approvals/:id/approve': {
    access: 'admin',
    outsiderStatus: 404,
    async prepare({ account }) {
      const approval = await addApproval(account);
      const body = {
        expectedTotalCents: approval.totalCents,
        note: 'Approved',
        poNumber: 'PO-2',
        payMethod: 'terms',
        backorderSkus: [EXPENSIVE_SKU],
      };
      return { params: approval, body };
    },
  },
  'POST /approvals/:id/reject': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({
      params: await addApproval(account),
      body: { note: 'Not now' },
    }),
  },
  'POST /approvals/:id/withdraw': {
    adminStatus: 403,
    outsiderStatus: 404,
    prepare: async ({ account }) => ({ params: await addApproval(account) }),
  },
  'POST /approvals/:id/restore': {
    adminStatus: 403,
    outsiderStatus: 404,
    async prepare({ account }) {
      const approval = await addApproval(account);
      await account.buyer.post(`/approvals/${approval.id}/withdraw`).expect(200);
      return { params: approval };
    },
  },
};
