const { execFile } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { openDatabase } = require('../../config/database');
const { migrate } = require('../../config/migrate');
const { createDependencies } = require('../../config/dependencies');
const { ROOT, readSettings } = require('../../config/settings');
const { serve } = require('../../serve');
const { createDatabase } = require('./database');
const { startInbox } = require('./inbox');
const { createApiClient, createRecordFactories } = require('./records');

async function findFreePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs `npm run admin` as the operator would. Resolves to `{ code, stdout, stderr }`. */
const runAdmin = (env, args, input = '') =>
  new Promise((resolve) => {
    const script = path.join(ROOT, 'server/scripts/admin.js');
    const child = execFile(
      process.execPath,
      [script, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });

/** The real server and its jobs, with a database, a temporary directory and an SMTP server of their own. */
async function startKeyway(overrides = {}) {
  const [database, inbox, tempDirectory] = await Promise.all([
    createDatabase(),
    startInbox(),
    fs.mkdtemp(path.join(os.tmpdir(), 'keyway-')),
  ]);
  const logLines = [];
  const log = {
    info: (line) => logLines.push(line),
    error: (line) => {
      logLines.push(line);
      console.error(line);
    },
  };
  const migrationDb = openDatabase({ databaseUrl: database.url }, log);
  await migrate({ db: migrationDb, log }).finally(migrationDb.close);

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Keyway <orders@keyway.example>',
    MEDIA_DIR: path.join(tempDirectory, 'media'),
    VISION_MODEL_DIR: path.join(tempDirectory, 'no-model'),
    ...overrides,
  };
  const dependencies = await createDependencies(readSettings(env), log);
  const server = await serve(dependencies);

  async function stop() {
    await server.stop();
    log.error = log.info;
    await Promise.all([inbox.stop(), database.drop(), fs.rm(tempDirectory, { recursive: true })]);
  }

  return {
    ...createRecordFactories(dependencies, url),
    url,
    env,
    dependencies,
    db: dependencies.db,
    inbox,
    tempDirectory,
    logLines,
    stop,
    anonymousClient: createApiClient(url),
    runAdmin: (args, input) => runAdmin(env, args, input),
  };
}

module.exports = { findFreePort, runAdmin, startKeyway };
