// Writes the valid rows of `staged_products` to `products`.
const { IS_NEW_PRODUCT_SQL } = require('./staging');
const { UNCATEGORIZED_PATH_SQL } = require('./write-categories');

/** Category pages list products by id, so the start of a file decides which come first. */
const LAST_UNGROUPED_LINE = 60_000;

// For each column of `products`: its SQL value when the cell is blank. With `keepIfBlank`, that
// value applies to new products only, and a blank cell leaves an existing product's value as it is.
const PRODUCT_COLUMNS = {
  name: { blankValue: 'NULL', keepIfBlank: true },
  list_price_cents: { blankValue: 'NULL', keepIfBlank: true },
  uom: { blankValue: "'each'", keepIfBlank: true },
  pack_qty: { blankValue: '1', keepIfBlank: true },
  mfr_name: { blankValue: 'NULL' },
  mfr_part_no: { blankValue: 'NULL' },
  mfr_part_key: { blankValue: 'NULL' },
  gtin: { blankValue: 'NULL' },
  featured_discount_pct: { blankValue: '0' },
  image_keys: { blankValue: "'{}'" },
  is_repair_part: { blankValue: 'false' },
  compatible_models: { blankValue: "'{}'" },
  discontinued: { blankValue: 'false' },
  replacement_sku: { blankValue: 'NULL' },
};

/** Returns a Map from each `products` column that the file supplies to its new value in SQL. */
function buildAssignments(tx, columns) {
  const suppliedColumns = new Set(columns.map(({ column }) => column));
  if (suppliedColumns.has('mfr_part_no')) suppliedColumns.add('mfr_part_key');

  const assignments = new Map();
  for (const [column, { blankValue, keepIfBlank }] of Object.entries(PRODUCT_COLUMNS)) {
    if (!suppliedColumns.has(column)) continue;
    assignments.set(column, `coalesce(s.${column}, ${keepIfBlank ? `p.${column}` : blankValue})`);
  }
  if (suppliedColumns.has('category_path')) {
    assignments.set('category_id', 'coalesce(c.id, p.category_id)');
  }
  const specNames = columns
    .filter(({ specName }) => specName)
    .map(({ specName }) => tx.client.escapeLiteral(specName));
  if (specNames.length > 0) {
    assignments.set('specs', `(p.specs - ARRAY[${specNames}]) || coalesce(s.specs, '{}')`);
  }
  return assignments;
}

/**
 * Updates the existing products whose values differ. `sku` is never assigned: that would take a row
 * lock that conflicts with the foreign key checks of carts, lists and quotes.
 */
async function updateProducts(tx, columns) {
  const assignments = buildAssignments(tx, columns);
  if (assignments.size === 0) return 0;

  const columnNames = [...assignments.keys()];
  const oldValues = `ROW(${columnNames.map((column) => `p.${column}`)})`;
  const newValues = `ROW(${[...assignments.values()]})`;
  return tx.run(
    `UPDATE products p SET (${columnNames}) = ${newValues}
     FROM staged_products s LEFT JOIN categories c ON c.path = s.category_path
     WHERE p.sku = s.sku AND s.error IS NULL AND ${oldValues} IS DISTINCT FROM ${newValues}`,
  );
}

/**
 * Inserts the new products. Up to LAST_UNGROUPED_LINE their ids follow the file, and after it they
 * are grouped by category: the search index is several times faster if similar products are adjacent.
 */
function insertProducts(tx) {
  const values = Object.entries(PRODUCT_COLUMNS).map(
    ([column, { blankValue }]) => `coalesce(s.${column}, d.${column}, ${blankValue})`,
  );
  // One integer sorts faster than two.
  const sortKeySql = `s.line + CASE WHEN s.line > ${LAST_UNGROUPED_LINE} THEN c.id::bigint << 32 ELSE 0 END`;
  return tx.run(
    `INSERT INTO products (sku, sku_key, category_id, specs, ${Object.keys(PRODUCT_COLUMNS)})
     SELECT s.sku, s.sku_key, c.id, coalesce(d.specs || s.specs, s.specs, d.specs, '{}'), ${values}
     FROM staged_products s
     CROSS JOIN staged_defaults d
     JOIN categories c ON c.path = coalesce(s.category_path, d.category_path, ${UNCATEGORIZED_PATH_SQL})
     WHERE ${IS_NEW_PRODUCT_SQL}
     ORDER BY ${sortKeySql}`,
  );
}

async function countNewProducts(tx) {
  const { count } = await tx.one(
    `SELECT count(*) FROM staged_products s WHERE ${IS_NEW_PRODUCT_SQL}`,
  );
  return count;
}

module.exports = { LAST_UNGROUPED_LINE, updateProducts, insertProducts, countNewProducts };
