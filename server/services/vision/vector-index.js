const { MetricKind, exactSearch } = require('usearch');

const PAGE_SIZE = 5000;
const NEIGHBOR_COUNT = 100;

function toSegment(rows) {
  const bytes = Buffer.concat(rows.map((row) => row.vector));
  return {
    imageIds: Int32Array.from(rows, (row) => row.imageId),
    vectors: new Int8Array(bytes),
  };
}

function searchSegment({ imageIds, vectors }, query) {
  const count = Math.min(NEIGHBOR_COUNT, imageIds.length);
  const threadCount = 1;
  const { keys, distances } = exactSearch(
    vectors,
    query,
    query.length,
    count,
    MetricKind.Cos,
    threadCount,
  );
  return Array.from(keys, (key, index) => ({
    imageId: imageIds[Number(key)],
    similarity: 1 - distances[index],
  }));
}

/**
 * An append-only, in-memory copy of the vectors of `encoderId`. The vector of a deleted image stays
 * until the process restarts, but no longer resolves to a product. Calls must not overlap.
 */
function createVectorIndex(db, encoderId) {
  const segments = [];
  let lastVectorId = 0;

  async function loadNewVectors() {
    let rows;
    do {
      rows = await db.all(
        `SELECT id, image_id, vector FROM image_vectors
         WHERE encoder_id = $1 AND id > $2 ORDER BY id LIMIT ${PAGE_SIZE}`,
        [encoderId, lastVectorId],
      );
      if (rows.length === 0) return;
      segments.push(toSegment(rows));
      lastVectorId = rows.at(-1).id;
    } while (rows.length === PAGE_SIZE);
  }

  /** Returns the images nearest to the int8 vector `query`, as `{ imageId, similarity }`. */
  async function findNearestImages(query) {
    if (query.every((value) => value === 0)) return [];
    await loadNewVectors();
    const neighbors = segments.flatMap((segment) => searchSegment(segment, query));
    return neighbors.sort((a, b) => b.similarity - a.similarity).slice(0, NEIGHBOR_COUNT);
  }

  return { findNearestImages };
}

module.exports = { createVectorIndex };
