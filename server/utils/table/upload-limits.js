// Bounds the time and memory that parsing an uploaded table takes, which its byte size does not.
const { unzipSync, zipSync } = require('fflate');
const { formatCount } = require('@keyway/rules/format');
const { invalid } = require('../app-error');

const MAX_CSV_LINES = 100_000;
const MAX_XML_MEGABYTES = 50;
const MAX_WORKBOOK_CELLS = 2_000_000;
const REFERENCE_ATTRIBUTE = /\sr\s*=\s*["']([^"']*)/g;
const CELL_OR_ROW_REFERENCE = /^([A-Z]*)(\d+)$/;

function assertCsvWithinLimits(csvBytes) {
  const lines = csvBytes.toString('latin1').split(/\r\0?\n|\n|\r/, MAX_CSV_LINES + 1);
  if (lines.length > MAX_CSV_LINES) {
    const limit = formatCount(MAX_CSV_LINES);
    throw invalid('file', `A file can have up to ${limit} lines, empty ones included.`);
  }
}

/** Returns the XML files of `xlsxBytes` by name. fflate inflates at most the declared sizes. */
function extractXmlFiles(xlsxBytes) {
  let totalBytes = 0;
  function selectEntry({ name, size, originalSize }) {
    if (!/\.xml(\.rels)?$/.test(name)) return false;
    totalBytes += Math.max(size, originalSize);
    if (totalBytes > MAX_XML_MEGABYTES * 1024 * 1024) {
      throw invalid(
        'file',
        `A workbook can hold up to ${MAX_XML_MEGABYTES} MB of data. Save the sheet as CSV.`,
      );
    }
    return true;
  }
  return unzipSync(xlsxBytes, { filter: selectEntry });
}

/** Converts column `letters` to a number: "A" is 1 and "AA" is 27. */
function toColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader allocates every cell from A1 to the last row and column of `sheetXml`. */
function countAllocatedCells(sheetXml) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, reference] of sheetXml.matchAll(REFERENCE_ATTRIBUTE)) {
    const match = CELL_OR_ROW_REFERENCE.exec(reference);
    if (!match) throw new Error('Malformed cell reference');
    columnCount = Math.max(columnCount, toColumnNumber(match[1]));
    rowCount = Math.max(rowCount, Number(match[2]));
  }
  return rowCount * columnCount;
}

/**
 * Returns a workbook of only the checked files of `xlsxBytes`. Throws a 400 AppError past a limit,
 * and a plain Error if the workbook is malformed.
 */
function repackWorkbookWithinLimits(xlsxBytes) {
  const xmlFiles = extractXmlFiles(xlsxBytes);
  let cellCount = 0;
  for (const xmlBytes of Object.values(xmlFiles)) {
    const xml = new TextDecoder().decode(xmlBytes);
    if (xml.includes('sheetData')) cellCount += countAllocatedCells(xml);
  }
  if (cellCount > MAX_WORKBOOK_CELLS) {
    const limit = formatCount(MAX_WORKBOOK_CELLS);
    throw invalid(
      'file',
      `A workbook can span up to ${limit} cells, empty ones included. Copy the table to a new one.`,
    );
  }
  return Buffer.from(zipSync(xmlFiles, { level: 0 }));
}

module.exports = { assertCsvWithinLimits, repackWorkbookWithinLimits };
