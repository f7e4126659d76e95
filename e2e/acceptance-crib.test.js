const { importProducts } = require('../server/test/support/catalog');
const { addBinLabel } = require('../server/test/support/crib');
const { test, expect, getButton, getVisibleText } = require('./support/camera');
const { expectCartQuantities, getQuantityInput, validatePastedList } = require('./support/crib');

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
