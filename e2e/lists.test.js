const { importProducts } = require('../server/test/support/catalog');
const { addList, getList } = require('../server/test/support/lists');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

const getLists = async (user) => (await user.get('/lists')).body.data.items;

test('a new list is filled by searching the catalog @desktop', async ({ keyway, page, openAs }) => {
  await importProducts(keyway, [{ sku: 'LIST-VBELT', name: 'Cogged V-Belt', packQty: 2 }]);
  const buyer = await keyway.addUser();
  await openAs(buyer, '/lists');

  await getButton(page, 'New list').click();
  await page.getByLabel('List name').fill('Compressor');
  await page.keyboard.press('Enter');
  await getButton(page, 'Add parts').click();
  await page.getByLabel('Name or part number').fill('LIST-VBELT');
  await getButton(page, 'Add Cogged V-Belt').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'More of Cogged V-Belt').click();

  await expect
    .poll(() => getLists(buyer))
    .toMatchObject([{ name: 'Compressor', items: [{ sku: 'LIST-VBELT', qty: 4 }] }]);
});

test('a list renamed and shared offline syncs on reconnect @phone', async ({
  keyway,
  page,
  context,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { id } = await addList(keyway, buyer);
  await openAs(buyer, `/lists/${id}`);
  await getButton(page, 'Rename or share list').click();

  await context.setOffline(true);
  await page.getByLabel('List name').fill('Press 2');
  await page.getByRole('switch', { name: 'Share with my company' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Press 2' })).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => getList(buyer, id)).toMatchObject({ name: 'Press 2', shared: true });
});

test('a discontinued item is skipped and reported @phone', async ({ keyway, page, openAs }) => {
  const buyer = await keyway.addUser();
  const available = await keyway.addProduct();
  const discontinued = await keyway.addProduct({ name: 'Pilot Light', discontinued: true });
  const items = [available, discontinued].map(({ sku }) => ({ sku, qty: 1 }));
  await openAs(buyer, `/lists/${(await addList(keyway, buyer, { items })).id}`);

  await getButton(page, 'Add list to cart').click();

  await expect(page.getByRole('status').filter({ hasText: 'Skipped 1 item' })).toContainText(
    'Pilot Light',
  );
  await expect.poll(buyer.getCart).toMatchObject({ lines: [{ sku: available.sku }] });
});

test('deleting a list returns to Lists @phone', async ({ keyway, page, openAs }) => {
  const buyer = await keyway.addUser();
  const { name } = await addList(keyway, buyer);
  await openAs(buyer, '/lists');

  await page.getByRole('button', { name }).click();
  await getButton(page, 'Delete list').click();
  await getButton(page.getByRole('dialog'), 'Delete list').click();

  await expect(getVisibleText(page, 'No personal lists yet')).toBeVisible();
  await expect.poll(() => getLists(buyer)).toEqual([]);
});

test('the cart is saved as a new list @phone', async ({ keyway, page, openAs }) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await buyer.addToCart(sku, 3);
  await openAs(buyer, '/cart');

  await getButton(page, 'Save as list').click();
  await page.getByLabel('List name').fill('Weekly');
  await getButton(page, 'Create list').click();

  await expect
    .poll(() => getLists(buyer))
    .toMatchObject([{ name: 'Weekly', items: [{ sku, qty: 3 }] }]);
});
