// The tokenizer for both products and queries. A change to its output requires a new
// INDEX_FORMAT_VERSION (see storage/format.js).
const { memoize } = require('./memoize');
const { readNumber, readPitch } = require('./numbers');
const { readUnit } = require('./units');
const { toSingular } = require('./word-forms');

const STOP_WORDS = new Set(
  'an and at by for from in of on or per the to with without x'.split(' '),
);
/** A number after one of these words is a label, so "grade 8 1/2" is not 8.5. */
const LABEL_WORDS = new Set('class gr grade no number sch schedule series type'.split(' '));

// Groups: a code ("m8", "r-30", the alloy "18-8"), a word, the start of a number. Else punctuation.
const TOKEN_START =
  /([a-wyz]-?\d+(?:\.\d+)?(?!\d*\/\d)|18[-/]8(?![\d/]))|(\p{L}+)|(\d|(?<![a-wyz\d.])\.\d)|[,:;(]| - /gu;

function normalizeUnicode(text) {
  return text
    .replace(/[™®©]/g, ' ')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/- (?=[¼-¾⅐-⅞])/g, '-')
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′]/g, "'")
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('\u2044', '/')
    .replaceAll('×', 'x');
}

/** Returns `source` in lowercase, with plain punctuation and single spaces. */
function normalizeText(source) {
  const plain = /[^ -~]/.test(source) ? normalizeUnicode(source) : source;
  let text = plain.toLowerCase().replace(/\s{2,}|[^\S ]/g, ' ');
  if (text.includes("'")) text = text.replace(/(?<=[a-z])'(?=[a-z])/g, '');
  if (text.includes('/')) {
    text = text
      .replace(/(?<![a-z\d])w\/o\b/g, 'without')
      .replace(/(?<![a-z\d])w\/ ?/g, 'with ')
      .replace(/(?<![a-z])([a-z])\/([a-z])(?![a-z])/g, '$1$2')
      .replace(/(?<![a-z])s\/s|s\/s(?![a-z])/g, ' ss ');
  }
  return text.includes('*') ? text.replaceAll('*', 'x') : text;
}

function createToken(kind, term, text, start) {
  return { kind, term, text, start, end: start + text.length, unit: null, isDimension: false };
}

const toCodeTerm = (code) => (/^\d/.test(code) ? code.replace('/', '-') : code.replace('-', ''));

const analyzeWord = memoize((text) => {
  if (STOP_WORDS.has(text)) return { kind: 'separator', term: text, text };
  return { kind: 'word', term: toSingular(text), text };
});

function readWordToken(start, word) {
  const { kind, term, text } = analyzeWord(word);
  return createToken(kind, term, text, start);
}

function readNumericToken(text, start, previousToken) {
  const hasNumberSign = text[start - 1] === '#';
  const isLabel = hasNumberSign || LABEL_WORDS.has(previousToken?.term);
  const number = readNumber(text, start, isLabel && !/^\d+-/.test(text.slice(start)));
  const suffix = readUnit(text, number.end);
  const end = suffix?.end ?? number.end;

  if (!suffix || suffix.unit === 'in') {
    const pitchIndex = text.startsWith('.-', end) ? end + 1 : end;
    const thread = readPitch(text, pitchIndex, Number(number.term));
    if (thread)
      return createToken(
        'thread',
        `${number.term}-${thread.pitch}`,
        text.slice(start, thread.end),
        start,
      );
  }
  const token = createToken('number', number.term, text.slice(start, end), start);
  token.unit = suffix?.unit ?? (hasNumberSign ? '#' : null);
  token.isDimension = previousToken?.term === 'x' || previousToken?.term === 'by';
  return token;
}

/**
 * Splits `source` into tokens `{ kind, term, text, start, end, unit, isDimension }`.
 *
 * - `kind` is 'word', 'code' (M8), 'number', 'thread' (3/8-16) or 'separator' (a stop word or
 *   punctuation).
 * - `term` is the canonical form: '1.5' for 1-1/2, 'valve' for Valves.
 * - `text`, `start` and `end` refer to `normalizeText(source)`.
 * - `isDimension` is true for a number that follows "x".
 */
function tokenize(source) {
  const text = normalizeText(source);
  const tokens = [];
  TOKEN_START.lastIndex = 0;
  for (let match = TOKEN_START.exec(text); match; match = TOKEN_START.exec(text)) {
    const [matchedText, code, word, digit] = match;
    const start = match.index;
    let token;
    if (word) token = readWordToken(start, word);
    else if (digit) token = readNumericToken(text, start, tokens.at(-1));
    else if (code) token = createToken('code', toCodeTerm(code), code, start);
    else token = createToken('separator', ',', matchedText, start);
    tokens.push(token);
    TOKEN_START.lastIndex = token.end;
  }
  return tokens;
}

const isSearchable = (token) => token.kind !== 'separator';

/** Returns the terms of `source`, without separators. */
function extractTerms(source) {
  return tokenize(source)
    .filter(isSearchable)
    .map((token) => token.term);
}

const TITLE_TERMINATORS = new Set([',', 'for', 'in', 'with', 'without']);

/**
 * Returns the index of the head noun in `tokens`, or -1. It is the last word before a qualifier:
 * "drill" in "Hammer Drill with Case", and "valve" in "Ball Valve, Brass".
 */
function findHeadIndex(tokens) {
  let headIndex = -1;
  for (const [index, token] of tokens.entries()) {
    if (headIndex >= 0 && TITLE_TERMINATORS.has(token.term)) break;
    if (token.kind === 'word' && token.term.length > 2) headIndex = index;
  }
  return headIndex;
}

module.exports = { extractTerms, findHeadIndex, isSearchable, normalizeText, tokenize };
