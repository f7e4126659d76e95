// Lists the forms in which a product can contain a token of the query.
const { toMeasureKey, toPairKey, toTermKey } = require('../storage/keys');
const { IMPLICIT_UNITS, findUnit } = require('../text/units');
const { isDerivedForm, toSingular, toStem } = require('../text/word-forms');
const { PREFIX_CHARS } = require('./dictionary');
const { findSpellingCandidates, listSegmentations } = require('./spelling');

const INCHES_PER_FOOT = 12;
const CONTAINER_UNITS = new Set(['gal', 'qt']);
const MAX_DERIVED_TERMS = 3;
const MIN_COMPOUND_PART_CHARS = 4;
/** A word in at most this many products can be a misspelling in the catalog itself. */
const MAX_RARE_WORD_COUNT = 10;
const MAX_RESPELLING_COST = 1;
const MAX_RESPELLINGS = 2;

/**
 * `strength` is 'exact', 'variant' (matches, but ranks lower) or 'fallback' (matches only if no
 * product satisfies every clause without it).
 */
function createAlternative(strength, terms, keys = terms.map(toTermKey)) {
  return { strength, terms, keys };
}

function createAdjacentAlternative(firstTerm, secondTerm) {
  const keys = [toTermKey(firstTerm), toTermKey(secondTerm), toPairKey(firstTerm, secondTerm)];
  return createAlternative('exact', [firstTerm, secondTerm], keys);
}

function createMeasureAlternative(strength, value, unit) {
  return createAlternative(strength, [String(value)], [toMeasureKey(value, unit)]);
}

function listMeasureAlternatives({ term, unit, text }) {
  const alternatives = [
    createMeasureAlternative('exact', term, unit),
    createMeasureAlternative(IMPLICIT_UNITS.has(unit) ? 'variant' : 'fallback', term, null),
  ];
  if (unit === 'ft') {
    alternatives.push(createMeasureAlternative('variant', Number(term) * INCHES_PER_FOOT, 'in'));
    // The foot mark is often typed for the inch mark.
    if (text.endsWith("'")) alternatives.push(createMeasureAlternative('fallback', term, 'in'));
  } else if (unit === 'in' && Number(term) % INCHES_PER_FOOT === 0) {
    alternatives.push(createMeasureAlternative('variant', Number(term) / INCHES_PER_FOOT, 'ft'));
  }
  return alternatives;
}

/** Returns the catalog's other terms with the stem of `term`. */
function listInflections({ termsByStem }, term) {
  return (termsByStem.get(toStem(term)) ?? []).filter((inflection) => inflection !== term);
}

/** Returns the most frequent derived forms of `term`. */
function listDerivedTerms({ termsByPrefix }, term) {
  return (termsByPrefix.get(term.slice(0, PREFIX_CHARS)) ?? [])
    .filter((otherTerm) => isDerivedForm(term, otherTerm))
    .slice(0, MAX_DERIVED_TERMS);
}

/** Returns the terms of more frequent spellings of a rare word: "flange" for "flannge". */
function listRespellings(dictionary, { term, text }) {
  const [mostFrequentTerm] = dictionary.termsByStem.get(toStem(term)) ?? [];
  const productCount = dictionary.countsByTerm.get(mostFrequentTerm);
  if (!productCount || productCount > MAX_RARE_WORD_COUNT || text.length <= PREFIX_CHARS) return [];
  const limits = { maxCost: MAX_RESPELLING_COST, minProductCount: productCount + 1 };
  return findSpellingCandidates(dictionary, text, limits)
    .slice(0, MAX_RESPELLINGS)
    .map((candidate) => candidate.terms);
}

function listWordVariants(dictionary, token) {
  const compounds = listSegmentations(dictionary, token.text, 2)
    .filter((parts) => parts.length === 2 && dictionary.countsByTerm.has(token.term))
    .map((parts) => parts.map(toSingular));
  // The last part of a compound names the kind of product: a sledgehammer is a hammer.
  const compoundHeads = compounds
    .filter((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_CHARS))
    .map((parts) => parts.at(-1));
  const relatedTerms = [...listDerivedTerms(dictionary, token.term), ...compoundHeads];
  return [
    ...listInflections(dictionary, token.term).map((term) => createAlternative('variant', [term])),
    ...compounds.map((parts) => createAdjacentAlternative(...parts)),
    ...relatedTerms.map((term) => createAlternative('fallback', [term])),
    ...listRespellings(dictionary, token).map((terms) => createAlternative('fallback', terms)),
  ];
}

/** Returns the alternatives of `token`, as `{ strength, terms, keys }`. */
function listAlternatives(dictionary, token) {
  if (token.unit) return listMeasureAlternatives(token);
  const alternatives = [createAlternative('exact', [token.term])];
  if (token.kind === 'thread') {
    alternatives.push(createAlternative('fallback', token.term.split('-')));
  } else if (token.kind === 'word') {
    alternatives.push(...listWordVariants(dictionary, token));
  }
  // A container size without a number stands for one of it: "oil quart" is "Oil, 1 qt".
  const unit = findUnit(token.text);
  if (CONTAINER_UNITS.has(unit)) alternatives.push(createMeasureAlternative('variant', 1, unit));
  // A leading letter can be written apart: "R30" and "R 30", "oring" and "O-Ring".
  const remainder = token.term.slice(1);
  if (token.kind === 'code' || (remainder.length > 2 && dictionary.countsByTerm.has(remainder))) {
    alternatives.push(createAdjacentAlternative(token.term[0], remainder));
  }
  return alternatives;
}

function listJoinedAlternatives(dictionary, [firstToken, secondToken]) {
  const joinedTerm = toSingular(firstToken.text + secondToken.text);
  if (dictionary.countsByTerm.has(joinedTerm) || /^[a-z]\d+$/.test(joinedTerm)) {
    return [createAlternative('exact', [joinedTerm])];
  }
  // The stem must include the second token, so that "clip e" is not read as "clip".
  if (toStem(joinedTerm).length <= firstToken.text.length) return [];
  return listInflections(dictionary, joinedTerm).map((term) =>
    createAlternative('variant', [term]),
  );
}

/** Returns the alternatives that stand for all of `tokens`: synonyms, and two tokens joined. */
function listSpanAlternatives(dictionary, tokens) {
  const phrase = tokens.map((token) => token.term).join(' ');
  const strength = dictionary.shorthands.has(phrase) ? 'exact' : 'variant';
  const synonyms = dictionary.synonyms.get(phrase) ?? [];
  const alternatives = synonyms.map((terms) => createAlternative(strength, terms));
  if (tokens.length === 2 && tokens[0].kind === 'word') {
    alternatives.push(...listJoinedAlternatives(dictionary, tokens));
  }
  return alternatives;
}

module.exports = { listAlternatives, listSpanAlternatives };
