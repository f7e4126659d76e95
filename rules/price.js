const { MAX_DISCOUNT_PCT } = require('./limits');

/** The unit price in cents, rounded half up. Integer arithmetic keeps $2.50 at 7% off at $2.33. */
function customerPriceCents(listPrice, discountPct = 0) {
  return Math.floor((listPrice * (100 - Math.min(discountPct, MAX_DISCOUNT_PCT)) + 50) / 100);
}

/** Totals for lines of `{ qty, unitPriceCents, product: { listPrice } }`. */
function totalsOf(lines, feeCents = 0) {
  let subtotalCents = 0;
  let savingsCents = 0;
  for (const { qty, unitPriceCents, product } of lines) {
    subtotalCents += qty * unitPriceCents;
    savingsCents += qty * Math.max(0, product.listPrice - unitPriceCents);
  }
  const deliveryFeeCents = lines.length > 0 ? feeCents : 0;
  return {
    subtotalCents,
    savingsCents,
    deliveryFeeCents,
    totalCents: subtotalCents + deliveryFeeCents,
  };
}

module.exports = { customerPriceCents, totalsOf };
