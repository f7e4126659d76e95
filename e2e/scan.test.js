const { addBinLabel } = require('../server/test/support/crib');
const { test, expect, getButton, getVisibleText } = require('./support/camera');
const { expectCartQuantities, getQuantityInput, typeCode } = require('./support/crib');

test('the camera decodes Code 39, QR, Data Matrix, UPC and EAN @phone', async ({
  keyway,
  page,
  openAs,
  setCameraScenes,
}) => {
  const barcodes = [
    { symbology: 'code39', text: 'SYM39', sku: 'SYM39' },
    { symbology: 'qrcode', text: 'SYMQR', sku: 'SYMQR' },
    { symbology: 'datamatrix', text: 'SYMDM', sku: 'SYMDM' },
    { symbology: 'upca', text: '884912129741', sku: 'SYMUPCA', gtin: '884912129741' },
    { symbology: 'upce', text: '04252614', sku: 'SYMUPCE', gtin: '042100005264' },
    { symbology: 'ean13', text: '4006381333931', sku: 'SYMEAN', gtin: '4006381333931' },
  ];
  for (const { sku, gtin } of barcodes) await keyway.addProduct({ sku, gtin });
  const buyer = await keyway.addUser();
  await setCameraScenes(barcodes.map((barcode) => ({ ...barcode, seconds: 2 })));
  await openAs(buyer, '/scan?mode=catalog');

  for (const { sku } of barcodes) await expect(getVisibleText(page, `SKU ${sku}`)).toBeVisible();
  await expectCartQuantities(buyer, Object.fromEntries(barcodes.map(({ sku }) => [sku, 1])));
});

test('the camera scans again after a visit to the product, and the tally is kept @phone', async ({
  keyway,
  page,
  openAs,
  setCameraScenes,
}) => {
  const buyer = await keyway.addUser();
  const { code, product } = await addBinLabel(keyway, buyer);
  await setCameraScenes([{ text: code, seconds: 30 }]);
  await openAs(buyer, '/scan');

  await page.getByRole('link', { name: product.name }).click();
  await expect(page).toHaveURL(new RegExp(product.sku));
  await getButton(page, 'Back').click();

  await expect(getQuantityInput(page, product)).toHaveValue('12');
});

test('cached and uncached codes scanned offline reach the cart after reconnecting @phone', async ({
  keyway,
  page,
  context,
  openAs,
  setCameraScenes,
}) => {
  const buyer = await keyway.addUser();
  const label = await addBinLabel(keyway, buyer);
  const uncachedProduct = await keyway.addProduct({ name: 'Ball Valve', packQty: 4 });
  await setCameraScenes([{ text: label.code, seconds: 30 }]);
  const downloads = [/scan\/snapshot/, /\.wasm/].map((url) =>
    page.waitForEvent('requestfinished', (request) => url.test(request.url())),
  );
  await openAs(buyer, '/cart');
  await Promise.all(downloads);

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(getQuantityInput(page, label.product)).toHaveValue('6');
  await typeCode(page, uncachedProduct.sku);
  await expect(getVisibleText(page, 'Scan saved')).toBeVisible();
  await getButton(page, 'Send to cart').click();
  await expect(getVisibleText(page, '2 changes waiting')).toBeVisible();
  await context.setOffline(false);

  await expectCartQuantities(buyer, { [label.sku]: 6, [uncachedProduct.sku]: 4 });
});

test("a handheld scanner's Enter key does not press the focused button @desktop", async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  const { code, product } = await addBinLabel(keyway, buyer);
  await openAs(buyer, '/scan');
  await typeCode(page, code);
  await getButton(page, `More of ${product.name}`).focus();

  await page.keyboard.type(`${code}\n`);

  await expect(getQuantityInput(page, product)).toHaveValue('12');
});

test('checkout is disabled while a scan awaits its lookup @desktop', async ({
  keyway,
  page,
  openAs,
}) => {
  const buyer = await keyway.addUser();
  await buyer.addToCart((await keyway.addProduct()).sku);
  await page.route('**/api/scan/lookup', (route) => route.abort());
  await openAs(buyer, '/scan?mode=catalog');
  await typeCode(page, (await keyway.addProduct()).sku);

  await page.getByRole('link', { name: 'Cart, 1 item' }).click();
  await getButton(page, 'Check out').click();

  await expect(getVisibleText(page, '1 scanned item is not in your cart yet')).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();
});
