const assert = require('node:assert/strict');
const fs = require('node:fs/promises');
const path = require('node:path');
const { test } = require('node:test');
const { addBinLabel, uploadCsv } = require('./support/crib');
const { getData } = require('./support/get-data');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

const addAdmin = () => keyway.addUser({ role: 'admin' });

async function importLabels(admin, lines) {
  return (await uploadCsv(admin, '/bin-labels/import', lines).expect(200)).body.data;
}

test('imports the valid rows and explains each rejected row', async () => {
  const { sku } = await keyway.addProduct();
  const report = await importLabels(await addAdmin(), [
    'Label;Part #;Reorder qty',
    `L1;${sku};6`,
    'L2;ZZZ;6',
    `L3;${sku};1.5`,
    `L4;${sku};1`,
    `l-4;${sku};2`,
  ]);
  assert.deepEqual(report, {
    importedCount: 1,
    rejectedRows: [
      { line: 3, message: 'Part ZZZ was not found.' },
      { line: 4, message: 'Enter a whole number from 1 to 9,999.' },
      { line: 5, message: 'Line 6 has the same label. Keep only one of them.' },
      { line: 6, message: 'Line 5 has the same label. Keep only one of them.' },
    ],
  });
});

test('importing a file without codes twice creates no duplicates', async () => {
  const admin = await addAdmin();
  const { sku } = await keyway.addProduct();
  const lines = ['SKU,Qty,Location', `${sku},6,Dock`, `${sku},6,Crib`];
  await importLabels(admin, lines);
  await importLabels(admin, lines);
  assert.equal((await getData(admin, '/bin-labels')).total, 2);
});

test('a file without a location column keeps existing locations', async () => {
  const admin = await addAdmin();
  const label = await addBinLabel(keyway, admin);
  await importLabels(admin, ['Code,SKU,Qty', `${label.code},${label.sku},24`]);
  assert.deepEqual(await getData(admin, `/bin-labels/${label.code}`), { ...label, defaultQty: 24 });
});

test('a buyer cannot import', async () => {
  await uploadCsv(await keyway.addUser(), '/bin-labels/import', ['SKU,Qty']).expect(403);
});

test('a request without a file is a 400', async () => {
  await (await addAdmin()).post('/bin-labels/import', {}).expect(400);
});

test('the admin command exits with 2 and lists the rejected lines', async () => {
  const admin = await addAdmin();
  const file = path.join(keyway.tempDirectory, 'labels.csv');
  await fs.writeFile(file, `sku,defaultQty\n${(await keyway.addProduct()).sku},6\nZZZ,1\n`);
  assert.deepEqual(await keyway.runAdmin(['import-bin-labels', file, '--account', admin.email]), {
    code: 2,
    stdout: 'Imported 1 bin label.\n',
    stderr: 'Line 3: Part ZZZ was not found.\n',
  });
});
