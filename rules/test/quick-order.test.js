const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { text: textField } = require('../fields');
const { parsePartList } = require('../quick-order/parse');
const { listLookupNumbers } = require('../quick-order/resolve');

const parsePairs = (text) => parsePartList(text).map(({ number, qtyText }) => [number, qtyText]);

const EQUIVALENT_LISTS = {
  commas: 'A100,2\nB200,24',
  'a spreadsheet paste with a header and CRLF': 'Part #\tQty\r\nA100\t2\r\nB200\t24\r\n',
  semicolons: 'A100; 2\nB200 ;24',
  spaces: 'part number qty\nA100   2\n B200 24',
  'mixed delimiters': 'A100,2\nB200\t24',
  'blank lines and empty cells': '\n\nA100,2,,\n,,\nB200,24\n',
  'a BOM and an Excel delimiter hint': '\ufeffsep=;\nA100;2,00\nB200;24,00',
  'a title above the header': 'Order for week 12\n\nSKU,QUANTITY\nA100,2\nB200,24',
  'a repeated header': 'SKU,Qty\nA100,2\nSKU,Qty\nB200,24',
  'extra and reordered columns':
    'Item,Qty,Description,Part No.,Price\n1,2,"Bolt, 3/8""\nzinc",A100,4.10\n2,24,Wheel,B200,1.53',
  'the quantity first': '2,A100\n24 x B200',
  'quantities with units': 'A100 x2\nB200, 24 ea',
  'a description without a header': 'A100,Hex bolt,2\nB200,24,Wheel',
  'a heading word in a data row': 'A100,2 ea,Parts\nB200,24 ea,Parts',
  'quoted cells': '"A100", "2"\n="B200",24',
};
for (const [description, text] of Object.entries(EQUIVALENT_LISTS)) {
  test(`parses a list with ${description}`, () => {
    assert.deepEqual(parsePairs(text), [
      ['A100', '2'],
      ['B200', '24'],
    ]);
  });
}

const UNCLEAR_LISTS = {
  'two numbers and no header': 'A100,2,1.53',
  'an unquoted thousands separator': 'Part,Qty\nA100,1,200',
  'a number under an unknown heading': 'Part,Min level\nA100,40',
  'two quantity columns': 'Part,Qty,Qty\nA100,2,3',
};
for (const [description, text] of Object.entries(UNCLEAR_LISTS)) {
  test(`marks the quantity as unclear for ${description}`, () => {
    assert.equal(parsePartList(text)[0].isQtyUnclear, true);
  });
}

test('does not read "1.000" as 1', () => {
  assert.deepEqual(parsePairs('A100;1.000'), [['A100', '1.000']]);
});

test('an unclosed quotation mark does not swallow later rows', () => {
  assert.deepEqual(parsePairs('"A100,2\nB200,24').at(-1), ['B200', '24']);
});

test('any text yields only lookup numbers that the server accepts', () => {
  const unit = fc.constantFrom(...'aX01 ,;|\t\r\n"\'=-.\0\ufeff', '\ud800', 'qty', 'sku');
  const validateNumber = textField('Part number', { max: 64 });
  const property = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) =>
    listLookupNumbers(parsePartList(text)).every(
      (number) => validateNumber(number) === undefined && number === number.trim(),
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
