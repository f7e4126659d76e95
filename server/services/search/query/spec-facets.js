const { toPrefixRange } = require('../storage/format');
const { toSpecFacetPrefix, toSpecFilterKey } = require('../storage/keys');
const { sortBySize } = require('../text/size-order');
const { applyOtherFilters, parseSpecFilter, toSpecFilterName } = require('./filters');
const { loadScopedPostings } = require('./scoped-postings');

const MAX_SPECS_PER_CATEGORY = 12;
/** A spec with more distinct values than this in one category is not offered as a filter. */
const MAX_VALUES_PER_SPEC = 500;

const CATEGORY_SPECS_SQL = `
  WITH spec_values AS (
    SELECT key, split_part(key, E'\\t', 2) AS name, split_part(key, E'\\t', 3) AS value,
           sum(product_count) AS count
    FROM search_postings WHERE key BETWEEN $1 AND $2 GROUP BY key
  )
  SELECT * FROM spec_values WHERE name IN (
    SELECT name FROM spec_values GROUP BY name HAVING count(*) <= ${MAX_VALUES_PER_SPEC}
    ORDER BY sum(count) DESC, name LIMIT ${MAX_SPECS_PER_CATEGORY})`;

const listSpecNames = (entries) => [...new Set(entries.map((entry) => entry.name))];

/** Returns `{ key, name, value, count }` for each value of a category's most common specs. */
async function loadCategorySpecs({ db, snapshot }, categoryId) {
  const { specCache, specNames } = snapshot;
  const cached = specCache.get(categoryId);
  if (cached) return cached;

  const entries = await db.all(CATEGORY_SPECS_SQL, toPrefixRange(toSpecFacetPrefix(categoryId)));
  entries.sort((a, b) => specNames.indexOf(a.name) - specNames.indexOf(b.name));
  specCache.set(categoryId, entries);
  return entries;
}

/** Returns the entries of the specs that all of `categoryIds` have, so that counts are complete. */
async function loadSharedSpecs(reader, categoryIds) {
  const entriesByCategory = await Promise.all(
    categoryIds.map((id) => loadCategorySpecs(reader, id)),
  );
  const nameLists = entriesByCategory.map(listSpecNames);
  const isShared = ({ name }) => nameLists.every((names) => names.includes(name));
  return entriesByCategory.flat().filter(isShared);
}

/** Returns `entries`, each with the `count` of `products` that have its value. */
async function countEntries(reader, entries, products) {
  const keys = entries.map((entry) => entry.key);
  const postings = await loadScopedPostings(reader, keys, products);
  return entries.map((entry) => ({
    ...entry,
    count: products.andCardinality(postings.get(entry.key)),
  }));
}

/** Returns a Map from each set of products to the `entries` that are counted within it. */
function groupEntriesByScope(reader, productSets, entries) {
  const entriesByScope = new Map();
  for (const name of listSpecNames(entries)) {
    const scope = applyOtherFilters(reader, productSets, [toSpecFilterName(name)]);
    const specEntries = entries.filter((entry) => entry.name === name);
    entriesByScope.set(scope, [...(entriesByScope.get(scope) ?? []), ...specEntries]);
  }
  return entriesByScope;
}

/** Counts each of `entries` among the matches that pass every filter but that of its own spec. */
async function countSpecValues(reader, productSets, entries) {
  const countedEntries = [];
  for (const [scope, scopeEntries] of groupEntriesByScope(reader, productSets, entries)) {
    // The counts of a whole category are stored, so they need no postings.
    const isWholeCategory = scope.size === productSets.filters.get('category')?.size;
    const counted = isWholeCategory
      ? scopeEntries
      : await countEntries(reader, scopeEntries, scope);
    countedEntries.push(counted);
  }
  return countedEntries.flat();
}

/** Returns `{ name, value, count }` for each of `selectedSpecs`, counted across all categories. */
function countSelectedValues(reader, results, selectedSpecs) {
  return selectedSpecs.map((filter) => ({
    ...parseSpecFilter(filter),
    count: results.andCardinality(reader.getPosting(toSpecFilterKey(filter))),
  }));
}

/** Sums the counts of spec `name` over its categories. A selected value's count replaces that sum. */
function listFacetValues(name, entries, selectedEntries) {
  const countsByValue = new Map();
  for (const { value, count } of entries.filter((entry) => entry.name === name)) {
    if (count > 0) countsByValue.set(value, (countsByValue.get(value) ?? 0) + count);
  }
  for (const { value, count } of selectedEntries.filter((entry) => entry.name === name)) {
    countsByValue.set(value, count);
  }
  const values = [...countsByValue].map(([value, count]) => ({ value, count }));
  return sortBySize(values, ({ value }) => value);
}

/**
 * Returns `{ name, values: [{ value, count }] }` for the specs of `categoryIds`, with values in
 * numeric order. `selectedSpecs` ("Name:Value") are always listed, so that they can be cleared.
 */
async function buildSpecFacets(reader, productSets, { categoryIds, selectedSpecs }) {
  const sharedEntries = await loadSharedSpecs(reader, categoryIds);
  const countedEntries = await countSpecValues(reader, productSets, sharedEntries);
  const selectedEntries = countSelectedValues(reader, productSets.results, selectedSpecs);
  return listSpecNames([...sharedEntries, ...selectedEntries])
    .map((name) => ({ name, values: listFacetValues(name, countedEntries, selectedEntries) }))
    .filter((facet) => facet.values.length > 0);
}

module.exports = { buildSpecFacets };
