const { TEST_CARDS } = require('../dev/card-gateway');
const { listOrders } = require('../server/test/support/orders');
const { addCardThroughForm } = require('./support/checkout');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('10. Offline cart: checkout is disabled, and the line syncs after reconnecting', async ({
  context,
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await openAs(buyer, `/products/${sku}`);
  await expect(getButton(page, 'Add to cart')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Add to cart').click();
  await page.getByLabel('Cart, 1 item').click();
  await getButton(page, 'Check out').click();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();
  expect((await buyer.getCart()).lines).toEqual([]);

  await context.setOffline(false);
  await expect(getButton(page, 'Place order')).toBeEnabled();
  expect((await buyer.getCart()).lines).toMatchObject([{ sku, qty: 1 }]);
});

test('11. Declined card: the order is pending_payment, an error shows and the cart is kept', async ({
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await buyer.addToCart(sku, 2);
  await openAs(buyer, '/checkout');

  await addCardThroughForm(page, TEST_CARDS.decline);
  await expect(page.getByRole('radio', { name: 'Visa ending in 0002' })).toBeChecked();
  await getButton(page, 'Place order').click();

  await expect(page.getByRole('alert')).toContainText('The card was declined.');
  expect(await listOrders(buyer)).toMatchObject([{ status: 'pending_payment' }]);
  expect((await buyer.getCart()).lines).toMatchObject([{ sku, qty: 2 }]);
});
