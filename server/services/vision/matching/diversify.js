// Each repeat of a category or an image multiplies a candidate's distance from the photo.
const CATEGORY_REPEAT_FACTOR = 1.08;
const IMAGE_REPEAT_FACTOR = 1.25;
// Keeps the factors effective when the photo is identical to a catalog image.
const MIN_DISTANCE = 0.01;

/** Selects up to `count` of `candidates` (`{ product, imageId, similarity }`), near but varied. */
function selectVariedCandidates(candidates, count) {
  const remaining = candidates.map((candidate) => ({
    ...candidate,
    distance: MIN_DISTANCE + 1 - candidate.similarity,
  }));

  const selected = [];
  while (selected.length < count && remaining.length > 0) {
    remaining.sort((a, b) => a.distance - b.distance);
    const nearest = remaining.shift();
    selected.push(nearest);
    for (const candidate of remaining) {
      if (candidate.imageId === nearest.imageId) candidate.distance *= IMAGE_REPEAT_FACTOR;
      if (candidate.product.categoryId === nearest.product.categoryId) {
        candidate.distance *= CATEGORY_REPEAT_FACTOR;
      }
    }
  }
  return selected;
}

module.exports = { selectVariedCandidates };
