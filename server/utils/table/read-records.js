const { formatCount } = require('@keyway/rules/format');
const { invalid } = require('../app-error');
const { openTable, toHeadingKey } = require('./open-table');

/** Returns the column index of the first of `aliases` that is among `headings`, or -1. */
function findColumnIndex(headings, aliases) {
  const headingKeys = headings.map(toHeadingKey);
  const key = aliases.map(toHeadingKey).find((aliasKey) => headingKeys.includes(aliasKey));
  const index = headingKeys.indexOf(key);
  if (index !== headingKeys.lastIndexOf(key)) {
    throw invalid('file', `The file has two columns named "${headings[index]}".`);
  }
  return index;
}

/**
 * Reads a small CSV or XLSX `source` (a file path or a Buffer) into `[{ line, values, error }]`.
 * `columns` maps each field to its accepted headings, such as `{ sku: ['SKU', 'Item'] }`.
 * `values[field]` is trimmed text: '' for a blank cell, and undefined if the column is absent.
 * Throws a 400 AppError if a column of `requiredFields` is absent or `maxRows` is exceeded.
 */
async function readRecords(source, { columns, requiredFields, maxRows = Infinity }) {
  const requiredHeadings = requiredFields.map((field) => columns[field][0]).join(', ');
  const { headings, rows } = await openTable(source, {
    isHeader: (cells) =>
      requiredFields.every((field) => findColumnIndex(cells, columns[field]) >= 0),
    missingHeaderMessage: `The file needs a heading row with: ${requiredHeadings}.`,
  });
  const columnIndexes = Object.entries(columns)
    .map(([field, aliases]) => [field, findColumnIndex(headings, aliases)])
    .filter(([, index]) => index >= 0);

  const records = [];
  for await (const { line, cells, error } of rows) {
    if (records.length === maxRows) {
      throw invalid('file', `A file can have up to ${formatCount(maxRows)} rows.`);
    }
    const entries = columnIndexes.map(([field, index]) => [field, cells[index] ?? '']);
    records.push({ line, values: Object.fromEntries(entries), error });
  }
  return records;
}

module.exports = { findColumnIndex, readRecords };
