// Splits pasted or uploaded text into rows of cells.
const Papa = require('papaparse');

const DELIMITERS = ['\t', ';', '|', ','];
const EXCEL_DELIMITER_HINT = /^"?sep=.?"?$/im;
const EXCEL_TEXT_FORMULA = /^="(.*)"$/;

function normalizeCell(cell) {
  return cell
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(EXCEL_TEXT_FORMULA, '$1')
    .replace(/^"(.*)"$/, '$1')
    .replace(/^'/, '')
    .trim();
}

/** Returns the delimiter that occurs in the most `lines`. A tie goes to the earlier one. */
function detectDelimiter(lines) {
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.trim().includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))];
}

function parseDelimitedText(text) {
  const options = { delimiter: detectDelimiter(text.split('\n')), newline: '\n' };
  const { data, errors } = Papa.parse(text, options);
  if (errors.length === 0) return data;
  // An unbalanced quotation mark would swallow the following lines, so quotes become plain text.
  return Papa.parse(text, { ...options, fastMode: true }).data;
}

/** Returns `{ line, cells }` for each non-empty row of `text`. `line` counts from 1. */
function splitIntoRows(text) {
  const normalizedText = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(EXCEL_DELIMITER_HINT, '');
  const rows = parseDelimitedText(normalizedText).map((rawCells, index) => {
    // A typed list may use a different delimiter on each line.
    const isUnsplit =
      rawCells.length === 1 && DELIMITERS.some((delimiter) => rawCells[0].includes(delimiter));
    const cells = isUnsplit ? parseDelimitedText(rawCells[0]).flat() : rawCells;
    return { line: index + 1, cells: cells.map(normalizeCell) };
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}

module.exports = { normalizeCell, splitIntoRows };
