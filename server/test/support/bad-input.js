// fast-check arbitraries for bad input. PROPERTY_SEED and PROPERTY_RUN_FACTOR select a longer run.
const fc = require('fast-check');

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

/** `seedOffset` gives properties that share an arbitrary different values. */
const getRunOptions = (runCount, seedOffset = 0) => ({
  seed: SEED + seedOffset,
  numRuns: runCount * RUN_FACTOR,
  endOnFailure: true,
});

const TEXT_FRAGMENTS = [
  ['\0', '\ud800', '\udfff', '\r\n', '\n', '\t', '\x1b[2J', '\x7f', '\x85'],
  ['\u00a0', '\u200b', '\u202e', '\u2028', '\ufeff', '\ufffd', '\uffff', '\u{10ffff}', '\u0301'],
  ['İ', 'ß', 'ﷺ', '½', '×', '٣', '螺', '🔩', '\u2011'],
  [...' "\'\\/,;:|.-#*()[]{}<>=&%_$@'],
  ['%00', '%ff', '%ED%A0%80', '../', '$1', '$&', "' OR 1=1 --", '<b>', '=1+1'],
  ['__proto__', 'constructor', 'toString', 'NULL', 'undefined', 'NaN', 'Infinity', 'true'],
  ['0', '1', '-1', '1.5', '1/0', '1e999', '2147483648', '9'.repeat(20), '2027-02-30', '0000-00-00'],
  ['a', 'x', 'M8', '3/8-16', 'screw', 'A100', 'qty', 'sku'],
].flat();

const fragment = fc.constantFrom(...TEXT_FRAGMENTS);

const repeatedFragment = fc
  .tuple(fragment, fc.constantFrom(10, 40, 64, 200, 1000))
  .map(([text, length]) => text.repeat(Math.ceil(length / text.length)));

const badText = fc.oneof(fragment, fc.string({ unit: fragment, maxLength: 8 }), repeatedFragment);

const badNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  9999,
  10_000,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
);

const wrongType = fc.constantFrom(
  null,
  true,
  false,
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  { toString: null },
  JSON.parse('{ "__proto__": { "isPolluted": true } }'),
);

const badValue = fc.oneof(
  badText,
  badNumber,
  wrongType,
  fc.uuid(),
  fc.array(fragment, { maxLength: 2 }),
);

module.exports = { getRunOptions, badText, badValue };
