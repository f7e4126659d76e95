const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { text: createTextField } = require('@keyway/rules/fields');
const { isQty } = require('@keyway/rules/quantity');
const { parsePartList } = require('@keyway/rules/quick-order/parse');
const { listLookupNumbers, resolveRow } = require('@keyway/rules/quick-order/resolve');
const {
  MAX_SCAN_CODE_CHARS,
  extractGtin,
  normalizeScannedCode,
} = require('@keyway/rules/scan-code');
const { CellError } = require('../services/catalog/import/cell-parsers');
const { getField } = require('../services/catalog/import/fields');
const { toGatewayCard, validateCardInput } = require('../services/payments/card-input');
const { normalizeText, tokenize } = require('../services/search/text/tokenize');
const { AppError } = require('../utils/app-error');
const { normalizeCell } = require('../utils/table/open-table');
const { readRecords } = require('../utils/table/read-records');
const { badText, badValue, getRunOptions } = require('./support/bad-input');
const { CARD_FIELDS } = require('./support/cards');

const MAX_INT4 = 2 ** 31 - 1;

const numericText = fc.string({
  unit: fc.constantFrom(...'01289,./-$% #x"E+'),
  maxLength: 14,
  size: 'max',
});
const anyText = fc.oneof(badText, numericText, fc.string({ unit: 'binary' }));

const isStorable = (text) => text.isWellFormed() && !text.includes('\0');

function assertForAnyText(predicate) {
  fc.assert(fc.property(anyText, predicate), getRunOptions(1000));
}

describe('search tokenizer', () => {
  test('returns ordered, non-overlapping spans of the normalized text', () => {
    assertForAnyText((source) => {
      const normalizedText = normalizeText(source);
      let previousEnd = 0;
      for (const { text, start, end } of tokenize(source)) {
        assert.ok(previousEnd <= start && start < end);
        assert.equal(text, normalizedText.slice(start, end));
        previousEnd = end;
      }
    });
  });

  test('returns non-empty terms that PostgreSQL can store', () => {
    assertForAnyText((source) =>
      tokenize(source).every(({ term }) => term !== '' && isStorable(term)),
    );
  });
});

describe('quick-order parser', () => {
  test('matches a row only with a valid quantity', () => {
    const lookup = { status: 'matched', product: { sku: 'A100' }, candidates: [] };
    assertForAnyText((text) => {
      const rows = parsePartList(`A100,${text}`);
      const lookupsByNumber = new Map(listLookupNumbers(rows).map((number) => [number, lookup]));
      const results = rows.map((row) => resolveRow(row, lookupsByNumber));
      return results.every(({ status, qty }) => status !== 'matched' || isQty(qty));
    });
  });
});

describe('table reader', () => {
  const format = { columns: { sku: ['SKU'], name: ['Name'] }, requiredFields: ['sku'] };
  const cells = fc.array(fc.oneof(anyText, fc.constantFrom(',', '"', '\n')));

  for (const encoding of ['utf8', 'utf16le']) {
    test(`returns storable cells or throws an AppError for any ${encoding} file`, async () => {
      const property = fc.asyncProperty(cells, async (parts) => {
        const file = Buffer.from(`\ufeffSKU,Name\n${parts.join('')}`, encoding);
        try {
          const records = await readRecords(file, format);
          return records.every(({ values }) => Object.values(values).every(isStorable));
        } catch (error) {
          return error instanceof AppError;
        }
      });
      await fc.assert(property, getRunOptions(150));
    });
  }
});

describe('catalog cell parsers', () => {
  const isInt4 = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_INT4;
  const VALIDATORS_BY_FIELD = {
    sku: (sku) => sku.length <= 64 && isStorable(sku),
    listPrice: (cents) => isInt4(cents) && cents > 0,
    featuredDiscountPct: (percent) => isInt4(percent) && percent <= 25,
    packQty: isQty,
    stockQty: isInt4,
    gtin: (gtin) => /^\d{14}$/.test(gtin),
    discontinued: (flag) => typeof flag === 'boolean',
    categoryPath: (path) => path.length >= 1 && path.length <= 4 && path.every(isStorable),
    compatibleModels: (models) => models.every((model) => model !== '' && isStorable(model)),
  };

  for (const [fieldName, isValid] of Object.entries(VALIDATORS_BY_FIELD)) {
    test(`${fieldName} returns a value that fits its column or throws a CellError`, () => {
      const { parse } = getField(fieldName);
      assertForAnyText((text) => {
        const cell = normalizeCell(text);
        fc.pre(cell !== '');
        try {
          return isValid(parse(cell));
        } catch (error) {
          return error instanceof CellError;
        }
      });
    });
  }
});

describe('scan codes', () => {
  test('normalizeScannedCode returns a blank or a code that the API accepts', () => {
    const validateCode = createTextField('Code', { max: MAX_SCAN_CODE_CHARS, optional: true });
    assertForAnyText((text) => validateCode(normalizeScannedCode(text)) === undefined);
  });

  test('extractGtin returns null, 12 digits or 14 digits', () => {
    const prefix = fc.constantFrom('', '0', '01', '(01)', 'https://example.com/01/');
    const digits = fc.stringMatching(/^(\d{7}|\d{14})$/);
    const suffix = fc.oneof(fc.constant(''), badText);
    const property = fc.property(fc.tuple(prefix, digits, suffix), (parts) => {
      const gtin = extractGtin(parts.join(''));
      return gtin === null || /^(\d{12}|\d{14})$/.test(gtin);
    });
    fc.assert(property, getRunOptions(1000));
  });
});

describe('card input', () => {
  test('a form without errors converts to a well-formed gateway card', () => {
    const validForm = { ...CARD_FIELDS, number: '4242 4242 4242 4242' };
    const fieldName = fc.constantFrom(...Object.keys(validForm));
    const property = fc.property(fieldName, fc.oneof(badValue, numericText), (name, value) => {
      const { values, errors } = validateCardInput({ ...validForm, [name]: value });
      if (Object.keys(errors).length > 0) return;
      const { number, expiryMonth, expiryYear, securityCode } = toGatewayCard(values);
      assert.match(
        `${number} ${expiryMonth}/${expiryYear} ${securityCode}`,
        /^\d{12,19} ([1-9]|1[0-2])\/20\d\d \d{3,4}$/,
      );
    });
    fc.assert(property, getRunOptions(1000));
  });
});
