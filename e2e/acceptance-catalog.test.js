const { expect, getVisibleText, test } = require('./support/fixtures');

test('2. Featured price: $40.00 at 25% off shows $30.00 with $40.00 struck through', async ({
  keyway,
  openAs,
  page,
}) => {
  const { sku } = await keyway.addProduct({ listPrice: 4000, featuredDiscountPct: 25 });

  await openAs(await keyway.addUser(), `/products/${sku}`);

  await expect(getVisibleText(page, '$30.00', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '$40.00')).toHaveCSS('text-decoration-line', 'line-through');
});
