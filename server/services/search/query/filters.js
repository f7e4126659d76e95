const keys = require('../storage/keys');

/** Splits a "Name:Value" filter at its first colon. */
function parseSpecFilter(filter) {
  const colonIndex = filter.indexOf(':');
  return { name: filter.slice(0, colonIndex), value: filter.slice(colonIndex + 1) };
}

const toSpecFilterName = (specName) => `spec:${specName.split(':')[0]}`;

/** Returns a Map from filter name to posting keys. A product must match one key of each filter. */
function listFilterKeys({ categoryId, brands, specs, featured, repairPartsOnly }) {
  const keysByFilter = new Map();
  if (categoryId) keysByFilter.set('category', [keys.toCategoryKey(Number(categoryId))]);
  if (featured) keysByFilter.set('featured', [keys.FEATURED_KEY]);
  if (repairPartsOnly) keysByFilter.set('repairPart', [keys.REPAIR_PART_KEY]);
  if (brands.length > 0) keysByFilter.set('brand', brands.map(keys.toBrandKey));
  for (const filter of specs) {
    const filterName = toSpecFilterName(parseSpecFilter(filter).name);
    keysByFilter.set(filterName, [
      ...(keysByFilter.get(filterName) ?? []),
      keys.toSpecFilterKey(filter),
    ]);
  }
  return keysByFilter;
}

/** Returns a Map from the name of each active filter in `criteria` to the products that pass it. */
async function loadFilters(reader, criteria) {
  const keysByFilter = listFilterKeys(criteria);
  await reader.loadPostings([...keysByFilter.values()].flat());
  const filters = new Map();
  for (const [name, postingKeys] of keysByFilter) {
    filters.set(name, reader.sets.unionSets(reader.getPostings(postingKeys)));
  }
  if (criteria.inStock) filters.set('inStock', reader.inStock);
  return filters;
}

/** Returns the `matches` that pass all `filters`. */
function applyFilters(reader, matches, filters) {
  return reader.intersectInScope(matches, [...filters.values()]);
}

/** Returns what `results` would be without the filters in `ignoredNames`. */
function applyOtherFilters(reader, { matches, filters, results }, ignoredNames) {
  const otherFilters = new Map([...filters].filter(([name]) => !ignoredNames.includes(name)));
  return otherFilters.size === filters.size ? results : applyFilters(reader, matches, otherFilters);
}

module.exports = {
  applyFilters,
  applyOtherFilters,
  loadFilters,
  parseSpecFilter,
  toSpecFilterName,
};
