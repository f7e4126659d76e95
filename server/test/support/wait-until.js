const { setTimeout: sleep } = require('node:timers/promises');

/** Polls `getValue()` until it returns a truthy value, and returns that value. */
async function waitUntil(getValue, description, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

module.exports = { waitUntil };
