import { createApiStandIn } from '../../dev/api-stand-in';
import {
  SimulatedDevice,
  failWithNetworkError,
  flushPromises,
  toQuantities,
} from './support/simulatedDevice';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

class DeviceWithLists extends SimulatedDevice {
  openUserData() {
    Object.assign(this.app, require('../src/stores/lists'), require('../src/stores/listActions'));
    return super.openUserData();
  }

  getLists() {
    return [...this.app.useLists.getState().listsById.values()];
  }
}

let server;
let device;

beforeEach(async () => {
  server = createApiStandIn();
  device = new DeviceWithLists(server.fetch);
  await device.start();
  await device.signIn(server.state.buyer);
});

const createItem = (sku, qty) => ({ product: server.state.products.get(sku), qty });

const getQuantitiesByList = (lists) => lists.map(({ items }) => toQuantities(items));

async function createSyncedList(items) {
  const list = await device.app.createList({ name: 'Spares', shared: false }, items);
  await device.app.sendQueue();
  return list;
}

test('a restart when only the new list has synced yields one list with both items', async () => {
  device.fetch = failWithNetworkError;
  const list = await device.app.createList({ name: 'Spares', shared: false });
  await device.app.addListItems(list, [createItem('A100', 2), createItem('B200', 12)]);
  await flushPromises();

  device.fetch = (url, options) => {
    const changes = JSON.parse(options.body).changes.slice(0, 1);
    device.crash();
    return server.fetch(url, { ...options, body: JSON.stringify({ changes }) });
  };
  device.app.sendQueue();
  await flushPromises();
  expect(getQuantitiesByList(server.state.lists)).toEqual([{}]);

  device.fetch = server.fetch;
  await device.start();
  await device.app.sendQueue();
  expect(getQuantitiesByList(server.state.lists)).toEqual([{ A100: 2, B200: 12 }]);
  expect(getQuantitiesByList(device.getLists())).toEqual([{ A100: 2, B200: 12 }]);
});

test.each([1, 2, 3, 4])(
  'an add shows once after a crash at storage write %i',
  async (writeCount) => {
    const list = await createSyncedList([createItem('A100', 2)]);
    device.writesUntilCrash = writeCount;
    device.app.addListItems(list, [createItem('A100', 6)]);
    await flushPromises();

    await device.restart();
    expect(getQuantitiesByList(device.getLists())).toEqual([{ A100: 8 }]);
  },
);

test('an offline start shows the cached lists with their products', async () => {
  await createSyncedList([createItem('B200', 12)]);
  device.fetch = failWithNetworkError;
  await device.restart();
  expect(device.getLists()[0].items[0].product).toMatchObject({
    name: 'Cut-Off Wheel',
    priceCents: 153,
    packQty: 12,
  });
});

test('a delayed refresh does not overwrite a newer change', async () => {
  const list = await createSyncedList([createItem('A100', 2)]);
  let releaseResponse;
  device.fetch = async (url, options) => {
    device.fetch = server.fetch;
    const response = await server.fetch(url, options);
    return new Promise((resolve) => {
      releaseResponse = () => resolve(response);
    });
  };
  const refresh = device.app.refreshLists();
  await flushPromises();

  await device.app.addListItems(list, [createItem('A100', 6)]);
  await device.app.sendQueue();
  releaseResponse();
  await refresh;
  expect(getQuantitiesByList(device.getLists())).toEqual([{ A100: 8 }]);
});

test("another user on the device does not see the first user's lists", async () => {
  await createSyncedList([createItem('A100', 2)]);
  await device.app.signOut();
  await device.signIn(server.state.admin);
  expect(device.getLists()).toEqual([]);
});

test("the cache of 100 full lists stays under Android's value limit", async () => {
  const { saveListCache } = require('../src/stores/listCache');
  const lists = Array.from({ length: 100 }, (_, listIndex) => ({
    id: `list-${listIndex}`,
    ownerId: server.state.buyer.id,
    items: Array.from({ length: 500 }, (_, itemIndex) => {
      const sku = `${listIndex}-${itemIndex}`.padStart(64, 'X');
      return { sku, qty: 1, product: { ...server.state.products.get('A100'), sku } };
    }),
  }));
  await saveListCache({ lists, receivedLists: lists });

  const valueSizes = [...device.storage.values()].map((value) => value.length);
  expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});
