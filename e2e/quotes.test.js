const { addList } = require('../server/test/support/lists');
const { addQuote, priceQuote } = require('../server/test/support/quotes');
const { expect, getButton, getVisibleText, test } = require('./support/fixtures');

test('a quote started from a list is submitted with its edits @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  await openAs(buyer, `/lists/${(await addList(keyway, buyer)).id}`);

  await getButton(page, 'Get a quote').click();
  await getButton(page, 'Start a new quote').click();
  await page.getByRole('textbox', { name: 'Note to the sales desk' }).fill('Needed by Friday');
  await page.getByRole('textbox', { name: /^Quantity of/ }).fill('500');
  await getButton(page, 'Submit quote').click();

  await expect(getVisibleText(page, 'With the sales desk')).toBeVisible();
  const { body } = await buyer.get(new URL(page.url()).pathname);
  expect(body.data).toMatchObject({ note: 'Needed by Friday', lines: [{ qty: 500 }] });
});

test('an open quote shows the prices set by SQL without a reload @phone', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { id } = await addQuote(keyway, buyer, { status: 'submitted' });
  await openAs(buyer, `/quotes/${id}`);
  await expect(getVisibleText(page, 'With the sales desk')).toBeVisible();

  await priceQuote(keyway, id, 2500);

  await expect(getVisibleText(page, 'You save $1,500.00')).toBeVisible();
  await expect(getVisibleText(page, /1[34] days left/)).toBeVisible();
});

test('a declined quote is copied to a new draft @phone', async ({ keyway, page, openAs }) => {
  const buyer = await keyway.addUser();
  const { number } = await addQuote(keyway, buyer, { status: 'declined' });
  await openAs(buyer, '/quotes?status=declined');

  await page.getByRole('button', { name: `Q-${number}` }).click();
  await getButton(page, 'Copy to new draft').click();

  await expect(page.getByRole('textbox', { name: /^Quantity of/ })).toHaveValue('100');
});

test('a product is added to an existing draft from its page @phone', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { number } = await addQuote(keyway, buyer);
  const { sku } = await keyway.addProduct({ name: 'Ball Valve', packQty: 4 });
  await openAs(buyer, `/products/${sku}`);

  await getButton(page, 'Add to quote').click();
  await page.getByRole('button', { name: `Q-${number}` }).click();
  await getButton(page, 'View quote').click();

  await expect(page.getByRole('heading', { name: `Quote Q-${number}` })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Quantity of Ball Valve' })).toHaveValue('4');
});
