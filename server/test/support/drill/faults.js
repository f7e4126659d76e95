const { setTimeout: sleep } = require('node:timers/promises');
const { killServerProcess } = require('../server-process');

/** Kills one server with SIGKILL, then starts a replacement as a process manager would. */
async function killServer(cluster, random) {
  await killServerProcess(random.pickItem(cluster.listRunningServers()));
  await cluster.addServer();
}

async function simulateOutage(proxy, random) {
  proxy.startOutage();
  await sleep(random.nextInteger(1000, 2000));
  proxy.endOutage();
}

/** The gateway processes all but the 'error' request, and none of them gets a usable response. */
function injectGatewayFaults({ gateway }) {
  for (const type of ['timeout', 'disconnect', 'error']) gateway.injectFault('charge', { type });
  gateway.injectFault('refund', { type: 'timeout' });
}

const FAULTS = {
  serverKill: killServer,
  databaseDisconnect: (cluster) => cluster.databaseProxy.dropConnections(),
  databaseOutage: (cluster, random) => simulateOutage(cluster.databaseProxy, random),
  smtpOutage: (cluster, random) => simulateOutage(cluster.smtpProxy, random),
  gatewayTimeout: injectGatewayFaults,
};

/** Injects each of `FAULTS` once, in random order, with normal traffic before and after each. */
async function runFaultRound(cluster, random) {
  const waitForTraffic = () => sleep(random.nextInteger(400, 1000));
  for (const injectFault of random.shuffleItems(Object.values(FAULTS))) {
    await waitForTraffic();
    await injectFault(cluster, random);
  }
  await waitForTraffic();
}

module.exports = { runFaultRound };
