const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');
const path = require('node:path');
const { stringify } = require('csv-stringify/sync');
const { importCatalog } = require('../../services/catalog/import-catalog');

/** Writes `content` to a new file in `keyway.tempDirectory`, and returns its path. */
async function writeCatalogFile(keyway, content) {
  const filePath = path.join(keyway.tempDirectory, `${randomUUID()}.csv`);
  await fs.writeFile(filePath, content);
  return filePath;
}

/** Imports the file content `csv`. Returns the importer's summary together with `skippedRows`. */
async function importCsv(keyway, csv, options) {
  const skippedRows = [];
  const summary = await importCatalog(keyway.dependencies, await writeCatalogFile(keyway, csv), {
    onSkippedRow: (row) => skippedRows.push(row),
    ...options,
  });
  return { ...summary, skippedRows };
}

/**
 * Imports `rows` through the real importer, and fails if any is skipped. Keys are catalog file
 * headings: `{ sku, name, listPrice: '40.00', categoryPath: 'A > B', 'spec:Length': '2"' }`.
 * New products default to $10.00 and 1,000 in stock. `imageUrls` is relative to
 * `keyway.tempDirectory`.
 */
async function importProducts(keyway, rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const csv = stringify(rows, { header: true, columns, cast: { boolean: String } });
  const summary = await importCsv(keyway, csv, {
    defaults: { listPrice: '10.00', stockQty: '1000' },
  });
  assert.deepEqual(summary.skippedRows, []);
  return summary;
}

module.exports = { importCsv, importProducts, writeCatalogFile };
