// Reads the rows of a CSV or XLSX `source` (a file path or a Buffer) as arrays of strings.
const fs = require('node:fs');
const { Readable, pipeline } = require('node:stream');
const { buffer: readStream } = require('node:stream/consumers');
const { setImmediate: yieldToEventLoop } = require('node:timers/promises');
const { parse } = require('csv-parse');
const { default: readWorkbook } = require('read-excel-file/node');
const { AppError, invalid } = require('../app-error');
const { repackWorkbookWithinLimits } = require('./upload-limits');

const SAMPLE_BYTES = 64 * 1024;
const UPLOAD_CHUNK_BYTES = 4096;
const MAX_RECORD_CHARS = 1_000_000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Inch marks, as in 3/8", appear in unquoted cells.
  relax_quotes: true,
  max_record_size: MAX_RECORD_CHARS,
};

/** Returns the first `SAMPLE_BYTES` of `source`. */
async function readSample(source) {
  if (Buffer.isBuffer(source)) return source.subarray(0, SAMPLE_BYTES);
  try {
    return await readStream(fs.createReadStream(source, { end: SAMPLE_BYTES - 1 }));
  } catch (error) {
    throw invalid('file', `Cannot read the file ${source} (${error.code}).`);
  }
}

const isXlsx = (sample) => sample.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);

/** Excel's "Unicode Text" format is UTF-16 with a byte order mark. */
const getEncoding = (sample) => (sample[0] === 0xff && sample[1] === 0xfe ? 'utf16le' : 'utf8');

function formatXlsxCell(value) {
  if (value === null) return '';
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Spreadsheets display 15 significant digits; further digits are floating-point error.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value);
}

/** Returns `[{ name, rows }]`. The whole workbook is loaded into memory. */
async function readXlsxSheets(source) {
  try {
    const workbook = Buffer.isBuffer(source) ? repackWorkbookWithinLimits(source) : source;
    const sheets = await readWorkbook(workbook);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatXlsxCell)),
    }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw invalid('file', 'The file is not a readable XLSX workbook. Save it as XLSX or CSV.');
  }
}

/** Yields to the event loop between chunks, so that parsing an upload does not block requests. */
async function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += UPLOAD_CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + UPLOAD_CHUNK_BYTES);
    await yieldToEventLoop();
  }
}

/** Yields arrays of rows. Empty lines are kept, so that the caller can count line numbers. */
async function* readCsvBatches(source, { encoding, ...options }) {
  const input = Buffer.isBuffer(source)
    ? Readable.from(splitIntoChunks(Buffer.from(source.toString(encoding))))
    : fs.createReadStream(source, encoding);
  const parser = parse({ ...CSV_OPTIONS, ...options });
  // `pipeline` destroys `parser` with any error, which the loop then throws.
  for await (const row of pipeline(input, parser, () => {})) yield [row];
}

module.exports = { CSV_OPTIONS, readSample, isXlsx, getEncoding, readXlsxSheets, readCsvBatches };
