import * as fc from 'fast-check';
import { createApiStandIn } from '../../dev/api-stand-in';
import {
  createSignedInDevice,
  failWithNetworkError,
  flushPromises,
  toQuantities,
} from './support/simulatedDevice';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Returns a `fetch` for each kind of network fault. A delayed step waits in `delayedSteps`. */
function createFaultyFetches(server, delayedSteps) {
  const waitForRelease = () => new Promise((resolve) => delayedSteps.push(resolve));
  return {
    none: server.fetch,
    droppedRequest: failWithNetworkError,
    droppedResponse: async (...request) => {
      await server.fetch(...request);
      return failWithNetworkError();
    },
    repeatedRequest: (...request) => {
      waitForRelease().then(() => server.fetch(...request));
      return server.fetch(...request);
    },
    delayedRequest: async (...request) => {
      await waitForRelease();
      return server.fetch(...request);
    },
    delayedResponse: async (...request) => {
      const response = await server.fetch(...request);
      await waitForRelease();
      return response;
    },
  };
}

async function createScenario() {
  const server = createApiStandIn();
  const delayedSteps = [];
  return {
    server,
    delayedSteps,
    fetchByFault: createFaultyFetches(server, delayedSteps),
    devices: [await createSignedInDevice(server), await createSignedInDevice(server)],
    undoableAdds: [[], []],
    expectedQuantities: {},
  };
}

function addExpectedQty({ expectedQuantities }, sku, qty) {
  expectedQuantities[sku] = (expectedQuantities[sku] ?? 0) + qty;
  if (expectedQuantities[sku] === 0) delete expectedQuantities[sku];
}

const ACTIONS = {
  async addLine(scenario, device, { deviceIndex, sku, packCount }) {
    const product = scenario.server.state.products.get(sku);
    const qty = packCount * product.packQty;
    const [outcome] = await device.app.changeCart([{ op: 'add', product, qty }]);
    scenario.undoableAdds[deviceIndex].push({ product, outcome });
    addExpectedQty(scenario, sku, qty);
  },
  async undoAdd(scenario, device, { deviceIndex }) {
    const add = scenario.undoableAdds[deviceIndex].pop();
    if (!add) return;
    await device.app.changeCart([{ op: 'undo', product: add.product, undone: add.outcome }]);
    addExpectedQty(scenario, add.product.sku, -add.outcome.addedQty);
  },
  sendQueue(scenario, device) {
    device.app.sendQueue();
  },
  pollCart(scenario, device) {
    device.app.refreshCart().catch(() => {});
  },
  releaseDelayedStep({ delayedSteps }) {
    delayedSteps.pop()?.();
  },
  expireTokens({ server }) {
    server.state.tokenVersion += 1;
  },
  async restartApp(scenario, device) {
    await device.restart();
  },
  async crashAfterFirstWrite(scenario, device) {
    device.writesUntilCrash = 1;
    device.app.sendQueue();
    await flushPromises();
    await device.restart();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('addLine', ...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(1),
  fault: fc.constantFrom(...Object.keys(createFaultyFetches({}, []))),
  sku: fc.constantFrom('A100', 'B200', 'C300'),
  packCount: fc.integer({ min: 1, max: 5 }),
});

async function runStep(scenario, step) {
  const device = scenario.devices[step.deviceIndex];
  device.fetch = scenario.fetchByFault[step.fault];
  await ACTIONS[step.action](scenario, device, step);
  await flushPromises();
}

async function restoreNetworkAndSync({ server, devices, delayedSteps }) {
  for (const device of devices) device.fetch = server.fetch;
  while (delayedSteps.length > 0) {
    delayedSteps.pop()();
    await flushPromises();
  }
  for (const device of devices) await device.app.sendQueue();
  for (const device of devices) await device.app.refreshCart();
}

test('two devices converge on the expected cart despite network faults and crashes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createScenario();
    for (const step of steps) await runStep(scenario, step);
    await restoreNetworkAndSync(scenario);

    const { server, devices, expectedQuantities } = scenario;
    const serverCart = server.state.carts.get(server.state.buyer.id);
    expect(toQuantities(serverCart.lines)).toEqual(expectedQuantities);
    for (const device of devices) {
      expect(device.getQueueLength()).toBe(0);
      expect(toQuantities(device.getCartLines())).toEqual(expectedQuantities);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
