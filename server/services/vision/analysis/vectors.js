const INT8_MAX = 127;

function getMedian(values) {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(sorted.length / 2)];
}

/** Scales `vector` to Euclidean length `length`. A zero vector stays zero. */
function normalizeVector(vector, length = 1) {
  const norm = Math.sqrt(vector.reduce((sum, value) => sum + value * value, 0));
  const scale = norm === 0 ? 0 : length / norm;
  return Float32Array.from(vector).map((value) => value * scale);
}

function averageVectors(vectors) {
  const average = new Float32Array(vectors[0].length);
  for (const vector of vectors) {
    for (let index = 0; index < average.length; index += 1) {
      average[index] += vector[index] / vectors.length;
    }
  }
  return average;
}

/** Scales `vector` to the full signed 8-bit range. Cosine similarity ignores the scale. */
function quantizeVector(vector) {
  const maxMagnitude = vector.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const scale = maxMagnitude === 0 ? 0 : INT8_MAX / maxMagnitude;
  return Int8Array.from(vector, (value) => Math.round(value * scale));
}

module.exports = { getMedian, normalizeVector, averageVectors, quantizeVector };
