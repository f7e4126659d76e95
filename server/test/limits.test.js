const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { before, describe, test } = require('node:test');
const { unzipSync, zipSync } = require('fflate');
const { importProducts } = require('./support/catalog');
const { addList } = require('./support/lists');
const { addQuote } = require('./support/quotes');
const { useKeyway } = require('./support/use-keyway');

const MEGABYTE = 1024 * 1024;
const LINES = Array.from({ length: 501 }, (_, index) => ({ sku: `P${index}`, qty: 1 }));
const FULL_LINES = LINES.slice(0, 500);
const EXTRA_LINE = LINES[500];

const keyway = useKeyway();
let admin;

const toAddChanges = (lines, fields) =>
  lines.map((line) => ({ ...line, ...fields, id: randomUUID(), op: 'add' }));

const uploadTable = (content) =>
  admin.post('/bin-labels/import').attach('file', Buffer.from(content), 'table');

/** Returns the fixture workbook with `rowsXml` as the rows of its sheet. */
function buildWorkbook(rowsXml) {
  const files = unzipSync(fs.readFileSync(require.resolve('./fixtures/prices.xlsx')));
  const sheetPath = Object.keys(files).find((name) => /worksheets\/\w+\.xml$/.test(name));
  files[sheetPath] = Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return zipSync(files, { level: 1 });
}

/** `send(size)` makes a request of `size` units, where `max` is the largest size allowed. */
const REQUEST_LIMITS = {
  'lines in a list': {
    max: 500,
    message: /500 lines/,
    send: (size) => admin.post('/lists', { name: 'Spares', items: LINES.slice(0, size) }),
  },
  'lines in a quote': {
    max: 500,
    message: /500 lines/,
    send: (size) => admin.post('/quotes', { lines: LINES.slice(0, size) }),
  },
  'changes in a request': {
    max: 500,
    message: /500 changes/,
    send: (size) => admin.put('/cart', { changes: toAddChanges(LINES.slice(0, size)) }),
  },
  'quick-order rows': {
    max: 50,
    message: /50 rows/,
    send: (size) => admin.post('/quick-order/validate', { text: 'P1,1\n'.repeat(size) }),
  },
  'characters in a search': {
    max: 200,
    message: /200 characters/,
    send: (size) => admin.get('/products').query({ q: 'a'.repeat(size) }),
  },
  'bytes of JSON': {
    max: MEGABYTE,
    status: 413,
    message: /1 MB/,
    send: (size) => admin.put('/cart').type('json').send('{"changes":[]}'.padEnd(size)),
  },
};

describe('limits', () => {
  before(async () => {
    await importProducts(
      keyway,
      LINES.map(({ sku }) => ({ sku, name: 'Washer' })),
    );
    admin = await keyway.addUser({ role: 'admin' });
  });

  for (const [unit, { max, status = 400, message, send }] of Object.entries(REQUEST_LIMITS)) {
    test(`${max} ${unit} are accepted`, async () => {
      const response = await send(max);
      assert.ok(response.ok, response.text);
    });

    test(`${max + 1} ${unit} are refused with the limit`, async () => {
      await send(max + 1).expect(status, message);
    });
  }

  test('a full cart refuses another line with the limit', async () => {
    const buyer = await keyway.addUser();
    await buyer.changeCart(...toAddChanges(FULL_LINES));
    const { outcomes } = await buyer.addToCart(EXTRA_LINE.sku);
    assert.match(outcomes[0].message, /500 lines/);
  });

  test('a full list refuses another line with the limit', async () => {
    const list = await addList(keyway, admin, { items: FULL_LINES });
    const changes = toAddChanges([EXTRA_LINE], { listId: list.id });
    const response = await admin.put('/lists', { changes }).expect(200);
    assert.match(response.body.data.outcomes[0].message, /500 lines/);
  });

  test('a full quote refuses another line with the limit', async () => {
    const quote = await addQuote(keyway, admin, { lines: FULL_LINES });
    const changes = toAddChanges([EXTRA_LINE]);
    const response = await admin.put(`/quotes/${quote.id}/lines`, { changes }).expect(200);
    assert.match(response.body.data.outcomes[0].message, /500 lines/);
  });

  test('a table over 5 MB is refused with the limit', async () => {
    await uploadTable(' '.repeat(5 * MEGABYTE + 1)).expect(413, /5 MB/);
  });

  test('a CSV file of a million empty lines is refused with the limit', async () => {
    await uploadTable(`SKU,Quantity${'\n'.repeat(1_000_000)}`).expect(400, /100,000 lines/);
  });

  test('a workbook with a value in its last cell is refused with the limit', async () => {
    const workbook = buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    await uploadTable(workbook).expect(400, /2,000,000 cells/);
  });

  test('a workbook that inflates past 50 MB is refused with the limit', async () => {
    await uploadTable(buildWorkbook(' '.repeat(50 * MEGABYTE))).expect(400, /50 MB/);
  });
});
