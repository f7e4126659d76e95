const fs = require('node:fs/promises');
const { addBinLabel } = require('../server/test/support/crib');
const { chooseCsvFile } = require('./support/crib');
const { test, expect, getButton, getVisibleText } = require('./support/fixtures');

test('a label created on the product page can be downloaded as a PDF @phone', async ({
  keyway,
  page,
  openAs,
}) => {
  const { sku } = await keyway.addProduct();
  await openAs(await keyway.addUser(), `/products/${sku}`);

  await page.getByRole('button', { name: 'Make a bin label' }).click();
  await page.getByLabel('Quantity per scan').fill('25');
  await getButton(page, 'Save label').click();
  await page.getByRole('button', { name: 'Print or edit 1 bin label' }).click();
  await expect(getVisibleText(page, '25 per scan')).toBeVisible();
  await getButton(page, 'Print 1 label').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Get PDF').click(),
  ]);

  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('saving a label again after a lost response creates one label @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const { sku } = await keyway.addProduct();
  await openAs(await keyway.addUser(), `/products/${sku}`);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/bin-labels', dropResponse, { times: 1 });

  await page.getByRole('button', { name: 'Make a bin label' }).click();
  await getButton(page, 'Save label').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Save label').click();

  await expect(page.getByRole('button', { name: 'Print or edit 1 bin label' })).toBeVisible();
});

test('the label list shows an edit and a deletion @desktop', async ({ keyway, page, openAs }) => {
  const buyer = await keyway.addUser();
  const { code, product } = await addBinLabel(keyway, buyer);
  await openAs(buyer, '/bin-labels');

  await page.getByRole('button', { name: product.name }).click();
  await page.getByLabel('Location').fill('Loading dock');
  await getButton(page, 'Save label').click();
  await expect(getVisibleText(page, 'Loading dock')).toBeVisible();
  await getButton(page, `Delete label ${code}`).click();
  await getButton(page, 'Delete label').click();

  await expect(getVisibleText(page, 'No bin labels yet')).toBeVisible();
});

test('a part number import lists the valid row and explains the rejected row @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const { sku } = await keyway.addProduct();
  await openAs(await keyway.addUser({ role: 'admin' }), '/part-numbers');

  await getButton(page, 'Import').click();
  await chooseCsvFile(page, 'Choose file', `Our part no,SKU\nCRIB-7,${sku}\nCRIB-8,ZZZ\n`);
  await expect(getVisibleText(page, 'Line 3: Part ZZZ was not found.')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'CRIB-7')).toBeVisible();
});
