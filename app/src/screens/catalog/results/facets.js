import { formatCount, plural } from '@keyway/rules/format';

/** A count that is only a lower bound reads "1,000+". */
export const formatFacetCount = (count, isFloor) => `${formatCount(count)}${isFloor ? '+' : ''}`;

export const formatTotal = ({ total, totalIsFloor }) =>
  totalIsFloor ? `${formatCount(total)}+ products` : plural(total, 'product');

/**
 * Converts the facets of a GET /products response to `[{ key, title, options }]`, where an option is
 * `{ key, title, countText, isSelected, onToggle }`. A group that cannot narrow the list is omitted.
 */
export function buildFacetGroups(results, { filters, setFilters, toggleValue }, hasFixedCategory) {
  if (!results) return [];
  const { facets, totalIsFloor } = results;

  const toListOption = (filterName, filterValue, { value, count }) => ({
    key: filterValue,
    title: value,
    countText: formatFacetCount(count, totalIsFloor),
    isSelected: filters[filterName].includes(filterValue),
    onToggle: () => toggleValue(filterName, filterValue),
  });

  function toCategoryOption({ id, name, count }) {
    const isSelected = filters.category === id;
    return {
      key: id,
      title: name,
      countText: formatFacetCount(count, totalIsFloor),
      isSelected,
      // Spec filters belong to a category, so they are reset with it.
      onToggle: () => setFilters({ category: isSelected ? undefined : id, spec: [] }),
    };
  }

  const categories = hasFixedCategory ? [] : facets.categories;
  const groups = [
    { key: 'category', title: 'Category', options: categories.map(toCategoryOption) },
    ...facets.specs.map(({ name, values }) => ({
      key: `spec:${name}`,
      title: name,
      options: values.map((entry) => toListOption('spec', `${name}:${entry.value}`, entry)),
    })),
    {
      key: 'brand',
      title: 'Brand',
      options: facets.brands.map((entry) => toListOption('brand', entry.value, entry)),
    },
  ];
  return groups.filter(({ options }) => options.length > 1 || options[0]?.isSelected);
}
