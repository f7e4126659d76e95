// The filters of a product list are stored in the route's params, and so in the URL.
import { useNavigation, useRoute } from '@react-navigation/native';

export const SORT_OPTIONS = [
  { value: undefined, title: 'Best match' },
  { value: 'price_asc', title: 'Lowest price' },
  { value: 'price_desc', title: 'Highest price' },
];

const NO_FILTERS = {
  category: undefined,
  brand: [],
  spec: [],
  inStock: undefined,
  featured: undefined,
};

// Route params are strings, so a list is joined by "|", and a "|" within a value is escaped.
const serializeList = (values) => values.map((value) => value.replaceAll('|', '%7C')).join('|');

function parseList(param) {
  if (!param) return [];
  const values = [param].flat().flatMap((joinedValues) => joinedValues.split('|'));
  return values.map((value) => value.replaceAll('%7C', '|'));
}

const parseFlag = (param) => (param === 'true' ? 'true' : undefined);

/** The result is also the query of GET /products. */
const parseFilters = (params = {}) => ({
  category: params.category || undefined,
  brand: parseList(params.brand),
  spec: parseList(params.spec),
  inStock: parseFlag(params.inStock),
  featured: parseFlag(params.featured),
  sort: SORT_OPTIONS.find(({ value }) => value === params.sort)?.value,
});

export default function useFilters() {
  const navigation = useNavigation();
  const filters = parseFilters(useRoute().params);
  const { category, brand, spec, inStock, featured } = filters;

  function setFilters(changes) {
    const nextFilters = { ...filters, ...changes };
    navigation.setParams({
      ...nextFilters,
      brand: serializeList(nextFilters.brand) || undefined,
      spec: serializeList(nextFilters.spec) || undefined,
    });
  }

  /** Adds `value` to, or removes it from, the list filter `name` (brand or spec). */
  function toggleValue(name, value) {
    const otherValues = filters[name].filter((selectedValue) => selectedValue !== value);
    setFilters({ [name]: filters[name].includes(value) ? otherValues : [...otherValues, value] });
  }

  return {
    filters,
    activeCount: [category, ...brand, ...spec, inStock, featured].filter(Boolean).length,
    setFilters,
    toggleValue,
    toggleFlag: (name) => setFilters({ [name]: filters[name] ? undefined : 'true' }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
