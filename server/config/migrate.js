const path = require('node:path');
const { runMigrations } = require('graphile-worker');
const { jobLogger } = require('./jobs');

const MIGRATION_LOCK = "hashtext('keyway migrations')";

/** Applies the pending migrations (or the next `count`), one runner at a time. Returns their names. */
async function migrate({ db, log }, { count } = {}) {
  const { runner } = await import('node-pg-migrate');
  const client = await db.pool.connect();
  try {
    await client.query(`SET statement_timeout = 0; SELECT pg_advisory_lock(${MIGRATION_LOCK})`);
    // The job queue's schema comes first, since our triggers queue jobs.
    await runMigrations({ pgPool: db.pool, logger: jobLogger(log) });
    const applied = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

module.exports = { migrate };
