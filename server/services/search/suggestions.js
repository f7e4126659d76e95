const { toCategoryValue } = require('./query/facets');
const { suggestPhrases } = require('./query/phrases');
const { listRecentSearches } = require('./recent-searches');
const { executeSearch } = require('./search-products');
const { normalizeText, tokenize } = require('./text/tokenize');

const MAX_CATEGORIES = 3;
const MAX_PRODUCTS = 5;

/** Returns the largest categories with a word that starts with `query`, then those of `products`. */
function suggestCategories(reader, query, products) {
  const { categories } = reader.snapshot;
  const namedCategories = [...categories.values()]
    .filter(
      ({ name, productCount }) =>
        productCount > 0 && ` ${name.toLowerCase()}`.includes(` ${query}`),
    )
    .sort((a, b) => b.productCount - a.productCount);
  const productCategories = products
    .map((product) => categories.get(Number(product.categoryId)))
    .filter(Boolean);
  return [...new Set([...namedCategories, ...productCategories])]
    .slice(0, MAX_CATEGORIES)
    .map((category) => toCategoryValue(category, category.productCount));
}

/** True if `query` ends in letters that are too few to be a word, or are not a known word. */
function hasPartialWord({ countsByTerm, shorthands }, query) {
  const token = tokenize(query).at(-1);
  if (token?.kind !== 'word' || shorthands.has(token.term)) return false;
  return token.term.length < 3 || !countsByTerm.has(token.term);
}

async function suggestFromCatalog(reader, accountId, q) {
  const query = normalizeText(q);
  const phrases = await suggestPhrases(reader, query);
  const usesCompletion = phrases.length > 0 && hasPartialWord(reader.snapshot.dictionary, query);
  const { page } = await executeSearch(reader, accountId, {
    q: usesCompletion ? phrases[0] : q,
    limit: MAX_PRODUCTS,
  });
  const { correctedQuery, isNearest } = page.interpretation;
  if (phrases.length === 0 && correctedQuery && !isNearest) phrases.push(correctedQuery);
  return {
    phrases,
    categories: suggestCategories(reader, query, page.items),
    products: page.items,
  };
}

/** Returns `{ recent, phrases, categories, products }` for the partly typed query `q`. */
async function getSuggestions({ db, searchIndex }, user, q) {
  if (!q)
    return {
      recent: await listRecentSearches(db, user.id),
      phrases: [],
      categories: [],
      products: [],
    };
  const [recent, suggestions] = await Promise.all([
    listRecentSearches(db, user.id, q),
    searchIndex.readIndex((reader) => suggestFromCatalog(reader, user.accountId, q)),
  ]);
  return { recent, ...suggestions };
}

module.exports = { getSuggestions };
