// Keyset pagination for records listed by descending `number`.
const { text } = require('@keyway/rules/fields');

const PAGE_SIZE = 20;

/** One extra row shows whether another page follows. */
const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const cursorField = text('Cursor', {
  optional: true,
  pattern: /^\d{1,15}$/,
  message: 'Cursor is not valid.',
});

/** Returns the exclusive upper bound of `number` for the page at `cursor`. */
const getUpperBound = (cursor) => cursor ?? Number.MAX_SAFE_INTEGER;

function toPage(rows) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1).number) : null };
}

module.exports = { PAGE_QUERY_LIMIT, cursorField, getUpperBound, toPage };
