const { test, expect, getButton, getVisibleText } = require('./support/fixtures');
const { chooseCsvFile, expectCartQuantities } = require('./support/crib');

test('Enter moves from part number to quantity to the next row @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const [first, second] = [await keyway.addProduct(), await keyway.addProduct()];
  await openAs(buyer, '/quick-order');

  await page.getByLabel('Part number, row 1').focus();
  await page.keyboard.type(`${first.sku}\n3\n${second.sku}\n`);
  await expect(getVisibleText(page, '2 of 2 rows valid')).toBeVisible();
  await getButton(page, 'Add valid rows').click();

  await expectCartQuantities(buyer, { [first.sku]: 3, [second.sku]: 1 });
});

test('spreadsheet cells pasted into a row become rows @desktop', async ({
  keyway,
  page,
  context,
  openAs,
}) => {
  const { sku } = await keyway.addProduct();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(await keyway.addUser(), '/quick-order');

  await page.getByLabel('Part number, row 1').focus();
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    `SKU\tQty\r\n${sku}\t2\r\nZZZ\t1`,
  );
  await page.keyboard.press('ControlOrMeta+V');

  await expect(getVisibleText(page, '1 of 2 rows valid')).toBeVisible();
});

test('rows of a CSV file past the 50th move up after the first 50 are added @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await openAs(buyer, '/quick-order');

  await chooseCsvFile(page, 'Choose CSV file', `${sku},1\n`.repeat(53));
  await expect(getVisibleText(page, '3 more rows are waiting')).toBeVisible();
  await getButton(page, 'Add valid rows').click();

  await expectCartQuantities(buyer, { [sku]: 50 });
  await expect(getVisibleText(page, '3 of 3 rows valid')).toBeVisible();
});
