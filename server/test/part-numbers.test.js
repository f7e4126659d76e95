const assert = require('node:assert/strict');
const { test } = require('node:test');
const { uploadCsv } = require('./support/crib');
const { getData } = require('./support/get-data');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

/** Returns an admin whose account calls the product `sku` "MRO-1". */
async function addAdminWithNumber() {
  const admin = await keyway.addUser({ role: 'admin' });
  const { sku } = await keyway.addProduct();
  await admin.put('/part-numbers/MRO-1', { sku }).expect(200);
  return { admin, sku };
}

async function getSkusByNumber(user, query = '') {
  const { items } = await getData(user, `/part-numbers${query}`);
  return Object.fromEntries(items.map(({ number, sku }) => [number, sku]));
}

test("a second number replaces the product's first", async () => {
  const { admin, sku } = await addAdminWithNumber();
  await admin.put(`/part-numbers/${encodeURIComponent('3/8 #2')}`, { sku }).expect(200);
  assert.deepEqual(await getSkusByNumber(admin), { '3/8 #2': sku });
});

test("another product's number is a conflict", async () => {
  const { admin } = await addAdminWithNumber();
  await admin.put('/part-numbers/mro1', { sku: (await keyway.addProduct()).sku }).expect(409);
});

test("a number that is another product's SKU is reported as shadowed", async () => {
  const { admin, sku } = await addAdminWithNumber();
  const response = await admin.put(`/part-numbers/${(await keyway.addProduct()).sku}`, { sku });
  assert.equal(response.body.data.isShadowed, true);
});

test('another account can neither list nor delete a number', async () => {
  await addAdminWithNumber();
  const outsider = await keyway.addUser({ role: 'admin' });
  assert.deepEqual(await getSkusByNumber(outsider), {});
  await outsider.delete('/part-numbers/MRO-1').expect(404);
});

test('DELETE removes the number', async () => {
  const { admin } = await addAdminWithNumber();
  await admin.delete('/part-numbers/mro-1').expect(200);
  assert.deepEqual(await getSkusByNumber(admin), {});
});

test('the list is filtered by product name', async () => {
  const { admin } = await addAdminWithNumber();
  const { sku } = await keyway.addProduct({ name: 'Ball Valve' });
  await admin.put('/part-numbers/MRO-2', { sku }).expect(200);
  assert.deepEqual(await getSkusByNumber(admin, '?q=valve'), { 'MRO-2': sku });
});

test("a changed number invalidates a colleague's cart ETag", async () => {
  const { admin, sku } = await addAdminWithNumber();
  const buyer = await keyway.addUser({ account: admin.account });
  await buyer.addToCart(sku);
  const { etag } = (await buyer.get('/cart')).headers;
  await admin.put('/part-numbers/MRO-2', { sku }).expect(200);
  const response = await buyer.get('/cart').set('If-None-Match', etag).expect(200);
  assert.equal(response.body.data.lines[0].product.ownPartNo, 'MRO-2');
});

test('an import explains each rejected row', async () => {
  const { admin, sku } = await addAdminWithNumber();
  const other = await keyway.addProduct();
  const response = await uploadCsv(admin, '/part-numbers/import', [
    'Storeroom cross-reference',
    'Our part #;SKU',
    `N1;${sku.toLowerCase()}`,
    'N2;ZZZ',
    `;${sku}`,
    `N3;${other.sku}`,
    `N4;${other.sku}`,
  ]).expect(200);
  assert.deepEqual(response.body.data, {
    importedCount: 1,
    rejectedRows: [
      { line: 4, message: 'Part ZZZ was not found.' },
      { line: 5, message: 'Your part number is required.' },
      { line: 6, message: 'Line 7 has the same SKU. Keep only one of them.' },
      { line: 7, message: 'Line 6 has the same SKU. Keep only one of them.' },
    ],
  });
});

test('an import can swap the numbers of two products', async () => {
  const { admin, sku } = await addAdminWithNumber();
  const other = await keyway.addProduct();
  await admin.put('/part-numbers/MRO-2', { sku: other.sku }).expect(200);
  const lines = ['number,sku', `MRO-1,${other.sku}`, `MRO-2,${sku}`];
  await uploadCsv(admin, '/part-numbers/import', lines).expect(200);
  assert.deepEqual(await getSkusByNumber(admin), { 'MRO-1': other.sku, 'MRO-2': sku });
});

test('a buyer cannot import', async () => {
  await uploadCsv(await keyway.addUser(), '/part-numbers/import', ['number,sku']).expect(403);
});

test('a number with a NUL character is a 400', async () => {
  const { admin, sku } = await addAdminWithNumber();
  await admin.put('/part-numbers/A%00B', { sku }).expect(400);
});
