const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { openDatabase } = require('../config/database');
const { assertSchemaIsCurrent, applyMigrations } = require('../config/migrate');
const { signAccessToken } = require('../services/access-tokens');
const { createDatabase } = require('./support/database');
const { getData } = require('./support/get-data');
const { runAdmin, startKeyway } = require('./support/keyway');
const { listOrders } = require('./support/orders');
const { createApiClient } = require('./support/records');
const { getSkus } = require('./support/search');

const MIGRATION_FILE_NAMES = fs.readdirSync(path.join(__dirname, '../migrations'));

async function openEmptyDatabase() {
  const { url, drop } = await createDatabase();
  const db = openDatabase({ databaseUrl: url, databasePoolSize: 1 });
  return { url, db, destroy: () => db.close().then(drop) };
}

test('two concurrent migrate commands apply each migration once', async (context) => {
  const { url, destroy } = await openEmptyDatabase();
  context.after(destroy);
  const runMigrate = () => runAdmin({ DATABASE_URL: url }, ['migrate']);
  const [first, second] = await Promise.all([runMigrate(), runMigrate()]);
  assert.deepEqual([first.code, second.code], [0, 0]);
  const appliedLines = (first.stdout + second.stdout).match(/^Applied /gm);
  assert.equal(appliedLines.length, MIGRATION_FILE_NAMES.length);
});

test('the startup check names the first pending migration', async (context) => {
  const { db, destroy } = await openEmptyDatabase();
  context.after(destroy);
  await applyMigrations({ db, log: console }, { count: 1 });
  await assert.rejects(assertSchemaIsCurrent(db), /Migration 0002_catalog is not applied/);
});

// A file in fixtures/upgrade/ is loaded right after the migration of the same name, so every later
// migration runs on its rows. A fixture must not be edited to suit a later schema.
describe('upgrading a populated database from the first migration to the last', () => {
  const snapshots = [];
  let database;
  let keyway;
  let client;

  async function loadFixture(db, fileName) {
    const fixturePath = path.join(__dirname, 'fixtures/upgrade', fileName);
    if (!fs.existsSync(fixturePath)) return;
    const sql = fs.readFileSync(fixturePath, 'utf8');
    await db.run(sql);
    for (const [, tableName] of sql.matchAll(/INSERT INTO (\w+)/g)) {
      const { rowsJson } = await db.one(
        `SELECT jsonb_agg(t)::text AS rows_json FROM ${tableName} t`,
      );
      snapshots.push({ tableName, rowsJson });
    }
  }

  before(async () => {
    database = await openEmptyDatabase();
    for (const fileName of MIGRATION_FILE_NAMES) {
      await applyMigrations({ db: database.db, log: console }, { count: 1 });
      await loadFixture(database.db, fileName);
    }
    keyway = await startKeyway({ DATABASE_URL: database.url });
    const session = await keyway.db.one('SELECT id FROM sessions');
    client = createApiClient(keyway.url, signAccessToken(keyway.dependencies.settings, session.id));
  });

  after(async () => {
    await keyway?.stop();
    await database.destroy();
  });

  test('preserves every stored value', async () => {
    for (const { tableName, rowsJson } of snapshots) {
      const { isPreserved } = await keyway.db.one(
        `SELECT jsonb_agg(t) @> $1 AS is_preserved FROM ${tableName} t`,
        [rowsJson],
      );
      assert.ok(isPreserved, `${tableName} no longer contains ${rowsJson}`);
    }
  });

  test('keeps an existing order in the history', async () => {
    const [order] = await listOrders(client, { q: 'PO-77' });
    assert.equal(order.totalCents, 2000);
  });

  test('counts an existing order as a purchase', async () => {
    const { items } = await getData(client, '/frequent');
    assert.deepEqual(getSkus(items), ['U100']);
  });

  test('does not reapply a cart change that a device replays afterwards', async () => {
    const { id } = await keyway.db.one('SELECT id FROM applied_changes');
    const changes = [{ id, op: 'add', sku: 'U100', qty: 4 }];
    const response = await client.put('/cart', { changes }).expect(200);
    assert.equal(response.body.data.lines[0].qty, 4);
  });
});
