const { setTimeout: sleep } = require('node:timers/promises');

const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 120_000;

const isRetryable = ({ status, body }) =>
  status === 'network_error' || status >= 500 || body.code === 'payment_pending';

/**
 * Creates the drill's HTTP client. It alternates between the running servers of `cluster`, as a load
 * balancer does, and repeats a request unchanged until the response is final, as the app does.
 */
function createDrillClient(cluster) {
  const countsByStatus = {};
  let requestCount = 0;

  async function sendOnce({ method, path, headers, body }) {
    const servers = cluster.listRunningServers();
    const { url } = servers[requestCount % servers.length];
    requestCount += 1;
    try {
      const response = await fetch(`${url}/api${path}`, {
        method,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    } catch {
      return { status: 'network_error' };
    }
  }

  /** Resolves to `{ status, body }`. */
  async function sendRequest(request) {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const response = await sendOnce(request);
      countsByStatus[response.status] = (countsByStatus[response.status] ?? 0) + 1;
      if (!isRetryable(response)) return response;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${request.method} ${request.path} still failed after ${RETRY_TIMEOUT_MS} ms`);
  }

  return { sendRequest, countsByStatus };
}

module.exports = { createDrillClient };
