const { plural } = require('@keyway/rules/format');

async function runImportNextDayZips({ db }, filePath) {
  const { readZipPrefixes, replaceZipPrefixes } = require('../../services/next-day-zips');
  const prefixes = await readZipPrefixes(filePath);
  await replaceZipPrefixes(db, prefixes);
  console.log(
    `Next-day delivery now covers ${plural(prefixes.length, 'ZIP prefix', 'ZIP prefixes')}.`,
  );
}

function registerImportNextDayZips(program, withDependencies) {
  program
    .command('import-next-day-zips')
    .helpGroup('Data:')
    .description('replace the table of ZIP codes that get next-day delivery')
    .argument('<file>', 'CSV or XLSX with a ZIP column of 3-digit prefixes or 5-digit codes')
    .action(withDependencies(runImportNextDayZips));
}

module.exports = registerImportNextDayZips;
