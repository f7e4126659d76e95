const fs = require('node:fs/promises');
const { placeOrder } = require('../server/test/support/orders');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('an admin exports the order lines of the displayed spend @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  const admin = await keyway.addUser({ role: 'admin' });
  const { sku } = await keyway.addProduct({ listPrice: 1234 });
  await placeOrder(admin, [{ sku, qty: 2 }], { jobName: 'Press 4' });
  await openAs(admin, '/spend');
  await expect(getVisibleText(page, 'Press 4')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);

  expect(await fs.readFile(await download.path(), 'utf8')).toContain('12.34,24.68');
});
