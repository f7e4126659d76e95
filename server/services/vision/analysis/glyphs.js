// Finds the character-sized blobs of a grayscale raster, dark on light and light on dark.
const { findComponents, getBoundingBox } = require('./components');

const BLOCK_SIZE = 12;
const MIN_CONTRAST = 36;
const MIN_GLYPH_SIZE = 7;
const MAX_GLYPH_SIZE = 320;
const MIN_FILL_RATIO = 0.15;
const MAX_GLYPH_COUNT = 1200;

const getBlockIndex = (x, y, columnCount) =>
  Math.floor(y / BLOCK_SIZE) * columnCount + Math.floor(x / BLOCK_SIZE);

/** Returns the minimum and maximum intensity of each block together with its eight neighbors. */
function calculateLocalRanges({ data, width, height }, columnCount) {
  const blockCount = columnCount * Math.ceil(height / BLOCK_SIZE);
  const minimums = new Uint8Array(blockCount).fill(255);
  const maximums = new Uint8Array(blockCount);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const blockIndex = getBlockIndex(x, y, columnCount);
      minimums[blockIndex] = Math.min(minimums[blockIndex], data[y * width + x]);
      maximums[blockIndex] = Math.max(maximums[blockIndex], data[y * width + x]);
    }
  }

  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const range = { min: 255, max: 0 };
    for (const rowOffset of [-columnCount, 0, columnCount]) {
      for (const columnOffset of [-1, 0, 1]) {
        const neighborIndex = blockIndex + rowOffset + columnOffset;
        range.min = Math.min(range.min, minimums[neighborIndex] ?? 255);
        range.max = Math.max(range.max, maximums[neighborIndex] ?? 0);
      }
    }
    return range;
  });
}

/** Bernsen's thresholding: splits the pixels of high-contrast areas at the local mid-range. */
function createMasks({ data, width, height }, getRange) {
  const darkMask = new Uint8Array(data.length);
  const lightMask = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const { min, max } = getRange(x, y);
      if (max - min < MIN_CONTRAST) continue;
      const mask = data[y * width + x] * 2 < min + max ? darkMask : lightMask;
      mask[y * width + x] = 1;
    }
  }
  return { darkMask, lightMask };
}

function extractGlyphs(mask, imageWidth, getRange) {
  const glyphs = [];
  for (const pixelIndexes of findComponents(mask, imageWidth)) {
    const { left, top, width, height } = getBoundingBox(pixelIndexes, imageWidth);
    const size = Math.max(width, height);
    if (size < MIN_GLYPH_SIZE || size > MAX_GLYPH_SIZE) continue;
    if (pixelIndexes.length < width * height * MIN_FILL_RATIO) continue;
    const { min, max } = getRange(pixelIndexes[0] % imageWidth, top);
    glyphs.push({
      x: left + width / 2,
      y: top + height / 2,
      size,
      contrast: max - min,
      pixelIndexes,
    });
  }
  const getProminence = (glyph) => glyph.contrast * Math.sqrt(glyph.size);
  return glyphs.sort((a, b) => getProminence(b) - getProminence(a)).slice(0, MAX_GLYPH_COUNT);
}

/** Returns `darkGlyphs` and `lightGlyphs`, each a list of `{ x, y, size, contrast, pixelIndexes }`. */
function findGlyphs(grayImage) {
  // The extra, empty column keeps a row's last block from neighboring the next row's first.
  const columnCount = Math.ceil(grayImage.width / BLOCK_SIZE) + 1;
  const ranges = calculateLocalRanges(grayImage, columnCount);
  const getRange = (x, y) => ranges[getBlockIndex(x, y, columnCount)];
  const { darkMask, lightMask } = createMasks(grayImage, getRange);
  return {
    darkGlyphs: extractGlyphs(darkMask, grayImage.width, getRange),
    lightGlyphs: extractGlyphs(lightMask, grayImage.width, getRange),
  };
}

module.exports = { findGlyphs };
