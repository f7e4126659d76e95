const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { addBinLabel, uploadCsv } = require('./support/crib');
const { getData } = require('./support/get-data');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const listCodes = ({ items }) => items.map(({ code }) => code);

test('GET returns the label and its product for any spelling of the code', async () => {
  const buyer = await keyway.addUser();
  const created = await addBinLabel(keyway, buyer, { code: 'BL-1042' });
  const { product, ...label } = await getData(buyer, '/bin-labels/bl1042');
  assert.deepEqual(label, {
    code: 'BL-1042',
    accountId: buyer.accountId,
    sku: created.sku,
    defaultQty: 6,
    location: 'Aisle 3, shelf B',
  });
  assert.equal(product.sku, created.sku);
});

test('a generated code skips a code that the account already uses', async () => {
  const buyer = await keyway.addUser();
  const lastNumber = Number((await addBinLabel(keyway, buyer)).code.slice(3));
  await addBinLabel(keyway, buyer, { code: `BL-${lastNumber + 1}` });
  assert.equal((await addBinLabel(keyway, buyer)).code, `BL-${lastNumber + 2}`);
});

test('concurrent requests for one code create one label', async () => {
  const buyer = await keyway.addUser();
  const body = { code: 'A-1', sku: (await keyway.addProduct()).sku, defaultQty: 1 };
  const responses = await Promise.all([1, 2, 3].map(() => buyer.post('/bin-labels', body)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

describe('requestId', () => {
  for (const [subject, code] of [
    ['a generated code', ''],
    ['a given code', 'A-1'],
  ]) {
    test(`concurrent retries create one label with ${subject}`, async () => {
      const buyer = await keyway.addUser();
      const fields = { code, sku: (await keyway.addProduct()).sku, requestId: randomUUID() };
      await Promise.all([1, 2, 3].map(() => addBinLabel(keyway, buyer, fields)));
      assert.equal((await getData(buyer, '/bin-labels')).total, 1);
    });
  }

  test('a retry saves the fields that were edited since the first request', async () => {
    const buyer = await keyway.addUser();
    const requestId = randomUUID();
    const label = await addBinLabel(keyway, buyer, { requestId });
    const retriedLabel = await addBinLabel(keyway, buyer, {
      sku: label.sku,
      defaultQty: 9,
      requestId,
    });
    assert.deepEqual(retriedLabel, { ...label, defaultQty: 9 });
  });

  test('a retry cannot take the code of another label', async () => {
    const buyer = await keyway.addUser();
    const requestId = randomUUID();
    const { code, sku } = await addBinLabel(keyway, buyer);
    await addBinLabel(keyway, buyer, { requestId });
    await buyer.post('/bin-labels', { code, sku, defaultQty: 1, requestId }).expect(409);
  });
});

test('two accounts can use the same code', async () => {
  const [first, second] = [await keyway.addUser(), await keyway.addUser()];
  const { sku } = await addBinLabel(keyway, first, { code: 'A-1' });
  await addBinLabel(keyway, second, { code: 'A-1' });
  assert.equal((await getData(first, '/bin-labels/A-1')).sku, sku);
});

test("another account's label is a 404", async () => {
  const { code } = await addBinLabel(keyway, await keyway.addUser());
  const outsider = await keyway.addUser({ role: 'admin' });
  await outsider.get(`/bin-labels/${code}`).expect(404);
  await outsider.patch(`/bin-labels/${code}`, { defaultQty: 1 }).expect(404);
  await outsider.delete(`/bin-labels/${code}`).expect(404);
  await outsider.get(`/bin-label-sheets?code=${code}`).expect(404);
});

test('PATCH changes only the given fields', async () => {
  const buyer = await keyway.addUser();
  const label = await addBinLabel(keyway, buyer);
  const response = await buyer.patch(`/bin-labels/${label.code}`, { defaultQty: 9 }).expect(200);
  assert.deepEqual(response.body.data, { ...label, defaultQty: 9 });
});

test('DELETE removes the label', async () => {
  const buyer = await keyway.addUser();
  const { code } = await addBinLabel(keyway, buyer);
  await buyer.delete(`/bin-labels/${code}`).expect(200);
  await buyer.get(`/bin-labels/${code}`).expect(404);
});

test('the list is filtered by every word of q', async () => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct({ name: 'Nitrile Gloves' });
  await addBinLabel(keyway, buyer, { code: 'G1', sku, location: 'Paint shop' });
  await addBinLabel(keyway, buyer, { code: 'G2', sku, location: 'Dock' });
  await addBinLabel(keyway, buyer, { code: 'S1', location: 'Paint shop' });
  assert.deepEqual(listCodes(await getData(buyer, '/bin-labels?q=paint+glove')), ['G1']);
});

test('the list sorts the numbers in locations by value', async () => {
  const buyer = await keyway.addUser();
  const expectedLocations = ['Aisle 2, bin 9', 'aisle 2, bin 011', 'Aisle 10, bin 1'];
  for (const location of expectedLocations.toReversed())
    await addBinLabel(keyway, buyer, { location });
  const { items } = await getData(buyer, '/bin-labels');
  assert.deepEqual(
    items.map(({ location }) => location),
    expectedLocations,
  );
});

test('paging returns each label once', async () => {
  const admin = await keyway.addUser({ role: 'admin' });
  const { sku } = await keyway.addProduct();
  const expectedCodes = Array.from({ length: 60 }, (_, index) => `C${index + 100}`);
  const rows = expectedCodes.map((code) => `${code},${sku},1`);
  await uploadCsv(admin, '/bin-labels/import', ['Code,SKU,Qty', ...rows]).expect(200);
  const firstPage = await getData(admin, '/bin-labels');
  const lastPage = await getData(admin, `/bin-labels?cursor=${firstPage.nextCursor}`);
  assert.deepEqual([...listCodes(firstPage), ...listCodes(lastPage)], expectedCodes);
  assert.equal(lastPage.nextCursor, null);
});

const INVALID_FIELDS = [
  ['defaultQty', 0],
  ['defaultQty', 1.5],
  ['defaultQty', 10_000],
  ['defaultQty', [6]],
  ['code', '---'],
  ['code', 'Größe'],
  ['code', 7],
  ['location', 'a\0b'],
  ['sku', 'NO-SUCH-PART'],
];
for (const [field, value] of INVALID_FIELDS) {
  test(`POST rejects ${field} = ${JSON.stringify(value)} and names the field`, async () => {
    const buyer = await keyway.addUser();
    const body = { sku: (await keyway.addProduct()).sku, defaultQty: 1, [field]: value };
    const response = await buyer.post('/bin-labels', body);
    assert.equal(response.body.errors[0].field, field);
  });
}
