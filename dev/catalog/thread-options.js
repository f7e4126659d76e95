const { createRange, formatInches } = require('./options');

const MM_PER_INCH = 25.4;

// Major diameters, in inches and in millimeters.
const INCH_THREADS = {
  '#4-40': 0.112,
  '#6-32': 0.138,
  '#8-32': 0.164,
  '#10-24': 0.19,
  '#10-32': 0.19,
  '1/4"-20': 0.25,
  '1/4"-28': 0.25,
  '5/16"-18': 0.3125,
  '3/8"-16': 0.375,
  '3/8"-24': 0.375,
  '7/16"-14': 0.4375,
  '1/2"-13': 0.5,
  '1/2"-20': 0.5,
  '5/8"-11': 0.625,
  '3/4"-10': 0.75,
};
const METRIC_THREADS = {
  'M3 x 0.5': 3,
  'M4 x 0.7': 4,
  'M5 x 0.8': 5,
  'M6 x 1': 6,
  'M8 x 1.25': 8,
  'M10 x 1.5': 10,
  'M12 x 1.75': 12,
  'M16 x 2': 16,
};
const COMMON_INCH_LENGTHS = [0.25, 0.375, 0.5, 0.625, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3, 4, 5, 6];
const COMMON_METRIC_LENGTHS = [6, 8, 10, 12, 16, 20, 25, 30, 35, 40, 50, 60, 80, 100];

const INCH_LENGTHS = createRange(0.125, 8, 0.125).map((inches) => ({
  label: formatInches(inches),
  inches,
  isSpecialty: !COMMON_INCH_LENGTHS.includes(inches),
}));
const METRIC_LENGTHS = [...createRange(4, 22, 2), ...createRange(25, 160, 5)].map(
  (millimeters) => ({
    label: `${millimeters} mm`,
    inches: millimeters / MM_PER_INCH,
    isSpecialty: !COMMON_METRIC_LENGTHS.includes(millimeters),
  }),
);

const THREADS = [
  ...Object.entries(INCH_THREADS).map(([label, diameter]) => ({
    label,
    diameter,
    lengths: INCH_LENGTHS,
  })),
  ...Object.entries(METRIC_THREADS).map(([label, millimeters]) => ({
    label,
    diameter: millimeters / MM_PER_INCH,
    lengths: METRIC_LENGTHS,
  })),
];

const selectThreads = (minDiameter, maxDiameter) =>
  THREADS.filter(({ diameter }) => diameter >= minDiameter && diameter <= maxDiameter);

/** Creates thread options from `minDiameter` inches up. A 1/4" thread has a price factor of 1. */
function createThreadOptions({ minDiameter = 0 } = {}) {
  return selectThreads(minDiameter, Infinity).map(({ label, diameter }) => ({
    label,
    specs: { 'Thread Size': label },
    priceFactor: 0.5 + 8 * diameter ** 2,
  }));
}

/**
 * Creates thread-by-length options, priced by volume. Diameters are in inches; `minAspect` and
 * `maxAspect` bound the length as a multiple of the diameter.
 */
function createScrewOptions({
  minDiameter = 0,
  maxDiameter = Infinity,
  minAspect = 1.5,
  maxAspect = 10,
} = {}) {
  return selectThreads(minDiameter, maxDiameter).flatMap(({ label, diameter, lengths }) =>
    lengths
      .filter(({ inches }) => inches >= diameter * minAspect && inches <= diameter * maxAspect)
      .map((length) => ({
        label: `${label} x ${length.label}`,
        specs: { 'Thread Size': label, Length: length.label },
        priceFactor:
          0.4 + 0.15 * length.inches + 5 * diameter ** 2 * (length.inches + 2 * diameter),
        isSpecialty: length.isSpecialty,
      })),
  );
}

module.exports = { createThreadOptions, createScrewOptions };
