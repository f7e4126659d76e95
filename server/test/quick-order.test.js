const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

describe('POST /quick-order/validate', () => {
  let buyer;

  before(async () => {
    buyer = await keyway.addUser();
    for (const sku of ['A100', '0145017', 'HX-2040', 'V', 'V-12']) await keyway.addProduct({ sku });
    await keyway.addProduct({ sku: 'B200', packQty: 12 });
    await keyway.addProduct({ sku: 'OLD1', discontinued: true });
  });

  async function validateText(text) {
    return (await buyer.post('/quick-order/validate', { text }).expect(200)).body.data.rows;
  }

  async function summarizeRows(text) {
    return (await validateText(text)).map(({ status, sku, qty }) => [status, sku, qty]);
  }

  test('returns a status for each row', async () => {
    assert.deepEqual(await summarizeRows('A100,2\nZZZ,1\nB200,1.5\nOLD1,3'), [
      ['matched', 'A100', 2],
      ['not_found', null, 1],
      ['invalid', 'B200', null],
      ['discontinued', 'OLD1', 3],
    ]);
  });

  test('a missing quantity is 1', async () => {
    assert.deepEqual(await summarizeRows('a100'), [['matched', 'A100', 1]]);
  });

  test('repeated parts are summed, then rounded', async () => {
    assert.deepEqual(await summarizeRows('B200,5\nb-200,5'), [['matched', 'B200', 12]]);
  });

  test('a number without its leading zero is only a suggestion', async () => {
    const [row] = await validateText('145017');
    assert.equal(row.status, 'not_found');
    assert.equal(row.candidates[0].product.sku, '0145017');
  });

  test('a space inside a part number is not read as a quantity', async () => {
    assert.deepEqual(await summarizeRows('HX 2040'), [['matched', 'HX-2040', 1]]);
  });

  test('a row with two valid readings offers both', async () => {
    const [row] = await validateText('V 12');
    assert.equal(row.status, 'ambiguous');
    assert.deepEqual(
      row.candidates.map(({ product, qty }) => `${qty} of ${product.sku}`),
      ['1 of V-12', '12 of V'],
    );
  });

  test('a row with two possible quantities is ambiguous', async () => {
    assert.deepEqual(await summarizeRows('A100,1,200'), [['ambiguous', 'A100', null]]);
  });

  for (const rowCount of [51, 20_000]) {
    test(`${rowCount} rows are refused with the limit`, async () => {
      const text = 'A100,1\n'.repeat(rowCount);
      const response = await buyer.post('/quick-order/validate', { text }).expect(400);
      assert.match(response.body.message, /up to 50 rows/);
    });
  }

  for (const text of [undefined, 7, ['A100'], 'A\0,1']) {
    test(`text = ${JSON.stringify(text)} is a 400`, async () => {
      await buyer.post('/quick-order/validate', { text }).expect(400);
    });
  }
});
