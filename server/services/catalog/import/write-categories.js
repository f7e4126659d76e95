const { UNCATEGORIZED_NAME } = require('../categories');
const { IS_NEW_PRODUCT_SQL } = require('./staging');

const UNCATEGORIZED_PATH_SQL = `ARRAY['${UNCATEGORIZED_NAME}']`;

/** Creates the missing categories, with their ancestors, that valid staged rows refer to. */
async function insertCategories(tx) {
  await tx.run(
    `WITH used_paths AS (
       SELECT DISTINCT category_path AS path FROM staged_products
       WHERE error IS NULL AND category_path IS NOT NULL
       UNION
       SELECT coalesce(category_path, ${UNCATEGORIZED_PATH_SQL}) FROM staged_defaults
       WHERE 0 < (SELECT count(*) FROM staged_products s WHERE s.category_path IS NULL AND ${IS_NEW_PRODUCT_SQL})
     )
     INSERT INTO categories (path, name, level)
     SELECT DISTINCT u.path[:depth], u.path[depth], depth
     FROM used_paths u, generate_series(1, cardinality(u.path)) depth
     WHERE NOT EXISTS (SELECT FROM categories c WHERE c.path = u.path[:depth])
     ORDER BY 1`,
  );
  await tx.run(
    `UPDATE categories child SET parent_id = parent.id FROM categories parent
     WHERE child.parent_id IS NULL AND child.level > 1 AND parent.path = child.path[:child.level - 1]`,
  );
}

/** Recomputes every `product_count`. A category's image is that of its largest product group. */
async function refreshCategorySummaries(tx) {
  await tx.run(
    `WITH direct AS (
       SELECT category_id, count(*) AS product_count,
              min(id) FILTER (WHERE cardinality(image_keys) > 0) AS image_product_id
       FROM products WHERE NOT discontinued GROUP BY category_id
     ), summaries AS (
       SELECT c.path[:depth] AS path, sum(direct.product_count) AS product_count,
              (array_agg(p.image_keys[1] ORDER BY p.id IS NULL, direct.product_count DESC, p.id))[1] AS image_key
       FROM direct
       JOIN categories c ON c.id = direct.category_id
       LEFT JOIN products p ON p.id = direct.image_product_id
       CROSS JOIN generate_series(1, c.level) depth
       GROUP BY 1
     )
     UPDATE categories target
     SET product_count = coalesce(s.product_count, 0), image_key = s.image_key
     FROM categories c LEFT JOIN summaries s USING (path)
     WHERE target.id = c.id
       AND (c.product_count, c.image_key) IS DISTINCT FROM (coalesce(s.product_count, 0), s.image_key)`,
  );
}

module.exports = { UNCATEGORIZED_PATH_SQL, insertCategories, refreshCategorySummaries };
