// Suggestions from one user's recent orders and views, and from the categories of those products.
const { UNCATEGORIZED_NAME } = require('../catalog/categories');
const { productRowSql, toProductRow } = require('../product-rows');

const RECENT_ORDER_COUNT = 3;
const LINES_PER_ORDER = 3;
const RECENT_VIEW_COUNT = 4;
const SUGGESTION_LIMIT = 10;

/** The user's last placed orders, newest first, each with its first few `skus`. */
function getRecentOrders(db, userId) {
  return db.all(
    `SELECT o.id, o.number, o.status, o.earliest_delivery, o.est_delivery, o.total_cents, o.placed_at,
            ARRAY(SELECT sku FROM order_lines WHERE order_id = o.id
                  ORDER BY position LIMIT ${LINES_PER_ORDER}) AS skus
     FROM orders o WHERE o.user_id = $1 AND o.status IN ('placed', 'shipped', 'delivered')
     ORDER BY o.placed_at DESC LIMIT ${RECENT_ORDER_COUNT}`,
    [userId],
  );
}

/**
 * A Map from each of `skus` to `{ product, categoryName, relatedProducts }`. The related products
 * are the best deal of its category and its neighbours there, which are usually other sizes.
 */
async function loadSources(db, accountId, skus) {
  const isRelatedSql = 'category_id = p.category_id AND NOT discontinued';
  const rows = await db.all(
    `SELECT p.sku, ${productRowSql('$1')} AS product,
            (SELECT name FROM categories WHERE id = p.category_id) AS category_name,
            (SELECT json_agg((SELECT ${productRowSql('$1')} FROM products p WHERE p.id = related.id))
             FROM (
               (SELECT id FROM products WHERE ${isRelatedSql} AND featured_discount_pct > 0 AND id <> p.id
                ORDER BY featured_discount_pct DESC, id LIMIT 1)
               UNION ALL
               (SELECT id FROM (
                  SELECT id, category_id, discontinued FROM products
                  WHERE (category_id, id) > (p.category_id, p.id) ORDER BY category_id, id LIMIT 1
                ) next_product WHERE ${isRelatedSql})
               UNION ALL
               (SELECT id FROM (
                  SELECT id, category_id, discontinued FROM products
                  WHERE (category_id, id) < (p.category_id, p.id)
                  ORDER BY category_id DESC, id DESC LIMIT 1
                ) previous_product WHERE ${isRelatedSql})
             ) related) AS related_products
     FROM products p WHERE p.sku = ANY($2)`,
    [accountId, skus],
  );
  return new Map(
    rows.map(({ sku, product, categoryName, relatedProducts }) => [
      sku,
      {
        product: toProductRow(product),
        categoryName,
        relatedProducts: (relatedProducts ?? []).map(toProductRow),
      },
    ]),
  );
}

/** Takes the first element of each array, then the second of each, and so on. */
function interleaveArrays(arrays) {
  const maxLength = Math.max(0, ...arrays.map((array) => array.length));
  const elements = [];
  for (let index = 0; index < maxLength; index += 1) {
    elements.push(...arrays.flatMap((array) => array.slice(index, index + 1)));
  }
  return elements;
}

/** `pastAction` is how the user came to the categories of `sources`: 'ordered from' or 'browsed'. */
function buildRelatedSuggestions(sources, pastAction) {
  const categorizedSources = sources.filter(
    ({ categoryName }) => categoryName !== UNCATEGORIZED_NAME,
  );
  const suggestionsBySource = categorizedSources.map(({ categoryName, relatedProducts }) =>
    relatedProducts.map((product) => ({ product, reason: `You ${pastAction} ${categoryName}` })),
  );
  // Reversed, so that a product is not shown next to the similar one that it came from.
  return interleaveArrays(suggestionsBySource.reverse());
}

/** Returns distinct, available `{ product, reason }` suggestions, none of them in `excludedSkus`. */
async function getSuggestions(db, accountId, { recentOrders, viewedSkus, excludedSkus }) {
  const recentlyViewedSkus = viewedSkus.slice(0, RECENT_VIEW_COUNT);
  const orderedSkus = recentOrders.flatMap(({ skus }) => skus);
  const sourcesBySku = await loadSources(db, accountId, [...recentlyViewedSkus, ...orderedSkus]);
  const getSources = (skus) => skus.map((sku) => sourcesBySku.get(sku)).filter(Boolean);
  const viewedSources = getSources(recentlyViewedSkus);
  const orderedSources = getSources(orderedSkus);

  const candidates = interleaveArrays([
    viewedSources.map(({ product }) => ({ product, reason: 'You viewed this recently' })),
    orderedSources.map(({ product }) => ({ product, reason: 'From a recent order' })),
    buildRelatedSuggestions(viewedSources, 'browsed'),
    buildRelatedSuggestions(orderedSources, 'ordered from'),
  ]);

  const usedSkus = new Set(excludedSkus);
  const suggestions = [];
  for (const candidate of candidates) {
    const { sku, discontinued } = candidate.product;
    if (discontinued || usedSkus.has(sku)) continue;
    usedSkus.add(sku);
    suggestions.push(candidate);
  }
  return suggestions.slice(0, SUGGESTION_LIMIT);
}

module.exports = { getRecentOrders, getSuggestions };
