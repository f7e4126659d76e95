// One visit to each of the app's screens. A visit is `{ path, text }`, where `text` is visible only
// once the screen has its data.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('../../server/config/settings');
const { addCard } = require('../../server/test/support/cards');
const { importProducts } = require('../../server/test/support/catalog');
const { addBinLabel } = require('../../server/test/support/crib');
const { addList } = require('../../server/test/support/lists');
const {
  addLimitedBuyer,
  placeOrder,
  requestApproval,
} = require('../../server/test/support/orders');
const { addQuote } = require('../../server/test/support/quotes');

const AREAS_DIRECTORY = path.join(ROOT, 'app/src/navigation/areas');
const SIGNED_OUT_AREA_FILE = 'signedOut.js';

const PRODUCT = {
  sku: 'IMP-400',
  name: 'Bronze Pump Impeller',
  mfrName: 'Tidewell',
  categoryPath: 'Pumps > Impellers',
  featuredDiscountPct: 20,
  isRepairPart: true,
  compatibleModels: 'TW-40',
};

const SIGNED_OUT_VISITS = {
  SignIn: { path: '/sign-in', text: 'Forgot password?' },
  SignInCode: { path: '/sign-in/code', text: 'Send a new code' },
  ResetPassword: { path: '/reset-password', text: 'Send a new code' },
  Invitation: { path: '/invitation', text: 'Send a new code' },
  Support: { path: '/support', text: 'Email us' },
};

/** The area files import React Native, so Node reads their source instead of loading them. */
function readScreenNames(fileName) {
  const source = fs.readFileSync(path.join(AREAS_DIRECTORY, fileName), 'utf8');
  return Array.from(source.matchAll(/^ {2}(\w+):/gm), ([, screenName]) => screenName);
}

function listRegisteredScreenNames() {
  const signedInFiles = fs
    .readdirSync(AREAS_DIRECTORY)
    .filter((fileName) => fileName !== SIGNED_OUT_AREA_FILE);
  return {
    signedIn: signedInFiles.flatMap(readScreenNames),
    signedOut: readScreenNames(SIGNED_OUT_AREA_FILE),
  };
}

/** Creates an account with one record of each kind. Returns its `admin` and the records. */
async function addAccountWithRecords(keyway) {
  await importProducts(keyway, [PRODUCT]);
  const { sku } = PRODUCT;
  const lines = [{ sku, qty: 2 }];
  const { admin, buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 0 });
  const order = await placeOrder(admin, lines);
  const approval = await requestApproval(buyer, lines);
  const list = await addList(keyway, admin, { items: lines });
  const quote = await addQuote(keyway, admin, { lines });
  await addBinLabel(keyway, admin, { sku });
  await addCard(keyway, admin);
  await admin.put('/part-numbers/PUMP-1', { sku }).expect(200);
  await admin.addToCart(sku);
  return { admin, buyer, order, approval, list, quote };
}

/** Takes the result of `addAccountWithRecords`, and returns the visits by screen name. */
function createSignedInVisits({ buyer, order, approval, list, quote }) {
  return {
    Home: { path: '/', text: 'Featured deals' },
    Frequent: { path: '/frequent', text: PRODUCT.name },
    Search: { path: '/search?q=impeller', text: PRODUCT.name },
    Categories: { path: '/categories', text: 'Pumps' },
    Product: { path: `/products/${PRODUCT.sku}`, text: 'Specifications' },
    RepairParts: { path: `/repair-parts?manufacturer=${PRODUCT.mfrName}`, text: PRODUCT.name },
    PhotoSearch: { path: '/photo-search', text: 'What to photograph' },
    Scan: { path: '/scan', text: 'Ready to scan' },
    QuickOrder: { path: '/quick-order', text: 'Add valid rows' },
    BinLabels: { path: '/bin-labels', text: PRODUCT.name },
    PartNumbers: { path: '/part-numbers', text: PRODUCT.name },
    Cart: { path: '/cart', text: PRODUCT.name },
    Checkout: { path: '/checkout', text: 'Ship to' },
    OrderConfirmation: { path: `/orders/${order.id}/confirmation`, text: 'Estimated delivery' },
    Orders: { path: '/orders', text: PRODUCT.name },
    Order: { path: `/orders/${order.id}`, text: PRODUCT.name },
    PaymentMethods: { path: '/account/payment-methods', text: 'Your cards' },
    Lists: { path: '/lists', text: list.name },
    List: { path: `/lists/${list.id}`, text: PRODUCT.name },
    Quotes: { path: '/quotes', text: PRODUCT.name },
    Quote: { path: `/quotes/${quote.id}`, text: PRODUCT.name },
    Approvals: { path: '/approvals', text: buyer.name },
    Approval: { path: `/approvals/${approval.id}`, text: PRODUCT.name },
    SpendingLimits: { path: '/account/spending-limits', text: buyer.name },
    Spend: { path: '/spend', text: 'By category' },
    Account: { path: '/account', text: 'Order history' },
    Profile: { path: '/account/profile', text: 'Save profile' },
    Password: { path: '/account/password', text: 'Change password' },
    Company: { path: '/account/company', text: 'Main plant' },
    Addresses: { path: '/account/addresses', text: 'Main plant' },
    Preferences: { path: '/account/preferences', text: 'Email me about' },
    Members: { path: '/account/members', text: buyer.name },
    Support: { path: '/support', text: 'Email us' },
  };
}

module.exports = {
  PRODUCT,
  SIGNED_OUT_VISITS,
  addAccountWithRecords,
  createSignedInVisits,
  listRegisteredScreenNames,
};
