const loadService = () => require('../../services/search/shorthand');

async function printEntries({ db }) {
  for (const { shorthand, expansion } of await loadService().listShorthand(db)) {
    console.log(`${shorthand}\t${expansion}`);
  }
}

async function addEntry({ db }, shorthand, expansion) {
  await loadService().addShorthand(db, shorthand, expansion);
  console.log(`Search now reads "${shorthand}" as "${expansion}".`);
}

async function removeEntries({ db }, shorthand, expansion) {
  const removedCount = await loadService().removeShorthand(db, shorthand, expansion);
  console.log(`Expansions of "${shorthand}" removed: ${removedCount}.`);
}

module.exports = function registerShorthandCommands(program, withDependencies) {
  program.commandsGroup('Search:');
  program
    .command('list-shorthand')
    .description('print the abbreviations and synonyms that search understands')
    .action(withDependencies(printEntries));
  program
    .command('add-shorthand <shorthand> <expansion>')
    .description('add an abbreviation or synonym to search, with immediate effect')
    .action(withDependencies(addEntry));
  program
    .command('remove-shorthand <shorthand> [expansion]')
    .description('remove one expansion of an abbreviation, or all of them')
    .action(withDependencies(removeEntries));
};
