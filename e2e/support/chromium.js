const which = require('which');
const { loadEnvironment } = require('../../server/config/settings');

/** Playwright's launch options: CHROMIUM_PATH, then a Chromium on PATH, then an installed Chrome. */
function chromiumOptions(args = []) {
  const executablePath =
    loadEnvironment().CHROMIUM_PATH ??
    ['chromium', 'chromium-browser']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic', ...args],
  };
}

module.exports = { chromiumOptions };
