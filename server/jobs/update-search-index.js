/** Rebuilds a search index that an earlier release wrote in another format. */
async function run({ db }) {
  const { publishSearchIndex } = require('../services/search/update-index');
  await publishSearchIndex(db);
}

module.exports = { run };
