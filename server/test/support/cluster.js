const { startCardGateway } = require('../../../dev/card-gateway');
const { openDatabase } = require('../../config/database');
const { readSettings } = require('../../config/settings');
const { createEnvironment } = require('./environment');
const { createRecordFactories } = require('./records');
const { killServerProcess, startServerProcess } = require('./server-process');
const { startTcpProxy } = require('./tcp-proxy');

/**
 * Starts two server processes on one database. They reach PostgreSQL through `databaseProxy` and
 * SMTP through `smtpProxy`, while `db` connects directly. The result can be passed to the helpers
 * that take `keyway`, and its users call the first server.
 */
async function startCluster(overrides) {
  const gateway = await startCardGateway();
  const { env, inbox, tempDirectory, destroy } = await createEnvironment({
    CARD_GATEWAY_URL: gateway.url,
    ...overrides,
  });
  const databaseProxy = await startTcpProxy(env.DATABASE_URL);
  const smtpProxy = await startTcpProxy(env.SMTP_URL);
  const serverEnv = { ...env, DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url };

  const servers = [];
  async function addServer() {
    const server = await startServerProcess(serverEnv);
    servers.push(server);
    return server;
  }
  await Promise.all([addServer(), addServer()]);

  const settings = readSettings(env);
  const db = openDatabase({ databaseUrl: settings.databaseUrl });

  async function stop() {
    await Promise.all([...servers.map(killServerProcess), db.close()]);
    await Promise.all([databaseProxy.stop(), smtpProxy.stop(), gateway.stop()]);
    await destroy();
  }

  return {
    ...createRecordFactories({ db, settings }, servers[0].url),
    url: servers[0].url,
    dependencies: { db, settings, log: console },
    db,
    inbox,
    tempDirectory,
    gateway,
    databaseProxy,
    smtpProxy,
    /** Every process that was started, including those that have exited. */
    servers,
    listRunningServers: () => servers.filter((server) => server.isRunning()),
    addServer,
    stop,
  };
}

module.exports = { startCluster };
