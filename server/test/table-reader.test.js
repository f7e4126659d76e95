const assert = require('node:assert/strict');
const path = require('node:path');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { AppError } = require('../utils/app-error');
const { readRecords } = require('../utils/table/read-records');

const OPTIONS = {
  columns: { sku: ['SKU'], name: ['Name', 'Description'] },
  requiredFields: ['sku'],
};

const readText = (content, options) =>
  readRecords(Buffer.from(content), { ...OPTIONS, ...options });

describe('readRecords', () => {
  const equivalentFiles = {
    'quoted cells': 'sku,name\n"007","3/8"" Écrou"\n',
    'an unquoted inch mark': 'sku,name\n007,3/8" Écrou',
    semicolons: 'sku;name\r\n007;3/8" Écrou\r\n',
    tabs: 'sku\tname\r007\t3/8" Écrou\r',
    'an alias and another heading case': ' Sku , DESCRIPTION \n007,3/8" Écrou',
    'a title above the header': 'Parts, spring; east\n\nsku;name\n007;3/8" Écrou',
    'empty rows and trailing separators': 'sku,name,\n,,\n \n007,3/8" Écrou,\n\n',
    'padding, control characters and decomposed accents': 'sku,name\n 007 ,3/8"\u00a0E\u0301crou\0',
    'a UTF-8 byte order mark': '\ufeffsku,name\n007,3/8" Écrou',
    'UTF-16': Buffer.from('\ufeffsku\tname\r\n007\t 3/8" Écrou', 'utf16le'),
  };
  for (const [variant, content] of Object.entries(equivalentFiles)) {
    test(`reads a file with ${variant}`, async () => {
      const records = await readText(content);
      assert.deepEqual(
        records.map(({ values }) => values),
        [{ sku: '007', name: '3/8" Écrou' }],
      );
    });
  }

  test('reads an XLSX workbook, without floating-point error in its numbers', async () => {
    const records = await readRecords(path.join(__dirname, 'fixtures/prices.xlsx'), {
      columns: { sku: ['SKU'], price: ['List Price'] },
      requiredFields: ['sku'],
    });
    assert.deepEqual(records, [
      { line: 4, values: { sku: '007', price: '0.3' }, error: undefined },
    ]);
  });

  test('counts empty lines and line breaks within cells in line numbers', async () => {
    const records = await readText('sku,name\r\n\r\nA,"two\r\nlines"\r\nB,Nut');
    assert.deepEqual(
      records.map(({ line }) => line),
      [3, 5],
    );
  });

  const unreliableRows = {
    'more cells than the header': ['sku,name\nA,Nut, hex', /more cells/],
    'an unclosed quote that absorbs the next row': ['sku,name\nA,"Nut\nB,"Bolt"', /unclosed/],
    'text that is not UTF-8': [Buffer.from('sku,name\nA,Écrou', 'latin1'), /CSV UTF-8/],
  };
  for (const [cause, [content, expectedError]] of Object.entries(unreliableRows)) {
    test(`sets an error on a row with ${cause}`, async () => {
      const [record] = await readText(content);
      assert.match(record.error, expectedError);
    });
  }

  const invalidFiles = {
    'no content': ['', /empty/],
    'no required column': ['code;name\n1;Nut', /SKU.*code, name/],
    'a duplicate column': ['sku,name,Name\nA,Nut,Bolt', /two columns named "name"/],
    'a quote that never closes': ['sku,name\nA,"Nut\nB,Bolt', /row 2 is never closed/],
    'more than maxRows rows': ['sku\nA\nB\nC', /up to 2 rows/],
  };
  for (const [cause, [content, expectedError]] of Object.entries(invalidFiles)) {
    test(`rejects a file with ${cause}`, () =>
      assert.rejects(readText(content, { maxRows: 2 }), expectedError));
  }

  test('throws only AppError for arbitrary bytes', async () => {
    const prefix = fc.constantFrom('', 'sku,name\n', 'PK\x03\x04');
    const property = fc.asyncProperty(
      prefix,
      fc.uint8Array({ maxLength: 80 }),
      async (text, bytes) => {
        await readText(Buffer.concat([Buffer.from(text), bytes])).catch((error) => {
          assert.ok(error instanceof AppError, error);
        });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
