const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');
const { AppError } = require('../server/utils/app-error');

const DEFAULT_PORTS = {
  PORT: 4000,
  EXPO_PORT: 8081,
  DEV_MAIL_PORT: 4001,
  DEV_SMTP_PORT: 4002,
  DEV_GATEWAY_PORT: 4003,
};

async function assertPortIsFree(settingName, port) {
  const probe = net.createServer();
  try {
    await once(probe.listen(port, '0.0.0.0'), 'listening');
  } catch (error) {
    throw new AppError(
      500,
      'bad_settings',
      `Cannot listen on port ${port} (${error.code}). Set ${settingName} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
}

/** Returns each port by its setting name. Throws if one is in use. */
async function resolvePorts(env) {
  const ports = {};
  for (const [settingName, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    ports[settingName] = Number(env[settingName] ?? defaultPort);
    await assertPortIsFree(settingName, ports[settingName]);
  }
  return ports;
}

/** Returns this machine's IPv4 addresses on the local network. */
function getLanAddresses() {
  return Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

module.exports = { resolvePorts, getLanAddresses };
