// Iterates over a bitmap one segment at a time. The buffers are shared between requests, so a
// consumer must not await or start another scan while it iterates.
const { SEGMENT_SIZE, getSegment } = require('../storage/format');

const idBuffer = new Uint32Array(SEGMENT_SIZE);
const signalIdBuffer = new Uint32Array(SEGMENT_SIZE);
const scoreBuffer = new Int32Array(SEGMENT_SIZE);

function readSegmentIds(bitmap, firstId, buffer) {
  return bitmap.rangeUint32Array(firstId, firstId + SEGMENT_SIZE, buffer);
}

/** Yields `{ segment, firstId, ids }`. A product's offset in its columns is `id - firstId`. */
function* scanSegments(bitmap) {
  if (bitmap.isEmpty) return;
  const lastSegment = getSegment(bitmap.maximum());
  for (let segment = getSegment(bitmap.minimum()); segment <= lastSegment; segment += 1) {
    const firstId = segment * SEGMENT_SIZE;
    const ids = readSegmentIds(bitmap, firstId, idBuffer);
    if (ids.length > 0) yield { segment, firstId, ids };
  }
}

function setScores(ids, firstId, score) {
  for (let index = 0; index < ids.length; index += 1) scoreBuffer[ids[index] - firstId] = score;
}

function addScores(ids, firstId, weight) {
  for (let index = 0; index < ids.length; index += 1) scoreBuffer[ids[index] - firstId] += weight;
}

/**
 * Like `scanSegments`, and also yields `scores`, indexed by offset. A product's score is the sum of
 * the weights of the `signals` (`{ matches, weight }`, with integer weights) that contain it.
 */
function* scanScores(reader, candidates, signals) {
  let baseScore = 0;
  const partialSignals = [];
  for (const { matches, weight } of signals) {
    const subset = reader.intersectBitmaps([candidates, matches]);
    if (subset.size === candidates.size) baseScore += weight;
    else if (!subset.isEmpty) partialSignals.push({ subset, weight });
  }
  for (const { segment, firstId, ids } of scanSegments(candidates)) {
    setScores(ids, firstId, baseScore);
    for (const { subset, weight } of partialSignals) {
      addScores(readSegmentIds(subset, firstId, signalIdBuffer), firstId, weight);
    }
    yield { segment, firstId, ids, scores: scoreBuffer };
  }
}

function addCounts(counts, column, ids, firstId) {
  for (let index = 0; index < ids.length; index += 1) counts[column[ids[index] - firstId]] += 1;
}

/** Returns `{ id, count }` for each value of column `columnName`, below `idCount`, in `products`. */
function countByColumn(snapshot, products, columnName, idCount) {
  const counts = new Uint32Array(idCount);
  for (const { segment, firstId, ids } of scanSegments(products)) {
    addCounts(counts, snapshot.columns[segment][columnName], ids, firstId);
  }
  const entries = [];
  for (let id = 0; id < idCount; id += 1) {
    if (counts[id] > 0) entries.push({ id, count: counts[id] });
  }
  return entries;
}

module.exports = { countByColumn, scanScores };
