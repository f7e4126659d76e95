// Completes a partly typed query from the phrases and words of the catalog.
const { toPairKey, toTermKey } = require('../storage/keys');
const { extractTerms } = require('../text/tokenize');
const { findFullMatches } = require('./evaluate-clauses');

const MAX_PHRASES = 6;
const MAX_COMPLETED_WORDS = 4;
/** Bounds the postings that are loaded to check completions against the preceding words. */
const MAX_CHECKED_COMPLETIONS = 8;

/**
 * Returns the first entries of `lines`, the dictionary's `wordLines` or `phraseLines`, in which a word
 * starts with `prefix`. Those that start with it themselves come first.
 */
function findCompletions(lines, prefix) {
  const completions = [];
  let matchIndex = lines.indexOf(` ${prefix}`);
  while (matchIndex >= 0 && completions.length < MAX_CHECKED_COMPLETIONS) {
    const lineStart = lines.lastIndexOf('\n', matchIndex) + 1;
    const lineEnd = lines.indexOf('\n', matchIndex);
    completions.push(lines.slice(lineStart, lineEnd).trimStart());
    matchIndex = lines.indexOf(` ${prefix}`, lineEnd);
  }
  return completions.sort((a, b) => b.startsWith(prefix) - a.startsWith(prefix));
}

/** Returns the `candidates` for which one of `products` is in all postings of `listKeys(terms)`. */
async function filterCandidates(reader, candidates, products, listKeys) {
  await reader.loadPostings(candidates.flatMap(({ terms }) => listKeys(terms)));
  return candidates.filter(({ terms }) => {
    const postings = reader.getPostings(listKeys(terms));
    return !reader.sets.intersectSets([products, ...postings]).isEmpty;
  });
}

const listTermKeys = (terms) => terms.map(toTermKey);

const listLeadingKeys = (terms) =>
  terms.length > 1 ? [toPairKey(terms[0], terms[1])] : listTermKeys(terms);

/** Returns `context` followed by each of the `completions` that occurs with it in some product. */
async function prependContext(reader, context, completions) {
  if (context === '' || completions.length === 0) return completions;
  const { fullMatches: contextMatches } = await findFullMatches(reader, context);
  if (contextMatches.isEmpty) return [];
  const contextTerms = extractTerms(context);
  const candidates = completions
    .map((text) => ({ text, terms: extractTerms(text) }))
    .filter(({ terms }) => !terms.some((term) => contextTerms.includes(term)));
  // One posting rules out most completions, and those of their frequent words are then not loaded.
  const shortlist = await filterCandidates(reader, candidates, contextMatches, listLeadingKeys);
  const matched = await filterCandidates(reader, shortlist, contextMatches, listTermKeys);
  return matched.map(({ text }) => `${context} ${text}`);
}

/** Returns completions of normalized `query`. Each of them matches at least one product. */
async function suggestPhrases(reader, query) {
  const { phraseLines, wordLines } = reader.snapshot.dictionary;
  const queryWords = query.split(' ');
  function completeLastWords(lines, wordCount) {
    const completions = findCompletions(lines, queryWords.slice(-wordCount).join(' '));
    return prependContext(reader, queryWords.slice(0, -wordCount).join(' '), completions);
  }

  const suggestions = new Set();
  const maxWordCount = Math.min(queryWords.length, MAX_COMPLETED_WORDS);
  for (let wordCount = maxWordCount; wordCount > 0 && suggestions.size === 0; wordCount -= 1) {
    for (const text of await completeLastWords(phraseLines, wordCount)) suggestions.add(text);
  }
  if (suggestions.size === 0 || queryWords.length === 1) {
    for (const text of await completeLastWords(wordLines, 1)) suggestions.add(text);
  }
  return [...suggestions].slice(0, MAX_PHRASES);
}

module.exports = { suggestPhrases };
