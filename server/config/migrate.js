const fs = require('node:fs/promises');
const path = require('node:path');
const { runMigrations } = require('graphile-worker');
const { AppError } = require('../utils/app-error');
const { createJobLogger } = require('./jobs');

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies the pending migrations (or the next `count`), one runner at a time. Returns their names. */
async function applyMigrations({ db, log }, { count } = {}) {
  const { runner } = await import('node-pg-migrate');
  const client = await db.untimedPool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('keyway migrations'))");
    // The job queue's schema comes first, since our triggers queue jobs.
    await runMigrations({ pgPool: db.pool, logger: createJobLogger(log) });
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}

async function listAppliedMigrations(db) {
  const { hasTable } = await db.one("SELECT to_regclass('migrations') IS NOT NULL AS has_table");
  if (!hasTable) return [];
  return (await db.all('SELECT name FROM migrations')).map(({ name }) => name);
}

/** Throws if a migration is pending. A newer schema is accepted, as during a rolling update. */
async function assertSchemaIsCurrent(db) {
  const appliedNames = await listAppliedMigrations(db);
  const fileNames = await fs.readdir(MIGRATIONS_DIRECTORY);
  const pendingFiles = fileNames
    .map((fileName) => path.parse(fileName))
    .filter(({ name, ext }) => ext === '.sql' && !appliedNames.includes(name));
  if (pendingFiles.length === 0) return;
  throw new AppError(
    500,
    'pending_migrations',
    `Migration ${pendingFiles[0].name} is not applied. Run: npm run admin -- migrate`,
  );
}

module.exports = { applyMigrations, assertSchemaIsCurrent };
