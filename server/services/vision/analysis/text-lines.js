// Locates lines of text at any angle, as runs of collinear glyphs of similar size. Tesseract's own
// layout analysis expects an upright page, and can take seconds on a textured background.
const { findGlyphs } = require('./glyphs');
const { getMedian } = require('./vectors');

const MIN_GLYPHS_PER_LINE = 3;
const MAX_SIZE_RATIO = 1.8;
const MIN_TEXT_HEIGHT = 7;
/** About the `scoreRun` result for four small, faint characters. */
const MIN_RUN_SCORE = 600;

// These are in units of the glyph size.
const MIN_PITCH = 0.35;
const MAX_PITCH = 2;
const MAX_GLYPH_SPACING = 2.3;
const MAX_AXIS_OFFSET = 0.22;
const END_MARGIN = 1.3;

const OUTPUT_TEXT_HEIGHT = 28;
const OUTPUT_HEIGHT = 44;

const getDistance = (from, to) => Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

/** The signed distance of `point` from the line through `origin` at `angle`. */
const getAxisOffset = (point, origin, angle) =>
  (point.y - origin.y) * Math.cos(angle) - (point.x - origin.x) * Math.sin(angle);

/** Returns a Map from each glyph to the glyphs that could follow it in a line, nearest first. */
function findNeighbors(glyphs) {
  function isNeighbor(glyph, other) {
    const largerSize = Math.max(glyph.size, other.size);
    if (glyph === other || largerSize > Math.min(glyph.size, other.size) * MAX_SIZE_RATIO)
      return false;
    return getDistance(glyph, other) < largerSize * MAX_GLYPH_SPACING;
  }
  const neighborsByGlyph = new Map();
  for (const glyph of glyphs) {
    const neighbors = glyphs.filter((other) => isNeighbor(glyph, other));
    neighbors.sort((a, b) => getDistance(glyph, a) - getDistance(glyph, b));
    neighborsByGlyph.set(glyph, neighbors);
  }
  return neighborsByGlyph;
}

/** Returns `run` followed by every further glyph that continues its direction. */
function extendRun(run, neighborsByGlyph) {
  const [first, last] = [run[0], run.at(-1)];
  const angle = getAngle(first, last);
  const next = neighborsByGlyph
    .get(last)
    .find(
      (glyph) =>
        Math.cos(getAngle(last, glyph) - angle) > 0 &&
        Math.abs(getAxisOffset(glyph, last, angle)) < last.size * MAX_AXIS_OFFSET &&
        !run.includes(glyph),
    );
  return next ? extendRun([...run, next], neighborsByGlyph) : run;
}

/** Long, high-contrast runs whose glyphs are equal in size are the most likely to be text. */
function scoreRun(run) {
  const size = getMedian(run.map((glyph) => glyph.size));
  const regularCount = run.filter((glyph) => Math.abs(glyph.size - size) < size * 0.15).length;
  const contrast = getMedian(run.map((glyph) => glyph.contrast));
  return (regularCount ** 2 / run.length) * contrast * Math.sqrt(size);
}

/** Returns the non-overlapping runs of `glyphs` as `{ run, score }`. */
function findRuns(glyphs) {
  const neighborsByGlyph = findNeighbors(glyphs);
  const candidateRuns = [];
  for (const [glyph, [nearest]] of neighborsByGlyph) {
    if (!nearest) continue;
    const forwardRun = extendRun([glyph, nearest], neighborsByGlyph);
    const run = extendRun(forwardRun.toReversed(), neighborsByGlyph);
    if (run.length >= MIN_GLYPHS_PER_LINE) candidateRuns.push(run);
  }

  const usedGlyphs = new Set();
  const runs = [];
  for (const run of candidateRuns.sort((a, b) => b.length - a.length)) {
    const usedCount = run.filter((glyph) => usedGlyphs.has(glyph)).length;
    if (usedCount > run.length / 3) continue;
    for (const glyph of run) usedGlyphs.add(glyph);
    runs.push({ run, score: scoreRun(run) });
  }
  return runs.filter(({ score }) => score >= MIN_RUN_SCORE);
}

/** Fits a rotated rectangle to `run`: `start` and `end` lie along its axis, and `top` across it. */
function measureRun(run, imageWidth) {
  const sumValues = (getValue) => run.reduce((sum, glyph) => sum + getValue(glyph), 0);
  const center = {
    x: sumValues(({ x }) => x) / run.length,
    y: sumValues(({ y }) => y) / run.length,
  };
  const covariance = sumValues(({ x, y }) => (x - center.x) * (y - center.y));
  const varianceDifference = sumValues(({ x, y }) => (x - center.x) ** 2 - (y - center.y) ** 2);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];

  const extents = run.map(({ pixelIndexes }) => {
    const extent = { top: Infinity, bottom: -Infinity };
    for (const pixelIndex of pixelIndexes) {
      const offset = Math.floor(pixelIndex / imageWidth) * cos - (pixelIndex % imageWidth) * sin;
      extent.top = Math.min(extent.top, offset);
      extent.bottom = Math.max(extent.bottom, offset);
    }
    return extent;
  });
  const top = getMedian(extents.map((extent) => extent.top));
  const textHeight = getMedian(extents.map((extent) => extent.bottom)) - top + 1;
  const positions = run.map(({ x, y }) => x * cos + y * sin);
  const start = Math.min(...positions) - textHeight * END_MARGIN;
  const end = Math.max(...positions) + textHeight * END_MARGIN;
  return { cos, sin, start, end, top, textHeight };
}

function sampleBilinear({ data, width, height }, x, y) {
  const clampedX = Math.max(0, Math.min(width - 2, x));
  const clampedY = Math.max(0, Math.min(height - 2, y));
  const index = Math.floor(clampedY) * width + Math.floor(clampedX);
  const [rightShare, lowerShare] = [clampedX % 1, clampedY % 1];
  const upper = data[index] * (1 - rightShare) + data[index + 1] * rightShare;
  const lower = data[index + width] * (1 - rightShare) + data[index + width + 1] * rightShare;
  return upper * (1 - lowerShare) + lower * lowerShare;
}

/** Resamples `line` into a horizontal, dark-on-light raster. It may still be upside down. */
function cropTextLine(grayImage, { cos, sin, start, end, top, textHeight, isLight }) {
  const step = textHeight / OUTPUT_TEXT_HEIGHT;
  const width = Math.ceil((end - start) / step);
  const data = new Uint8Array(width * OUTPUT_HEIGHT);
  for (let y = 0; y < OUTPUT_HEIGHT; y += 1) {
    const across = top + (y - (OUTPUT_HEIGHT - OUTPUT_TEXT_HEIGHT) / 2) * step;
    for (let x = 0; x < width; x += 1) {
      const along = start + x * step;
      const value = sampleBilinear(
        grayImage,
        along * cos - across * sin,
        along * sin + across * cos,
      );
      data[y * width + x] = isLight ? 255 - value : value;
    }
  }
  return { data, width, height: OUTPUT_HEIGHT, channels: 1 };
}

/** Rejects the bars of a barcode (too dense) and dashed edges (too sparse). */
function hasTextProportions({ start, end, textHeight, glyphCount }) {
  const pitch = ((end - start) / textHeight - 2 * END_MARGIN) / (glyphCount - 1);
  return textHeight >= MIN_TEXT_HEIGHT && pitch > MIN_PITCH && pitch < MAX_PITCH;
}

/** Returns the probable text lines of `grayImage`, most probable first, for `cropTextLine`. */
function findTextLines(grayImage) {
  const { darkGlyphs, lightGlyphs } = findGlyphs(grayImage);
  const toLines = (glyphs, isLight) =>
    findRuns(glyphs).map(({ run, score }) => ({
      ...measureRun(run, grayImage.width),
      glyphCount: run.length,
      score,
      isLight,
    }));
  return [...toLines(darkGlyphs, false), ...toLines(lightGlyphs, true)]
    .filter(hasTextProportions)
    .sort((a, b) => b.score - a.score);
}

module.exports = { findTextLines, cropTextLine };
