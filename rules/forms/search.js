const { cleanedBy, isBlank, oneOf, text } = require('../fields');
const { MAX_SEARCH_CHARS } = require('../limits');

const MAX_FILTER_VALUES = 50;
const MAX_FILTER_CHARS = 300;
const SORT_ORDERS = ['relevance', 'price_asc', 'price_desc'];

const toValueList = (value) => [value].flat().filter((item) => !isBlank(item));

/** A query parameter that can be repeated. Each value must pass `validateValue`. */
function createRepeatableField(label, validateValue) {
  return (value) => {
    const values = toValueList(value);
    if (values.length > MAX_FILTER_VALUES) return `Choose up to ${MAX_FILTER_VALUES} ${label}.`;
    return values.map((item) => validateValue(item)).find(Boolean);
  };
}

const createQueryField = (options) =>
  cleanedBy(
    (value) => value.trim().replace(/\s+/g, ' '),
    text('Search', { max: MAX_SEARCH_CHARS, ...options }),
  );

const optionalQueryForm = { q: createQueryField({ optional: true }) };
const requiredQueryForm = { q: createQueryField() };
const pagedQueryForm = {
  ...optionalQueryForm,
  cursor: text('Cursor', { max: 2000, optional: true }),
};

const productSearchForm = {
  ...pagedQueryForm,
  category: text('Category', {
    optional: true,
    pattern: /^\d{1,9}$/,
    message: 'Category is not valid.',
  }),
  brand: createRepeatableField('brands', text('Brand', { max: MAX_FILTER_CHARS })),
  spec: createRepeatableField(
    'specifications',
    text('Specification', {
      max: MAX_FILTER_CHARS,
      pattern: /^[^:]+:./s,
      message: 'Write a specification as Name:Value.',
    }),
  ),
  inStock: oneOf('In stock', ['true', 'false', '1', '0'], { optional: true }),
  featured: oneOf('Featured', ['true', 'false', '1', '0'], { optional: true }),
  sort: oneOf('Sort', SORT_ORDERS, { optional: true }),
  limit: text('Limit', {
    optional: true,
    pattern: /^([1-9]\d?|100)$/,
    message: 'Limit must be a whole number from 1 to 100.',
  }),
};

const repairPartSearchForm = {
  ...pagedQueryForm,
  manufacturer: text('Manufacturer', { max: MAX_FILTER_CHARS, optional: true }),
};

module.exports = {
  optionalQueryForm,
  pagedQueryForm,
  productSearchForm,
  repairPartSearchForm,
  requiredQueryForm,
  toValueList,
};
