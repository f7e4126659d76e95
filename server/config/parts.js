const path = require('node:path');
const { loadFolder } = require('../utils/load-folder');
const { openDatabase } = require('./database');

/**
 * What routes and jobs work with: `settings`, `log`, `db`, and one long-lived part for each file in
 * parts/, under that file's name. Such a file exports `(parts) => part`; a part may have `close()`.
 */
async function buildParts(settings, log = console) {
  const base = { settings, log, db: openDatabase(settings, log) };
  const built = {};
  for (const [name, build] of loadFolder(path.join(__dirname, '../parts'))) {
    built[name] = await build(base);
  }
  async function close() {
    await Promise.all(Object.values(built).map((part) => part?.close?.()));
    await base.db.close();
  }
  return { ...base, ...built, close };
}

module.exports = { buildParts };
