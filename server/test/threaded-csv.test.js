const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { Readable } = require('node:stream');
const { after, describe, test } = require('node:test');
const { readCsvBatches } = require('../utils/table/raw-rows');
const { readRecords } = require('../utils/table/read-records');
const {
  CHUNK_BYTES,
  MIN_THREADED_BYTES,
  readCsvBatchesInThreads,
} = require('../utils/table/threaded-csv');

const tempDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'keyway-csv-'));
after(() => fs.rmSync(tempDirectory, { recursive: true }));

function writeTempFile(text, encoding) {
  const filePath = path.join(tempDirectory, randomUUID());
  fs.writeFileSync(filePath, text, encoding);
  return filePath;
}

const collectRows = async (batches) => (await Readable.from(batches).toArray()).flat();

/** Returns ASCII text whose first read ends exactly between `head` and `tail`. */
const spanChunkBoundary = (head, tail) => `\n${head}`.padStart(CHUNK_BYTES, 'x') + tail;

describe('readCsvBatchesInThreads', () => {
  const cases = {
    'a row across two chunks': { text: spanChunkBoundary('A,Hex', ' Nut\nB,Bolt\n') },
    'a CRLF across two chunks': { text: spanChunkBoundary('A,Nut\r', '\nB,Bolt\r\n') },
    'a quoted line break at the end of a chunk': {
      text: spanChunkBoundary('A,"Hex\n', '",2\nB,"Bolt"\n'),
    },
    'a quoted cell across several chunks': { text: `A,"${'line\n'.repeat(CHUNK_BYTES)}"\nB,Bolt` },
    'an unquoted inch mark at the end of a chunk': {
      text: spanChunkBoundary('A,3/8"\n', 'B,1"\n'),
    },
    'CR line breaks': { text: 'A,Hex Nut\r'.repeat(CHUNK_BYTES / 4) },
    'empty lines around the end of a chunk': { text: spanChunkBoundary('A,Nut\n\n', '\nB,Bolt') },
    'a title above the header': { text: spanChunkBoundary('sku\n', 'A\nB'), from_line: 2 },
    'UTF-16': { text: `\ufeff${'A,Écrou\n'.repeat(CHUNK_BYTES / 8)}`, encoding: 'utf16le' },
  };
  for (const [subject, { text, ...caseOptions }] of Object.entries(cases)) {
    test(`agrees with readCsvBatches on ${subject}`, async () => {
      const options = { encoding: 'utf8', ...caseOptions };
      const filePath = writeTempFile(text, options.encoding);
      assert.deepEqual(
        await collectRows(readCsvBatchesInThreads(filePath, options)),
        await collectRows(readCsvBatches(filePath, options)),
      );
    });
  }
});

describe('a file of MIN_THREADED_BYTES', () => {
  const ROW_COUNT = 64;
  const validRows = `${'A'.repeat(MIN_THREADED_BYTES / ROW_COUNT)}\n`.repeat(ROW_COUNT);
  const readText = (text) =>
    readRecords(writeTempFile(text), { columns: { sku: ['SKU'] }, requiredFields: ['sku'] });

  test('has the line number of its last row', async () => {
    const { line, values } = (await readText(`Parts\nsku\n${validRows}LAST`)).at(-1);
    assert.deepEqual({ line, values }, { line: ROW_COUNT + 3, values: { sku: 'LAST' } });
  });

  test('is rejected with the row of a quote that never closes', () =>
    assert.rejects(readText(`sku\n${validRows}"B\nC`), {
      message: `A quotation mark in row ${ROW_COUNT + 2} is never closed.`,
    }));

  test('is rejected if one line exceeds the limit', () =>
    assert.rejects(readText(`sku\n${','.repeat(MIN_THREADED_BYTES)}`), /line is longer than/));
});
