const { normalizeText, tokenize } = require('./tokenize');

const UNIT_SCALES = {
  ft: 12,
  yd: 36,
  mm: 1 / 25.4,
  cm: 1 / 2.54,
  lb: 16,
  qt: 32,
  gal: 128,
  kw: 1000,
};
const GARMENT_SIZES = [
  ['xs', 'x-small'],
  ['s', 'small'],
  ['m', 'medium'],
  ['l', 'large'],
  ['xl', 'x-large'],
  ['2xl', 'xxl'],
  ['3xl', 'xxxl'],
  ['4xl'],
];
const collator = new Intl.Collator('en', { numeric: true });

const toScrewDiameter = (screwNumber) => 0.06 + 0.013 * screwNumber;

/** Returns the magnitudes of `token`, with lengths in inches. */
function getMagnitudes(token, text) {
  const hasNumberSign = text[token.start - 1] === '#';
  if (token.kind === 'thread') {
    const [size, pitch] = token.term.split('-').map(Number);
    const isScrewNumber = Number.isInteger(size) && pitch >= 24;
    return [isScrewNumber ? toScrewDiameter(size) : size, pitch];
  }
  if (token.kind === 'number') {
    const value = Number(token.term);
    return [hasNumberSign ? toScrewDiameter(value) : value * (UNIT_SCALES[token.unit] ?? 1)];
  }
  const isMetricThread = token.kind === 'code' && token.term.startsWith('m');
  return isMetricThread ? [Number(token.term.slice(1)) * UNIT_SCALES.mm] : [];
}

const findGarmentSize = (text) => GARMENT_SIZES.findIndex((names) => names.includes(text));

function buildSortKey(label) {
  const text = normalizeText(label);
  const garmentSize = findGarmentSize(text);
  if (garmentSize >= 0) return [garmentSize];
  const magnitudes = tokenize(label).flatMap((token) => getMagnitudes(token, text));
  return magnitudes.length > 0 ? magnitudes : [Number.MAX_VALUE];
}

function compareEntries(a, b) {
  const sharedLength = Math.min(a.sortKey.length, b.sortKey.length);
  for (let index = 0; index < sharedLength; index += 1) {
    if (a.sortKey[index] !== b.sortKey[index]) return a.sortKey[index] - b.sortKey[index];
  }
  return collator.compare(a.label, b.label);
}

/** Returns `items` in numeric order of `getLabel(item)`. Labels without a number follow, A to Z. */
function sortBySize(items, getLabel) {
  return items
    .map((item) => ({ item, label: getLabel(item), sortKey: buildSortKey(getLabel(item)) }))
    .sort(compareEntries)
    .map(({ item }) => item);
}

/** True for a token that can differ between the sizes of one product family. */
function isSizeToken(token) {
  if (token.kind === 'word') return findGarmentSize(token.term) >= 0;
  return token.kind !== 'separator';
}

module.exports = { isSizeToken, sortBySize };
