// Validates and prices an order before anything is written. Checkout and approval both use it.
const { deliveryFeeFor, deliveryOptionFor } = require('@keyway/rules/delivery');
const { formatMoney } = require('@keyway/rules/format');
const { PO_REQUIRED_MESSAGE } = require('@keyway/rules/forms/order');
const { getUnresolvedProblems } = require('@keyway/rules/order-lines');
const { totalsOf } = require('@keyway/rules/price');
const { conflict, invalid, notFound } = require('../../utils/app-error');
const { loadCart } = require('../cart');
const { getChargeableCard } = require('../payments/cards');
const { lockAndAllocateLines } = require('./reservations');

const PROBLEM_MESSAGES = {
  discontinued: 'An item is no longer available.',
  quote_ordered: 'A quote in this order has already been ordered.',
  quote_expired: 'A quote in this order has expired.',
  pack_changed: 'An item is now sold in a different pack size.',
  stock_short: 'Some items are short of stock. Backorder them or reduce the quantity.',
};

async function validateAccountRules(tx, accountId, { payMethod, poNumber }) {
  const account = await tx.one('SELECT terms_enabled, po_required FROM accounts WHERE id = $1', [
    accountId,
  ]);
  if (account.poRequired && !poNumber) throw invalid('poNumber', PO_REQUIRED_MESSAGE);
  if (payMethod === 'terms' && !account.termsEnabled) {
    throw invalid('payMethod', 'This account is not set up to pay on terms.');
  }
}

async function getSelectedCard(tx, settings, buyerId, { payMethod, paymentMethodId }) {
  if (payMethod !== 'card') return null;
  if (!settings.cardGatewayUrl) throw invalid('payMethod', 'Card payments are not available.');
  if (!paymentMethodId) throw invalid('paymentMethodId', 'Choose a card.');
  return getChargeableCard(tx, buyerId, paymentMethodId);
}

function assertNoProblems(problems) {
  if (problems.length === 0) return;
  const { kind } = problems.find((problem) => problem.kind !== 'stock_short') ?? problems[0];
  throw conflict(kind, PROBLEM_MESSAGES[kind], { problems });
}

function assertExpectedTotal(totalCents, expectedTotalCents) {
  if (totalCents === expectedTotalCents) return;
  const message = `The total is now ${formatMoney(totalCents)}. Review the order and try again.`;
  throw conflict('total_changed', message, { totalCents });
}

/**
 * Returns the draft that `submitOrder` takes, or throws an AppError. `lines` have the shape of cart
 * lines and `form` follows `orderForm`. The caller holds the cart lock of `buyer`; the quotes and
 * stock of `lines` stay locked until the transaction ends.
 */
async function prepareDraft(tx, settings, { buyer, lines, address, form }) {
  await validateAccountRules(tx, buyer.accountId, form);
  const card = await getSelectedCard(tx, settings, buyer.id, form);

  const { allocatedLines, problems } = await lockAndAllocateLines(tx, lines);
  assertNoProblems(getUnresolvedProblems(problems, form.backorderSkus ?? []));

  const deliveryOption = deliveryOptionFor(address.nextDayEligible, form.deliveryOption);
  const totals = totalsOf(lines, deliveryFeeFor(deliveryOption, settings.standardDeliveryCents));
  assertExpectedTotal(totals.totalCents, form.expectedTotalCents);

  const { poNumber, jobName, payMethod } = form;
  return {
    ...totals,
    buyer,
    lines: allocatedLines,
    address,
    deliveryOption,
    poNumber,
    jobName,
    payMethod,
    card,
  };
}

async function getShippingAddress(tx, accountId, addressId) {
  const address = await tx.one(
    `SELECT id, label, line1, line2, city, region, postal_code, next_day_eligible(postal_code)
     FROM addresses WHERE id = $1 AND account_id = $2`,
    [addressId, accountId],
  );
  if (!address) throw notFound('That address');
  return address;
}

/** `prepareDraft` for the locked cart of `buyer`, which must still be at `form.cartVersion`. */
async function prepareCartDraft(tx, settings, buyer, form) {
  const { version, lines } = await loadCart(tx, buyer);
  if (version !== form.cartVersion) {
    throw conflict('cart_changed', 'Your cart has changed. Review the order and try again.');
  }
  if (lines.length === 0) throw conflict('cart_empty', 'Your cart is empty.');
  const address = await getShippingAddress(tx, buyer.accountId, form.addressId);
  return prepareDraft(tx, settings, { buyer, lines, address, form });
}

module.exports = { prepareDraft, prepareCartDraft };
