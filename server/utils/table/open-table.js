const { stripVTControlCharacters } = require('node:util');
const { CsvError } = require('csv-parse');
const { invalid } = require('../app-error');
const { getEncoding, isXlsx, readCsvBatches, readSample, readXlsxSheets } = require('./raw-rows');
const { isLargeFile, readCsvBatchesInThreads } = require('./threaded-csv');
const { assertCsvWithinLimits } = require('./upload-limits');

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
const LINE_BREAK = /\r\n|\n|\r/g;
const NEEDS_NORMALIZING = /[^ -~]|^ | $| {2}/;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Headings compare by letters and digits only: "List Price" and "list_price" equal "listPrice". */
const toHeadingKey = (heading) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Trims `text`, and replaces each run of whitespace or control characters with one space. */
const normalizeCell = (text) =>
  stripVTControlCharacters(text)
    .replace(/[\u200b\ufeff\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Normalizes `cells` in place. Returns the number of line breaks in them, and any `error`. */
function normalizeRow(cells) {
  let lineBreakCount = 0;
  let error;
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    if (cell === '' || !NEEDS_NORMALIZING.test(cell)) continue;

    const lineBreaks = cell.match(LINE_BREAK) ?? [];
    lineBreakCount += lineBreaks.length;
    if (lineBreaks.length > 0 && cell.startsWith('"')) {
      error = `An unclosed quotation mark joins this line to the next ${lineBreaks.length}.`;
    } else if (cell.includes(REPLACEMENT_CHARACTER)) {
      error = 'The row has text that is not UTF-8. Save the file as "CSV UTF-8" or XLSX.';
    }
    cells[index] = normalizeCell(cell);
  }
  return { lineBreakCount, error };
}

/** Yields `{ line, cells, error }` for each non-empty row. A CSV row can span several lines. */
async function* numberRows(batches, { isCsv, firstLine = 1 }) {
  let line = firstLine;
  try {
    for await (const batch of batches) {
      for (const cells of batch) {
        const { lineBreakCount, error } = normalizeRow(cells);
        if (cells.some(Boolean)) yield { line, cells, error };
        line += isCsv ? 1 + lineBreakCount : 1;
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid('file', `A quotation mark in row ${firstLine + error.records} is never closed.`);
  }
}

/**
 * Consumes `rows` up to and including the header. If there is none, `isFound` is false and
 * `headings` is the widest row, which is the most useful one to quote in an error message.
 */
async function findHeader(rows, isHeader) {
  let widestCells = [];
  for (;;) {
    const { value: row, done } = await rows.next();
    if (done || row.line > MAX_HEADER_LINE) return { isFound: false, headings: widestCells };
    if (isHeader(row.cells)) return { isFound: true, headings: row.cells, headerLine: row.line };
    if (row.cells.filter(Boolean).length > widestCells.length) {
      widestCells = row.cells.filter(Boolean);
    }
  }
}

/** Returns `{ delimiter, headerLine }` for the delimiter that yields the widest header. */
async function detectCsvLayout(sample, encoding, isHeader) {
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, encoding, to: MAX_HEADER_LINE, skip_records_with_error: true };
    const rows = numberRows(readCsvBatches(sample, options), { isCsv: true });
    const { isFound, headings, headerLine = 1 } = await findHeader(rows, isHeader);
    candidates.push({ delimiter, headerLine, isFound, columnCount: headings.length });
  }
  candidates.sort((a, b) => b.isFound - a.isFound || b.columnCount - a.columnCount);
  return candidates[0];
}

async function openCsv(source, sample, isHeader) {
  if (Buffer.isBuffer(source)) assertCsvWithinLimits(source);
  const encoding = getEncoding(sample);
  const { delimiter, headerLine } = await detectCsvLayout(sample, encoding, isHeader);
  const readBatches = (await isLargeFile(source)) ? readCsvBatchesInThreads : readCsvBatches;
  // csv-parse is several times slower on rows whose length differs from its first row's, so it
  // starts at the header and not at a title above it.
  const batches = readBatches(source, { delimiter, encoding, from_line: headerLine });
  return { delimiter, rows: numberRows(batches, { isCsv: true, firstLine: headerLine }) };
}

/** Opens the one worksheet that has a header, or the first if none has. */
async function openXlsx(source, isHeader) {
  const sheets = await readXlsxSheets(source);
  const tableSheets = sheets.filter(({ rows }) => rows.slice(0, MAX_HEADER_LINE).some(isHeader));
  if (tableSheets.length > 1) {
    const sheetNames = tableSheets.map(({ name }) => name).join(', ');
    throw invalid(
      'file',
      `Several sheets hold a table (${sheetNames}). Save each as its own file.`,
    );
  }
  const sheet = tableSheets[0] ?? sheets[0];
  return { delimiter: null, rows: numberRows([sheet?.rows ?? []], { isCsv: false }) };
}

/** A value beyond the last heading means that an unquoted delimiter has shifted the cells. */
async function* flagShiftedRows(rows, columnCount) {
  for await (const row of rows) {
    if (row.cells.slice(columnCount).some(Boolean)) {
      row.error ??=
        'The row has more cells than the header. Put quotation marks around any value that contains the separator.';
    }
    yield row;
  }
}

/**
 * Opens a CSV or XLSX `source` (a file path or a Buffer) for streaming. The header is the first
 * row for which `isHeader(cells)` is true; rows above it are skipped. If there is none, a 400
 * AppError that starts with `missingHeaderMessage` is thrown.
 *
 * Returns `{ headings, delimiter, rows }`. `rows` is an async iterable of `{ line, cells, error }`,
 * where `error` is set if the row's cells cannot be trusted.
 */
async function openTable(source, { isHeader, missingHeaderMessage }) {
  const sample = await readSample(source);
  const { delimiter, rows } = isXlsx(sample)
    ? await openXlsx(source, isHeader)
    : await openCsv(source, sample, isHeader);

  const { isFound, headings } = await findHeader(rows, isHeader);
  if (!isFound) {
    await rows.return();
    if (headings.length === 0) throw invalid('file', 'The file is empty.');
    const foundHeadings = headings.join(', ').slice(0, 300);
    if (foundHeadings.includes(REPLACEMENT_CHARACTER)) {
      throw invalid('file', 'The file is not readable. Save it as "CSV UTF-8" or XLSX.');
    }
    throw invalid('file', `${missingHeaderMessage} The file has: ${foundHeadings}.`);
  }
  const columnCount = headings.findLastIndex(Boolean) + 1;
  return { headings, delimiter, rows: delimiter ? flagShiftedRows(rows, columnCount) : rows };
}

module.exports = { normalizeCell, openTable, toHeadingKey };
