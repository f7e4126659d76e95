const { toPrefixRange } = require('../storage/format');
const { getCachedSize } = require('../storage/index-reader');
const { toSpecFacetPrefix, toSpecFilterKey } = require('../storage/keys');
const { POSTING_COLUMNS_SQL, decodePostings } = require('../storage/postings');
const { sortBySize } = require('../text/size-order');
const { applyFilters, parseSpecFilter, toSpecFilterName } = require('./filters');

const MAX_SPECS_PER_CATEGORY = 12;
/** A spec with more distinct values than this in one category is not offered as a filter. */
const MAX_VALUES_PER_SPEC = 500;

/** Returns `{ name, value, products }` for each value of the most common specs of a category. */
async function loadCategorySpecs({ db, snapshot }, categoryId) {
  const prefix = toSpecFacetPrefix(categoryId);
  const cached = snapshot.cache.get(prefix);
  if (cached) return cached;

  const rows = await db.all(
    `SELECT ${POSTING_COLUMNS_SQL} FROM search_postings
     WHERE key BETWEEN $1 AND $2 AND split_part(key, E'\\t', 2) = ANY (ARRAY(
       SELECT split_part(key, E'\\t', 2)
       FROM (SELECT key, sum(product_count) AS product_count FROM search_postings
             WHERE key BETWEEN $1 AND $2 GROUP BY key) spec_value
       GROUP BY 1 HAVING count(*) <= ${MAX_VALUES_PER_SPEC}
       ORDER BY sum(product_count) DESC, 1 LIMIT ${MAX_SPECS_PER_CATEGORY}))`,
    toPrefixRange(prefix),
  );
  const entries = [...decodePostings(snapshot.sets, rows)].map(([key, products]) => {
    const [, name, value] = key.split('\t');
    return { name, value, products };
  });
  const { specNames } = snapshot;
  entries.sort((a, b) => specNames.indexOf(a.name) - specNames.indexOf(b.name));
  const size = entries.reduce((sum, { products }) => sum + getCachedSize(products), prefix.length);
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

/** The posting of a selected value spans all categories, so its count replaces their sum. */
function countSpecValues({ sets }, products, entries) {
  const entryCounts = sets.countIntersections(
    products,
    entries.map((entry) => entry.products),
  );
  const countsByValue = new Map();
  for (const [index, { value, isSelected }] of entries.entries()) {
    const count = entryCounts[index];
    if (isSelected) countsByValue.set(value, count);
    else if (count > 0) countsByValue.set(value, (countsByValue.get(value) ?? 0) + count);
  }
  const values = [...countsByValue].map(([value, count]) => ({ value, count }));
  return sortBySize(values, ({ value }) => value);
}

/**
 * Returns `{ name, values: [{ value, count }] }` for the specs of `categoryIds`, with values in
 * numeric order. `selectedSpecs` ("Name:Value") are always listed, so that they can be cleared.
 */
async function buildSpecFacets(reader, { matches, filters, categoryIds }, selectedSpecs) {
  const sharedEntries = await loadSharedSpecs(reader, categoryIds);
  const selectedEntries = selectedSpecs.map((filter) => ({
    ...parseSpecFilter(filter),
    products: reader.getPosting(toSpecFilterKey(filter)),
    isSelected: true,
  }));
  const entries = [...sharedEntries, ...selectedEntries];
  const names = [...new Set(entries.map((entry) => entry.name))];
  const facets = names.map((name) => {
    const products = applyFilters(reader, matches, filters, [toSpecFilterName(name)]);
    const specEntries = entries.filter((entry) => entry.name === name);
    return { name, values: countSpecValues(reader, products, specEntries) };
  });
  return facets.filter((facet) => facet.values.length > 0);
}

module.exports = { buildSpecFacets };
