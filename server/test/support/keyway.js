const { execFile } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { openDatabase } = require('../../config/database');
const { migrate } = require('../../config/migrate');
const { buildParts } = require('../../config/parts');
const { ROOT, readSettings } = require('../../config/settings');
const { serve } = require('../../serve');
const { createDatabase } = require('./database');
const { startInbox } = require('./inbox');
const { apiClient, recordMakers } = require('./records');

async function freePort() {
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

/** The real server and its jobs, with a database, a folder and an SMTP server of their own. */
async function startKeyway(overrides = {}) {
  const [database, inbox, folder] = await Promise.all([
    createDatabase(),
    startInbox(),
    fs.mkdtemp(path.join(os.tmpdir(), 'keyway-')),
  ]);
  const logged = [];
  const log = {
    info: (line) => logged.push(line),
    error: (line) => {
      logged.push(line);
      console.error(line);
    },
  };
  const bare = openDatabase({ databaseUrl: database.url }, log);
  await migrate({ db: bare, log }).finally(bare.close);

  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Keyway <orders@keyway.example>',
    MEDIA_DIR: path.join(folder, 'media'),
    VISION_MODEL_DIR: path.join(folder, 'no-model'),
    ...overrides,
  };
  const parts = await buildParts(readSettings(env), log);
  const serving = await serve(parts);

  async function stop() {
    await serving.stop();
    log.error = log.info;
    await Promise.all([inbox.stop(), database.drop(), fs.rm(folder, { recursive: true })]);
  }

  return {
    ...recordMakers(parts, url),
    url,
    env,
    parts,
    db: parts.db,
    inbox,
    folder,
    logged,
    stop,
    nobody: apiClient(url),
    admin: (args, input) => runAdmin(env, args, input),
  };
}

module.exports = { freePort, runAdmin, startKeyway };
