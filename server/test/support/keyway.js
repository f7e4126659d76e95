const { execFile } = require('node:child_process');
const path = require('node:path');
const { createDependencies } = require('../../config/dependencies');
const { ROOT, readSettings } = require('../../config/settings');
const { startServing } = require('../../serve');
const { createEnvironment, findFreePort } = require('./environment');
const { createApiClient, createRecordFactories } = require('./records');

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
  const { env, inbox, tempDirectory, destroy } = await createEnvironment(overrides);
  const url = `http://127.0.0.1:${env.PORT}`;
  const logLines = [];
  const log = {
    info: (line) => logLines.push(line),
    error: (line) => {
      logLines.push(line);
      console.error(line);
    },
  };
  const dependencies = await createDependencies(readSettings(env), log);
  const server = await startServing(dependencies);

  async function stop() {
    await server.stop();
    log.error = log.info;
    await destroy();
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
