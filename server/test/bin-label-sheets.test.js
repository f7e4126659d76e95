const assert = require('node:assert/strict');
const fs = require('node:fs');
const { test } = require('node:test');
const { PDFiumLibrary } = require('@hyzyla/pdfium');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');
const { MAX_IN_PROCESS_LABELS } = require('../services/bin-labels/sheet-renderer');
const { addBinLabel, uploadCsv } = require('./support/crib');
const { useKeyway } = require('./support/use-keyway');

const PIXELS_PER_POINT = 300 / 72;

const keyway = useKeyway();
const wasmBinary = fs.readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** Downloads a sheet, rasterizes it at 300 dpi, and returns each page's text and decoded barcodes. */
async function readSheetPages(user, query = '', firstPageIndex = 0) {
  const response = await user.get(`/bin-label-sheets${query}`).responseType('blob').expect(200);
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(response.body);
  const pages = [];
  for (const page of [...document.pages()].slice(firstPageIndex)) {
    const text = page.getText();
    const image = await page.render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
    const options = { formats: ['Code128', 'QRCode'], tryRotate: false, tryInvert: false };
    pages.push({ text, barcodes: await readBarcodes(image, options) });
  }
  document.destroy();
  library.destroy();
  return pages;
}

const listCodes = ({ barcodes }) => barcodes.map(({ text }) => text).sort();

test('31 labels fill two sheets, and every barcode decodes to its code', async () => {
  const admin = await keyway.addUser({ role: 'admin' });
  const { sku } = await keyway.addProduct({ name: 'Hex Head Cap Screw, Grade 8, '.repeat(6) });
  const codes = Array.from({ length: 31 }, (_, index) => `BL-${1001 + index}`);
  const rows = codes.map((code) => `${code},${sku},6`);
  await uploadCsv(admin, '/bin-labels/import', ['Code,SKU,Qty', ...rows]).expect(200);

  const pages = await readSheetPages(admin);
  assert.deepEqual(pages.map(listCodes), [codes.slice(0, 30), codes.slice(30)]);
});

test('a PDF from the child process is complete', async () => {
  const admin = await keyway.addUser({ role: 'admin' });
  const { sku } = await keyway.addProduct();
  const codes = Array.from(
    { length: MAX_IN_PROCESS_LABELS + 1 },
    (_, index) => `BL-${1001 + index}`,
  );
  const rows = codes.map((code) => `${code},${sku},6`);
  await uploadCsv(admin, '/bin-labels/import', ['Code,SKU,Qty', ...rows]).expect(200);

  const [lastPage] = await readSheetPages(admin, '?start=2', -1);
  assert.deepEqual(listCodes(lastPage), codes.slice(-2));
});

test('codes of up to 40 characters decode', async () => {
  const buyer = await keyway.addUser();
  const codes = ['7', 'CRIB/A^14 (top)', 'CRIB-NORTH-AISLE-XY', 'W'.repeat(40)].sort();
  for (const code of codes) await addBinLabel(keyway, buyer, { code });
  const [page] = await readSheetPages(buyer);
  assert.deepEqual(listCodes(page), codes);
});

test('only the selected codes are printed', async () => {
  const buyer = await keyway.addUser();
  for (const code of ['A-1', 'A-2', 'A-3']) await addBinLabel(keyway, buyer, { code });
  const [page] = await readSheetPages(buyer, '?code=A-1&code=A-3');
  assert.deepEqual(listCodes(page), ['A-1', 'A-3']);
});

test('start=5 prints in the second row and second column', async () => {
  const buyer = await keyway.addUser();
  await addBinLabel(keyway, buyer);
  const [page] = await readSheetPages(buyer, '?start=5');
  const { x, y } = page.barcodes[0].position.topLeft;
  const columnIndex = Math.floor((x / PIXELS_PER_POINT - 13.5) / 198);
  const rowIndex = Math.floor((y / PIXELS_PER_POINT - 36) / 72);
  assert.deepEqual({ columnIndex, rowIndex }, { columnIndex: 1, rowIndex: 1 });
});

test("a label shows the account's own part number", async () => {
  const buyer = await keyway.addUser();
  const { sku } = await addBinLabel(keyway, buyer);
  await buyer.put('/part-numbers/MRO-77', { sku }).expect(200);
  const [page] = await readSheetPages(buyer);
  assert.match(page.text, /MRO-77/);
});
