const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const { ROOT } = require('../../config/settings');
const { findFreePort } = require('./environment');
const { waitUntil } = require('./wait-until');

const STARTUP_TIMEOUT_MS = 60_000;

const runningProcesses = new Set();
process.on('exit', () => {
  for (const child of runningProcesses) child.kill('SIGKILL');
});

/** Runs the production entry point with `env`. `exitCode` is a promise. */
function spawnServer(env) {
  const child = spawn(process.execPath, [path.join(ROOT, 'server/server.js')], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));

  const logLines = [];
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on('line', (line) => logLines.push(line));
  }

  return {
    logLines,
    exitCode: once(child, 'close').then(([code]) => code),
    isRunning: () => runningProcesses.has(child),
    hasLogged: (text) => logLines.some((line) => line.includes(text)),
    sendSignal: (signal) => child.kill(signal),
  };
}

/** Like `spawnServer`, on a free port. Resolves when the server is ready, and adds its `url`. */
async function startServerProcess(env) {
  const port = await findFreePort();
  const server = spawnServer({ ...env, HOST: '127.0.0.1', PORT: String(port) });
  const isStartupOver = () => server.hasLogged('Keyway is listening') || !server.isRunning();
  await waitUntil(isStartupOver, 'the server to start', STARTUP_TIMEOUT_MS);
  if (!server.isRunning()) throw new Error(`The server exited:\n${server.logLines.join('\n')}`);
  return { ...server, url: `http://127.0.0.1:${port}` };
}

async function killServerProcess(server) {
  server.sendSignal('SIGKILL');
  await server.exitCode;
}

module.exports = { spawnServer, startServerProcess, killServerProcess };
