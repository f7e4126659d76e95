const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');
const fc = require('fast-check');
const { text: createTextField } = require('@keyway/rules/fields');
const { badText, getRunOptions } = require('./support/bad-input');
const { addBinLabel } = require('./support/crib');
const { placeOrder } = require('./support/orders');
const { ROUTES } = require('./support/route-table');
const {
  SKU,
  addMarkedAccount,
  importTestCatalog,
  prepareRequest,
} = require('./support/route-table/fixtures');
const {
  applyMutations,
  createMutationsArbitrary,
  listMutablePaths,
} = require('./support/route-table/mutations');
const { sendRequest } = require('./support/route-table/send-request');
const { useKeywayWithGateway } = require('./support/use-card-gateway');

const RUNS_PER_PATH = 4;
const MALFORMED_BODIES = {
  'an empty body': { type: '', content: '' },
  'a JSON array': { type: 'application/json', content: '[1]' },
  'truncated JSON': { type: 'application/json', content: '{"name":' },
  'an unknown charset': { type: 'application/json; charset=x', content: '{}' },
  'multipart without a boundary': { type: 'multipart/form-data', content: 'x' },
  'truncated multipart': {
    type: 'multipart/form-data; boundary=b',
    content: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nSKU',
  },
};

const { keyway } = useKeywayWithGateway({ RATE_LIMIT_PER_MINUTE: '1000000' });

/** Returns the `prepare` context for a member of `account` who may call `route`. */
function createContext(route, account) {
  return { keyway, account, user: route.access === 'admin' ? account.admin : account.buyer };
}

async function checkMutations(route, seedOffset) {
  const context = createContext(route, await addMarkedAccount(keyway));
  let request = await prepareRequest(route, context);
  const paths = listMutablePaths(request);

  const property = fc.asyncProperty(createMutationsArbitrary(paths), async (mutations) => {
    const mutatedRequest = applyMutations(request, mutations);
    const { status, text } = await sendRequest(keyway, route, mutatedRequest, context.user);
    assert.ok(status < 500, `Status ${status}: ${text}`);
    // A successful write may have consumed the request's records.
    if (status < 400 && !route.name.startsWith('GET'))
      request = await prepareRequest(route, context);
  });
  await fc.assert(property, getRunOptions(RUNS_PER_PATH * paths.length, seedOffset));
}

describe('bad input', () => {
  before(() => importTestCatalog(keyway));

  describe('a mutated request causes no server error', () => {
    for (const [index, route] of ROUTES.entries()) {
      if (route.prepare) test(route.name, () => checkMutations(route, index));
    }
  });

  test('a malformed body causes no server error on any route', async () => {
    const account = await addMarkedAccount(keyway);
    for (const route of ROUTES.filter(({ name }) => !name.startsWith('GET'))) {
      const context = createContext(route, account);
      const request = await prepareRequest(route, context);
      for (const [description, rawBody] of Object.entries(MALFORMED_BODIES)) {
        const { status } = await sendRequest(keyway, route, { ...request, rawBody }, context.user);
        assert.ok(status < 500, `${route.name} returned ${status} for ${description}`);
      }
    }
  });

  test('any text that passes validation renders in PDFs and the CSV export', async () => {
    const admin = await keyway.addUser({ role: 'admin' });
    const validateText = createTextField('Text', { max: 40 });
    const acceptedText = badText.filter((text) => validateText(text) === undefined);
    const property = fc.asyncProperty(fc.noBias(acceptedText), async (text) => {
      await admin.patch('/account', { companyName: text }).expect(200);
      const order = await placeOrder(admin, [{ sku: SKU }], { poNumber: text, jobName: text });
      const { code } = await addBinLabel(keyway, admin, { sku: SKU, location: text });
      await admin.get(`/orders/${order.id}/pdf`).expect(200);
      await admin.get('/bin-label-sheets').query({ code }).expect(200);
    });
    await fc.assert(property, getRunOptions(5));
    await admin.get('/orders/export.csv').expect(200);
  });

  test('no request has modified Object.prototype', () => {
    assert.deepEqual(Object.keys(Object.prototype), []);
  });
});
