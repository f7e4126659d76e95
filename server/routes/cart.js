const express = require('express');
const { CART_OPS } = require('@keyway/rules/cart');
const { id, oneOf, text } = require('@keyway/rules/fields');
const { checkoutForm } = require('@keyway/rules/forms/checkout');
const { MAX_CHANGES_PER_REQUEST, MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { inBody, listInBody, validate } = require('../middleware/validate');
const { changeCart, readCart, saveCheckoutForm } = require('../services/cart');
const { reply, replyIfUnchanged } = require('../utils/reply');

const changeForm = {
  id: id('Change id'),
  op: oneOf('Operation', CART_OPS),
  sku: (value, change) =>
    text('SKU', { max: MAX_SKU_CHARS, optional: change.op === 'undo' })(value),
  // A bad quantity is that change's own refusal, so that the rest still go through.
  qty: () => undefined,
  quoteId: id('Quote', { optional: true }),
  undoes: (value, change) => id('The change to undo', { optional: change.op !== 'undo' })(value),
};

const changeList = listInBody('changes', changeForm, {
  max: MAX_CHANGES_PER_REQUEST,
  tooLong: `Send up to ${MAX_CHANGES_PER_REQUEST} changes at a time.`,
});

module.exports = (dependencies) => {
  const router = express.Router();

  router.get('/', async (req, res) => {
    if (!replyIfUnchanged(req, res, req.cartTag))
      reply(res, await readCart(dependencies, req.user));
  });

  router.put('/', validate(changeList), async (req, res) => {
    reply(res, await changeCart(dependencies, req.user, req.input.changes));
  });

  router.patch('/checkout', validate(inBody(checkoutForm, { partial: true })), async (req, res) => {
    await saveCheckoutForm(dependencies.db, req.user.id, req.input);
    reply(res, await readCart(dependencies, req.user));
  });

  return router;
};
