const { applyCartChange, linesByKey } = require('@keyway/rules/cart');
const { applyChangesOnce, getCart, saveCartLines } = require('../cart');

module.exports = {
  'GET /cart': ({ state, user }) => getCart(state, user),

  'PUT /cart': ({ state, user, body }) => {
    const lines = linesByKey(getCart(state, user).lines);
    const outcomes = applyChangesOnce(state, body.changes, (change, undone) =>
      applyCartChange(lines, change, { product: state.products.get(change.sku), undone }),
    );
    saveCartLines(state, user, [...lines.values()]);
    return { ...getCart(state, user), outcomes };
  },

  'PATCH /cart/checkout': ({ state, user, body }) => {
    const cart = state.carts.get(user.id);
    Object.assign(cart.checkout, body);
    cart.revision += 1;
    return getCart(state, user);
  },
};
