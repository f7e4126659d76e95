const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('an invalid typed quantity cancels the add @desktop', async ({ keyway, openAs, page }) => {
  const buyer = await keyway.addUser();
  const { sku, name } = await keyway.addProduct();
  await openAs(buyer, `/products/${sku}`);

  await page.getByLabel(`Quantity of ${name}`).fill('1.5');
  await getButton(page, 'Add to cart').click();
  await expect(getVisibleText(page, 'Enter a whole number')).toBeVisible();
  await page.getByLabel(`Quantity of ${name}`).fill('40');
  await getButton(page, 'Add to cart').click();

  await expect.poll(async () => (await buyer.getCart()).lines).toMatchObject([{ qty: 40 }]);
});

test('offline adds from two browser tabs both reach the cart @desktop', async ({
  context,
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await openAs(buyer, `/products/${sku}`);
  const secondTab = await context.newPage();
  await secondTab.goto(`/products/${sku}`);
  const addButtons = [page, secondTab].map((tab) => getButton(tab, 'Add to cart'));
  for (const addButton of addButtons) await expect(addButton).toBeVisible();

  await context.setOffline(true);
  for (const addButton of addButtons) await addButton.click();
  await expect(getVisibleText(page, '2 changes waiting')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await buyer.getCart()).lines).toMatchObject([{ qty: 2 }]);
});
