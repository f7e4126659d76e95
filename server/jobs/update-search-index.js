/** Rebuilds a search index that an earlier release wrote in another format. */
async function rebuildOutdatedIndex({ db }) {
  // An import or rebuild that is already running updates the format, so do not wait behind it.
  const { isIdle } = await db.one(
    "SELECT pg_try_advisory_xact_lock(hashtext('keyway catalog import')) AS is_idle",
  );
  if (!isIdle) return;
  const { publishSearchIndex } = require('../services/search/update-index');
  await publishSearchIndex(db);
}

module.exports = { run: rebuildOutdatedIndex };
