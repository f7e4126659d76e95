/** Returns a Map from id to category. `lineage` holds the ids from the root to the category. */
async function loadCategories(db) {
  const rows = await db.all(
    'SELECT id, parent_id, name, path, product_count FROM categories ORDER BY level',
  );
  const parentIds = new Set(rows.map((row) => row.parentId));
  const categories = new Map();
  for (const row of rows) {
    const parentLineage = categories.get(row.parentId)?.lineage ?? [];
    const lineage = [...parentLineage, row.id];
    categories.set(row.id, { ...row, lineage, isLeaf: !parentIds.has(row.id) });
  }
  return categories;
}

module.exports = { loadCategories };
