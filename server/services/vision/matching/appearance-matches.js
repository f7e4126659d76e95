const { productRowSql, toProductRow } = require('../../product-rows');
const { searchProducts } = require('../../search/search-products');
const { selectVariedCandidates } = require('./diversify');

const MIN_LABEL_PROBABILITY = 0.3;
const MAX_LABEL_MATCHES_BEFORE_IMAGES = 4;

async function loadCandidates(db, accountId, neighbors) {
  const rows = await db.all(
    `SELECT neighbor.image_id, neighbor.similarity, ${productRowSql('$1')} AS product
     FROM unnest($2::integer[], $3::real[]) AS neighbor (image_id, similarity)
     JOIN catalog_images image ON image.id = neighbor.image_id
     JOIN products p ON p.id = ANY(image.product_ids)
     WHERE NOT p.discontinued AND image.image_key = ANY(p.image_keys)
     ORDER BY neighbor.similarity DESC, p.id`,
    [
      accountId,
      neighbors.map(({ imageId }) => imageId),
      neighbors.map(({ similarity }) => similarity),
    ],
  );
  const candidatesBySku = new Map();
  for (const row of rows) {
    const product = toProductRow(row.product);
    if (!candidatesBySku.has(product.sku)) candidatesBySku.set(product.sku, { ...row, product });
  }
  return [...candidatesBySku.values()];
}

/** Searches by the classifier's `label`, which also finds products that have no image. */
async function findLabeledProducts(dependencies, accountId, label, limit) {
  if (!label || label.probability < MIN_LABEL_PROBABILITY) return [];
  const { items, interpretation } = await searchProducts(dependencies, accountId, {
    q: label.text,
    limit,
    includeFacets: false,
  });
  if (interpretation.isNearest || interpretation.corrections.length > 0) return [];
  return items.map(({ matchType, ...product }) => product);
}

const toMatch = (product) => ({ ...product, matchedBy: 'appearance', matchedText: null });

/** Returns the product rows that look like the photo as `matches`, and whether they are `isStrong`. */
async function findAppearanceMatches(dependencies, accountId, { neighbors, label }, limit) {
  const { db, vision } = dependencies;
  const candidates = selectVariedCandidates(await loadCandidates(db, accountId, neighbors), limit);
  const products = candidates.map((candidate) => candidate.product);
  if (candidates[0]?.similarity >= vision.encoder.strongSimilarity) {
    return { matches: products.map(toMatch), isStrong: true };
  }

  const labelLimit = products.length > 0 ? MAX_LABEL_MATCHES_BEFORE_IMAGES : limit;
  const labeledProducts = await findLabeledProducts(dependencies, accountId, label, labelLimit);
  return { matches: [...labeledProducts, ...products].map(toMatch), isStrong: false };
}

module.exports = { findAppearanceMatches };
