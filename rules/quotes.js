// What a buyer may do with a quote. The database enforces the transitions between statuses.

const QUOTE_STATUSES = ['draft', 'submitted', 'priced', 'declined', 'expired', 'converted'];

const formatQuoteNumber = (number) => `Q-${number}`;

/** A converted quote can be put back in the cart until it is ordered or expires. */
function canConvertQuote({ status, orderId, expiresAt }, now = new Date()) {
  return ['priced', 'converted'].includes(status) && !orderId && new Date(expiresAt) > now;
}

/** A quote can be copied to a new draft once it can no longer yield an order. */
function canCopyQuote(quote, now = new Date()) {
  return !['draft', 'submitted'].includes(quote.status) && !canConvertQuote(quote, now);
}

module.exports = { QUOTE_STATUSES, formatQuoteNumber, canConvertQuote, canCopyQuote };
