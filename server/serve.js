const { once } = require('node:events');
const { createApp } = require('./app');
const { createHttpServer } = require('./config/http-server');
const { startJobs } = require('./config/jobs');

// Longer than a proxy's usual 60 s, so that the proxy is the side that closes an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections, and waits up to DRAIN_TIMEOUT_MS for the active requests. */
async function closeHttpServer(server) {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Listens and runs jobs. `stop()` waits for active requests and jobs, then closes `dependencies`. */
async function startServing(dependencies) {
  const { port, host } = dependencies.settings;
  const app = createApp(dependencies);
  const server = createHttpServer(app, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  await once(server.listen(port, host), 'listening');
  const jobs = await startJobs(dependencies);

  async function stop() {
    const results = await Promise.allSettled([closeHttpServer(server), jobs.stop()]);
    await dependencies.close();
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
  return { server, port: server.address().port, stop };
}

module.exports = { startServing };
