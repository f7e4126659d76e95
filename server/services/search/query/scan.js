// Iterates over a set one segment at a time. The buffers are shared between requests, so a
// consumer must not await or start another scan while it iterates.
const { SEGMENT_SIZE } = require('../storage/format');

const idBuffer = new Uint32Array(SEGMENT_SIZE);
const signalIdBuffer = new Uint32Array(SEGMENT_SIZE);
const scoreBuffer = new Int32Array(SEGMENT_SIZE);

/** Yields `{ segment, firstId, ids }`. A product's offset in its columns is `id - firstId`. */
function* scanSegments(snapshot, products) {
  for (let segment = 0; segment < snapshot.columns.length; segment += 1) {
    const firstId = segment * SEGMENT_SIZE;
    const ids = products.rangeUint32Array(firstId, firstId + SEGMENT_SIZE, idBuffer);
    if (ids.length > 0) yield { segment, firstId, ids };
  }
}

function setScores(ids, firstId, score) {
  for (let index = 0; index < ids.length; index += 1) scoreBuffer[ids[index] - firstId] = score;
}

function addScores(ids, firstId, weight) {
  for (let index = 0; index < ids.length; index += 1) scoreBuffer[ids[index] - firstId] += weight;
}

function sumWeightsBySet(signals) {
  const weightsBySet = new Map();
  for (const { matches, weight } of signals) {
    weightsBySet.set(matches, (weightsBySet.get(matches) ?? 0) + weight);
  }
  return weightsBySet;
}

/**
 * Like `scanSegments`, and also yields `scores`, indexed by offset. A product's score is the sum of
 * the weights of the `signals` (`{ matches, weight }`, with integer weights) that contain it.
 */
function* scanScores(reader, candidates, signals) {
  let baseScore = 0;
  const partialSignals = [];
  for (const [matches, weight] of sumWeightsBySet(signals)) {
    const subset = reader.sets.intersectSets([candidates, matches]);
    if (subset.size === candidates.size) baseScore += weight;
    else if (!subset.isEmpty) partialSignals.push({ subset, weight });
  }
  for (const { segment, firstId, ids } of scanSegments(reader.snapshot, candidates)) {
    setScores(ids, firstId, baseScore);
    for (const { subset, weight } of partialSignals) {
      addScores(
        subset.rangeUint32Array(firstId, firstId + SEGMENT_SIZE, signalIdBuffer),
        firstId,
        weight,
      );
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
  for (const { segment, firstId, ids } of scanSegments(snapshot, products)) {
    addCounts(counts, snapshot.columns[segment][columnName], ids, firstId);
  }
  const entries = [];
  for (let id = 0; id < idCount; id += 1) {
    if (counts[id] > 0) entries.push({ id, count: counts[id] });
  }
  return entries;
}

module.exports = { countByColumn, scanScores };
