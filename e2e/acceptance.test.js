// The product's twelve acceptance checks. Each runs at phone and desktop size.
const { TEST_CARDS } = require('../dev/card-gateway');
const { importProducts } = require('../server/test/support/catalog');
const { addBinLabel } = require('../server/test/support/crib');
const { addList } = require('../server/test/support/lists');
const { listOrders, placeOrder } = require('../server/test/support/orders');
const { addQuote } = require('../server/test/support/quotes');
const { test, expect, getButton, getVisibleText } = require('./support/camera');
const { addCardThroughForm } = require('./support/checkout');
const { expectCartQuantities, getQuantityInput, validatePastedList } = require('./support/crib');

test('1. New account: Home shows featured products and top categories', async ({
  keyway,
  page,
  openAs,
}) => {
  await keyway.addProduct({ featuredDiscountPct: 25 });
  await openAs(await keyway.addUser(), '/');

  await expect(page.getByRole('heading', { name: 'Featured deals' })).toBeVisible();
  await expect(getVisibleText(page, /\d+% off/).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Top categories' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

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

test('3. Bin scan: BL-1042 scanned twice and sent adds one line of 12', async ({
  keyway,
  page,
  openAs,
  setCameraScenes,
}) => {
  const buyer = await keyway.addUser();
  const { product } = await addBinLabel(keyway, buyer, { code: 'BL-1042', defaultQty: 6 });
  const labelScene = { text: 'BL-1042', seconds: 3 };
  await setCameraScenes([labelScene, { seconds: 3 }, labelScene]);
  await openAs(buyer, '/scan');

  await expect(getQuantityInput(page, product)).toHaveValue('6');
  await expect(getQuantityInput(page, product)).toHaveValue('12');
  await getButton(page, 'Send to cart').click();

  await expectCartQuantities(buyer, { [product.sku]: 12 });
});

test('4. Unknown code: "Label not recognized" shows and the cart is unchanged', async ({
  keyway,
  page,
  openAs,
  setCameraScenes,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await buyer.addToCart(sku, 3);
  await setCameraScenes([{ text: 'XX-0000', seconds: 10 }]);
  await openAs(buyer, '/scan');

  await expect(getVisibleText(page, 'Label not recognized')).toBeVisible();
  await expectCartQuantities(buyer, { [sku]: 3 });
});

test('5. Quick order: A100 matches, ZZZ is not found, and only A100 is added', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  await importProducts(keyway, [{ sku: 'A100', name: 'Sealed Ball Bearing' }]);
  await openAs(buyer, '/quick-order');

  await validatePastedList(page, 'A100,2\nZZZ,1');
  await expect(getVisibleText(page, 'Sealed Ball Bearing')).toBeVisible();
  await expect(getVisibleText(page, 'not found')).toBeVisible();
  await getButton(page, 'Add valid rows').click();

  await expectCartQuantities(buyer, { A100: 2 });
});

test('6. Quote edit lock: a submitted quote has no edit controls', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const quote = await addQuote(keyway, buyer, { status: 'draft' });
  await openAs(buyer, `/quotes/${quote.id}`);
  await expect(page.getByRole('textbox', { name: /^Quantity of/ })).toBeVisible();

  await getButton(page, 'Submit quote').click();

  await expect(getVisibleText(page, 'Submitted', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Quantity of/ })).toHaveCount(0);
  await buyer.patch(`/quotes/${quote.id}`, { lines: [] }).expect(409);
});

test('7. Quote conversion: the cart lines have the quoted prices', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const quote = await addQuote(keyway, buyer, { status: 'priced', priceCents: 2000 });
  await openAs(buyer, `/quotes/${quote.id}`);

  await getButton(page, 'Add quote to cart').click();

  await expect(getVisibleText(page, 'Converted', { exact: true })).toBeVisible();
  await getButton(page, 'View cart').click();
  await expect(getVisibleText(page, '100 as quoted')).toBeVisible();
  await expect(getVisibleText(page, '$20.00', { exact: true })).toBeVisible();
});

test('8. Shared list permissions: another buyer can add it to the cart but not edit it', async ({
  keyway,
  page,
  openAs,
}) => {
  const owner = await keyway.addUser();
  const buyer = await keyway.addUser({ account: owner.account });
  const list = await addList(keyway, owner, { shared: true });
  await openAs(buyer, `/lists/${list.id}`);

  await getButton(page, 'Add list to cart').click();

  const editButtons = page.getByRole('button', {
    name: /^(Rename|Delete|Remove|More of|Add parts)/,
  });
  await expect(editButtons).toHaveCount(0);
  await expect.poll(buyer.getCart).toMatchObject({ lines: [{ sku: list.items[0].sku, qty: 2 }] });
});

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

test('12. Frequently purchased: a SKU on 3 orders has count 3', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  for (const qty of [1, 5, 10]) await placeOrder(buyer, [{ sku, qty }]);
  await openAs(buyer, '/frequent');

  await expect(page.getByRole('link', { name: sku })).toContainText('Ordered 3 times');
});
