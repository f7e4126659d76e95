// Separates an object from a plain background, which may be unevenly lit.
const { findComponents } = require('./components');

const MIN_COLOR_DISTANCE = 22;
const NOISE_MULTIPLIER = 3;
/** A component smaller than this fraction of the largest one is noise. */
const MIN_COMPONENT_RATIO = 0.08;

function getMedian(values) {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(sorted.length / 2)];
}

function getBorderIndexes({ width, height }) {
  return {
    top: Array.from({ length: width }, (_, x) => x),
    bottom: Array.from({ length: width }, (_, x) => (height - 1) * width + x),
    left: Array.from({ length: height }, (_, y) => y * width),
    right: Array.from({ length: height }, (_, y) => y * width + width - 1),
  };
}

/** Fits `value = center + slopeX * x + slopeY * y` (x and y from -0.5 to 0.5) to the border. */
function fitBackgroundPlane(image, borders, channel) {
  const getBorderValue = (indexes) =>
    getMedian(indexes.map((index) => image.data[index * 3 + channel]));
  return {
    center: getBorderValue(Object.values(borders).flat()),
    slopeX: getBorderValue(borders.right) - getBorderValue(borders.left),
    slopeY: getBorderValue(borders.bottom) - getBorderValue(borders.top),
  };
}

function calculateBackgroundDistances({ data, width, height }, planes) {
  const distances = new Float32Array(width * height);
  for (let index = 0; index < distances.length; index += 1) {
    const x = (index % width) / width - 0.5;
    const y = Math.floor(index / width) / height - 0.5;
    let squaredDistance = 0;
    for (let channel = 0; channel < 3; channel += 1) {
      const { center, slopeX, slopeY } = planes[channel];
      squaredDistance += (data[index * 3 + channel] - center - slopeX * x - slopeY * y) ** 2;
    }
    distances[index] = Math.sqrt(squaredDistance);
  }
  return distances;
}

/**
 * Segments the RGB raster `image`. Returns the foreground's `pixelIndexes` (empty for a blank image),
 * and the `backgroundColor` as `{ r, g, b }`.
 */
function findForeground(image) {
  const borders = getBorderIndexes(image);
  const planes = [0, 1, 2].map((channel) => fitBackgroundPlane(image, borders, channel));
  const distances = calculateBackgroundDistances(image, planes);
  const noise = getMedian(
    Object.values(borders)
      .flat()
      .map((index) => distances[index]),
  );
  const threshold = MIN_COLOR_DISTANCE + noise * NOISE_MULTIPLIER;

  const mask = distances.map((distance) => (distance > threshold ? 1 : 0));
  const components = findComponents(mask, image.width);
  const maxArea = components.reduce((max, component) => Math.max(max, component.length), 0);
  const pixelIndexes = components
    .filter((component) => component.length >= maxArea * MIN_COMPONENT_RATIO)
    .flatMap((component) => Array.from(component));
  const [r, g, b] = planes.map(({ center }) => center);
  return { pixelIndexes, backgroundColor: { r, g, b } };
}

module.exports = { findForeground };
