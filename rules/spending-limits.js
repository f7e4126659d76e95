const { formatMoney } = require('./format');

/**
 * Returns the limit that an order of `totalCents` would exceed, as `{ kind, limitCents,
 * monthSpentCents? }`, or null. `limits` is null for a user without limits.
 */
function findExceededLimit(limits, totalCents) {
  if (!limits) return null;
  const { orderLimitCents, monthlyLimitCents, monthSpentCents } = limits;
  if (orderLimitCents !== null && totalCents > orderLimitCents) {
    return { kind: 'order', limitCents: orderLimitCents };
  }
  if (monthlyLimitCents !== null && monthSpentCents + totalCents > monthlyLimitCents) {
    return { kind: 'month', limitCents: monthlyLimitCents, monthSpentCents };
  }
  return null;
}

function describeExceededLimit({ kind, limitCents, monthSpentCents }) {
  const limit = formatMoney(limitCents);
  if (kind === 'order') return `This is over the limit of ${limit} per order.`;
  return `This is over the monthly limit of ${limit}, with ${formatMoney(monthSpentCents)} already ordered.`;
}

module.exports = { findExceededLimit, describeExceededLimit };
