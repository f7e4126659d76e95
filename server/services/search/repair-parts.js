const { partKey } = require('@keyway/rules/part-number');
const { productRowSql, toProductRow } = require('../product-rows');
const { countByBrand } = require('./query/facets');
const { executeSearch } = require('./search-products');
const { toPrefixRange } = require('./storage/format');
const { REPAIR_PART_KEY } = require('./storage/keys');

const MANUFACTURERS_PER_PAGE = 100;
const MAX_MODEL_SUGGESTIONS = 20;

const collator = new Intl.Collator('en');

/** Lists the manufacturers of repair parts whose name contains `q`. `cursor` is the last name seen. */
function listManufacturers({ searchIndex }, { q, cursor }) {
  return searchIndex.readIndex(async (reader) => {
    await reader.loadPostings([REPAIR_PART_KEY]);
    const repairParts = reader.getPosting(REPAIR_PART_KEY);
    const manufacturers = countByBrand(reader, repairParts)
      .map(({ value, count }) => ({ name: value, partCount: count }))
      .filter(({ name }) => !q || partKey(name).includes(partKey(q)))
      .filter(({ name }) => !cursor || collator.compare(name, cursor) > 0)
      .sort((a, b) => collator.compare(a.name, b.name));
    const items = manufacturers.slice(0, MANUFACTURERS_PER_PAGE);
    return { items, nextCursor: manufacturers.length > items.length ? items.at(-1).name : null };
  });
}

/** Returns the SQL condition and its values for the models of `manufacturer` that start with `q`. */
function buildModelCondition(snapshot, { manufacturer, q }) {
  const range = toPrefixRange(partKey(q ?? ''));
  if (!manufacturer) return { sql: 'model_key BETWEEN $1 AND $2', values: range };
  const brandId = snapshot.brands.findId(manufacturer) ?? null;
  return { sql: 'model_key BETWEEN $1 AND $2 AND brand_id = $3', values: [...range, brandId] };
}

/** Suggests the models that start with `q`, ignoring case, spaces and dashes. */
function suggestModels({ searchIndex }, criteria) {
  return searchIndex.readIndex(async ({ db, snapshot }) => {
    const condition = buildModelCondition(snapshot, criteria);
    const rows = await db.all(
      `SELECT min(model) AS model, brand_id, count(*) AS part_count FROM search_repair_models
       WHERE ${condition.sql} GROUP BY model_key, brand_id
       ORDER BY model_key, brand_id LIMIT ${MAX_MODEL_SUGGESTIONS}`,
      condition.values,
    );
    const items = rows.map(({ model, brandId, partCount }) => ({
      model,
      manufacturer: snapshot.brands.getName(brandId),
      partCount,
    }));
    return { items, nextCursor: null };
  });
}

/** Returns the parts that fit model `q` or, if there is no such model, a model that starts with it. */
async function matchModel(reader, criteria) {
  const condition = buildModelCondition(reader.snapshot, criteria);
  const { ids } = await reader.db.one(
    `SELECT coalesce(
       (SELECT json_agg(product_id) FROM search_repair_models WHERE ${condition.sql} AND model_key = $1),
       (SELECT json_agg(product_id) FROM search_repair_models WHERE ${condition.sql})) AS ids`,
    condition.values,
  );
  return reader.sets.createSet(ids);
}

async function addCompatibleModels(db, items) {
  const rows = await db.all('SELECT sku, compatible_models FROM products WHERE sku = ANY($1)', [
    items.map((item) => item.sku),
  ]);
  const modelsBySku = new Map(rows.map((row) => [row.sku, row.compatibleModels]));
  return items.map((item) => ({ ...item, compatibleModels: modelsBySku.get(item.sku) }));
}

/** Searches repair parts. `q` is a model, a part number or words. */
function searchRepairParts({ db, searchIndex }, accountId, { manufacturer, q, cursor }) {
  return searchIndex.readIndex(async (reader) => {
    const hasModel = partKey(q ?? '') !== '';
    const { page } = await executeSearch(reader, accountId, {
      q,
      cursor,
      brands: manufacturer ? [manufacturer] : [],
      repairPartsOnly: true,
      modelTiers: hasModel ? [await matchModel(reader, { manufacturer, q })] : [],
    });
    return { ...page, items: await addCompatibleModels(db, page.items) };
  });
}

/**
 * Returns `{ model, manufacturer, partCount, items }` for each of `texts` that is a known model,
 * ignoring case, spaces and dashes. `items` holds up to `limit` product rows.
 */
async function findPartsForModels(db, accountId, texts, { limit = 20 } = {}) {
  const rows = await db.all(
    `SELECT fit.model, brand.name AS manufacturer, fit.part_count,
            (SELECT json_agg(${productRowSql('$1')} ORDER BY p.id) FROM products p
             WHERE p.id = ANY(fit.product_ids[1:$3])) AS items
     FROM (SELECT min(model) AS model, model_key, brand_id, count(*) AS part_count,
                  array_agg(product_id ORDER BY product_id) AS product_ids
           FROM search_repair_models WHERE model_key = ANY($2) GROUP BY model_key, brand_id) fit
     LEFT JOIN search_brands brand ON brand.id = fit.brand_id
     ORDER BY array_position($2, fit.model_key), fit.part_count DESC`,
    [accountId, texts.map(partKey), limit],
  );
  return rows.map((row) => ({ ...row, items: row.items.map(toProductRow) }));
}

module.exports = { findPartsForModels, listManufacturers, searchRepairParts, suggestModels };
