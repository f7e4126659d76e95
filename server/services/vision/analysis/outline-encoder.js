// The built-in descriptor. It samples the foreground on rings around its centroid, scaled to its size.
// The magnitudes of each ring's Fourier harmonics are invariant to rotation and reflection.
const { findForeground } = require('./foreground');
const { shrinkToFit, toPipeline, toRaster } = require('./raster');
const { normalizeVector } = require('./vectors');

const IMAGE_SIZE = 256;
const RING_COUNT = 12;
const SECTOR_COUNT = 64;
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

function calculateHarmonicMagnitude(signal, harmonic) {
  let real = 0;
  let imaginary = 0;
  for (const [index, value] of signal.entries()) {
    const phase = (2 * Math.PI * harmonic * index) / signal.length;
    real += value * Math.cos(phase);
    imaginary += value * Math.sin(phase);
  }
  return Math.hypot(real, imaginary);
}

/** Returns the square root of each harmonic's magnitude on each ring, for the signal `getValue(pixel)`. */
function calculateRingHarmonics(pixels, getValue) {
  const sectors = Array.from({ length: SECTOR_COUNT }, () => new Float64Array(RING_COUNT));
  for (const pixel of pixels) {
    const sectorIndex = Math.floor((pixel.angle / (2 * Math.PI) + 1) * SECTOR_COUNT) % SECTOR_COUNT;
    const ringPosition = Math.min(1, pixel.radius / MAX_RADIUS) * (RING_COUNT - 1);
    addToBins(sectors[sectorIndex], ringPosition, getValue(pixel));
  }

  const magnitudes = [];
  for (let ring = 0; ring < RING_COUNT; ring += 1) {
    const signal = sectors.map((sector) => sector[ring]);
    for (let harmonic = 0; harmonic < HARMONIC_COUNT; harmonic += 1) {
      magnitudes.push(Math.sqrt(calculateHarmonicMagnitude(signal, harmonic)));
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
    encodeQuery: async (image) => ({ vector: await encodeImage(image), label: null }),
  };
}

module.exports = { createOutlineEncoder };
