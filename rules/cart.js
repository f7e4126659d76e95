// How a change alters a cart. The server runs this to store the result and the app runs it to show
// queued changes at once, so the two always agree.
const { MAX_LINES } = require('./limits');
const { applied, refused } = require('./outcome');
const { QTY_MESSAGE, isQty, roundToPack } = require('./quantity');

const CART_OPS = ['add', 'set', 'remove', 'undo'];

const lineKey = ({ sku, quoteId }) => `${quoteId ?? ''}:${sku}`;

/** Lines in the form that `applyCartChange` edits. */
const linesByKey = (lines) => new Map(lines.map((line) => [lineKey(line), line]));

/** Compares the rounded `qty`, because the pack size may have changed since `line` was quoted. */
function isShortLineReduction(line, { op, qty }) {
  if (op !== 'set' || !line) return false;
  const { packQty, stockQty } = line.product;
  return stockQty < line.qty && roundToPack(qty, packQty).qty <= line.qty;
}

function findRefusal(lines, change, product) {
  const line = lines.get(lineKey(change));
  if (!isQty(change.qty)) return refused('invalid_quantity', QTY_MESSAGE);
  if (!product) return refused('not_found', 'This part is not in the catalog.');
  if (product.discontinued) return refused('discontinued', 'This part is no longer available.');
  if (change.quoteId && !isShortLineReduction(line, change)) {
    return refused('quote_locked', 'A quoted quantity cannot be changed.');
  }
  if (!line && lines.size >= MAX_LINES) {
    return refused('too_many_lines', `A cart holds up to ${MAX_LINES} lines.`);
  }
  return null;
}

function putQuantity(lines, change, product) {
  const refusal = findRefusal(lines, change, product);
  if (refusal) return refusal;

  const line = lines.get(lineKey(change)) ?? {
    sku: change.sku,
    qty: 0,
    unitPriceCents: product.priceCents,
    quoteId: null,
    openedBy: change.id,
    product,
  };
  const adding = change.op === 'add';
  const { qty, notice } = roundToPack(change.qty + (adding ? line.qty : 0), product.packQty);
  lines.set(lineKey(line), { ...line, qty });
  return applied({
    sku: line.sku,
    qty,
    notice,
    ...(adding && { addedQty: qty - line.qty, openedBy: line.openedBy }),
  });
}

function takeBack(lines, add) {
  if (add?.addedQty === undefined) return refused('nothing_to_undo', 'There is nothing to undo.');
  const line = lines.get(lineKey(add));
  // A line that was removed or ordered, and then begun again, holds nothing of that add.
  if (line?.openedBy !== add.openedBy) return applied({ sku: add.sku, qty: line?.qty ?? 0 });

  const qty = Math.max(0, line.qty - add.addedQty);
  if (qty > 0) lines.set(lineKey(line), { ...line, qty });
  else lines.delete(lineKey(line));
  return applied({ sku: add.sku, qty });
}

/**
 * Applies one change to `lines` (from `linesByKey`) and returns its outcome.
 * `product` is the change's product. `undone` is the outcome of the add that an undo names.
 */
function applyCartChange(lines, change, { product, undone }) {
  if (change.op === 'undo') return takeBack(lines, undone);
  if (change.op !== 'remove') return putQuantity(lines, change, product);
  lines.delete(lineKey(change));
  return applied({ sku: change.sku, qty: 0 });
}

module.exports = { CART_OPS, lineKey, linesByKey, applyCartChange };
