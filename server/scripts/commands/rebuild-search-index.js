async function rebuildSearchIndex({ db }) {
  const { publishSearchIndex } = require('../../services/search/update-index');
  const indexedCount = await publishSearchIndex(db, { rebuild: true });
  await db.run('VACUUM (ANALYZE) search_postings, search_columns, search_repair_models');
  console.log(`Products indexed: ${indexedCount}.`);
}

module.exports = function registerRebuildCommand(program, withDependencies) {
  program
    .command('rebuild-search-index')
    .helpGroup('Search:')
    .description('recreate the search index from the catalog; search stays available meanwhile')
    .action(withDependencies(rebuildSearchIndex));
};
