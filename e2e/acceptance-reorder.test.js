const { addList } = require('../server/test/support/lists');
const { placeOrder } = require('../server/test/support/orders');
const { addQuote } = require('../server/test/support/quotes');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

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
