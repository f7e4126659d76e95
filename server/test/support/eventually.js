const { setTimeout: sleep } = require('node:timers/promises');

/** Waits until `look()` returns something truthy, and returns that. */
async function eventually(look, what, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) return found;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

module.exports = { eventually };
