const { InvalidArgumentError } = require('commander');
const { formatCount, plural } = require('@keyway/rules/format');
const { getImportExitCode } = require('../import-exit-code');

const PROGRESS_INTERVAL_MS = 2000;
const PHASE_LABELS = {
  reading: 'Reading the file',
  writing: 'Writing products',
  indexing: 'Updating the search index',
  committed: 'Committed. Applying stock changes and updating statistics',
};

/** Adds one `field=value` argument to the `pairs` collected from earlier uses of the option. */
function collectPair(argument, pairs = {}) {
  const match = /^([^=]+)=(.+)$/.exec(argument);
  if (!match) throw new InvalidArgumentError('Expected field=value.');
  return { ...pairs, [match[1].trim()]: match[2].trim() };
}

function createProgressPrinter() {
  let lastPrintedAt = Date.now();
  return ({ phase, rowCount }) => {
    if (rowCount === undefined) {
      console.log(`${PHASE_LABELS[phase]}…`);
    } else if (Date.now() - lastPrintedAt >= PROGRESS_INTERVAL_MS) {
      console.log(`${PHASE_LABELS[phase]}: ${plural(rowCount, 'row')}`);
      lastPrintedAt = Date.now();
    }
  };
}

function printSkippedRow({ line, sku, reason }) {
  console.log(sku ? `Line ${line} (${sku}): ${reason}` : `Line ${line}: ${reason}`);
}

function printSummary(summary, isDryRun) {
  const { importedCount, newCount, refusedCount, repeatedCount, ignoredHeadings } = summary;
  if (ignoredHeadings.length > 0) {
    console.log(
      `Ignored columns: ${ignoredHeadings.join(', ')}. Use --map field=Heading to import one.`,
    );
  }
  if (summary.rowCount === 0) console.log('The file has no rows below its header.');
  console.log(
    `${isDryRun ? 'Dry run: would import' : 'Imported'} ${plural(importedCount, 'row')} ` +
      `(${formatCount(newCount)} new, ${formatCount(importedCount - newCount)} existing); ` +
      `${formatCount(refusedCount)} refused, ${formatCount(repeatedCount)} repeated.`,
  );
  if (isDryRun || importedCount === 0) console.log('Nothing was changed.');
}

async function runImport(dependencies, filePath, options) {
  const { importCatalog } = require('../../services/catalog/import-catalog');
  const summary = await importCatalog(dependencies, filePath, {
    mapping: options.map,
    defaults: options.default,
    isDryRun: options.dryRun,
    onProgress: createProgressPrinter(),
    onSkippedRow: printSkippedRow,
  });
  printSummary(summary, options.dryRun);
  process.exitCode = getImportExitCode(summary.importedCount, summary.refusedCount);
}

module.exports = function registerImportCatalog(program, withDependencies) {
  program
    .command('import-catalog')
    .helpGroup('Data:')
    .description('add and update products from a CSV or XLSX file')
    .argument('<file>', 'the catalog file')
    .option('--map <field=Heading>', 'read a field from the column with this heading', collectPair)
    .option('--default <field=value>', 'the value for new products that have none', collectPair)
    .option('--dry-run', 'validate the file and change nothing')
    .action(withDependencies(runImport));
};
