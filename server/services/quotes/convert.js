const { MAX_LINES } = require('@keyway/rules/limits');
const { canConvertQuote } = require('@keyway/rules/quotes');
const { conflict } = require('../../utils/app-error');
const { loadCart, lockCart, saveCartLines } = require('../cart');
const { lockQuote } = require('./read');

function assertConvertible(quote) {
  if (canConvertQuote(quote)) return;
  if (quote.orderId) throw conflict('quote_ordered', 'This quote has already been ordered.');
  if (['draft', 'submitted', 'declined'].includes(quote.status)) {
    throw conflict('quote_not_priced', 'Only a priced quote can be added to the cart.');
  }
  throw conflict('quote_expired', 'This quote has expired. Copy it to ask for new prices.');
}

/** A quote's lines are in one cart at most. The cart of a removed member does not count. */
async function assertNotInOtherCart(tx, user, quoteId) {
  const holder = await tx.one(
    `SELECT u.name FROM cart_lines l JOIN users u ON u.id = l.user_id
     WHERE l.quote_id = $1 AND l.user_id <> $2 AND u.removed_at IS NULL LIMIT 1`,
    [quoteId, user.id],
  );
  if (holder) throw conflict('quote_in_other_cart', `This quote is in ${holder.name}'s cart.`);
}

function toCartLine(quote, { sku, qty, quotedPriceCents, product }) {
  return { sku, qty, unitPriceCents: quotedPriceCents, quoteId: quote.id, openedBy: null, product };
}

/**
 * Puts the quote's lines in the cart of `user` at the quoted prices. Idempotent. Returns the quote
 * with `skippedSkus`, the lines that were left out because their product is discontinued.
 */
function convertQuote(db, user, quoteId) {
  return db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const quote = await lockQuote(tx, user.accountId, quoteId);
    assertConvertible(quote);
    await assertNotInOtherCart(tx, user, quote.id);

    const availableLines = quote.lines.filter(({ product }) => !product.discontinued);
    const skippedLines = quote.lines.filter(({ product }) => product.discontinued);
    if (availableLines.length === 0) {
      throw conflict('discontinued', 'The parts on this quote are no longer available.');
    }

    const cart = await loadCart(tx, user);
    const cartLines = [
      ...cart.lines.filter((line) => line.quoteId !== quote.id),
      ...availableLines.map((line) => toCartLine(quote, line)),
    ];
    if (cartLines.length > MAX_LINES) {
      throw conflict('too_many_lines', `A cart holds up to ${MAX_LINES} lines. Make room first.`);
    }
    await saveCartLines(tx, cart, cartLines);
    await tx.run("UPDATE quotes SET status = 'converted' WHERE id = $1", [quote.id]);
    return { ...quote, status: 'converted', skippedSkus: skippedLines.map(({ sku }) => sku) };
  });
}

module.exports = { convertQuote };
