const assert = require('node:assert/strict');
const { test } = require('node:test');
const { partKey } = require('@keyway/rules/part-number');
const { lookUpPartNumbers } = require('../services/part-lookup');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

async function lookUpNumber(number, account) {
  const { id } = account ?? (await keyway.addAccount());
  const [result] = await lookUpPartNumbers(keyway.db, id, [number]);
  return result;
}

async function addAccountWithOwnNumber(number, sku) {
  const account = await keyway.addAccount();
  await keyway.db.run(
    'INSERT INTO own_part_numbers (account_id, sku, number, number_key) VALUES ($1, $2, $3, $4)',
    [account.id, sku, number, partKey(number)],
  );
  return account;
}

const listSkus = (products) => products.map(({ sku }) => sku);

test('ignores case, spaces and dashes', async () => {
  await keyway.addProduct({ sku: 'HX-2040' });
  assert.equal((await lookUpNumber('hx 20–40')).product.sku, 'HX-2040');
});

test('prefers the exact spelling among SKUs with the same key', async () => {
  await keyway.addProduct({ sku: 'EX-100' });
  await keyway.addProduct({ sku: 'EX100' });
  assert.equal((await lookUpNumber('EX100')).product.sku, 'EX100');
});

test('prefers a SKU to an own part number', async () => {
  await keyway.addProduct({ sku: 'PR100' });
  const account = await addAccountWithOwnNumber('PR100', (await keyway.addProduct()).sku);
  assert.equal((await lookUpNumber('PR100', account)).product.sku, 'PR100');
});

test("prefers an own part number to a manufacturer's number", async () => {
  await keyway.addProduct({ mfrPartNo: 'OWN-7' });
  const { sku } = await keyway.addProduct();
  const account = await addAccountWithOwnNumber('OWN-7', sku);
  assert.equal((await lookUpNumber('OWN-7', account)).product.sku, sku);
});

test("does not match another account's own part number", async () => {
  await addAccountWithOwnNumber('PRIVATE-1', (await keyway.addProduct()).sku);
  assert.equal((await lookUpNumber('PRIVATE-1')).status, 'not_found');
});

test('matches a UPC with 12 or 13 digits', async () => {
  const { sku } = await keyway.addProduct({ gtin: '884912129741' });
  assert.equal((await lookUpNumber('884912129741')).product.sku, sku);
  assert.equal((await lookUpNumber('0884912129741')).product.sku, sku);
});

test('returns every candidate of an ambiguous number', async () => {
  await keyway.addProduct({ sku: 'BRG1', mfrPartNo: '6203-2RS' });
  await keyway.addProduct({ sku: 'BRG2', mfrPartNo: '6203-2RS' });
  const result = await lookUpNumber('6203-2RS');
  assert.equal(result.status, 'ambiguous');
  assert.deepEqual(listSkus(result.candidates), ['BRG1', 'BRG2']);
});

test('suggests, but does not match, a SKU whose leading zero was dropped', async () => {
  await keyway.addProduct({ sku: '0145017' });
  const result = await lookUpNumber('145017');
  assert.equal(result.status, 'not_found');
  assert.deepEqual(listSkus(result.candidates), ['0145017']);
});

test('reports a discontinued product', async () => {
  const { sku } = await keyway.addProduct({ discontinued: true });
  assert.equal((await lookUpNumber(sku)).status, 'discontinued');
});
