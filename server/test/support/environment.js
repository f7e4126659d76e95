const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { openDatabase } = require('../../config/database');
const { applyMigrations } = require('../../config/migrate');
const { createDatabase } = require('./database');
const { startInbox } = require('./inbox');

async function findFreePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Creates what a server needs: a migrated database, an SMTP server and a temporary directory.
 * `env` holds the matching settings, with `overrides` applied.
 */
async function createEnvironment(overrides) {
  const [database, inbox, tempDirectory] = await Promise.all([
    createDatabase(),
    startInbox(),
    fs.mkdtemp(path.join(os.tmpdir(), 'keyway-')),
  ]);
  const migrationDb = openDatabase({ databaseUrl: database.url });
  await applyMigrations({ db: migrationDb, log: console }).finally(migrationDb.close);

  const port = await findFreePort();
  const env = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Keyway <orders@keyway.example>',
    MEDIA_DIR: path.join(tempDirectory, 'media'),
    VISION_MODEL_DIR: path.join(tempDirectory, 'no-model'),
    ...overrides,
  };

  const destroy = () =>
    Promise.all([inbox.stop(), database.drop(), fs.rm(tempDirectory, { recursive: true })]);

  return { env, inbox, tempDirectory, destroy };
}

module.exports = { createEnvironment, findFreePort };
