// The operator's changes to search_shorthand. A trigger publishes them to every server process.
const { invalid, notFound } = require('../../utils/app-error');
const { MAX_SYNONYM_TOKENS } = require('./query/clauses');
const { extractTerms, normalizeText } = require('./text/tokenize');

const MAX_ENTRY_CHARS = 100;

function normalizeEntry(field, text) {
  const termCount = extractTerms(text).length;
  if (termCount === 0 || termCount > MAX_SYNONYM_TOKENS || text.length > MAX_ENTRY_CHARS) {
    throw invalid(
      field,
      `${field} "${text}" must have 1 to ${MAX_SYNONYM_TOKENS} searchable words and at most ${MAX_ENTRY_CHARS} characters.`,
    );
  }
  return normalizeText(text).trim();
}

function listShorthand(db) {
  return db.all('SELECT shorthand, expansion FROM search_shorthand ORDER BY shorthand, expansion');
}

async function addShorthand(db, shorthand, expansion) {
  await db.run('INSERT INTO search_shorthand VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    normalizeEntry('shorthand', shorthand),
    normalizeEntry('expansion', expansion),
  ]);
}

/** Removes one `expansion` of `shorthand`, or all of them if `expansion` is undefined. */
async function removeShorthand(db, shorthand, expansion) {
  const removedCount = await db.run(
    'DELETE FROM search_shorthand WHERE shorthand = $1 AND ($2::text IS NULL OR expansion = $2)',
    [normalizeEntry('shorthand', shorthand), expansion && normalizeEntry('expansion', expansion)],
  );
  if (removedCount === 0) throw notFound(`Shorthand "${shorthand}"`);
  return removedCount;
}

module.exports = { addShorthand, listShorthand, removeShorthand };
