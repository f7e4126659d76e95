// `npm run dev`: the real server and Expo, with demo data and local stand-ins for SMTP and cards.
const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { openDatabase } = require('../server/config/database');
const { applyMigrations } = require('../server/config/migrate');
const {
  LOCAL_DATABASE_URL,
  ROOT,
  loadEnvironment,
  readCommandSettings,
} = require('../server/config/settings');
const { exitWithError } = require('../server/utils/exit');
const { startCardGateway } = require('./card-gateway');
const { createDatabaseIfMissing } = require('./database');
const { precompileWebBundle, startExpo, waitForResponse } = require('./expo');
const { startMailCatcher } = require('./mail-catcher');
const { getLanAddresses, resolvePorts } = require('./network');
const { seedDemoData } = require('./seed');
const { DEMO_LOGINS } = require('./seed/logins');
const { printSummary } = require('./summary');

/** Creates, migrates and seeds the database. Returns whether it holds the demo logins. */
async function prepareDatabase(env) {
  const settings = { ...readCommandSettings(env), statementTimeoutMs: 0 };
  await createDatabaseIfMissing(settings.databaseUrl);
  const db = openDatabase(settings);
  try {
    await applyMigrations({ db, log: console });
    await seedDemoData({ db, settings, log: console });
    return Boolean(
      await db.one('SELECT id FROM users WHERE email = $1', [DEMO_LOGINS.admin.email]),
    );
  } finally {
    await db.close();
  }
}

/** The secret is stored because mailed invitations are only valid with the secret that signed them. */
function loadOrCreateSecret() {
  const secretPath = path.join(ROOT, 'storage/dev-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(path.dirname(secretPath), { recursive: true });
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Spawns the production entry point under nodemon, which restarts it when its source changes. */
function startApiServer(serverEnv) {
  const nodemonArgs = ['--quiet', '--no-stdin', '--watch', 'server', '--watch', 'rules'];
  return spawn(
    process.execPath,
    [require.resolve('nodemon/bin/nodemon'), ...nodemonArgs, 'server/server.js'],
    {
      cwd: ROOT,
      env: serverEnv,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

/** When this process or one of `childProcesses` exits, all of them do. */
function linkProcessLifetimes(childProcesses) {
  for (const child of childProcesses) {
    child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
    process.on('exit', () => child.kill());
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
}

async function startDevelopment() {
  const env = loadEnvironment();
  const ports = await resolvePorts(env);
  const hasDemoLogins = await prepareDatabase(env);

  const mailCatcher = await startMailCatcher({
    smtpPort: ports.DEV_SMTP_PORT,
    httpPort: ports.DEV_MAIL_PORT,
  });
  const cardGateway = await startCardGateway({ port: ports.DEV_GATEWAY_PORT });
  const hosts = [...getLanAddresses(), '127.0.0.1'];
  const webUrl = `http://localhost:${ports.EXPO_PORT}`;
  const apiUrl = `http://localhost:${ports.PORT}/api`;

  console.log('Starting the API and compiling the app…');
  const apiServer = startApiServer({
    DATABASE_URL: LOCAL_DATABASE_URL,
    JWT_SECRET: loadOrCreateSecret(),
    MAIL_FROM: 'Keyway <orders@keyway.example>',
    SUPPORT_EMAIL: 'support@keyway.example',
    SUPPORT_PHONE: '(800) 555-0142',
    ...env,
    HOST: '0.0.0.0',
    PORT: String(ports.PORT),
    PUBLIC_URL: webUrl,
    ALLOWED_ORIGINS: hosts.map((host) => `http://${host}:${ports.EXPO_PORT}`).join(','),
    SMTP_URL: mailCatcher.smtpUrl,
    CARD_GATEWAY_URL: cardGateway.url,
  });
  const expo = startExpo({ expoPort: ports.EXPO_PORT, apiPort: ports.PORT });
  linkProcessLifetimes([apiServer, expo]);

  await Promise.all([waitForResponse(`${apiUrl}/health`), precompileWebBundle(webUrl)]);
  printSummary({
    webUrl,
    apiUrl,
    phoneUrl: `exp://${hosts[0]}:${ports.EXPO_PORT}`,
    mailUrl: mailCatcher.url,
    hasDemoLogins,
  });
}

startDevelopment().catch(exitWithError);
