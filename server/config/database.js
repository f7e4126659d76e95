const os = require('node:os');
const pg = require('pg');
const { camelCase } = require('../utils/camel-case');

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

function openDatabase({ databaseUrl, databasePoolSize, statementTimeoutMs }, log = console) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    statement_timeout: statementTimeoutMs,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    options: '-c jit=off',
  });
  // Without listeners, a dropped connection would end the process. A client in use also fails its
  // query, which is where that error is handled.
  pool.on('error', (error) => log.error(`Database connection lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));

  /** Runs `work(tx)` in one transaction. `tx` has the same queries, and `tx.client` for COPY. */
  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query('BEGIN');
      const result = await work({ ...queriesOn(client), client });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, pool, close: () => pool.end() };
}

module.exports = { openDatabase };
