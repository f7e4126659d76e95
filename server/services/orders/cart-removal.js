const { lineKey, linesByKey } = require('@keyway/rules/cart');
const { loadCart, saveCartLines, saveCheckoutForm } = require('../cart');

const PER_ORDER_FIELDS = { addressId: null, deliveryOption: null, poNumber: null, jobName: null };

/**
 * Subtracts the quantities of `submittedLines` from the locked cart of `buyer`, so that anything
 * added during a card payment stays. Resets the checkout form, except for the payment method.
 */
async function removeSubmittedLines(tx, buyer, submittedLines) {
  const cart = await loadCart(tx, buyer);
  const submittedByKey = linesByKey(submittedLines);
  const remainingLines = cart.lines
    .map((line) => ({ ...line, qty: line.qty - (submittedByKey.get(lineKey(line))?.qty ?? 0) }))
    .filter((line) => line.qty > 0);
  await saveCartLines(tx, cart, remainingLines);
  await saveCheckoutForm(tx, buyer.id, PER_ORDER_FIELDS);
}

module.exports = { removeSubmittedLines };
