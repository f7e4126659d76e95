const { analyzeProduct } = require('../indexing/analyze-product');

/** Analyzing this many products is faster than loading the postings of a long query. */
const MAX_ANALYZED_PRODUCTS = 80;

async function derivePostings({ db, sets, snapshot }, keys, products) {
  const rows = await db.all(
    'SELECT id, build_search_document(p) AS document FROM products p WHERE id = ANY($1)',
    [products.toArray()],
  );
  const idsByKey = new Map(keys.map((key) => [key, []]));
  for (const { id, document } of rows) {
    // An import that committed after the snapshot was read can have moved it to a new category.
    const category = snapshot.categories.get(document.categoryId);
    if (!category) continue;
    for (const key of analyzeProduct(document, category).postingKeys) idsByKey.get(key)?.push(id);
  }
  return new Map([...idsByKey].map(([key, ids]) => [key, sets.createSet(ids)]));
}

/** Returns a Map from each of `keys` to a posting that is complete at least within `products`. */
async function loadScopedPostings(reader, keys, products) {
  if (products.size <= MAX_ANALYZED_PRODUCTS) return derivePostings(reader, keys, products);
  await reader.loadPostings(keys);
  return new Map(keys.map((key) => [key, reader.getPosting(key)]));
}

module.exports = { MAX_ANALYZED_PRODUCTS, loadScopedPostings };
