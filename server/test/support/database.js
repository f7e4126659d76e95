const { randomBytes } = require('node:crypto');
const { openDatabase } = require('../../config/database');
const { readCommandSettings } = require('../../config/settings');

const urlOf = (name) =>
  Object.assign(new URL(readCommandSettings().databaseUrl), { pathname: `/${name}` }).href;

async function onServer(statement) {
  const db = openDatabase({ databaseUrl: urlOf('postgres') });
  await db.run(statement).finally(db.close);
}

/** An empty database of its own, on the server that DATABASE_URL names. */
async function createDatabase(prefix = 'keyway_test') {
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  await onServer(`CREATE DATABASE ${name}`);
  return { url: urlOf(name), drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

module.exports = { createDatabase };
