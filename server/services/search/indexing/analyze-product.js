// Derives a product's index entries. The result must depend on the document alone, because an
// update removes the old entries by analyzing the old document again.
const { crc32 } = require('node:zlib');
const keys = require('../storage/keys');
const { memoize } = require('../text/memoize');
const { findHeadIndex, isSearchable, tokenize } = require('../text/tokenize');

/** Longer terms and spec values are not indexed, which keeps keys within the B-tree's limit. */
const MAX_TERM_CHARS = 40;
const MAX_SPEC_CHARS = 200;
const MAX_PHRASE_WORDS = 4;
const MAX_NAME_WORD_COUNT = 255;
/** In the vocabulary, "self-tapping" lets the misspelled compound "selftaping" be corrected. */
const HYPHENATED_WORD = /\b[a-z]{1,20}-[a-z]{2,20}\b/gi;
/** A part number such as "6203-2RS", whose tokens differ when it is typed without the dash. */
const HYPHENATED_NUMBER = /\b[a-z\d]{2,20}\d(?:-\d[a-z\d]{0,20}){1,4}\b/gi;
const ACCESSORY_MARKERS = new Set(['for', 'with', 'without']);

const isIndexable = (token) => isSearchable(token) && token.text.length <= MAX_TERM_CHARS;

/** Returns the `measureKeys` of `tokens`, and `entries` of `{ term, word }`. `word` can be null. */
function analyzeTokens(tokens) {
  const entries = [];
  const measureKeys = [];
  for (const token of tokens) {
    if (!isIndexable(token)) continue;
    entries.push({ term: token.term, word: token.kind === 'word' ? token.text : null });
    if (token.kind === 'number') {
      measureKeys.push(keys.toMeasureKey(token.term, token.unit));
    } else if (token.kind === 'thread') {
      for (const number of token.term.split('-')) {
        entries.push({ term: number, word: null });
        measureKeys.push(keys.toMeasureKey(number, null));
      }
    }
  }
  return { entries, measureKeys };
}

/** Brands, models and spec values repeat across many products. */
const analyzeSharedText = memoize((text) => analyzeTokens(tokenize(text)));

/** An ancestor named like a list ("Nuts and Bolts") does not describe every product below it. */
const analyzeCategoryPath = memoize((path) => {
  const names = path.filter((name, index) => index === path.length - 1 || !/,|&| and /i.test(name));
  return analyzeTokens(names.flatMap(tokenize));
});

function collectTextEntries(document, nameTokens, category) {
  const markerIndex = nameTokens.findIndex((token) => ACCESSORY_MARKERS.has(token.term));
  const mainLength = markerIndex > 0 ? markerIndex : nameTokens.length;
  const secondaryTexts = [...Object.values(document.specs), ...document.compatibleModels];
  const postingKeys = [];
  const terms = new Set();
  const words = [];

  function addField(field, { isSecondary }) {
    for (const { term, word } of field.entries) {
      if (terms.has(term)) continue;
      terms.add(term);
      postingKeys.push(keys.toTermKey(term));
      if (word) words.push(word);
      if (isSecondary) postingKeys.push(keys.toSecondaryKey(term));
    }
    for (const key of field.measureKeys) postingKeys.push(key);
  }

  addField(analyzeTokens(nameTokens.slice(0, mainLength)), { isSecondary: false });
  addField(analyzeSharedText(document.mfrName ?? ''), { isSecondary: false });
  addField(analyzeTokens(nameTokens.slice(mainLength)), { isSecondary: true });
  addField(analyzeCategoryPath(category.path), { isSecondary: true });
  for (const text of secondaryTexts) addField(analyzeSharedText(text), { isSecondary: true });
  return { postingKeys, words };
}

function collectWordOrderKeys(tokens) {
  const postingKeys = [];
  for (let index = 1; index < tokens.length; index += 1) {
    const token = tokens[index];
    postingKeys.push(keys.toPairKey(tokens[index - 1].term, token.term));
    if (token.isDimension) postingKeys.push(keys.toDimensionKey(token.term));
  }
  return postingKeys;
}

function collectFilterKeys(document, category) {
  const postingKeys = [keys.ON_SALE_KEY, ...category.lineage.map(keys.toCategoryKey)];
  if (document.mfrName) postingKeys.push(keys.toBrandKey(document.mfrName));
  if (document.isFeatured) postingKeys.push(keys.FEATURED_KEY);
  if (document.isRepairPart) postingKeys.push(keys.REPAIR_PART_KEY);
  for (const [name, value] of Object.entries(document.specs)) {
    const filter = `${name}:${value}`;
    if (filter.length > MAX_SPEC_CHARS || filter.includes('\t')) continue;
    postingKeys.push(keys.toSpecFilterKey(filter), keys.toSpecFacetKey(category.id, name, value));
  }
  return postingKeys;
}

/** Returns the consecutive words that end in the head noun. */
function selectTitleTokens(nameTokens) {
  const leadingTokens = nameTokens.slice(0, findHeadIndex(nameTokens) + 1);
  const breakIndex = leadingTokens.findLastIndex(
    (token) => token.kind !== 'word' || !isIndexable(token),
  );
  return leadingTokens.slice(breakIndex + 1);
}

/** Returns the endings of `title`: "screw", "cap screw", "head cap screw". */
const listTitlePhrases = memoize((title) => {
  const words = title.split(' ').filter(Boolean).slice(-MAX_PHRASE_WORDS);
  return words.map((word, index) => words.slice(index).join(' '));
});

/** Identifies a product line in 16 bits. Without a manufacturer, the name's first word is the brand. */
function hashProductLine({ categoryId, mfrName }, nameTokens, titleTokens) {
  const brand = mfrName ?? nameTokens[0]?.term;
  return crc32(`${categoryId} ${brand} ${titleTokens.at(-1)?.term}`) % 2 ** 16;
}

/**
 * Returns `{ postingKeys, words, phrases, nameWordCount, lineHash }` for `document`, the parsed
 * result of the SQL function build_search_document. `postingKeys` can contain duplicates.
 */
function analyzeProduct(document, category) {
  const nameTokens = tokenize(document.name);
  const indexableTokens = nameTokens.filter(isIndexable);
  const titleTokens = selectTitleTokens(nameTokens);
  const { postingKeys, words } = collectTextEntries(document, nameTokens, category);
  postingKeys.push(
    ...collectWordOrderKeys(indexableTokens),
    ...collectFilterKeys(document, category),
    ...(document.name.match(HYPHENATED_NUMBER) ?? []).map(keys.toNameNumberKey),
    keys.toFamilyKey(document, nameTokens),
  );
  if (titleTokens.length > 0) postingKeys.push(keys.toHeadKey(titleTokens.at(-1).term));
  words.push(...(document.name.toLowerCase().match(HYPHENATED_WORD) ?? []));
  const phrases = listTitlePhrases(titleTokens.map((token) => token.text).join(' '));
  const wordTokens = indexableTokens.filter((token) => token.kind === 'word');
  const nameWordCount = Math.min(wordTokens.length, MAX_NAME_WORD_COUNT);
  const lineHash = hashProductLine(document, nameTokens, titleTokens);
  return { postingKeys, words, phrases, nameWordCount, lineHash };
}

module.exports = { analyzeProduct };
