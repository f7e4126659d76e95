const { after, before } = require('node:test');
const { startKeyway } = require('./keyway');

/**
 * One server for a test file. The object is filled in before the first test runs.
 * `overrides` holds settings by their environment names, or is a function that resolves to them.
 */
function useKeyway(overrides) {
  const keyway = {};
  before(async () => {
    Object.assign(
      keyway,
      await startKeyway(typeof overrides === 'function' ? await overrides() : overrides),
    );
  });
  after(() => keyway.stop?.());
  return keyway;
}

module.exports = { useKeyway };
