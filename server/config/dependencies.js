const path = require('node:path');
const { loadModules } = require('../utils/load-modules');
const { openDatabase } = require('./database');
const { assertSchemaIsCurrent } = require('./migrate');

/**
 * Creates the object that routes and jobs receive: `settings`, `log`, `db`, and one entry for each
 * module in dependencies/, keyed by its file name. Each module exports a factory that takes
 * `{ settings, log, db }`. If the result has a `close()` method, it is called on shutdown.
 */
async function createDependencies(settings, log = console) {
  const core = { settings, log, db: openDatabase(settings, log) };
  await assertSchemaIsCurrent(core.db);
  const instances = {};
  for (const [name, createInstance] of loadModules(path.join(__dirname, '../dependencies'))) {
    instances[name] = await createInstance(core);
  }
  async function close() {
    await Promise.all(Object.values(instances).map((instance) => instance?.close?.()));
    await core.db.close();
  }
  return { ...core, ...instances, close };
}

module.exports = { createDependencies };
