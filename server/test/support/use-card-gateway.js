const { after } = require('node:test');
const { startCardGateway } = require('../../../dev/card-gateway');
const { useKeyway } = require('./use-keyway');

const API_KEY = 'test-gateway-key';

/** `useKeyway` with the gateway stand-in. Both objects are filled in before the first test runs. */
function useKeywayWithGateway(overrides = {}) {
  const gateway = {};
  const keyway = useKeyway(async () => {
    Object.assign(gateway, await startCardGateway({ apiKey: API_KEY }));
    return { CARD_GATEWAY_URL: gateway.url, CARD_GATEWAY_KEY: API_KEY, ...overrides };
  });
  after(() => gateway.stop?.());
  return { keyway, gateway };
}

module.exports = { useKeywayWithGateway };
