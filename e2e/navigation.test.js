const { setRandomPassword } = require('../server/test/support/accounts');
const { placeOrder } = require('../server/test/support/orders');
const { expect, getButton, test } = require('./support/fixtures');
const { submitForm } = require('./support/sign-in');

test('the back button of a deep-linked order opens the order list @phone', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const order = await placeOrder(buyer, [await keyway.addProduct()]);
  await openAs(buyer, `/orders/${order.id}`);

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/orders');
});

test('a product link opens a new tab on a modified click @desktop', async ({
  keyway,
  page,
  context,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const product = await keyway.addProduct();
  await buyer.addToCart(product.sku);
  await openAs(buyer, '/cart');

  const [newPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: product.name }).click({ modifiers: ['ControlOrMeta'] }),
  ]);

  await expect(newPage.getByRole('heading', { name: product.name })).toBeVisible();
  await expect(page).toHaveURL('/cart');
});

test('a link opened while signed out survives a reload of the sign-in screen @desktop', async ({
  keyway,
  page,
}) => {
  const buyer = await keyway.addUser();
  const password = await setRandomPassword(keyway, buyer);
  await page.goto('/quotes');
  await expect(page).toHaveURL('/sign-in');
  await page.reload();

  await submitForm(page, { Email: buyer.email, Password: password }, 'Sign in');

  await expect(page).toHaveURL('/quotes');
});

test('the search text of the order list survives a reload @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  await openAs(await keyway.addUser(), '/orders');
  const searchField = page.getByLabel('Search by order, PO, job or part');
  await searchField.fill('PO-77');
  await expect(page).toHaveURL('/orders?q=PO-77');

  await page.reload();

  await expect(searchField).toHaveValue('PO-77');
});

test('a screen that throws offers a way back @desktop', async ({ keyway, page, openAs }) => {
  const malformedResponse = { json: { success: true, data: { items: [{ id: '1' }] } } };
  await page.route('**/api/orders*', (route) => route.fulfill(malformedResponse));
  await openAs(await keyway.addUser(), '/lists');

  await page.getByRole('link', { name: 'Orders' }).click();
  await getButton(page, 'Go back').click();

  await expect(page.getByRole('heading', { name: 'Lists', exact: true })).toBeVisible();
});
