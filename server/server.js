const { createDependencies } = require('./config/dependencies');
const { readSettings } = require('./config/settings');
const { startServing } = require('./serve');
const { isDatabaseUnavailable } = require('./utils/database-errors');
const { exitWithError } = require('./utils/exit');

/**
 * graphile-worker does not await the query that stores a job's result, so a lost connection rejects
 * it unhandled. That job runs again when its lease expires. Any other rejection is fatal.
 */
function handleUnhandledRejection(error) {
  if (!isDatabaseUnavailable(error)) throw error;
  console.error(`A background query failed: ${error.message || error.code}`);
}

/** The listeners stay registered, because Ctrl-C under `npm start` delivers SIGINT twice. */
function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer() {
  process.on('unhandledRejection', handleUnhandledRejection);
  const settings = readSettings();
  const { port, stop } = await startServing(await createDependencies(settings));
  const shutdownSignal = waitForShutdownSignal();
  console.info(`Keyway is listening on ${settings.host}:${port}`);

  console.info(`Received ${await shutdownSignal}. Finishing active requests and jobs.`);
  await stop();
  // In PM2's cluster mode, the IPC channel would keep the process running.
  process.exit(0);
}

runServer().catch(exitWithError);
