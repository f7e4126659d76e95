// Parses the trade's numeric notation: decimals, fractions, mixed numbers and thread sizes.
const { readUnit } = require('./units');

/** Standard threads per inch (UNC, UNF, UNEF, NPT, Acme) by screw number or diameter in inches. */
const THREAD_PITCHES = new Map([
  [0, [80]],
  [1, [8, 11.5, 12, 14, 64, 72]],
  [2, [4.5, 11.5, 56, 64]],
  [3, [48, 56]],
  [4, [40, 48]],
  [5, [40, 44]],
  [6, [32, 40]],
  [8, [32, 36]],
  [10, [24, 32]],
  [12, [24, 28]],
  [1 / 8, [27, 40]],
  [3 / 16, [24, 32]],
  [1 / 4, [18, 20, 28]],
  [5 / 16, [18, 24]],
  [3 / 8, [16, 18, 24]],
  [7 / 16, [14, 20]],
  [1 / 2, [13, 14, 20, 28]],
  [9 / 16, [12, 18]],
  [5 / 8, [11, 18]],
  [3 / 4, [10, 14, 16]],
  [7 / 8, [9, 14]],
  [9 / 8, [7, 12]],
  [5 / 4, [7, 11.5, 12]],
  [11 / 8, [6, 12]],
  [3 / 2, [6, 11.5, 12]],
  [7 / 4, [5]],
]);

const DECIMAL = /\d{1,3}(?:,\d{3})+(?![\d/])|\d*\.\d+|\d+/y;
const FRACTION = /(\d{1,3})\/(\d{1,3})(?!\d)/y;
const MIXED_NUMBER = /(\d{1,3})(-| - | )(\d{1,2})\/(2|3|4|8|16|32|64)(?!\d)/y;
const PITCH = /( ?- ?|[ /])(\d{1,2}(?:\.5)?)(?!\d|[/.]\d|-\d+\/)/y;
const MAX_SPACED_WHOLE_PART = 199;

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

const formatNumber = (value) => String(Math.round(value * 1e6) / 1e6);

/** Excludes "10/32" (a thread), "12/2" (a cable) and "120/240" (two voltages). */
function isFraction(numerator, denominator) {
  if (numerator === 0 || numerator >= denominator) return false;
  if (numerator === 1 || denominator <= 10) return true;
  return numerator % 2 === 1 && [16, 32, 64, 128].includes(denominator);
}

/** Returns `{ pitch, end }` if a standard pitch for `diameter` follows at `index`, or null. */
function readPitch(text, index, diameter) {
  const pitches = THREAD_PITCHES.get(diameter);
  const match = pitches && matchAt(PITCH, text, index);
  if (!match || !pitches.includes(Number(match[2]))) return null;
  const end = index + match[0].length;
  return readUnit(text, end) ? null : { pitch: match[2], end };
}

function readMixedNumber(text, index) {
  const match = matchAt(MIXED_NUMBER, text, index);
  if (!match) return null;
  const [source, whole, separator, numerator, denominator] = match;
  if (!isFraction(Number(numerator), Number(denominator))) return null;
  const fraction = numerator / denominator;
  const end = index + source.length;
  if (separator === ' ') {
    // The whole number is a grade in "316 1/2", "18-8 1/4" and "8 1/2-13".
    const isSuffix = text[index - 1] === '-' && /\d/.test(text[index - 2]);
    if (whole > MAX_SPACED_WHOLE_PART || isSuffix || readPitch(text, end, fraction)) return null;
  }
  return { term: formatNumber(Number(whole) + fraction), end };
}

function readFraction(text, index) {
  const match = matchAt(FRACTION, text, index);
  if (!match || !isFraction(Number(match[1]), Number(match[2]))) return null;
  return { term: formatNumber(match[1] / match[2]), end: index + match[0].length };
}

function readDecimal(text, index) {
  const [source] = matchAt(DECIMAL, text, index);
  // An integer stays a string, so that leading zeros and long numbers are preserved.
  const term = source.includes('.') ? formatNumber(Number(source)) : source.replaceAll(',', '');
  return { term, end: index + source.length };
}

/**
 * Reads the number that starts at `index` of `text`. Returns `{ term, end }`, where `term` is the
 * value in decimal notation. With `isLabel` (after "#" or "grade") it cannot start a mixed number.
 */
function readNumber(text, index, isLabel) {
  const mixedNumber = isLabel ? null : readMixedNumber(text, index);
  return mixedNumber ?? readFraction(text, index) ?? readDecimal(text, index);
}

module.exports = { readNumber, readPitch };
