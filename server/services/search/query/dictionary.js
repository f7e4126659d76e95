// The catalog's vocabulary and the shorthand table, arranged for query analysis.
const { extractTerms } = require('../text/tokenize');
const { toSingular, toStem } = require('../text/word-forms');

/** Rarer entries are still searchable, but are not offered as corrections or suggestions. */
const MAX_WORDS = 80_000;
const MAX_PHRASES = 50_000;
/** The length of the keys of `termsByPrefix`. */
const PREFIX_CHARS = 4;

function appendValue(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

/** Returns a bit mask of the letters in `word`. */
function toLetterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) mask |= 1 << (word.charCodeAt(index) % 30);
  return mask;
}

/** Returns a Map from space-joined terms to the term sequences that are equivalent to them. */
function buildSynonyms(shorthandRows) {
  const synonyms = new Map();
  for (const { shorthand, expansion } of shorthandRows) {
    const shorthandTerms = extractTerms(shorthand);
    const expansionTerms = extractTerms(expansion);
    if (shorthandTerms.length === 0 || expansionTerms.length === 0) continue;
    appendValue(synonyms, shorthandTerms.join(' '), expansionTerms);
    // A single letter in a product's name is too ambiguous to stand for a word.
    if (shorthand.length > 1) appendValue(synonyms, expansionTerms.join(' '), shorthandTerms);
  }
  return synonyms;
}

function loadVocabulary(db, kind, limit) {
  return db.all(
    `SELECT text, product_count FROM search_vocabulary WHERE kind = $1
     ORDER BY product_count DESC, text LIMIT $2`,
    [kind, limit],
  );
}

/** Returns one line for each of `entries`. Every word follows a space, so `indexOf` finds its start. */
const joinLines = (entries) => entries.map(({ text }) => ` ${text}\n`).join('');

/** `words` (`{ text, productCount }`), `wordLines` and `phraseLines` list the most frequent first. */
async function loadDictionary(db) {
  const words = await loadVocabulary(db, 'word', MAX_WORDS);
  const phrases = await loadVocabulary(db, 'phrase', MAX_PHRASES);
  const shorthandRows = await db.all('SELECT shorthand, expansion FROM search_shorthand');
  const countsByTerm = new Map();
  const termsByStem = new Map();
  const termsByPrefix = new Map();
  for (const { text, productCount } of words) {
    const term = toSingular(text);
    if (!countsByTerm.has(term)) {
      appendValue(termsByStem, toStem(term), term);
      if (term.length >= PREFIX_CHARS)
        appendValue(termsByPrefix, term.slice(0, PREFIX_CHARS), term);
    }
    countsByTerm.set(term, (countsByTerm.get(term) ?? 0) + productCount);
  }
  return {
    words,
    letterMasks: Int32Array.from(words, (word) => toLetterMask(word.text)),
    wordLines: joinLines(words),
    phraseLines: joinLines(phrases),
    countsByTerm,
    termsByStem,
    termsByPrefix,
    shorthands: new Set(shorthandRows.map((row) => extractTerms(row.shorthand).join(' '))),
    expansions: shorthandRows.map((row) => extractTerms(row.expansion)),
    synonyms: buildSynonyms(shorthandRows),
  };
}

module.exports = { PREFIX_CHARS, loadDictionary, toLetterMask };
