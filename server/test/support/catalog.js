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

/**
 * Imports `rows` through the real importer, and fails if any is skipped. Keys are catalog file
 * headings: `{ sku, name, listPrice: '40.00', categoryPath: 'A > B', 'spec:Length': '2"' }`.
 * New products default to $10.00 and 1,000 in stock. `imageUrls` is relative to
 * `keyway.tempDirectory`.
 */
async function importProducts(keyway, rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const csv = stringify(rows, { header: true, columns, cast: { boolean: String } });
  const skippedRows = [];
  const summary = await importCatalog(keyway.dependencies, await writeCatalogFile(keyway, csv), {
    defaults: { listPrice: '10.00', stockQty: '1000' },
    onSkippedRow: (row) => skippedRows.push(row),
  });
  assert.deepEqual(skippedRows, []);
  return summary;
}

module.exports = { importProducts, writeCatalogFile };
