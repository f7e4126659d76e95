// Separates an object from a plain background, which may be unevenly lit.
const { findComponents } = require('./components');
const { getMedian } = require('./vectors');

const CHANNELS = [0, 1, 2];
const MIN_COLOR_DISTANCE = 22;
const NOISE_MULTIPLIER = 3;
/** A component smaller than this fraction of the largest one is noise. */
const MIN_COMPONENT_RATIO = 0.08;

const SHEET_EDGE_WIDTH = 3;
const MIN_SHEET_INTENSITY = 190;
const MIN_PLAIN_MARGIN_RATIO = 0.9;
const MIN_OBJECT_TO_SHEET_RATIO = 0.02;

const getMedianColor = ({ data }, pixelIndexes) =>
  CHANNELS.map((channel) => getMedian(pixelIndexes.map((index) => data[index * 3 + channel])));

function getColorDistance({ data }, pixelIndex, [red, green, blue]) {
  const offset = pixelIndex * 3;
  return Math.sqrt(
    (data[offset] - red) ** 2 + (data[offset + 1] - green) ** 2 + (data[offset + 2] - blue) ** 2,
  );
}

function createMask({ width, height }, isIncluded) {
  return new Uint8Array(width * height).map((_, index) => (isIncluded(index) ? 1 : 0));
}

/** Returns the pixel indexes of the components of `mask`, without the small ones. */
function listSignificantPixels(mask, width) {
  const components = findComponents(mask, width);
  const maxArea = components.reduce((max, component) => Math.max(max, component.length), 0);
  return components
    .filter((component) => component.length >= maxArea * MIN_COMPONENT_RATIO)
    .flatMap((component) => Array.from(component));
}

/** Models the background as a linear gradient between the colors of the four borders. */
function segmentByBorderColor(image) {
  const { width, height } = image;
  const borders = [
    Array.from({ length: width }, (_, x) => x),
    Array.from({ length: width }, (_, x) => (height - 1) * width + x),
    Array.from({ length: height }, (_, y) => y * width),
    Array.from({ length: height }, (_, y) => y * width + width - 1),
  ];
  const [top, bottom, left, right] = borders.map((border) => getMedianColor(image, border));
  const backgroundColor = getMedianColor(image, borders.flat());

  function getBackgroundDistance(index) {
    const x = (index % width) / width - 0.5;
    const y = Math.floor(index / width) / height - 0.5;
    const expectedColor = backgroundColor.map(
      (value, channel) =>
        value + (right[channel] - left[channel]) * x + (bottom[channel] - top[channel]) * y,
    );
    return getColorDistance(image, index, expectedColor);
  }

  const noise = getMedian(borders.flat().map(getBackgroundDistance));
  const threshold = MIN_COLOR_DISTANCE + noise * NOISE_MULTIPLIER;
  const mask = createMask(image, (index) => getBackgroundDistance(index) > threshold);
  return { pixelIndexes: listSignificantPixels(mask, width), backgroundColor };
}

/** Returns the mask that spans each row from its first to its last pixel in `pixelIndexes`. */
function fillRows({ width, height }, pixelIndexes) {
  const mask = new Uint8Array(width * height);
  for (const index of pixelIndexes) mask[index] = 1;
  for (let y = 0; y < height; y += 1) {
    const row = mask.subarray(y * width, (y + 1) * width);
    if (row.includes(1)) row.fill(1, row.indexOf(1), row.lastIndexOf(1));
  }
  return mask;
}

function erodeMask(image, mask) {
  const offsets = [-1, 1, -image.width, image.width].map((step) => step * SHEET_EDGE_WIDTH);
  return createMask(image, (index) => offsets.every((offset) => mask[index + offset] === 1));
}

/** If `outerPixelIndexes` form a white sheet with an object on it, segments that object; else null. */
function segmentWithinSheet(image, outerPixelIndexes) {
  const sheetMask = erodeMask(image, fillRows(image, outerPixelIndexes));
  const innerMask = erodeMask(image, sheetMask);
  const marginIndexes = outerPixelIndexes.filter((index) => sheetMask[index] && !innerMask[index]);
  if (marginIndexes.length === 0) return null;

  const sheetColor = getMedianColor(image, marginIndexes);
  if (Math.min(...sheetColor) < MIN_SHEET_INTENSITY) return null;
  const isSheetColored = (index) =>
    getColorDistance(image, index, sheetColor) <= MIN_COLOR_DISTANCE;
  const plainMarginRatio = marginIndexes.filter(isSheetColored).length / marginIndexes.length;
  if (plainMarginRatio < MIN_PLAIN_MARGIN_RATIO) return null;

  const objectMask = createMask(image, (index) => sheetMask[index] && !isSheetColored(index));
  const pixelIndexes = listSignificantPixels(objectMask, image.width);
  if (pixelIndexes.length < outerPixelIndexes.length * MIN_OBJECT_TO_SHEET_RATIO) return null;
  return { pixelIndexes, backgroundColor: sheetColor };
}

/**
 * Segments the RGB raster `image`. Returns the foreground's `pixelIndexes` (empty for a blank image)
 * and the `backgroundColor` as `[red, green, blue]`.
 */
function findForeground(image) {
  const foreground = segmentByBorderColor(image);
  return segmentWithinSheet(image, foreground.pixelIndexes) ?? foreground;
}

module.exports = { findForeground };
