// Runs the app's real stores without screens. Each device has its own module registry and storage.

const neverSettle = () => new Promise(() => {});

/** Wraps `methods` so that calls never settle once `appProcess.isRunning` is false, as after a crash. */
function bindToProcess(appProcess, methods) {
  const entries = Object.entries(methods).map(([name, method]) => {
    async function callWhileRunning(...args) {
      if (!appProcess.isRunning) return neverSettle();
      const [result] = await Promise.allSettled([method(...args)]);
      if (!appProcess.isRunning) return neverSettle();
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    }
    return [name, callWhileRunning];
  });
  return Object.fromEntries(entries);
}

function createAsyncStorage(values, afterWrite) {
  async function multiSet(pairs) {
    for (const [key, value] of pairs) values.set(key, value);
    afterWrite();
  }
  async function multiRemove(keys) {
    for (const key of keys) values.delete(key);
    afterWrite();
  }
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    multiSet,
    multiRemove,
  };
}

function createSecureStore(values) {
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
}

function loadStores({ serverUrl, asyncStorage, secureStore }) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  jest.doMock('expo-secure-store', () => secureStore);
  jest.doMock('../../src/services/serverAddress', () => ({ SERVER_URL: serverUrl }));
  return {
    ...require('../../src/services/api'),
    ...require('../../src/stores/session'),
    ...require('../../src/stores/userStore'),
    ...require('../../src/stores/queue'),
    ...require('../../src/stores/cart'),
  };
}

const fetchByHost = new Map();
global.fetch = (url, options) => fetchByHost.get(new URL(url).host)(url, options);

export class SimulatedDevice {
  storage = new Map();
  keychain = new Map();
  /** The app crashes when this many more AsyncStorage writes have completed. */
  writesUntilCrash = Infinity;

  /** `fetch` is the device's network. A test replaces it to inject failures. */
  constructor(fetch) {
    this.fetch = fetch;
  }

  /** Starts the app from what is stored. The exports of its stores are in `this.app`. */
  async start() {
    const host = `process-${fetchByHost.size}.test`;
    this.writesUntilCrash = Infinity;
    this.process = { isRunning: true };
    const network = bindToProcess(this.process, { fetch: (...args) => this.fetch(...args) });
    fetchByHost.set(host, network.fetch);
    this.app = loadStores({
      serverUrl: `http://${host}`,
      asyncStorage: bindToProcess(
        this.process,
        createAsyncStorage(this.storage, () => this.countWrite()),
      ),
      secureStore: bindToProcess(this.process, createSecureStore(this.keychain)),
    });
    await this.app.resumeSession();
    await this.openUserData();
  }

  crash() {
    this.process.isRunning = false;
    this.app.stopRetrying();
  }

  async restart() {
    this.crash();
    await this.start();
  }

  async signIn(user) {
    await this.app.signIn('/auth/login', { email: user.email });
    await this.openUserData();
  }

  getCartLines() {
    return this.app.useCart.getState().lines;
  }

  getQueueLength() {
    return this.app.useQueue.getState().waiting.length;
  }

  async openUserData() {
    const userId = this.app.currentUserId();
    if (userId) await Promise.all([this.app.openUserStores(userId), this.app.openQueue(userId)]);
  }

  countWrite() {
    this.writesUntilCrash -= 1;
    if (this.writesUntilCrash === 0) this.crash();
  }
}

/** Returns a running device on which the buyer of `server`, an API stand-in, is signed in. */
export async function createSignedInDevice(server) {
  const device = new SimulatedDevice(server.fetch);
  await device.start();
  await device.signIn(server.state.buyer);
  return device;
}

export async function failWithNetworkError() {
  throw new TypeError('Network request failed');
}

/** Returns `{ [sku]: qty }` for cart `lines`. */
export function toQuantities(lines) {
  return Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]));
}

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}
