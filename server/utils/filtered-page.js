// Text filtering and offset paging for lists that one account owns and whose size is limited.
const { text } = require('@keyway/rules/fields');
const { MAX_SEARCH_CHARS } = require('@keyway/rules/limits');
const { partKey } = require('@keyway/rules/part-number');

const PAGE_SIZE = 50;

const filteredPageForm = {
  q: text('Search', { max: MAX_SEARCH_CHARS, optional: true }),
  cursor: text('Cursor', { optional: true, pattern: /^\d{1,6}$/, message: 'Cursor is not valid.' }),
};

/** Returns a LIKE pattern that matches any text containing `term` literally. */
const toContainsPattern = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/** Returns one LIKE pattern per word of `query`, for the placeholder of `buildFilterSql`. */
function buildFilterPatterns(query) {
  const words = (query ?? '').split(/\s+/).map(partKey).filter(Boolean);
  return words.map(toContainsPattern);
}

/** An SQL condition: each pattern in `placeholder` occurs in `columns`, ignoring case and dashes. */
function buildFilterSql(columns, placeholder) {
  return `upper(replace(concat_ws(' ', ${columns}), '-', '')) LIKE ALL (${placeholder})`;
}

/** Builds the response for `items`, which start at `offset` in a list of `total` rows. */
function buildPage(items, offset, total) {
  const nextOffset = offset + items.length;
  return { items, total, nextCursor: nextOffset < total ? String(nextOffset) : null };
}

module.exports = {
  PAGE_SIZE,
  filteredPageForm,
  toContainsPattern,
  buildFilterPatterns,
  buildFilterSql,
  buildPage,
};
