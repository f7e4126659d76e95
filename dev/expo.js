const { spawn } = require('node:child_process');
const path = require('node:path');
const { ROOT } = require('../server/config/settings');
const { waitUntil } = require('../server/test/support/wait-until');

const APP_DIRECTORY = path.join(ROOT, 'app');
const STARTUP_TIMEOUT_MS = 120_000;

/** Spawns Expo's dev server on `expoPort`. The app calls the API on `apiPort` of the same host. */
function startExpo({ expoPort, apiPort }) {
  const cliPath = require.resolve('expo/bin/cli', { paths: [APP_DIRECTORY] });
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_PORT: String(apiPort),
  };
  if (!process.stdout.isTTY) env.EXPO_UNSTABLE_HEADLESS = '1';
  return spawn(process.execPath, [cliPath, 'start', '--port', String(expoPort)], {
    cwd: APP_DIRECTORY,
    env,
    stdio: 'inherit',
  });
}

/** Resolves to the first response from `url`, retrying while the connection is refused. */
function waitForResponse(url) {
  return waitUntil(() => fetch(url).catch(() => null), url, STARTUP_TIMEOUT_MS);
}

/** Requests the web bundle once, so that Metro has compiled it before a browser asks. */
async function precompileWebBundle(webUrl) {
  const html = await (await waitForResponse(webUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, webUrl))).arrayBuffer();
}

module.exports = { startExpo, waitForResponse, precompileWebBundle };
