const { randomUUID } = require('node:crypto');
const { customerPriceCents } = require('@keyway/rules/price');

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const SEED_PRODUCTS = [
  { sku: 'A100', name: 'Hex Head Cap Screw', listPrice: 250 },
  { sku: 'B200', name: 'Cut-Off Wheel', listPrice: 153, packQty: 12 },
  { sku: 'C300', name: 'Adjustable Wrench', listPrice: 4000, featuredDiscountPct: 25 },
  { sku: 'D400', name: 'Pilot Light', listPrice: 900, discontinued: true },
];
const SEED_BIN_LABEL = {
  code: 'BL-1042',
  sku: 'A100',
  defaultQty: 6,
  location: 'Aisle 3, shelf B',
};
const SEED_QUOTE_LINE = { sku: 'C300', qty: 100, quotedPriceCents: 2000 };

function createProductRow(fields) {
  return {
    mfrName: null,
    mfrPartNo: null,
    ownPartNo: null,
    categoryId: '1',
    featuredDiscountPct: 0,
    priceCents: customerPriceCents(fields.listPrice, fields.featuredDiscountPct),
    uom: 'each',
    packQty: 1,
    stockQty: 100_000,
    thumbnailUrl: null,
    discontinued: false,
    replacementSku: null,
    ...fields,
  };
}

function createUser(role, account) {
  return {
    id: randomUUID(),
    accountId: account.id,
    role,
    name: `Test ${role}`,
    email: `${role}@example.com`,
    prefs: {
      notifyQuotes: true,
      notifyOrders: true,
      defaultScanMode: 'bin',
      defaultAddressId: null,
    },
    account,
  };
}

/** One account with an admin and a buyer, four products, one bin label and one priced quote. */
function createState() {
  const account = {
    id: randomUUID(),
    companyName: 'Test Works',
    termsEnabled: true,
    poRequired: false,
    defaultAddressId: randomUUID(),
  };
  const address = {
    id: account.defaultAddressId,
    accountId: account.id,
    label: 'Main plant',
    line1: '1 Mill Road',
    line2: null,
    city: 'Chicago',
    region: 'IL',
    postalCode: '60601',
    nextDayEligible: true,
  };
  const admin = createUser('admin', account);
  const buyer = createUser('buyer', account);
  const users = [admin, buyer];
  const quote = {
    id: randomUUID(),
    createdBy: buyer.id,
    status: 'priced',
    lines: [{ ...SEED_QUOTE_LINE }],
    note: '',
    submittedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + WEEK_MS).toISOString(),
  };

  return {
    account,
    addresses: [address],
    admin,
    buyer,
    users,
    // Incrementing this expires every access token.
    tokenVersion: 1,
    products: new Map(SEED_PRODUCTS.map((fields) => [fields.sku, createProductRow(fields)])),
    carts: new Map(
      users.map(({ id }) => [id, { version: 0, revision: 0, lines: [], checkout: {} }]),
    ),
    outcomesByChangeId: new Map(),
    binLabels: [{ ...SEED_BIN_LABEL, accountId: account.id }],
    lists: [],
    quotes: [quote],
    orders: [],
  };
}

function getAccessToken(state, userId) {
  return `token-${state.tokenVersion}-${userId}`;
}

module.exports = { SEED_PRODUCTS, SEED_BIN_LABEL, SEED_QUOTE_LINE, createState, getAccessToken };
