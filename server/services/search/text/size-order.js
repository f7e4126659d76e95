const { isSearchable, normalizeText, tokenize } = require('./tokenize');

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
const GARMENT_SIZE_INDEXES = new Map(
  GARMENT_SIZES.flatMap((names, index) => names.map((name) => [name, index])),
);
const GRADE_WORDS = new Set(['class', 'gr', 'grade', 'level', 'sch', 'schedule', 'series', 'type']);
const MATERIAL_WORDS = new Set([
  'alloy',
  'aluminum',
  'brass',
  'bronze',
  'ss',
  'stainless',
  'steel',
]);
const ALLOY_NUMBER = /^(\d{3,4}|18-8|a[24])$/;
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

function buildSortKey(label) {
  const text = normalizeText(label);
  const garmentSize = GARMENT_SIZE_INDEXES.get(text);
  if (garmentSize !== undefined) return [garmentSize];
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

function isSizeToken(token, index, tokens) {
  if (token.kind === 'separator') return false;
  if (token.kind === 'word') return GARMENT_SIZE_INDEXES.has(token.term);
  if (token.unit || token.isDimension || token.kind === 'thread') return true;
  const isAlloy = ALLOY_NUMBER.test(token.term) && MATERIAL_WORDS.has(tokens[index + 1]?.term);
  return !isAlloy && !GRADE_WORDS.has(tokens[index - 1]?.term);
}

/**
 * Separates `nameTokens` into the `sizeTokens`, which can vary within a product family, and the
 * `familyTokens`, which cannot. The numbers in "Grade 8" and "316 Stainless" are not sizes.
 */
function separateSizeTokens(nameTokens) {
  const sizeTokens = [];
  const familyTokens = [];
  for (const [index, token] of nameTokens.entries()) {
    if (isSizeToken(token, index, nameTokens)) sizeTokens.push(token);
    else if (isSearchable(token)) familyTokens.push(token);
  }
  return { sizeTokens, familyTokens };
}

module.exports = { separateSizeTokens, sortBySize };
