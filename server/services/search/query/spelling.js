// Proposes replacements for a query word from the catalog's own vocabulary.
const { calculateEditCost } = require('../text/edit-cost');
const { extractTerms } = require('../text/tokenize');
const { toSingular } = require('../text/word-forms');
const { toLetterMask } = require('./dictionary');

const MIN_WORD_CHARS = 3;
const MAX_WORD_CHARS = 30;
const MAX_CANDIDATES = 8;
const MAX_SPLIT_PARTS = 4;
/** One unit of edit cost outweighs this difference in the logarithm of a word's frequency. */
const COST_WEIGHT = 7;
const SPLIT_COST = 0.8;
const COMPLETION_COST = 1;
const FIRST_LETTER_COST = 0.25;
/** Inexact splits take several scans of the vocabulary, so a candidate this close skips them. */
const MAX_CLOSE_COST = 1.25;
const MIN_INEXACT_PART_CHARS = 4;
const INEXACT_PART_LIMITS = { maxCost: 1, minProductCount: 1 };
const ASSUMED_SHORTHAND_COUNT = 20;

function countBits(mask) {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function getMaxEditCost(word) {
  if (word.length <= 4) return 1.1;
  if (word.length <= 5) return 1.7;
  return word.length <= 8 ? 2 : 2.6;
}

/** Returns the words that start with `word` or are within its maximum edit cost. */
function findSimilarWords({ words, letterMasks }, word, limits) {
  const maxCost = Math.min(getMaxEditCost(word), limits.maxCost);
  const maxEdits = Math.round(maxCost);
  const mask = toLetterMask(word);
  const candidates = [];
  for (let index = 0; index < words.length; index += 1) {
    // The letter masks reject most words before the edit cost is calculated.
    if (countBits(mask & ~letterMasks[index]) > Math.min(maxEdits, 2)) continue;
    const { text, productCount } = words[index];
    if (productCount < limits.minProductCount) break;
    let cost = text.startsWith(word) ? COMPLETION_COST : Infinity;
    if (
      Math.abs(text.length - word.length) <= maxEdits &&
      countBits(mask ^ letterMasks[index]) <= maxEdits + 1
    ) {
      cost = Math.min(cost, calculateEditCost(word, text));
    }
    if (cost > maxCost) continue;
    if (text[0] !== word[0]) cost += FIRST_LETTER_COST;
    candidates.push({ text, productCount, cost });
  }
  return candidates;
}

function findSimilarShorthands({ shorthands }, word) {
  const mask = toLetterMask(word);
  return [...shorthands]
    .filter((text) => text.length > MIN_WORD_CHARS && toLetterMask(text) === mask)
    .map((text) => ({
      text,
      productCount: ASSUMED_SHORTHAND_COUNT,
      cost: calculateEditCost(word, text),
    }))
    .filter((candidate) => candidate.cost < 1);
}

function getPartCount(dictionary, part) {
  const productCount = dictionary.countsByTerm.get(toSingular(part)) ?? 0;
  const isKnown =
    dictionary.shorthands.has(part) || ['and', 'for', 'with', 'without'].includes(part);
  return isKnown ? Math.max(productCount, ASSUMED_SHORTHAND_COUNT) : productCount;
}

/** Returns each way to write `text` as at most `maxParts` known words of two or more letters. */
function listSegmentations(dictionary, text, maxParts) {
  const segmentations = getPartCount(dictionary, text) > 0 ? [[text]] : [];
  if (maxParts === 1) return segmentations;
  for (let length = 2; length <= text.length - 2; length += 1) {
    const firstPart = text.slice(0, length);
    if (getPartCount(dictionary, firstPart) === 0) continue;
    for (const parts of listSegmentations(dictionary, text.slice(length), maxParts - 1)) {
      segmentations.push([firstPart, ...parts]);
    }
  }
  return segmentations;
}

function findSplits(dictionary, word) {
  return listSegmentations(dictionary, word, MAX_SPLIT_PARTS).map((parts) => ({
    text: parts.join(' '),
    productCount: Math.min(...parts.map((part) => getPartCount(dictionary, part))),
    cost: SPLIT_COST * (parts.length - 1),
  }));
}

/** Returns the splits of `word` into a known word and a misspelled one: "ballvavle". */
function findInexactSplits(dictionary, word) {
  const listSpellings = (part) => {
    const productCount = getPartCount(dictionary, part);
    if (productCount > 0) return [{ text: part, productCount, cost: 0 }];
    return findSimilarWords(dictionary, part, INEXACT_PART_LIMITS);
  };
  const candidates = [];
  const maxLength = word.length - MIN_INEXACT_PART_CHARS;
  for (let length = MIN_INEXACT_PART_CHARS; length <= maxLength; length += 1) {
    const parts = [word.slice(0, length), word.slice(length)];
    if (parts.every((part) => getPartCount(dictionary, part) === 0)) continue;
    const [firstSpellings, secondSpellings] = parts.map(listSpellings);
    for (const first of firstSpellings) {
      for (const second of secondSpellings) {
        candidates.push({
          text: `${first.text} ${second.text}`,
          productCount: Math.min(first.productCount, second.productCount),
          cost: SPLIT_COST + first.cost + second.cost,
        });
      }
    }
  }
  return candidates;
}

/** A candidate is more probable if more products contain it and its edit `cost` is lower. */
const scoreCandidate = ({ productCount, cost }) => Math.log(productCount) - COST_WEIGHT * cost;

/**
 * Returns the most probable replacements for `word` as `{ text, terms, cost }`, best first.
 * `limits` is `{ maxCost, minProductCount }`.
 */
function findSpellingCandidates(dictionary, word, limits) {
  if (word.length < MIN_WORD_CHARS || word.length > MAX_WORD_CHARS) return [];
  const candidates = [
    ...findSimilarWords(dictionary, word, limits),
    ...findSimilarShorthands(dictionary, word),
    ...findSplits(dictionary, word),
  ];
  const hasCloseCandidate = candidates.some(({ cost }) => cost <= MAX_CLOSE_COST);
  if (!hasCloseCandidate && limits.maxCost > MAX_CLOSE_COST) {
    candidates.push(...findInexactSplits(dictionary, word));
  }
  return candidates
    .filter((candidate) => toSingular(candidate.text) !== toSingular(word))
    .filter(
      ({ cost, productCount }) => cost <= limits.maxCost && productCount >= limits.minProductCount,
    )
    .sort((a, b) => scoreCandidate(b) - scoreCandidate(a))
    .slice(0, MAX_CANDIDATES)
    .map(({ text, cost }) => ({ text, cost, terms: extractTerms(text) }))
    .filter((candidate) => candidate.terms.length > 0);
}

module.exports = { findSpellingCandidates, listSegmentations, scoreCandidate };
