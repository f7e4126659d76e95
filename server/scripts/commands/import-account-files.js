const { plural } = require('@keyway/rules/format');
const { getImportExitCode } = require('../import-exit-code');

const IMPORT_COMMANDS = [
  {
    name: 'import-bin-labels',
    description: "add or update an account's bin labels (columns: SKU, Quantity, Location, Code)",
    noun: 'bin label',
    loadImporter: () => require('../../services/bin-labels/import').importBinLabels,
  },
  {
    name: 'import-part-numbers',
    description: "add or update an account's own part numbers (columns: Your part number, SKU)",
    noun: 'part number',
    loadImporter: () => require('../../services/own-part-numbers').importOwnPartNumbers,
  },
];

module.exports = function registerImportCommands(program, withDependencies) {
  for (const { name, description, noun, loadImporter } of IMPORT_COMMANDS) {
    program
      .command(name)
      .helpGroup('Accounts:')
      .description(description)
      .argument('<file>', 'a CSV or XLSX file')
      .requiredOption('--account <email>', 'the email address of any member of the account')
      .action(
        withDependencies(async ({ db }, file, options) => {
          const { findAccountIdByEmail } = require('../../services/account/accounts');
          const accountId = await findAccountIdByEmail(db, options.account);
          const importFile = loadImporter();
          const report = await importFile(db, accountId, file);
          for (const { line, message } of report.rejectedRows) {
            console.error(`Line ${line}: ${message}`);
          }
          console.log(`Imported ${plural(report.importedCount, noun)}.`);
          process.exitCode = getImportExitCode(report.importedCount, report.rejectedRows.length);
        }),
      );
  }
};
