const { DELIVERY_OPTIONS, deliveryFeeFor } = require('@keyway/rules/delivery');
const { describeExceededLimit, findExceededLimit } = require('@keyway/rules/spending-limits');
const { conflict } = require('../../utils/app-error');
const { listAddresses } = require('../account/addresses');
const { getSpendingLimits } = require('../approvals/limits');
const { loadCart, lockCart } = require('../cart');
const { getDeliveryEstimate } = require('../delivery-dates');
const { listCards } = require('../payments/cards');
const { prepareCartDraft } = require('./draft');
const { assertSameRequest, hashRequest } = require('./idempotency');
const { findUnpaidOrder } = require('./queries');
const { previewLineProblems } = require('./reservations');
const { findReusableOrderId } = require('./storage');
const { completeOrder, submitOrder } = require('./submission');

/** Returns everything that the checkout screen needs besides the cart. */
async function getCheckoutOptions({ db, settings }, user) {
  const [cart, account, addresses, cards, limits, unpaidOrder] = await Promise.all([
    loadCart(db, user),
    db.one('SELECT terms_enabled, po_required FROM accounts WHERE id = $1', [user.accountId]),
    listAddresses(db, user.accountId),
    listCards(db, user.id),
    getSpendingLimits(db, settings, user.id),
    findUnpaidOrder(db, user.id, null),
  ]);
  const cardsEnabled = Boolean(settings.cardGatewayUrl);
  const deliveryOptions = DELIVERY_OPTIONS.map((option) => ({
    option,
    feeCents: deliveryFeeFor(option, settings.standardDeliveryCents),
    estimate: getDeliveryEstimate(settings, option),
  }));
  return {
    ...account,
    problems: await previewLineProblems(db, cart.lines, unpaidOrder),
    addresses,
    deliveryOptions,
    cardsEnabled,
    cards: cardsEnabled ? cards : [],
    limits,
    unpaidOrder,
  };
}

async function assertWithinLimits(tx, settings, draft) {
  const limits = await getSpendingLimits(tx, settings, draft.buyer.id);
  const exceededLimit = findExceededLimit(limits, draft.totalCents);
  if (!exceededLimit) return;
  const message = `${describeExceededLimit(exceededLimit)} Request approval to order it.`;
  throw conflict('approval_required', message, { exceededLimit });
}

async function submitCart(tx, settings, user, input) {
  await lockCart(tx, user.id);
  const previousRequest = await tx.one(
    'SELECT order_id, request_hash FROM order_idempotency_keys WHERE user_id = $1 AND key = $2',
    [user.id, input.idempotencyKey],
  );
  if (previousRequest) {
    assertSameRequest(previousRequest.requestHash, input);
    return { orderId: previousRequest.orderId };
  }

  const reusableOrderId = await findReusableOrderId(tx, user.id, null);
  const draft = await prepareCartDraft(tx, settings, user, input);
  await assertWithinLimits(tx, settings, draft);
  const submission = await submitOrder(tx, settings, draft, { reusableOrderId, approvalId: null });
  await tx.run(
    'INSERT INTO order_idempotency_keys (user_id, key, request_hash, order_id) VALUES ($1, $2, $3, $4)',
    [user.id, input.idempotencyKey, hashRequest(input), submission.orderId],
  );
  return submission;
}

/** Orders the cart of `user` and returns the order. `input` is `orderForm` plus `idempotencyKey`. */
async function checkOutCart(dependencies, user, input) {
  const { db, settings } = dependencies;
  const submission = await db.transaction((tx) => submitCart(tx, settings, user, input));
  return completeOrder(dependencies, submission);
}

module.exports = { getCheckoutOptions, checkOutCart };
