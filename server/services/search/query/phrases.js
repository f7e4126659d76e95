// Completes a partly typed query from the phrases and words of the catalog.
const { toTermKey } = require('../storage/keys');
const { extractTerms } = require('../text/tokenize');
const { evaluateQuery, intersectClauses } = require('./clauses');

const MAX_PHRASES = 6;
const MAX_COMPLETED_WORDS = 4;
/** Bounds the postings that are loaded to check completions against the preceding words. */
const MAX_CHECKED_COMPLETIONS = 8;

/** Returns the most frequent `entries` in which a word starts with `prefix`, leading matches first. */
function findCompletions(entries, prefix) {
  const innerPrefix = ` ${prefix}`;
  const leadingMatches = [];
  const innerMatches = [];
  for (const { text } of entries) {
    if (text.startsWith(prefix)) leadingMatches.push(text);
    else if (text.includes(innerPrefix)) innerMatches.push(text);
    if (leadingMatches.length + innerMatches.length === MAX_CHECKED_COMPLETIONS) break;
  }
  return [...leadingMatches, ...innerMatches];
}

/** Returns `context` followed by each of the `completions` that occurs with it in some product. */
async function prependContext(reader, context, completions) {
  if (context === '' || completions.length === 0) return completions;
  const contextMatches = intersectClauses(reader, await evaluateQuery(reader, context));
  if (contextMatches.isEmpty) return [];
  const contextTerms = extractTerms(context);
  const candidates = completions
    .map((text) => ({ text, terms: extractTerms(text) }))
    .filter(({ terms }) => !terms.some((term) => contextTerms.includes(term)));
  await reader.loadPostings(candidates.flatMap(({ terms }) => terms.map(toTermKey)));
  return candidates
    .filter(({ terms }) => {
      const postings = reader.getPostings(terms.map(toTermKey));
      return !reader.sets.intersectSets([contextMatches, ...postings]).isEmpty;
    })
    .map(({ text }) => `${context} ${text}`);
}

/** Returns completions of normalized `query`. Each of them matches at least one product. */
async function suggestPhrases(reader, query) {
  const { phrases, words } = reader.snapshot.dictionary;
  const queryWords = query.split(' ');
  function completeLastWords(entries, wordCount) {
    const completions = findCompletions(entries, queryWords.slice(-wordCount).join(' '));
    return prependContext(reader, queryWords.slice(0, -wordCount).join(' '), completions);
  }

  const suggestions = new Set();
  const maxWordCount = Math.min(queryWords.length, MAX_COMPLETED_WORDS);
  for (let wordCount = maxWordCount; wordCount > 0 && suggestions.size === 0; wordCount -= 1) {
    for (const text of await completeLastWords(phrases, wordCount)) suggestions.add(text);
  }
  if (suggestions.size === 0 || queryWords.length === 1) {
    for (const text of await completeLastWords(words, 1)) suggestions.add(text);
  }
  return [...suggestions].slice(0, MAX_PHRASES);
}

module.exports = { suggestPhrases };
