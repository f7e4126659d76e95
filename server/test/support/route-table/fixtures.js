const { randomBytes } = require('node:crypto');
const { importProducts } = require('../catalog');

const SKU = 'A100';
/** One unit exceeds the buyer's order limit. */
const EXPENSIVE_SKU = 'M900';
const ORDER_LIMIT_CENTS = 100_000;

const SCREW = { mfrName: 'Acme', categoryPath: 'Fasteners > Screws', stockQty: 1_000_000 };
const CATALOG_ROWS = [
  {
    ...SCREW,
    sku: SKU,
    name: 'Hex Cap Screw 3/8-16 x 1"',
    'spec:Length': '1"',
    featuredDiscountPct: 10,
  },
  {
    ...SCREW,
    sku: 'A200',
    name: 'Hex Cap Screw 3/8-16 x 2"',
    'spec:Length': '2"',
    featuredDiscountPct: 5,
  },
  {
    sku: EXPENSIVE_SKU,
    name: 'Pump Motor 5 hp',
    mfrName: 'Acme',
    listPrice: '2000.00',
    stockQty: 1_000_000,
    isRepairPart: true,
    compatibleModels: 'PX-40',
  },
];

const generateCode = (prefix) => `${prefix}${randomBytes(5).toString('hex').toUpperCase()}`;

const importTestCatalog = (keyway) => importProducts(keyway, CATALOG_ROWS);

/**
 * Creates an account with an `admin`, a `buyer` who has an order limit, and a `removedMember`.
 * The text of its records contains `marker`, so a leak can be found in any response.
 */
async function addMarkedAccount(keyway) {
  const marker = generateCode('PRIVATE');
  const account = await keyway.addAccount({ companyName: marker });
  const addMember = (role) => keyway.addUser({ account, role, name: marker });
  const admin = await addMember('admin');
  const buyer = await addMember('buyer');
  const removedMember = await addMember('admin');

  const limits = { orderLimitCents: ORDER_LIMIT_CENTS, monthlyLimitCents: null };
  await admin.put(`/spending-limits/${buyer.id}`, limits).expect(200);
  await admin.put(`/part-numbers/${marker}`, { sku: SKU }).expect(200);
  await admin.delete(`/account/members/${removedMember.id}`).expect(200);
  return { ...account, marker, admin, buyer, removedMember, addMember };
}

/** Returns a valid request for `route`. Its `params` are reduced to those in the route's path. */
async function prepareRequest(route, context) {
  // The hourly limits would otherwise answer repeated requests with 429.
  await context.keyway.db.run('DELETE FROM rate_limits');
  const request = await route.prepare?.(context);
  const params = {};
  for (const [, name] of route.name.matchAll(/:(\w+)/g)) params[name] = request.params[name];
  return { ...request, params };
}

module.exports = {
  SKU,
  EXPENSIVE_SKU,
  generateCode,
  importTestCatalog,
  addMarkedAccount,
  prepareRequest,
};
