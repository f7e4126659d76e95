const { deliveryFeeFor, deliveryOptionFor } = require('@keyway/rules/delivery');
const { totalsOf } = require('@keyway/rules/price');

const STANDARD_RATE_CENTS = 1295;

function getCart(state, user) {
  const cart = state.carts.get(user.id);
  const deliveryOption = deliveryOptionFor(true, cart.checkout.deliveryOption);
  return {
    ...cart,
    ...totalsOf(cart.lines, deliveryFeeFor(deliveryOption, STANDARD_RATE_CENTS)),
    userId: user.id,
    checkout: { addressId: state.account.defaultAddressId, ...cart.checkout, deliveryOption },
  };
}

function saveCartLines(state, user, lines) {
  const cart = state.carts.get(user.id);
  cart.lines = lines;
  cart.version += 1;
  cart.revision += 1;
}

/** Calls `applyChange(change, undoneOutcome)` once per change id, and returns every change's outcome. */
function applyChangesOnce({ outcomesByChangeId }, changes, applyChange) {
  return changes.map((change) => {
    if (!outcomesByChangeId.has(change.id)) {
      outcomesByChangeId.set(change.id, applyChange(change, outcomesByChangeId.get(change.undoes)));
    }
    return { id: change.id, ...outcomesByChangeId.get(change.id) };
  });
}

module.exports = { STANDARD_RATE_CENTS, getCart, saveCartLines, applyChangesOnce };
