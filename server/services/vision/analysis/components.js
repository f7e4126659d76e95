/** Returns the 4-connected components of the non-zero pixels of `mask`, each as pixel indexes. */
function findComponents(mask, width) {
  const unvisited = Uint8Array.from(mask);
  const queue = new Int32Array(mask.length);
  let queueEnd = 0;

  function enqueuePixel(pixelIndex) {
    if (unvisited[pixelIndex] === 0) return;
    unvisited[pixelIndex] = 0;
    queue[queueEnd] = pixelIndex;
    queueEnd += 1;
  }

  const components = [];
  for (let seedIndex = 0; seedIndex < mask.length; seedIndex += 1) {
    if (unvisited[seedIndex] === 0) continue;
    const queueStart = queueEnd;
    enqueuePixel(seedIndex);
    for (let cursor = queueStart; cursor < queueEnd; cursor += 1) {
      const pixelIndex = queue[cursor];
      const x = pixelIndex % width;
      if (x > 0) enqueuePixel(pixelIndex - 1);
      if (x < width - 1) enqueuePixel(pixelIndex + 1);
      if (pixelIndex >= width) enqueuePixel(pixelIndex - width);
      if (pixelIndex + width < mask.length) enqueuePixel(pixelIndex + width);
    }
    components.push(queue.subarray(queueStart, queueEnd));
  }
  return components;
}

/** Returns `{ left, top, width, height }` of the pixels at `pixelIndexes`. */
function getBoundingBox(pixelIndexes, imageWidth) {
  let left = Infinity;
  let top = Infinity;
  let right = 0;
  let bottom = 0;
  for (const pixelIndex of pixelIndexes) {
    const x = pixelIndex % imageWidth;
    const y = Math.floor(pixelIndex / imageWidth);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

module.exports = { findComponents, getBoundingBox };
