import { createApiStandIn } from '../../dev/api-stand-in';
import {
  createSignedInDevice,
  failWithNetworkError,
  flushPromises,
  toQuantities,
} from './support/simulatedDevice';

let server;
let device;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

beforeEach(async () => {
  server = createApiStandIn();
  server.state.binLabels.push({ code: 'BL-2', sku: 'B200', defaultQty: 5, location: '' });
  device = await createSignedInDevice(server);
  await loadScanStores();
  await device.app.refreshLabelCache();
});

afterEach(() => device.crash());

/** Adds the scanner's stores to the module registry of the running `device`. */
async function loadScanStores() {
  Object.assign(
    device.app,
    require('../src/stores/labelCache'),
    require('../src/stores/scans'),
    require('../src/stores/scanTally'),
    require('../src/stores/syncTasks'),
  );
  await device.openUserData();
}

async function restartDevice() {
  await device.restart();
  await loadScanStores();
}

async function scanCodes(...codes) {
  for (const code of codes) await device.app.recordScan(code, 'tally');
}

async function syncDevice() {
  await device.app.sendQueue();
  await device.app.runSyncTasks();
  await device.app.sendQueue();
}

function getServerQuantities() {
  return toQuantities(server.state.carts.get(server.state.buyer.id).lines);
}

/** Adds `count` products, each with a label whose code is "L" and its index. */
function addLabeledProducts(count, name) {
  const codes = [];
  for (let index = 0; index < count; index += 1) {
    const sku = `P${index}`;
    server.state.products.set(sku, { ...server.state.products.get('A100'), sku, name });
    server.state.binLabels.push({
      code: `L${index}`,
      sku,
      defaultQty: 1,
      location: 'Aisle 12, shelf C',
    });
    codes.push(`L${index}`);
  }
  return codes;
}

test('scans are summed before they are rounded to packs', async () => {
  await scanCodes('BL-2', 'BL-2');
  await device.app.sendTallyToCart();
  await syncDevice();
  expect(getServerQuantities()).toEqual({ B200: 12 });
});

test('sending twice concurrently adds the tally once', async () => {
  await scanCodes('BL-1042');
  await Promise.all([device.app.sendTallyToCart(), device.app.sendTallyToCart()]);
  await syncDevice();
  expect(getServerQuantities()).toEqual({ A100: 6 });
});

test.each([1, 2, 3, 4, 5])(
  'a crash after write %i of a send loses and doubles nothing',
  async (writeCount) => {
    await scanCodes('BL-1042', 'BL-2');
    device.writesUntilCrash = writeCount;
    device.app.sendTallyToCart();
    while (device.process.isRunning) await flushPromises();

    await restartDevice();
    await scanCodes('BL-1042');
    await device.app.sendTallyToCart();
    await syncDevice();

    expect(getServerQuantities()).toEqual({ A100: 12, B200: 12 });
  },
);

test('the tally, cached labels and pending scans survive a restart without a network', async () => {
  device.fetch = failWithNetworkError;
  await scanCodes('BL-1042', 'C300');
  await restartDevice();
  await scanCodes('BL-1042');
  await device.app.sendTallyToCart();
  expect(toQuantities(device.getCartLines())).toEqual({ A100: 12 });

  device.fetch = server.fetch;
  await restartDevice();
  await syncDevice();
  expect(getServerQuantities()).toEqual({ A100: 12, C300: 1 });
});

test('the tally is kept when the queue cannot be written', async () => {
  await scanCodes('BL-1042');
  const storage = require('@react-native-async-storage/async-storage');
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  expect(await device.app.sendTallyToCart()).toBeNull();
  expect(device.app.useScanTally.getState()).toMatchObject({
    lines: [{ requestedQty: 6 }],
    outbox: [],
  });
});

test("lines past the cart's limit stay in the tally", async () => {
  const codes = addLabeledProducts(502, 'Washer');
  await device.app.refreshLabelCache();
  await scanCodes(...codes);
  expect(await device.app.sendTallyToCart()).toEqual({ movedCount: 500, excessCount: 2 });
  expect(device.app.useScanTally.getState().lines).toHaveLength(2);
});

test('5,000 labels with 200-character names are available offline after a restart', async () => {
  const codes = addLabeledProducts(5000, 'x'.repeat(200));
  await device.app.refreshLabelCache();
  device.fetch = failWithNetworkError;
  await restartDevice();
  await device.app.loadLabelCache();
  expect(codes.filter((code) => !device.app.lookUpCachedCode(code))).toEqual([]);
});

test("10,000 labels use at most half of AsyncStorage's capacity", async () => {
  addLabeledProducts(10_000, 'x'.repeat(300));
  await device.app.refreshLabelCache();
  expect([...device.storage.values()].join('').length).toBeLessThan(2_500_000);
});
