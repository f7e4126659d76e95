const drawings = require('../drawings/power-transmission');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
  formatInches,
  markSpecialty,
} = require('../options');

// Bore, outside diameter and width in millimeters, by ISO bearing number.
const BEARING_DIMENSIONS = {
  608: [8, 22, 7],
  6000: [10, 26, 8],
  6001: [12, 28, 8],
  6002: [15, 32, 9],
  6003: [17, 35, 10],
  6004: [20, 42, 12],
  6005: [25, 47, 12],
  6006: [30, 55, 13],
  6200: [10, 30, 9],
  6201: [12, 32, 10],
  6202: [15, 35, 11],
  6203: [17, 40, 12],
  6204: [20, 47, 14],
  6205: [25, 52, 15],
  6206: [30, 62, 16],
  6207: [35, 72, 17],
  6208: [40, 80, 18],
  6210: [50, 90, 20],
  6303: [17, 47, 14],
  6304: [20, 52, 15],
  6305: [25, 62, 17],
  6306: [30, 72, 19],
  6308: [40, 90, 23],
};
const BEARING_CLOSURES = [
  { code: '', style: 'Open', finish: 'brass', priceFactor: 1 },
  { code: '-ZZ', style: 'Double Shielded', finish: 'galvanized', priceFactor: 1.1 },
  { code: '-2RS', style: 'Double Sealed', finish: 'black', priceFactor: 1.2 },
  { code: '-2RS-C3', style: 'Double Sealed', finish: 'black', priceFactor: 1.3 },
];
const BEARING_OPTIONS = Object.entries(BEARING_DIMENSIONS).flatMap(
  ([number, [bore, diameter, width]]) =>
    BEARING_CLOSURES.map(({ code, style, finish, priceFactor }) => ({
      label: `${number}${code}, ${bore} x ${diameter} x ${width} mm, ${style}`,
      specs: {
        'Trade Number': `${number}${code}`,
        'Bore Diameter': `${bore} mm`,
        Diameter: `${diameter} mm`,
        Width: `${width} mm`,
        Style: style,
      },
      priceFactor: priceFactor * (diameter / 40) ** 1.7,
      finish,
    })),
);

/** A belt's outside length is the number in its trade number plus `lengthOffset` inches. */
function createBeltOptions(section, { width, lengthOffset }) {
  return createRange(24, 180).map((number) => {
    const length = formatInches(number + lengthOffset);
    return {
      label: `${section}${number}, ${formatInches(width)} x ${length}`,
      specs: { 'Trade Number': `${section}${number}`, Width: formatInches(width), Length: length },
      priceFactor: width * (1 + number / 30),
      isSpecialty: number > 75,
    };
  });
}

const SHAFT_SIZES = createInchOptions('Bore Diameter', createRange(0.5, 2, 0.125), {
  priceRatio: 4,
  suffix: 'Bore',
});
const CHAIN_SIZES = createOptions('Trade Number', ['#35', '#40', '#50', '#60', '#80'], {
  priceRatio: 3.4,
});

module.exports = {
  name: 'Bearings & Power Transmission',
  brands: ['Rotalis', 'Axelund', 'Torvane'],
  brandColors: ['blue', 'green'],
  families: [
    {
      name: 'Deep Groove Ball Bearing',
      category: 'Bearings > Unmounted Bearings > Ball Bearings',
      price: 7.2,
      partNumberSpec: 'Trade Number',
      draw: drawings.drawBallBearing,
      axes: [BEARING_OPTIONS],
    },
    {
      name: 'Pillow Block Bearing',
      category: 'Bearings > Mounted Bearings > Pillow Blocks',
      price: 17,
      draw: drawings.drawPillowBlock,
      specs: { Material: 'Cast Iron' },
      axes: [
        SHAFT_SIZES,
        createOptions('Style', ['Set Screw Lock', 'Eccentric Collar Lock'], { priceRatio: 1.15 }),
      ],
    },
    {
      name: 'Set Screw Shaft Collar',
      category: 'Shaft Components > Collars > Shaft Collars',
      price: 1.9,
      draw: drawings.drawShaftCollar,
      axes: [
        SHAFT_SIZES,
        createFinishOptions(
          'Material',
          { 'Black-Oxide Steel': 'blackOxide', '303 Stainless Steel': 'stainless' },
          { priceRatio: 3 },
        ),
      ],
    },
    {
      name: 'Roller Chain Sprocket',
      category: 'Belt & Chain Drives > Chain Drives > Sprockets',
      price: 11,
      draw: drawings.drawSprocket,
      finish: 'blackOxide',
      axes: [
        CHAIN_SIZES,
        [
          ...createOptions('Teeth', [12, 14, 15, 16, 18, 20, 24, 30], {
            priceRatio: 2.2,
            suffix: 'Teeth',
          }),
          ...markSpecialty(
            createOptions('Teeth', createRange(31, 72), { priceRatio: 6, suffix: 'Teeth' }),
          ),
        ],
        SHAFT_SIZES.slice(1, 5),
      ],
    },
    {
      name: 'Riveted Roller Chain',
      category: 'Belt & Chain Drives > Chain Drives > Roller Chain',
      price: 26,
      draw: drawings.drawRollerChain,
      axes: [
        CHAIN_SIZES,
        createOptions('Length', [10, 25, 50], { priceRatio: 4.6, unit: 'ft' }),
        createFinishOptions(
          'Material',
          { 'Carbon Steel': 'blackOxide', '304 Stainless Steel': 'stainless' },
          { priceRatio: 3.5 },
        ),
      ],
    },
    {
      name: 'Classical V-Belt',
      category: 'Belt & Chain Drives > Belt Drives > V-Belts',
      price: 9,
      partNumberSpec: 'Trade Number',
      draw: drawings.drawVBelt,
      finish: 'rubber',
      axes: [
        [
          ...createBeltOptions('A', { width: 0.5, lengthOffset: 2 }),
          ...createBeltOptions('B', { width: 21 / 32, lengthOffset: 3 }),
        ],
      ],
    },
    {
      name: 'General Purpose AC Motor',
      category: 'Motors > AC Motors > General Purpose Motors',
      price: 168,
      draw: drawings.drawMotor,
      specs: { Rating: 'TEFC' },
      axes: [
        createOptions('Power', ['1/4', '1/3', '1/2', '3/4', '1', '1-1/2', '2', '3', '5'], {
          priceRatio: 4,
          unit: 'HP',
        }),
        createOptions('Speed', [3450, 1725, 1140], { priceRatio: 1.35, unit: 'RPM' }),
        createOptions('Voltage', ['230/460 V 3-Phase', '115/230 V 1-Phase'], { priceRatio: 1.1 }),
      ],
    },
  ],
};
