const ENTRIES_SQL = `unnest($1::int[], $2::text[], $3::int[], $4::text[])
  AS entry (brand_id, model_key, product_id, model)`;

const toEntryValues = (brands, entries) => [
  entries.map((entry) => brands.registerBrand(entry.mfrName)),
  entries.map((entry) => entry.modelKey),
  entries.map((entry) => entry.productId),
  entries.map((entry) => entry.model),
];

/** Deletes `removals` from search_repair_models, then inserts `additions`. */
async function writeModelChanges(tx, brands, additions, removals) {
  if (removals.length > 0) {
    await tx.run(
      `DELETE FROM search_repair_models stored USING ${ENTRIES_SQL}
       WHERE (stored.brand_id, stored.model_key, stored.product_id)
           = (entry.brand_id, entry.model_key, entry.product_id)`,
      toEntryValues(brands, removals),
    );
  }
  if (additions.length > 0) {
    await tx.run(
      `INSERT INTO search_repair_models (brand_id, model_key, product_id, model)
       SELECT * FROM ${ENTRIES_SQL} ON CONFLICT DO NOTHING`,
      toEntryValues(brands, additions),
    );
  }
}

module.exports = { writeModelChanges };
