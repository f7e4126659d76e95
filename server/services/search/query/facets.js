// Facet counts are exact. A facet ignores its own filter, so that a second value can be selected.
const { NO_BRAND_ID } = require('../storage/brands');
const { applyOtherFilters } = require('./filters');
const { countByColumn } = require('./scan');
const { buildSpecFacets } = require('./spec-facets');

const MAX_CATEGORY_VALUES = 30;
const MAX_BRAND_VALUES = 50;
/** Search results have spec facets if they lie in at most this many categories. */
const MAX_SPEC_CATEGORIES = 3;

const compareByCount = (a, b) => b.count - a.count;

function toCategoryValue({ id, name, path }, count) {
  return { id: String(id), name, path, count };
}

/** Returns `{ id, count }` for the categories of `products`, which pass the filter `categoryId`. */
function countByCategory({ snapshot }, products, { categoryId }) {
  const category = snapshot.categories.get(Number(categoryId));
  if (category?.isLeaf && !products.isEmpty) return [{ id: category.id, count: products.size }];
  return countByColumn(snapshot, products, 'categoryId', snapshot.categoryIdCount);
}

/** Returns `{ value, count }` for each manufacturer of `products`. */
function countByBrand({ snapshot }, products) {
  return countByColumn(snapshot, products, 'brandId', snapshot.brands.idCount)
    .filter(({ id }) => id !== NO_BRAND_ID)
    .map(({ id, count }) => ({ value: snapshot.brands.getName(id), count }));
}

function listTopCategories(categories, categoryCounts) {
  return categoryCounts
    .toSorted(compareByCount)
    .slice(0, MAX_CATEGORY_VALUES)
    .map(({ id, count }) => toCategoryValue(categories.get(id), count));
}

function listChildCategories(categories, categoryCounts, parentId) {
  const depth = categories.get(Number(parentId))?.lineage.length ?? 0;
  const countsByChildId = new Map();
  for (const { id, count } of categoryCounts) {
    const childId = categories.get(id).lineage[depth];
    if (childId) countsByChildId.set(childId, (countsByChildId.get(childId) ?? 0) + count);
  }
  return [...countsByChildId]
    .map(([id, count]) => toCategoryValue(categories.get(id), count))
    .sort((a, b) => a.name.localeCompare(b.name));
}

function buildBrandFacet(reader, products, selectedBrands) {
  const allValues = countByBrand(reader, products).sort(compareByCount);
  const values = allValues.slice(0, MAX_BRAND_VALUES);
  for (const name of selectedBrands) {
    const isSelected = ({ value }) => value.toLowerCase() === name.toLowerCase();
    if (!values.some(isSelected))
      values.push(allValues.find(isSelected) ?? { value: name, count: 0 });
  }
  return values;
}

/** `productSets` has the `matches`, the `filters` and the `results`, which pass all of them. */
async function buildFacets(reader, productSets, criteria) {
  const { filters, results } = productSets;
  const { categories } = reader.snapshot;
  const categoryCounts = countByCategory(reader, results, criteria);

  const specFilterNames = [...filters.keys()].filter((name) => name.startsWith('spec:'));
  const specCategories =
    specFilterNames.length > 0
      ? countByCategory(reader, applyOtherFilters(reader, productSets, specFilterNames), criteria)
      : categoryCounts;
  const isNarrow = specCategories.length <= (criteria.q ? MAX_SPEC_CATEGORIES : 1);
  const categoryIds = isNarrow ? specCategories.map(({ id }) => id) : [];

  return {
    categories: criteria.q
      ? listTopCategories(categories, categoryCounts)
      : listChildCategories(categories, categoryCounts, criteria.categoryId),
    brands: buildBrandFacet(
      reader,
      applyOtherFilters(reader, productSets, ['brand']),
      criteria.brands,
    ),
    inStockCount: results.andCardinality(reader.inStock),
    specs: await buildSpecFacets(reader, productSets, {
      categoryIds,
      selectedSpecs: criteria.specs,
    }),
  };
}

module.exports = { buildFacets, countByBrand, toCategoryValue };
