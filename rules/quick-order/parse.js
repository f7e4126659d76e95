const { splitIntoRows } = require('./cells');
const { parseHeader } = require('./header');

const MAX_LIST_CHARS = 200_000;
const MAX_TITLE_ROWS = 10;

const QTY_PATTERN = String.raw`(?:[x×] ?)?([-+]?\d[\d.,]*)(?: ?(?:x|×|ea|each|pcs?|pieces)\.?)?`;
const QTY_ONLY = new RegExp(`^${QTY_PATTERN}$`, 'i');
const QTY_LAST = new RegExp(`^(.+?) (?:qty:? ?)?${QTY_PATTERN}$`, 'i');
const QTY_FIRST = new RegExp(`^${QTY_PATTERN} (.+)$`, 'i');
const COMMENT = /^(# |\/\/ |```)/;
const BARE_PART_NUMBER = /^(?=.*\d)\S+$/;

/** Converts full-width digits, and removes the space from "1 200". */
const normalizeDigits = (cell) => cell.normalize('NFKC').replace(/^(\d) (\d{3})$/, '$1$2');

const isNumeric = (cell) => QTY_ONLY.test(normalizeDigits(cell));

/** Reduces "x2", "2 ea" and "2.00" to "2". "2.000" is kept, because it may mean 2,000. */
function normalizeQtyText(cell) {
  const digits = QTY_ONLY.exec(normalizeDigits(cell))?.[1];
  return digits ? digits.replace(/^\+/, '').replace(/[.,]00?$/, '') : cell;
}

/** "HX 2040" may be one part number or 2,040 of "HX", so `unsplitText` keeps the other reading. */
function parseSingleCell(cell) {
  const qtyLast = QTY_LAST.exec(cell);
  if (qtyLast) {
    return { number: qtyLast[1], qtyText: normalizeQtyText(qtyLast[2]), unsplitText: cell };
  }
  const qtyFirst = QTY_FIRST.exec(cell);
  if (qtyFirst) {
    return { number: qtyFirst[2], qtyText: normalizeQtyText(qtyFirst[1]), unsplitText: cell };
  }
  return { number: cell, qtyText: '' };
}

const createUnclearRow = (number, qtyCells) => ({
  number,
  qtyText: qtyCells.join(' / '),
  isQtyUnclear: true,
});

function parseRowWithoutHeader(cells) {
  const [first, ...rest] = cells.filter(Boolean);
  if (rest.length === 0) return parseSingleCell(first);

  const numericCells = rest.filter(isNumeric);
  if (numericCells.length > 1) return createUnclearRow(first, numericCells);
  if (numericCells.length === 1) {
    return { number: first, qtyText: normalizeQtyText(numericCells[0]) };
  }
  const startsWithQty = /^\d{1,4}$/.test(first) && /\d/.test(rest[0]);
  return startsWithQty ? { number: rest[0], qtyText: first } : { number: first, qtyText: rest[0] };
}

function parseRowWithHeader(cells, { partIndex, qtyIndexes, columnCount }) {
  const number = cells[partIndex] ?? '';
  if (qtyIndexes.length === 0) {
    const numericCells = cells.filter((cell, index) => index !== partIndex && isNumeric(cell));
    if (numericCells.length > 0) return createUnclearRow(number, numericCells);
  }
  // Cells beyond the last heading come from an unquoted delimiter, as in "A100,1,200".
  const surplusCells = cells.slice(columnCount);
  const qtyCells = [...qtyIndexes.map((index) => cells[index]), ...surplusCells].filter(Boolean);
  if (qtyCells.length > 1) return createUnclearRow(number, qtyCells);
  return { number, qtyText: normalizeQtyText(qtyCells[0] ?? '') };
}

/** Drops the rows above the header, except those that look like a part number or hold a quantity. */
function removeTitleRows(rows) {
  const headerIndex = rows.slice(0, MAX_TITLE_ROWS).findIndex(({ cells }) => parseHeader(cells));
  return rows.filter(
    ({ cells: [first, ...rest] }, index) =>
      index >= headerIndex || BARE_PART_NUMBER.test(first) || rest.some(isNumeric),
  );
}

/**
 * Parses a typed list, a spreadsheet paste or a CSV file into rows of
 * `{ line, number, qtyText, unsplitText?, isQtyUnclear? }`. A blank `qtyText` means 1.
 */
function parsePartList(text) {
  const sourceRows = splitIntoRows(text).filter(({ cells }) => !COMMENT.test(cells[0]));
  const rows = [];
  let header = null;
  for (const { line, cells } of removeTitleRows(sourceRows)) {
    const nextHeader = parseHeader(cells);
    if (nextHeader) {
      header = nextHeader;
    } else if (header?.columnCount > 1 && cells.length > 1) {
      rows.push({ line, ...parseRowWithHeader(cells, header) });
    } else {
      rows.push({ line, ...parseRowWithoutHeader(cells) });
    }
  }
  return rows;
}

module.exports = { MAX_LIST_CHARS, normalizeQtyText, parsePartList };
