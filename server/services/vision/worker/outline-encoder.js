// The built-in descriptor. It samples the foreground on rings around its centroid, scaled to its size.
// The magnitudes of each ring's Fourier harmonics are invariant to rotation and reflection.
const { findForeground } = require('./foreground');
const { shrinkToFit, toPipeline, toRaster } = require('./raster');
const { normalizeVector } = require('./vectors');

const IMAGE_SIZE = 256;
const RING_COUNT = 12;
const HARMONIC_COUNT = 9;
/** The radius of the outermost ring, in units of the foreground's root-mean-square radius. */
const MAX_RADIUS = 2;
const HUE_BIN_COUNT = 12;
const GRAY_BIN_COUNT = 5;
/** The chroma (0 to 255) from which a pixel counts fully towards a hue bin. */
const FULL_CHROMA = 80;
const WEIGHTS = { outline: 1, shading: 0.6, color: 0.5 };

/** Returns each foreground pixel's color and its polar position, with `radius` in RMS units. */
function toPolarPixels({ data, width }, pixelIndexes) {
  const calculateMean = (getValue) =>
    pixelIndexes.reduce((sum, index) => sum + getValue(index), 0) / pixelIndexes.length;
  const centerX = calculateMean((index) => index % width);
  const centerY = calculateMean((index) => Math.floor(index / width));
  const getOffsetX = (index) => (index % width) - centerX;
  const getOffsetY = (index) => Math.floor(index / width) - centerY;
  const getSquaredRadius = (index) => getOffsetX(index) ** 2 + getOffsetY(index) ** 2;
  const meanSquaredRadius = Math.max(1, calculateMean(getSquaredRadius));

  return pixelIndexes.map((index) => ({
    radius: Math.sqrt(getSquaredRadius(index) / meanSquaredRadius),
    angle: Math.atan2(getOffsetY(index), getOffsetX(index)),
    red: data[index * 3],
    green: data[index * 3 + 1],
    blue: data[index * 3 + 2],
  }));
}

const getBrightness = ({ red, green, blue }) => (red + green + blue) / (3 * 255);

/** Adds `weight` to the two bins around the fractional index `position`, wrapping at the end. */
function addToBins(bins, position, weight) {
  const lowerIndex = Math.floor(position);
  const upperShare = position - lowerIndex;
  bins[lowerIndex % bins.length] += weight * (1 - upperShare);
  bins[(lowerIndex + 1) % bins.length] += weight * upperShare;
}

/** Returns the square root of each harmonic's magnitude on each ring, for the signal `getValue(pixel)`. */
function calculateRingHarmonics(pixels, getValue) {
  const magnitudes = [];
  for (let harmonic = 0; harmonic < HARMONIC_COUNT; harmonic += 1) {
    const realParts = new Float64Array(RING_COUNT);
    const imaginaryParts = new Float64Array(RING_COUNT);
    for (const pixel of pixels) {
      const ringPosition = Math.min(1, pixel.radius / MAX_RADIUS) * (RING_COUNT - 1);
      const value = getValue(pixel);
      addToBins(realParts, ringPosition, value * Math.cos(harmonic * pixel.angle));
      addToBins(imaginaryParts, ringPosition, value * Math.sin(harmonic * pixel.angle));
    }
    for (let ring = 0; ring < RING_COUNT; ring += 1) {
      magnitudes.push(Math.sqrt(Math.hypot(realParts[ring], imaginaryParts[ring])));
    }
  }
  return magnitudes;
}

function calculateColorHistogram(pixels) {
  const hueBins = new Float64Array(HUE_BIN_COUNT);
  const grayBins = new Float64Array(GRAY_BIN_COUNT);
  for (const pixel of pixels) {
    const { red, green, blue } = pixel;
    const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
    const hueShare = Math.min(1, chroma / FULL_CHROMA) ** 2;
    const hueAngle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) + Math.PI;
    addToBins(hueBins, (hueAngle / (2 * Math.PI)) * HUE_BIN_COUNT, hueShare);
    addToBins(grayBins, getBrightness(pixel) * (GRAY_BIN_COUNT - 1), 1 - hueShare);
  }
  return [...hueBins, ...grayBins].map(Math.sqrt);
}

async function encodeImage(fullImage) {
  const image = await toRaster(shrinkToFit(toPipeline(fullImage), IMAGE_SIZE));
  const pixels = toPolarPixels(image, findForeground(image).pixelIndexes);
  const meanBrightness =
    pixels.reduce((sum, pixel) => sum + getBrightness(pixel), 0) / pixels.length;
  const outline = calculateRingHarmonics(pixels, () => 1);
  const shading = calculateRingHarmonics(pixels, (pixel) => getBrightness(pixel) - meanBrightness);
  return normalizeVector([
    ...normalizeVector(outline, WEIGHTS.outline),
    ...normalizeVector(shading, WEIGHTS.shading),
    ...normalizeVector(calculateColorHistogram(pixels), WEIGHTS.color),
  ]);
}

async function createOutlineEncoder() {
  return {
    encodeImage,
    encodeQuery: async (image) => ({ vector: await encodeImage(image), labels: [] }),
  };
}

module.exports = { createOutlineEncoder };
