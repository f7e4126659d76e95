const { randomBytes } = require('node:crypto');
const { openDatabase } = require('../../config/database');
const { readCommandSettings } = require('../../config/settings');

const getDatabaseUrl = (name) =>
  Object.assign(new URL(readCommandSettings().databaseUrl), { pathname: `/${name}` }).href;

/** Runs `sql` in the maintenance database of the server that DATABASE_URL names. */
function queryServer(sql, values) {
  const db = openDatabase({ databaseUrl: getDatabaseUrl('postgres') });
  return db.all(sql, values).finally(db.close);
}

/** Creates a uniquely named database, which is empty unless `templateName` is given. */
async function createDatabase(prefix = 'keyway_test', templateName) {
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const templateClause = templateName ? `TEMPLATE ${templateName} STRATEGY FILE_COPY` : '';
  await queryServer(`CREATE DATABASE ${name} ${templateClause}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => queryServer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

module.exports = { createDatabase, queryServer };
