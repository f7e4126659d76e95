const os = require('node:os');
const pg = require('pg');
const { camelCase } = require('../utils/camel-case');
const { isDatabaseUnavailable } = require('../utils/database-errors');

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MARGIN_MS = 2000;

// Totals stay far below 2^53, and a calendar day must not turn into a moment in some time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.defaults.user ??= os.userInfo().username;

const statementNames = new Map();

/** A statement with values is prepared once a connection, so its text must not vary with them. */
function prepared(text, values) {
  if (!values) return { text };
  if (!statementNames.has(text)) statementNames.set(text, `keyway_${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

function queriesOn(client) {
  const all = async (text, values) => {
    const { fields, rows } = await client.query({ ...prepared(text, values), rowMode: 'array' });
    const names = fields.map(({ name }) => (name.includes('_') ? camelCase(name) : name));
    return rows.map((cells) => {
      const row = {};
      for (let i = 0; i < names.length; i += 1) row[names[i]] = cells[i];
      return row;
    });
  };
  return {
    /** Every row, with camelCase keys. */
    all,
    /** The first row, or undefined. */
    one: async (text, values) => (await all(text, values))[0],
    /** The number of rows changed. */
    run: async (text, values) => (await client.query(prepared(text, values))).rowCount,
  };
}

function getTimeoutOptions(statementTimeoutMs) {
  if (!statementTimeoutMs) return {};
  return {
    statement_timeout: statementTimeoutMs,
    // Releases the row locks of a process that froze or lost its network in mid-transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    // Enforced by pg itself, for when PostgreSQL does not respond at all.
    query_timeout: statementTimeoutMs + QUERY_TIMEOUT_MARGIN_MS,
  };
}

function createPool({ databaseUrl, databasePoolSize }, log, poolOptions) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: '-c jit=off',
    ...poolOptions,
  });
  // An 'error' event without a listener would crash the process. A checked-out client also rejects
  // its query, which is where that error is handled.
  pool.on('error', (error) => log.error(`Database connection lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Rolls back after `cause`. Returns false if `client` is unusable and must be closed instead. */
async function rollBackTransaction(client, cause) {
  if (isDatabaseUnavailable(cause)) return false;
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

async function runTransaction(pool, work) {
  const client = await pool.connect();
  let isReusable = true;
  try {
    await client.query('BEGIN');
    const result = await work({ ...queriesOn(client), client });
    await client.query('COMMIT');
    return result;
  } catch (error) {
    isReusable = await rollBackTransaction(client, error);
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

function openDatabase(settings, log = console) {
  const pool = createPool(settings, log, {
    idleTimeoutMillis: 300_000,
    ...getTimeoutOptions(settings.statementTimeoutMs),
  });
  const untimedPool = createPool(settings, log);

  return {
    ...queriesOn(pool),
    /** Runs `work(tx)` in one transaction. `tx` has the same queries, and `tx.client` for COPY. */
    transaction: (work) => runTransaction(pool, work),
    /** Like `transaction`, for bulk work: it has no timeouts and takes no connection from `pool`. */
    runLongTransaction: (work) => runTransaction(untimedPool, work),
    pool,
    untimedPool,
    close: () => Promise.all([pool.end(), untimedPool.end()]),
  };
}

module.exports = { openDatabase };
