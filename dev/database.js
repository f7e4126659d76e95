const { escapeIdentifier } = require('pg');
const { openDatabase } = require('../server/config/database');
const { AppError } = require('../server/utils/app-error');

const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

async function runStatement(databaseUrl, sql) {
  const db = openDatabase({ databaseUrl });
  await db.run(sql).finally(db.close);
}

async function createDatabase(databaseUrl) {
  const maintenanceUrl = new URL(databaseUrl);
  const name = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  try {
    await runStatement(maintenanceUrl.href, `CREATE DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new AppError(
      500,
      'bad_settings',
      `Cannot create the database ${name}. Set DATABASE_URL to a role that has CREATEDB.`,
    );
  }
  console.log(`Created the database ${name}.`);
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(databaseUrl);
  }
}

module.exports = { createDatabaseIfMissing };
