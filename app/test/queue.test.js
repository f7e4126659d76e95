import { createApiStandIn } from '../../dev/api-stand-in';
import {
  createSignedInDevice,
  failWithNetworkError,
  flushPromises,
  toQuantities,
} from './support/simulatedDevice';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

let server;
let device;

beforeEach(async () => {
  server = createApiStandIn();
  device = await createSignedInDevice(server);
});

async function addToCart(sku, qty) {
  await device.app.changeCart([{ op: 'add', product: server.state.products.get(sku), qty }]);
  await flushPromises();
}

function getServerQuantities(user = server.state.buyer) {
  return toQuantities(server.state.carts.get(user.id).lines);
}

function createErrorResponse(status) {
  return new Response(JSON.stringify({ success: false, message: `Status ${status}` }), { status });
}

async function queueAddsOffline(...adds) {
  device.fetch = failWithNetworkError;
  for (const [sku, qty] of adds) await addToCart(sku, qty);
  device.fetch = server.fetch;
}

test('an add is applied once when the app crashes before the response', async () => {
  device.fetch = async (url, options) => {
    device.crash();
    return server.fetch(url, options);
  };
  await addToCart('A100', 6);

  device.fetch = server.fetch;
  await device.start();
  expect(device.getQueueLength()).toBe(1);
  await device.app.sendQueue();

  expect(getServerQuantities()).toEqual({ A100: 6 });
  expect(toQuantities(device.getCartLines())).toEqual({ A100: 6 });
});

test('queued changes are applied once when the access token expired while offline', async () => {
  await queueAddsOffline(['A100', 6], ['A100', 6], ['C300', 1]);
  server.state.tokenVersion += 1;

  await device.app.sendQueue();

  expect(getServerQuantities()).toEqual({ A100: 12, C300: 1 });
});

test('five concurrent requests with an expired token share one refresh', async () => {
  server.state.tokenVersion += 1;
  device.fetch = jest.fn(server.fetch);

  const profiles = await Promise.all(Array.from({ length: 5 }, () => device.app.api.get('/me')));

  expect(profiles).toEqual(Array(5).fill(server.state.buyer));
  expect(device.fetch.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test("another user on the device neither sees nor sends the first user's changes", async () => {
  await addToCart('C300', 1);
  await queueAddsOffline(['A100', 6]);

  await device.app.signOut();
  await device.signIn(server.state.admin);
  await device.app.sendQueue();

  expect(device.getCartLines()).toEqual([]);
  expect(getServerQuantities(server.state.admin)).toEqual({});
  expect(getServerQuantities()).toEqual({ C300: 1 });
});

test('the queue pauses when the refresh is rejected and resumes at the next sign-in', async () => {
  await queueAddsOffline(['A100', 6]);
  server.state.tokenVersion += 1;
  device.keychain.clear();

  await device.app.sendQueue();
  expect(device.app.currentUserId()).toBeUndefined();

  await device.restart();
  await device.signIn(server.state.buyer);
  await device.app.sendQueue();
  expect(getServerQuantities()).toEqual({ A100: 6 });
});

test.each([408, 429, 500, 503])('a change stays queued after status %i', async (status) => {
  device.fetch = async () => createErrorResponse(status);
  await addToCart('A100', 1);
  expect(device.getQueueLength()).toBe(1);
});

test('a change stays queued after an HTML response from a captive portal', async () => {
  device.fetch = async () => new Response('<html>Guest Wi-Fi</html>', { status: 403 });
  await addToCart('A100', 1);
  expect(device.getQueueLength()).toBe(1);
});

test('retries back off exponentially', async () => {
  device.fetch = jest.fn(failWithNetworkError);
  await addToCart('A100', 1);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);
  expect(device.fetch).toHaveBeenCalledTimes(4);
});

test('a 400 for a batch rejects only the invalid change', async () => {
  await queueAddsOffline(['A100', 1], ['B200', 12], ['C300', 1]);
  device.fetch = async (url, options) => {
    if (!options.body.includes('"B200"')) return server.fetch(url, options);
    return createErrorResponse(400);
  };

  await device.app.sendQueue();

  expect(getServerQuantities()).toEqual({ A100: 1, C300: 1 });
  expect(device.app.useQueue.getState().refusals).toMatchObject([{ label: 'Cut-Off Wheel' }]);
});

test('a stored queue entry in format 1 is replayed', async () => {
  const { buyer, products } = server.state;
  const change = { id: '7b0e3c52-1f0a-4c0e-9a55-0d6f1c2b9e11', op: 'add', sku: 'A100', qty: 6 };
  const entry = {
    format: 1,
    position: 1,
    channel: 'cart',
    change,
    label: 'Screw',
    local: { product: products.get('A100') },
  };
  device.storage.set(`keyway:${buyer.id}:queue:${change.id}`, JSON.stringify(entry));

  await device.restart();
  await device.app.sendQueue();

  expect(getServerQuantities()).toEqual({ A100: 6 });
});
