const { invalid } = require('../utils/app-error');
const { readRecords } = require('../utils/table/read-records');

const ZIP_HEADINGS = ['ZIP', 'ZIP code', 'ZIP prefix', 'Prefix', 'Postal code', 'ZIP3', 'ZIP5'];
const MAX_ROWS = 100_000;
const MAX_REPORTED_ERRORS = 20;

// Other lengths are rejected because a spreadsheet saves 010 as 10, which is a different region.
function validatePrefix(prefix) {
  if (/^(\d{3}|\d{5})$/.test(prefix)) return undefined;
  const hint = /^\d{1,4}$/.test(prefix) ? ' Format the column as text to keep leading zeros.' : '';
  return `"${prefix}" is not a 3-digit prefix or a 5-digit ZIP code.${hint}`;
}

/** Returns the distinct prefixes of a CSV or XLSX file. Throws a 400 if any row is invalid. */
async function readZipPrefixes(filePath) {
  const records = await readRecords(filePath, {
    columns: { zip: ZIP_HEADINGS },
    requiredFields: ['zip'],
    maxRows: MAX_ROWS,
  });
  if (records.length === 0) throw invalid('file', 'The file lists no ZIP codes.');

  const errors = [];
  for (const record of records) {
    const error = record.error ?? validatePrefix(record.values.zip);
    if (error) errors.push(`Line ${record.line}: ${error}`);
  }
  if (errors.length > 0) {
    const summary = `Nothing changed: ${errors.length} of ${records.length} rows are invalid.`;
    throw invalid('file', [...errors.slice(0, MAX_REPORTED_ERRORS), summary].join('\n'));
  }
  return [...new Set(records.map(({ values }) => values.zip))];
}

const replaceZipPrefixes = (db, prefixes) =>
  db.transaction(async (tx) => {
    // EXCLUSIVE mode blocks a concurrent replacement but not readers.
    await tx.run('LOCK TABLE next_day_zip_prefixes IN EXCLUSIVE MODE');
    await tx.run('DELETE FROM next_day_zip_prefixes');
    await tx.run('INSERT INTO next_day_zip_prefixes SELECT unnest($1::text[])', [prefixes]);
    // The revision is part of the cart's ETag, so every open cart reloads its delivery fee.
    await tx.run('UPDATE accounts SET revision = revision + 1');
  });

module.exports = { readZipPrefixes, replaceZipPrefixes };
