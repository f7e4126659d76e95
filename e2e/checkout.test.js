const settlePayments = require('../server/jobs/settle-payments');
const { addCard } = require('../server/test/support/cards');
const { listOrders, placeOrder } = require('../server/test/support/orders');
const { addQuote, backdateQuoteExpiry } = require('../server/test/support/quotes');
const { getConfirmationHeading } = require('./support/checkout');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');
const { submitForm } = require('./support/sign-in');

async function addBuyerWithCart(keyway) {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await buyer.addToCart(sku);
  return { buyer, sku };
}

const setListPrice = (keyway, sku, cents) =>
  keyway.db.run('UPDATE products SET list_price_cents = $2 WHERE sku = $1', [sku, cents]);

test('an address added at checkout is listed and selected @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  const { buyer } = await addBuyerWithCart(keyway);
  await openAs(buyer, '/checkout');

  await getButton(page, 'Add an address').click();
  const valuesByLabel = {
    'Address name': 'East dock',
    'Street address': '2 Mill Road',
    City: 'Chicago',
    State: 'IL',
    'ZIP code': '60601',
  };
  await submitForm(page.getByRole('dialog'), valuesByLabel, 'Save address');

  await expect(page.getByRole('radio', { name: 'East dock' })).toBeChecked();
});

test('short lines are backordered or reduced before ordering on terms @phone', async ({
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const bearing = await keyway.addProduct({ name: 'Bearing', stockQty: 4 });
  const wheel = await keyway.addProduct({ name: 'Cut-Off Wheel', stockQty: 30, packQty: 12 });
  await buyer.addToCart(bearing.sku, 6);
  await buyer.addToCart(wheel.sku, 48);
  await openAs(buyer, '/checkout');

  await getButton(page, 'Backorder 2').click();
  await expect(getButton(page, 'Place order')).toBeDisabled();
  await getButton(page, 'Reduce to 24').click();
  await getButton(page, 'Place order').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  const [order] = await listOrders(buyer);
  expect(order.lines).toMatchObject([
    { qty: 6, backorderedQty: 2 },
    { qty: 24, backorderedQty: 0 },
  ]);
});

test('the Cart tab reopens on the cart after an order @phone', async ({ keyway, openAs, page }) => {
  const { buyer } = await addBuyerWithCart(keyway);
  await openAs(buyer, '/checkout');
  await getButton(page, 'Place order').click();
  await getButton(page, 'Continue shopping').click();
  await page.getByLabel('Cart', { exact: true }).click();
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
});

test('a form started on the phone is submitted on the desktop @phone', async ({
  keyway,
  openAs,
  otherDevice,
  page,
}) => {
  const { buyer } = await addBuyerWithCart(keyway);
  await openAs(buyer, '/checkout');
  await page.getByLabel('Job name').fill('Line 3 conveyor');

  await openAs(buyer, '/checkout', otherDevice);
  await expect(otherDevice.getByLabel('Job name')).toHaveValue('Line 3 conveyor');
  await getButton(otherDevice, 'Place order').click();

  await expect(getConfirmationHeading(otherDevice)).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ jobName: 'Line 3 conveyor' }]);
});

test('an expired quoted line is ordered at the current price @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const quote = await addQuote(keyway, buyer, { status: 'converted' });
  await backdateQuoteExpiry(keyway, quote.id);
  await openAs(buyer, '/checkout');

  await getButton(page, 'Use today’s price').click();
  await getButton(page, 'Place order').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ lines: [{ qty: 100, unitPriceCents: 4000 }] }]);
});

test('the confirmation updates when an unanswered charge is settled @desktop', async ({
  gateway,
  keyway,
  openAs,
  page,
}) => {
  const { buyer } = await addBuyerWithCart(keyway);
  await addCard(keyway, buyer);
  await openAs(buyer, '/checkout');
  await page.getByRole('radio', { name: 'Visa ending in 4242' }).click();

  gateway.injectFault('charge', { type: 'disconnect' });
  await getButton(page, 'Place order').click();
  await expect(getVisibleText(page, 'Confirming your payment')).toBeVisible();

  await settlePayments.run(keyway.dependencies, { attemptId: gateway.listCharges().at(-1).key });
  await expect(getConfirmationHeading(page)).toBeVisible();
});

test('an order found by search is added to the cart at current prices @desktop', async ({
  keyway,
  openAs,
  page,
}) => {
  const buyer = await keyway.addUser();
  const { sku } = await keyway.addProduct();
  await placeOrder(buyer, [{ sku, qty: 3 }], { poNumber: 'PO-7731' });
  await placeOrder(buyer, [{ sku, qty: 1 }]);
  await setListPrice(keyway, sku, 1200);
  await openAs(buyer, '/orders');

  await page.getByLabel('Search by order').fill('po7731');
  const orderLinks = page.getByRole('link', { name: /Order \d+/ });
  await expect(orderLinks).toHaveCount(1);
  await orderLinks.click();
  await getButton(page, 'Order again').click();

  await expect.poll(buyer.getCart).toMatchObject({ lines: [{ qty: 3, unitPriceCents: 1200 }] });
});
