const {
  createPhoto,
  drawPart,
  importProductsWithImages,
} = require('../server/test/support/photos');
const { test, expect, getButton, getVisibleText } = require('./support/camera');

const CATALOG_ROWS = [
  {
    sku: 'PHOTO-MALLET',
    name: 'Photo Test Mallet',
    categoryPath: 'Striking Tools > Mallets',
    shapeName: 'mallet',
  },
  { sku: 'PHOTO-WASHER', name: 'Photo Test Washer', categoryPath: 'Shims', shapeName: 'washer' },
];

async function choosePhoto(page, buttonName, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'part.jpg', mimeType: 'image/jpeg', buffer });
}

const createMalletPhoto = () => createPhoto(drawPart('mallet'), { angle: 70 });

async function createFileTransfer(page, buffer) {
  return page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'part.jpg', { type: 'image/jpeg' }));
      return transfer;
    },
    [...buffer],
  );
}

test.beforeAll(({ keyway }) => importProductsWithImages(keyway, CATALOG_ROWS));

test('a chosen photo leads to the product and the cart', async ({ page, keyway, openAs }) => {
  const buyer = await keyway.addUser();
  await openAs(buyer, '/search');
  await choosePhoto(page, 'Search with a saved photo', await createMalletPhoto());
  await expect(getVisibleText(page, 'Products that look like this')).toBeVisible();

  await getVisibleText(page, /^Photo Test/)
    .first()
    .click();
  await getButton(page, 'Add to cart').click();
  await expect
    .poll(async () => (await buyer.getCart()).lines)
    .toMatchObject([{ sku: 'PHOTO-MALLET', qty: 1 }]);
});

test('a camera shot of a barcode finds the product @phone', async ({
  page,
  keyway,
  openAs,
  setCameraScenes,
}) => {
  await setCameraScenes([{ text: 'PHOTO-WASHER', symbology: 'qrcode', seconds: 30 }]);
  await openAs(await keyway.addUser(), '/photo-search?source=camera');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await getButton(page, 'Take photo').click();
  await expect(getVisibleText(page, 'Matches barcode PHOTO-WASHER')).toBeVisible();
});

test('a dropped photo starts a search @desktop', async ({ page, keyway, openAs }) => {
  await openAs(await keyway.addUser(), '/photo-search');
  const dataTransfer = await createFileTransfer(page, await createMalletPhoto());
  await getVisibleText(page, 'Drop or paste a photo here').dispatchEvent('drop', { dataTransfer });
  await expect(getVisibleText(page, 'All Mallets')).toBeVisible();
});

test('a pasted photo starts a search @desktop', async ({ page, keyway, openAs }) => {
  await openAs(await keyway.addUser(), '/photo-search');
  await expect(getButton(page, 'Choose photo')).toBeVisible();
  await page.evaluate(
    (clipboardData) => document.dispatchEvent(new ClipboardEvent('paste', { clipboardData })),
    await createFileTransfer(page, await createMalletPhoto()),
  );
  await expect(getVisibleText(page, 'All Mallets')).toBeVisible();
});
