const { productRowSql, toProductRow } = require('../product-rows');
const { decodeCursor } = require('./query/cursor');
const { buildFacets } = require('./query/facets');
const { applyFilters, loadFilters } = require('./query/filters');
const { matchQuery } = require('./query/match-query');
const { selectPage } = require('./query/page');

const DEFAULT_PAGE_SIZE = 24;

/** Returns the product rows of `ids`, in the same order. */
async function loadProductRows(db, accountId, ids) {
  if (ids.length === 0) return [];
  const rows = await db.all(
    `SELECT ${productRowSql('$1')} AS product FROM products p
     WHERE p.id = ANY($2) ORDER BY array_position($2, p.id)`,
    [accountId, ids],
  );
  return rows.map((row) => toProductRow(row.product));
}

function selectOrdering({ q, sort }) {
  if (sort && sort !== 'relevance') return sort;
  return q ? 'relevance' : 'catalog';
}

/** Reports how the query was changed. `droppedWords` are those that product `firstId` lacks. */
function describeInterpretation({ corrections, correctedQuery, isNearest, clauses }, firstId) {
  const droppedClauses =
    isNearest && firstId ? clauses.filter((clause) => !clause.matches.has(firstId)) : [];
  const droppedWords = droppedClauses.map((clause) => clause.token.text);
  return { corrections, correctedQuery, droppedWords, isNearest };
}

/**
 * Runs a search on `reader`. Returns the response `page` without facets, and the sets that
 * facets are counted from: `matches`, `filters` and `results`.
 */
async function executeSearch(reader, accountId, criteria) {
  const after = criteria.cursor ? decodeCursor(criteria.cursor) : null;
  const ordering = selectOrdering(criteria);
  const filters = await loadFilters(reader, { brands: [], specs: [], ...criteria });
  const match = await matchQuery(reader, accountId, criteria.q, {
    isExhaustive: filters.size > 0 || ordering !== 'relevance',
    // A repair part that matches only some of the words may not fit the model.
    canRelax: !criteria.repairPartsOnly,
    // In price order, a partial match could precede the products that have every word.
    canPad: criteria.canPad && ordering === 'relevance',
    clauseWeights: after?.clauseWeights,
    modelTiers: criteria.modelTiers,
  });
  const results = applyFilters(reader, match.matches, filters);
  const limit = criteria.limit ?? DEFAULT_PAGE_SIZE;
  const { ids, nextCursor } = await selectPage(reader, results, match, { ordering, after, limit });

  const products = await loadProductRows(reader.db, accountId, ids);
  const items = products.map((product, index) => {
    const tier = match.tiers.find(({ matches }) => matches.has(ids[index]));
    return { ...product, matchType: tier?.matchType ?? null };
  });
  const page = {
    items,
    nextCursor,
    total: results.size,
    totalIsFloor: match.isTruncated,
    interpretation: describeInterpretation(match, ids[0]),
  };
  return { page, matches: match.matches, filters, results };
}

/**
 * Searches or browses the catalog. All `options` are optional: `q`, `categoryId`, `brands`, `specs`
 * ("Name:Value"), `inStock`, `featured`, `sort`, `limit`, `cursor` and `includeFacets`.
 */
function searchProducts({ searchIndex }, accountId, options) {
  const criteria = { brands: [], specs: [], includeFacets: true, canPad: true, ...options };
  return searchIndex.readIndex(async (reader) => {
    const { page, ...productSets } = await executeSearch(reader, accountId, criteria);
    const hasFacets = criteria.includeFacets && !criteria.cursor;
    return { ...page, facets: hasFacets ? await buildFacets(reader, productSets, criteria) : null };
  });
}

module.exports = { executeSearch, loadProductRows, searchProducts };
