const path = require('node:path');
const { invalid } = require('../../utils/app-error');
const { normalizeCell, openTable } = require('../../utils/table/open-table');
const { queueJob } = require('../job-queue');
const { updateSearchIndex } = require('../search/update-index');
const {
  findMappedColumnIndex,
  getField,
  getSkuHeading,
  resolveColumns,
} = require('./import/fields');
const { createImageStore } = require('./import/image-store');
const { parseCells, storeRecordImages } = require('./import/row-parser');
const { loadSpellings } = require('./import/spellings');
const staging = require('./import/staging');
const { insertCategories, refreshCategorySummaries } = require('./import/write-categories');
const { countNewProducts, insertProducts, updateProducts } = require('./import/write-products');
const stock = require('./import/write-stock');

const CATEGORY_SUMMARY_FIELDS = ['categoryPath', 'discontinued', 'imageUrls'];
const LARGE_IMPORT_ROWS = 1000;

const hasField = (columns, fieldName) => columns.some(({ name }) => name === fieldName);

function canonicalizeSpecName(field, spellings) {
  if (!field.specName) return field;
  return { ...field, specName: spellings.toCanonicalSpecName(field.specName) };
}

/** Parses `defaults` like a row of the file, into the one-row table `staged_defaults`. */
async function stageDefaults(tx, defaults, { spellings, storeImage }) {
  const columns = Object.keys(defaults).map((name, index) =>
    canonicalizeSpecName({ ...getField(name), index }, spellings),
  );
  if (hasField(columns, 'sku')) throw invalid('default', 'sku cannot have a default.');

  const cells = Object.values(defaults).map((value) => normalizeCell(String(value)));
  const record = parseCells(cells, columns, { spellings });
  if (record.image_keys) await storeRecordImages(record, storeImage);
  if (record.error) throw invalid('default', `The default ${record.error}`);
  await staging.createStagingTable(tx, 'staged_defaults', [[record]]);
}

/** Writes the valid staged rows to the catalog. Returns the number of new products. */
async function writeCatalog(tx, { columns, spellings, onProgress }) {
  onProgress({ phase: 'writing' });
  await insertCategories(tx);
  const updatedCount = await updateProducts(tx, columns);
  const newCount = await insertProducts(tx);
  if (newCount >= LARGE_IMPORT_ROWS) {
    await tx.run(
      'ANALYZE products (id, sku, sku_key, mfr_part_key, gtin, category_id), categories',
    );
  }
  if (newCount > 0) await stock.insertNewProductStock(tx);

  const affectsSummaries = CATEGORY_SUMMARY_FIELDS.some((name) => hasField(columns, name));
  if (newCount > 0 || (updatedCount > 0 && affectsSummaries)) await refreshCategorySummaries(tx);

  onProgress({ phase: 'indexing' });
  await updateSearchIndex(tx, {
    onProgress: (rowCount) => onProgress({ phase: 'indexing', rowCount }),
  });

  if (hasField(columns, 'stockQty')) await stock.recordStockChanges(tx);
  await tx.run('UPDATE catalog_state SET version = version + 1, spec_names = $1', [
    spellings.getSpecNames(),
  ]);
  await queueJob(tx, 'index-images', {}, { key: 'index-images' });
  return newCount;
}

/** Index-only scans need a current visibility map, and the planner needs current statistics. */
async function vacuumCatalog(db) {
  await db.untimedPool.query(`VACUUM (ANALYZE, SKIP_LOCKED, TRUNCATE false)
     products, stock, search_postings, search_repair_models, search_stale_products`);
}

async function importTable(tx, table, options) {
  const { mapping, defaults, isDryRun, storeImage, onProgress, onSkippedRow } = options;
  await tx.run("SET LOCAL work_mem = '64MB'");
  await tx.run("SELECT pg_advisory_xact_lock(hashtext('keyway catalog import'))");

  const spellings = await loadSpellings(tx);
  const columns = resolveColumns(table.headings, mapping).map((column) =>
    canonicalizeSpecName(column, spellings),
  );
  const context = { columns, spellings, storeImage, onProgress };
  await stageDefaults(tx, defaults, context);
  if (hasField(columns, 'stockQty') && !isDryRun) await stock.createStockSnapshot(tx);

  const rowCount = await staging.stageRows(tx, table, context);
  await staging.validateStagedRows(tx);
  const { refusedCount, repeatedCount } = await staging.reportSkippedRows(tx, onSkippedRow);
  const importedCount = rowCount - refusedCount - repeatedCount;

  const shouldWrite = importedCount > 0 && !isDryRun;
  const newCount = shouldWrite ? await writeCatalog(tx, context) : await countNewProducts(tx);
  const ignoredHeadings = table.headings.filter(
    (heading, index) => heading !== '' && !columns.some((column) => column.index === index),
  );
  return { rowCount, importedCount, newCount, refusedCount, repeatedCount, ignoredHeadings };
}

/**
 * Upserts the products of the CSV or XLSX file at `filePath` by SKU, in one transaction.
 *
 * `mapping` is `{ field: heading }` and `defaults` is `{ field: text }`, for new products only.
 * `onProgress({ phase, rowCount? })` reports the phases reading, writing, indexing and committed.
 * `onSkippedRow({ line, sku, reason })` is called for each refused or repeated row.
 * Returns `{ rowCount, importedCount, newCount, refusedCount, repeatedCount, ignoredHeadings }`.
 */
async function importCatalog(
  { db, settings },
  filePath,
  {
    mapping = {},
    defaults = {},
    isDryRun = false,
    onProgress = () => {},
    onSkippedRow = () => {},
  } = {},
) {
  const skuHeading = getSkuHeading(mapping);
  const table = await openTable(filePath, {
    isHeader: (cells) => findMappedColumnIndex(cells, skuHeading) >= 0,
    missingHeaderMessage: `No column is named "${skuHeading}". Name the SKU column with --map sku=Heading.`,
  });
  const storeImage = createImageStore({
    sourceDirectory: path.dirname(filePath),
    mediaDirectory: settings.mediaDir,
    isDryRun,
  });

  const options = { mapping, defaults, isDryRun, storeImage, onProgress, onSkippedRow };
  const summary = await db.runLongTransaction((tx) => importTable(tx, table, options));
  if (isDryRun || summary.importedCount === 0) return summary;

  onProgress({ phase: 'committed' });
  await stock.applyStockChanges(db);
  if (summary.importedCount >= LARGE_IMPORT_ROWS) await vacuumCatalog(db);
  return summary;
}

module.exports = { importCatalog };
