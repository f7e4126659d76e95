const express = require('express');
const { CART_OPS } = require('@keyway/rules/cart');
const { id } = require('@keyway/rules/fields');
const { checkoutForm } = require('@keyway/rules/forms/checkout');
const { inBody, validate } = require('../middleware/validate');
const { createChangesChain } = require('../middleware/validate-lines');
const { changeCart, readCart, saveCheckoutForm } = require('../services/cart');
const { reply, replyIfUnchanged } = require('../utils/reply');

const changesChain = createChangesChain(CART_OPS, {
  quoteId: id('Quote', { optional: true }),
  undoes: (value, change) => id('The change to undo', { optional: change.op !== 'undo' })(value),
});

module.exports = function createCartRouter(dependencies) {
  const router = express.Router();

  router.get('/', async (req, res) => {
    if (!replyIfUnchanged(req, res, req.cartTag))
      reply(res, await readCart(dependencies, req.user));
  });

  router.put('/', validate(changesChain), async (req, res) => {
    reply(res, await changeCart(dependencies, req.user, req.input.changes));
  });

  router.patch('/checkout', validate(inBody(checkoutForm, { partial: true })), async (req, res) => {
    await saveCheckoutForm(dependencies.db, req.user.id, req.input);
    reply(res, await readCart(dependencies, req.user));
  });

  return router;
};
