const { toPrefixRange } = require('../storage/format');
const { getCachedSize, mergeSegments } = require('../storage/index-reader');
const { toSpecFacetPrefix, toSpecFilterKey } = require('../storage/keys');
const { sortBySize } = require('../text/size-order');
const { applyFilters, parseSpecFilter, toSpecFilterName } = require('./filters');

const MAX_SPECS_PER_CATEGORY = 12;
/** A spec with more distinct values than this in one category is not offered as a filter. */
const MAX_VALUES_PER_SPEC = 500;

/** Returns `{ name, value, buffer }` for each value of the most common specs of a category. */
async function loadCategorySpecs({ db, snapshot }, categoryId) {
  const prefix = toSpecFacetPrefix(categoryId);
  const cached = snapshot.cache.get(prefix);
  if (cached) return cached;

  const rows = await db.all(
    `SELECT key, bitmap FROM search_postings
     WHERE key BETWEEN $1 AND $2 AND split_part(key, E'\\t', 2) = ANY (ARRAY(
       SELECT split_part(key, E'\\t', 2)
       FROM (SELECT key, sum(product_count) AS product_count FROM search_postings
             WHERE key BETWEEN $1 AND $2 GROUP BY key) spec_value
       GROUP BY 1 HAVING count(*) <= ${MAX_VALUES_PER_SPEC}
       ORDER BY sum(product_count) DESC, 1 LIMIT ${MAX_SPECS_PER_CATEGORY}))`,
    toPrefixRange(prefix),
  );
  const entries = [...mergeSegments(rows)].map(([key, buffer]) => {
    const [, name, value] = key.split('\t');
    return { name, value, buffer };
  });
  const { specNames } = snapshot;
  entries.sort((a, b) => specNames.indexOf(a.name) - specNames.indexOf(b.name));
  const size = entries.reduce((sum, { buffer }) => sum + getCachedSize(buffer), prefix.length);
  snapshot.cache.set(prefix, entries, { size });
  return entries;
}

/** Returns the entries of the specs that all of `categoryIds` have, so that counts are complete. */
async function loadSharedSpecs(reader, categoryIds) {
  const entriesByCategory = await Promise.all(
    categoryIds.map((id) => loadCategorySpecs(reader, id)),
  );
  const nameSets = entriesByCategory.map((entries) => new Set(entries.map(({ name }) => name)));
  return entriesByCategory.flat().filter(({ name }) => nameSets.every((names) => names.has(name)));
}

/**
 * Returns `{ name, values: [{ value, count }] }` for the specs of `categoryIds`, with values in
 * numeric order. `selectedSpecs` ("Name:Value") are always listed, so that they can be cleared.
 */
async function buildSpecFacets(reader, { matches, filters, categoryIds }, selectedSpecs) {
  const facetsByName = new Map();
  function getFacet(name) {
    if (!facetsByName.has(name)) {
      const products = applyFilters(reader, matches, filters, [toSpecFilterName(name)]);
      facetsByName.set(name, { name, products, counts: new Map() });
    }
    return facetsByName.get(name);
  }

  for (const { name, value, buffer } of await loadSharedSpecs(reader, categoryIds)) {
    const { products, counts } = getFacet(name);
    const count = products.andCardinality(reader.deserializeBitmap(buffer));
    if (count > 0) counts.set(value, (counts.get(value) ?? 0) + count);
  }
  for (const filter of selectedSpecs) {
    const { name, value } = parseSpecFilter(filter);
    const { products, counts } = getFacet(name);
    counts.set(value, products.andCardinality(reader.getPosting(toSpecFilterKey(filter))));
  }

  return [...facetsByName.values()]
    .filter(({ counts }) => counts.size > 0)
    .map(({ name, counts }) => {
      const values = [...counts].map(([value, count]) => ({ value, count }));
      return { name, values: sortBySize(values, ({ value }) => value) };
    });
}

module.exports = { buildSpecFacets };
