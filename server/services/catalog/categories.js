const { notFound } = require('../../utils/app-error');
const { thumbnailUrl } = require('../product-rows');

/** The category of products that were imported without a category path. */
const UNCATEGORIZED_NAME = 'Other products';

const CATEGORY_COLUMNS =
  'c.id::text, c.parent_id::text, c.name, c.level, c.product_count, c.image_key';

/** SQL for the JSON array of `{ id, name }` from the top level down to the category aliased `c`. */
const BREADCRUMBS_SQL = `(
  SELECT json_agg(json_build_object(
    'id', (SELECT id::text FROM categories WHERE path = c.path[:depth]), 'name', c.path[depth]
  ) ORDER BY depth)
  FROM generate_series(1, c.level) depth)`;

const toCategory = ({ imageKey, ...row }) => ({ ...row, thumbnailUrl: thumbnailUrl(imageKey) });

/** Lists the categories that have products on sale, by level and then by name. */
async function listCategories(db, { parentId, maxLevel }) {
  const rows = await db.all(
    `SELECT ${CATEGORY_COLUMNS} FROM categories c
     WHERE c.product_count > 0
       AND ($1::integer IS NULL OR c.parent_id = $1) AND ($2::integer IS NULL OR c.level <= $2)
     ORDER BY c.level, lower(c.name), c.id`,
    [parentId, maxLevel],
  );
  return rows.map(toCategory);
}

async function getCategory(db, categoryId) {
  const [row, children] = await Promise.all([
    db.one(
      `SELECT ${CATEGORY_COLUMNS}, ${BREADCRUMBS_SQL} AS breadcrumbs FROM categories c WHERE c.id = $1`,
      [categoryId],
    ),
    listCategories(db, { parentId: categoryId }),
  ]);
  if (!row) throw notFound('That category');
  return { ...toCategory(row), children };
}

module.exports = { BREADCRUMBS_SQL, UNCATEGORIZED_NAME, listCategories, getCategory };
