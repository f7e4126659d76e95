const { addLimitedBuyer, listOrders, requestApproval } = require('../server/test/support/orders');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('an order over the limit is requested, approved and placed @phone', async ({
  keyway,
  openAs,
  otherDevice: adminPage,
  page,
}) => {
  const { admin, buyer } = await addLimitedBuyer(keyway, {});
  await buyer.addToCart((await keyway.addProduct()).sku, 6);

  await openAs(admin, '/account/spending-limits', adminPage);
  await adminPage.getByRole('button', { name: buyer.name }).click();
  await adminPage.getByLabel('Limit per order').fill('$50');
  await getButton(adminPage, 'Save limits').click();
  await expect(getVisibleText(adminPage, '$50.00 an order')).toBeVisible();

  await openAs(buyer, '/checkout');
  await getButton(page, 'Request approval').click();
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();

  await adminPage.goto('/');
  await adminPage.getByRole('button', { name: '1 request waiting for your approval' }).click();
  await adminPage.getByRole('link', { name: /Request \d+/ }).click();
  await getButton(adminPage, 'Approve').click();
  await getButton(adminPage, 'Approve and order').click();

  await expect(adminPage.getByRole('button', { name: /View order \d+/ })).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ status: 'placed', totalCents: 6000 }]);
});

test('a rejected request goes back into the cart @desktop', async ({
  keyway,
  openAs,
  otherDevice: adminPage,
  page,
}) => {
  const { admin, buyer } = await addLimitedBuyer(keyway, { orderLimitCents: 5000 });
  const { sku, name } = await keyway.addProduct();
  const approval = await requestApproval(buyer, [{ sku, qty: 6 }]);

  await openAs(admin, `/approvals/${approval.id}`, adminPage);
  await getButton(adminPage, 'Reject').click();
  await adminPage.getByLabel('Note to the buyer').fill('Order half for now.');
  await getButton(adminPage, 'Reject request').click();
  await expect(getVisibleText(adminPage, `Rejected by ${admin.name}`)).toBeVisible();

  await openAs(buyer, `/approvals/${approval.id}`);
  await expect(getVisibleText(page, 'Order half for now.')).toBeVisible();
  await getButton(page, 'Put back in cart').click();
  await expect(page.getByLabel(`Quantity of ${name}`)).toHaveValue('6');
});
