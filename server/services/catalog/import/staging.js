// Loads a catalog file into the temporary table `staged_products` and validates it there.
const { pipeline } = require('node:stream/promises');
const { from: copyFrom } = require('pg-copy-streams');
const { parseCells, storeRecordImages } = require('./row-parser');

const BATCH_ROWS = 500;
const IMAGE_CONCURRENCY = 4;
const REPORT_BATCH_ROWS = 5000;

// NULL is a blank or absent cell. `error` is set on every row that is not imported.
const COLUMN_TYPES = {
  line: 'integer',
  list_price_cents: 'integer',
  pack_qty: 'integer',
  stock_qty: 'integer',
  featured_discount_pct: 'smallint',
  is_repair_part: 'boolean',
  discontinued: 'boolean',
  is_superseded: 'boolean',
  error: 'text',
  sku: 'text COLLATE "C"',
  sku_key: 'text COLLATE "C"',
  name: 'text',
  mfr_name: 'text',
  mfr_part_no: 'text',
  mfr_part_key: 'text COLLATE "C"',
  gtin: 'text COLLATE "C"',
  category_path: 'text[]',
  uom: 'text',
  image_keys: 'text[]',
  compatible_models: 'text[]',
  specs: 'jsonb',
  replacement_sku: 'text COLLATE "C"',
};
const COLUMN_NAMES = Object.keys(COLUMN_TYPES);

/** SQL condition: the staged row aliased `s` is valid, and its SKU is not in the catalog. */
const IS_NEW_PRODUCT_SQL =
  's.error IS NULL AND NOT EXISTS (SELECT FROM products p WHERE p.sku = s.sku)';

// Cells contain no control characters, so only the backslash needs escaping for COPY, and a JSON
// string is also a valid element of an array literal.
const escapeCopyText = (text) => (text.includes('\\') ? text.replaceAll('\\', '\\\\') : text);

function toCopyValue(value) {
  if (value === undefined) return '\\N';
  if (typeof value === 'string') return escapeCopyText(value);
  if (Array.isArray(value)) return escapeCopyText(`{${JSON.stringify(value).slice(1, -1)}}`);
  if (typeof value === 'object') return escapeCopyText(JSON.stringify(value));
  return String(value);
}

const toCopyLine = (record) =>
  `${COLUMN_NAMES.map((name) => toCopyValue(record[name])).join('\t')}\n`;

/** Creates the temporary table `tableName` from `batches`, an iterable of arrays of records. */
async function createStagingTable(tx, tableName, batches) {
  const definitions = COLUMN_NAMES.map((name) => `${name} ${COLUMN_TYPES[name]}`);
  await tx.run(`CREATE TEMP TABLE ${tableName} (${definitions.join(', ')}) ON COMMIT DROP`);

  async function* serializeBatches() {
    for await (const records of batches) yield records.map(toCopyLine).join('');
  }
  await pipeline(serializeBatches, tx.client.query(copyFrom(`COPY ${tableName} FROM STDIN`)));
  await tx.run(`ANALYZE ${tableName} (line, error, sku)`);
}

async function storeBatchImages(records, storeImage) {
  const queue = records.filter((record) => record.image_keys).values();
  async function drainQueue() {
    for (const record of queue) await storeRecordImages(record, storeImage);
  }
  await Promise.all(Array.from({ length: IMAGE_CONCURRENCY }, drainQueue));
  return records;
}

/** Streams `table` into `staged_products`. Returns the number of rows read. */
async function stageRows(tx, table, { columns, spellings, storeImage, onProgress }) {
  const parseOptions = { spellings, delimiter: table.delimiter };
  let rowCount = 0;

  async function* readBatches() {
    let records = [];
    for await (const { line, cells, error } of table.rows) {
      const record = parseCells(cells, columns, parseOptions);
      record.line = line;
      if (error) record.error = error;
      if (!record.sku) record.error ??= 'sku is blank.';
      records.push(record);
      rowCount += 1;
      if (records.length < BATCH_ROWS) continue;

      yield await storeBatchImages(records, storeImage);
      onProgress({ phase: 'reading', rowCount });
      records = [];
    }
    if (records.length > 0) yield await storeBatchImages(records, storeImage);
  }

  await createStagingTable(tx, 'staged_products', readBatches());
  return rowCount;
}

/** Sets `error` on new products that lack a required field, then on all but a SKU's last row. */
async function validateStagedRows(tx) {
  await tx.run(
    `UPDATE staged_products s
     SET error = format('This SKU is not in the catalog, and a new product needs %s.', concat_ws(' and ',
       CASE WHEN coalesce(s.name, d.name) IS NULL THEN 'a name' END,
       CASE WHEN coalesce(s.list_price_cents, d.list_price_cents) IS NULL THEN 'a listPrice' END))
     FROM staged_defaults d
     WHERE ${IS_NEW_PRODUCT_SQL}
       AND (coalesce(s.name, d.name) IS NULL OR coalesce(s.list_price_cents, d.list_price_cents) IS NULL)`,
  );
  await tx.run(
    `UPDATE staged_products s
     SET is_superseded = true, error = format('Repeated SKU; line %s is used.', repeated.last_line)
     FROM (
       SELECT sku, max(line) AS last_line FROM staged_products
       WHERE error IS NULL GROUP BY sku HAVING count(*) > 1
     ) repeated
     WHERE s.sku = repeated.sku AND s.line < repeated.last_line AND s.error IS NULL`,
  );
}

/** Passes each row that is not imported to `onSkippedRow`, in line order, and counts them. */
async function reportSkippedRows(tx, onSkippedRow) {
  const counts = { refusedCount: 0, repeatedCount: 0 };
  await tx.run(
    `DECLARE skipped_rows CURSOR FOR
     SELECT line, sku, error AS reason, is_superseded FROM staged_products
     WHERE error IS NOT NULL ORDER BY line`,
  );
  let rows;
  do {
    rows = await tx.all(`FETCH ${REPORT_BATCH_ROWS} FROM skipped_rows`);
    for (const { isSuperseded, ...row } of rows) {
      counts[isSuperseded ? 'repeatedCount' : 'refusedCount'] += 1;
      onSkippedRow(row);
    }
  } while (rows.length === REPORT_BATCH_ROWS);
  await tx.run('CLOSE skipped_rows');
  return counts;
}

module.exports = {
  IS_NEW_PRODUCT_SQL,
  createStagingTable,
  stageRows,
  validateStagedRows,
  reportSkippedRows,
};
