// The sections of Home that do not depend on order history. Each reads a bounded number of rows.
const { listCategories } = require('../catalog/categories');
const { productRowSql, toProductRow } = require('../product-rows');

const PRODUCT_LIMIT = 10;
const CATEGORY_LIMIT = 12;

/**
 * The best products of the sample `sampleSql`: one from each category before a second from any, and
 * then those in stock, with an image and with the largest discount.
 */
async function selectBestProducts(db, accountId, sampleSql) {
  const rows = await db.all(
    `SELECT ${productRowSql('$1')} AS product
     FROM (
       SELECT * FROM (${sampleSql}) sample
       ORDER BY row_number() OVER (PARTITION BY category_id ORDER BY featured_discount_pct DESC, id),
                (SELECT qty = 0 FROM stock WHERE product_id = sample.id), image_keys = '{}',
                featured_discount_pct DESC, hashint4(id)
       LIMIT ${PRODUCT_LIMIT}
     ) p`,
    [accountId],
  );
  return rows.map(({ product }) => toProductRow(product));
}

function getFeaturedProducts(db, accountId) {
  return selectBestProducts(
    db,
    accountId,
    `SELECT * FROM products WHERE featured_discount_pct > 0 AND NOT discontinued
     ORDER BY hashint4(id) LIMIT 30`,
  );
}

/** Products at evenly spaced ids, which fill Home when there are no deals or suggestions. */
function getCatalogSample(db, accountId) {
  return selectBestProducts(
    db,
    accountId,
    `SELECT * FROM products WHERE id = ANY(ARRAY(
       SELECT (SELECT id FROM products
               WHERE id > (SELECT max(id)::bigint FROM products) * step / 20 AND NOT discontinued
               ORDER BY id LIMIT 1)
       FROM generate_series(0, 19) step))`,
  );
}

/** The top-level categories with the most products. */
async function getTopCategories(db) {
  const categories = await listCategories(db, { maxLevel: 1 });
  return categories.sort((a, b) => b.productCount - a.productCount).slice(0, CATEGORY_LIMIT);
}

module.exports = { getFeaturedProducts, getCatalogSample, getTopCategories };
