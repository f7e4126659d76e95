const { once } = require('node:events');
const net = require('node:net');

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a loopback proxy for `targetUrl`. Its faults affect only the clients that use its `url`:
 * - `dropConnections()` closes the open connections.
 * - `startOutage()` also closes every new connection, until `endOutage()`.
 * - `stallConnections()` leaves the open connections open and discards their data.
 */
async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isInOutage = false;

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = net.createServer((clientSocket) => {
    if (isInOutage) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect(port || DEFAULT_POSTGRES_PORT, hostname);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function stallConnections() {
    for (const socket of sockets) socket.unpipe().resume();
  }

  function startOutage() {
    isInOutage = true;
    dropConnections();
  }

  function endOutage() {
    isInOutage = false;
  }

  async function stop() {
    startOutage();
    await once(server.close(), 'close');
  }

  return { url: proxyUrl.href, dropConnections, stallConnections, startOutage, endOutage, stop };
}

module.exports = { startTcpProxy };
