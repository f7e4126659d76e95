const { getCategory } = require('../catalog/categories');
const { recordImageQuery } = require('./image-queries');
const { findAppearanceMatches } = require('./matching/appearance-matches');
const { findCodeMatches } = require('./matching/code-matches');

const MAX_RESULT_COUNT = 20;

function removeDuplicates(matches) {
  return matches.filter(
    ({ sku }, index) => matches.findIndex((match) => match.sku === sku) === index,
  );
}

async function getLikelyCategory(db, [bestMatch]) {
  // The repair parts of one model are spread over many categories.
  if (!bestMatch || bestMatch.matchedBy === 'model_number') return null;
  return getCategory(db, bestMatch.categoryId);
}

/** Ranks products for the bytes of `upload`: by barcode, then printed number, then appearance. */
async function searchByPhoto(dependencies, user, upload) {
  const { db, vision } = dependencies;
  const analysis = await vision.analyzePhoto(upload);
  const [codeMatches, appearance] = await Promise.all([
    findCodeMatches(db, user.accountId, analysis),
    findAppearanceMatches(dependencies, user.accountId, analysis, MAX_RESULT_COUNT),
  ]);

  // Weak look-alikes of a label or a nameplate would only dilute its exact matches.
  const hasCodeMatch = codeMatches.length > 0;
  const appearanceMatches = hasCodeMatch && !appearance.isStrong ? [] : appearance.matches;
  const items = removeDuplicates([...codeMatches, ...appearanceMatches]).slice(0, MAX_RESULT_COUNT);

  const isWeakMatch = !hasCodeMatch && !appearance.isStrong;
  const resultSkus = items.map((item) => item.sku);
  const [id, likelyCategory] = await Promise.all([
    recordImageQuery(dependencies, { userId: user.id, jpeg: analysis.jpeg, resultSkus }),
    isWeakMatch ? null : getLikelyCategory(db, items),
  ]);
  return {
    id,
    items,
    nextCursor: null,
    isWeakMatch,
    likelyCategory,
    barcodes: analysis.barcodes,
  };
}

module.exports = { searchByPhoto };
