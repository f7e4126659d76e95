const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('9. Cart sync: an item added on one device shows on the other within 5 seconds', async ({
  keyway,
  openAs,
  otherDevice,
  page,
}) => {
  const buyer = await keyway.addUser();
  const { sku, name } = await keyway.addProduct();
  await openAs(buyer, '/cart');
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();

  await openAs(buyer, `/products/${sku}`, otherDevice);
  await getButton(otherDevice, 'Add to cart').click();

  await expect(page.getByLabel(`Quantity of ${name}`)).toHaveValue('1', { timeout: 5000 });
});
