// Validation chains that the cart, list and quote routes share.
const { id, oneOf, quantity, text } = require('@keyway/rules/fields');
const { MAX_CHANGES_PER_REQUEST, MAX_LINES, MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { LINE_OPS, TOO_MANY_LINES_MESSAGE } = require('@keyway/rules/lines');
const { listInBody } = require('./validate');

/** A chain for the optional body field `fieldName`, an array of `{ sku, qty }`. */
function createLinesChain(fieldName) {
  const lineForm = { sku: text('SKU', { max: MAX_SKU_CHARS }), qty: quantity() };
  const limit = { max: MAX_LINES, tooLong: TOO_MANY_LINES_MESSAGE };
  return listInBody(fieldName, lineForm, limit).optional();
}

/** A chain for `changes`, an array of `{ id, op, sku, qty, ...extraFields }` with `op` in `ops`. */
function createChangesChain(ops, extraFields) {
  const changeForm = {
    id: id('Change id'),
    op: oneOf('Operation', ops),
    sku: (value, change) =>
      text('SKU', { max: MAX_SKU_CHARS, optional: !LINE_OPS.includes(change.op) })(value),
    // An invalid `qty` refuses only its own change, so the rules validate it.
    qty: () => undefined,
    ...extraFields,
  };
  return listInBody('changes', changeForm, {
    max: MAX_CHANGES_PER_REQUEST,
    tooLong: `Send up to ${MAX_CHANGES_PER_REQUEST} changes at a time.`,
  });
}

module.exports = { createLinesChain, createChangesChain };
