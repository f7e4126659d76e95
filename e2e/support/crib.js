const { expect, getButton } = require('./fixtures');

/** Waits until the server's cart for `user` is exactly `expectedQuantities`, a `{ [sku]: qty }`. */
async function expectCartQuantities(user, expectedQuantities) {
  async function getQuantities() {
    const { lines } = await user.getCart();
    return Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]));
  }
  await expect.poll(getQuantities).toEqual(expectedQuantities);
}

function getQuantityInput(page, product) {
  return page.getByRole('textbox', { name: `Quantity of ${product.name}` });
}

async function typeCode(page, code) {
  const input = page.getByRole('textbox', { name: 'Label code or part number' });
  await input.fill(code);
  await input.press('Enter');
}

async function validatePastedList(page, text) {
  if (page.viewportSize().width < 900)
    await page.getByRole('tab', { name: 'Paste a list' }).click();
  await page.getByLabel('Paste part numbers and quantities').fill(text);
  await getButton(page, 'Validate').click();
}

/** Presses the button `buttonName` and picks a CSV file that contains `text`. */
async function chooseCsvFile(page, buttonName, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

module.exports = {
  chooseCsvFile,
  expectCartQuantities,
  getQuantityInput,
  typeCode,
  validatePastedList,
};
