const { QUOTE_STATUSES } = require('@keyway/rules/quotes');

const UNCOUNTED_STATUSES = ['pending_payment', 'cancelled'];

/** `state.orders` must be oldest first. */
function getFrequentItems(state) {
  const itemsBySku = new Map();
  for (const order of state.orders.filter(({ status }) => !UNCOUNTED_STATUSES.includes(status))) {
    for (const { sku, qty } of order.lines) {
      itemsBySku.set(sku, {
        sku,
        count: (itemsBySku.get(sku)?.count ?? 0) + 1,
        lastOrderedAt: order.createdAt,
        lastQty: qty,
        product: state.products.get(sku),
      });
    }
  }
  return [...itemsBySku.values()].sort((a, b) => b.count - a.count);
}

function countQuotesByStatus({ quotes }) {
  return Object.fromEntries(
    QUOTE_STATUSES.map((status) => [
      status,
      quotes.filter((quote) => quote.status === status).length,
    ]),
  );
}

module.exports = {
  'GET /frequent': ({ state }) => ({ items: getFrequentItems(state), nextCursor: null }),

  'GET /home': ({ state }) => ({
    frequent: getFrequentItems(state),
    dueForReorder: [],
    suggestions: [],
    catalogSample: [],
    featured: [...state.products.values()].filter((product) => product.featuredDiscountPct > 0),
    categories: [],
    latestOrder: null,
    delivery: null,
    quoteCounts: countQuotesByStatus(state),
    pendingApprovalCount: 0,
  }),
};
