// Each parser converts the non-empty text of one cell, or throws a CellError that names the fix.
const { formatCount, formatMoney } = require('@keyway/rules/format');
const { MAX_DISCOUNT_PCT, MAX_SKU_CHARS } = require('@keyway/rules/limits');
const { gtinKey, partKey } = require('@keyway/rules/part-number');

const MAX_PRICE_CENTS = 1_000_000_000;
const MAX_CATEGORY_LEVELS = 4;
const MAX_CATEGORY_NAME_CHARS = 120;

const PRICE = /^(?:\$ ?|USD ?)?(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2})0*)?(?: ?\$| ?USD)?$/i;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.0+)?$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const TRUE_TEXT = /^(true|t|yes|y|1|x)$/i;
const FALSE_TEXT = /^(false|f|no|n|0)$/i;

class CellError extends Error {}

function assertLength(text, maxChars) {
  if (text.length > maxChars) throw new CellError(`is longer than ${maxChars} characters`);
}

/** Semicolon-separated files come from locales in which "1,234" and "1.234" swap meanings. */
function assertUnambiguousNumber(text, delimiter) {
  if (delimiter === ';' && AMBIGUOUS_NUMBER.test(text)) {
    throw new CellError('is ambiguous; write it without a thousands separator');
  }
}

const createTextParser = (maxChars) => (text) => {
  assertLength(text, maxChars);
  return text;
};

const createIntegerParser = (min, max) => (text, delimiter) => {
  assertUnambiguousNumber(text, delimiter);
  const value = Number(text.replaceAll(',', ''));
  if (!INTEGER.test(text) || value < min || value > max) {
    throw new CellError(`is not a whole number from ${min} to ${formatCount(max)}`);
  }
  return value;
};

/** Parses values joined by "|". */
const createListParser = (maxItems, maxItemChars) => (text) => {
  const items = new Set(text.split(/ ?\| ?/).filter(Boolean));
  if (items.size > maxItems) throw new CellError(`has more than ${formatCount(maxItems)} values`);
  for (const item of items) assertLength(item, maxItemChars);
  return [...items];
};

function parsePartNumber(text) {
  assertLength(text, MAX_SKU_CHARS);
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new CellError('was rounded by a spreadsheet; format the column as text');
  }
  return text;
}

function parseSku(text) {
  if (!/[\p{L}\p{N}]/u.test(text)) throw new CellError('has no letter or digit');
  return parsePartNumber(text);
}

/** Converts dollars to cents. */
function parsePrice(text, delimiter) {
  assertUnambiguousNumber(text, delimiter);
  const match = PRICE.exec(text);
  if (!match) throw new CellError('is not an amount in dollars and cents, such as 1234.50');
  const [, dollars, fraction = ''] = match;
  const cents = Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
  if (cents < 1 || cents > MAX_PRICE_CENTS) {
    throw new CellError(`is not between $0.01 and ${formatMoney(MAX_PRICE_CENTS)}`);
  }
  return cents;
}

const parsePercentage = createIntegerParser(0, MAX_DISCOUNT_PCT);

const parseDiscount = (text) => parsePercentage(text.replace(/ ?%$/, ''));

function parseBoolean(text) {
  if (TRUE_TEXT.test(text)) return true;
  if (FALSE_TEXT.test(text)) return false;
  throw new CellError('is not true or false');
}

function parseGtin(text) {
  const digits = partKey(parsePartNumber(text));
  // Spreadsheets drop the leading zeros of a 12-digit UPC.
  const gtin = gtinKey(digits.length >= 10 ? digits.padStart(12, '0') : digits);
  if (!gtin) throw new CellError('is not a barcode number of 8, 12, 13 or 14 digits');
  return gtin;
}

/** Splits at " > ", or else at " / ". A longer path keeps its first three levels and its last. */
function parseCategoryPath(text) {
  const separator = text.includes(' > ') ? /(?:^| )>(?: |$)/ : /(?:^| )\/(?: |$)/;
  const levels = text.split(separator).filter(Boolean);
  if (levels.length === 0) throw new CellError('has no category name');
  for (const level of levels) assertLength(level, MAX_CATEGORY_NAME_CHARS);
  if (levels.length <= MAX_CATEGORY_LEVELS) return levels;
  return [...levels.slice(0, MAX_CATEGORY_LEVELS - 1), levels.at(-1)];
}

module.exports = {
  CellError,
  createIntegerParser,
  createListParser,
  createTextParser,
  parseBoolean,
  parseCategoryPath,
  parseDiscount,
  parseGtin,
  parsePartNumber,
  parsePrice,
  parseSku,
};
