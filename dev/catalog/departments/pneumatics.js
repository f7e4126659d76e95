const drawings = require('../drawings/pneumatics');
const {
  createColorOptions,
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
  formatInches,
  joinDimensions,
  markSpecialty,
} = require('../options');

/** Creates AS568 sizes from `firstDash` to `lastDash`, whose inside diameters step by 1/16". */
function createORingSizes({ firstDash, lastDash, firstDiameter, width }) {
  return createRange(firstDash, lastDash).map((dash, index) => {
    const diameter = firstDiameter + index / 16;
    const size = `Dash ${String(dash).padStart(3, '0')}`;
    return {
      label: `${size}, ${formatInches(diameter)} ID x ${formatInches(width)} Wide`,
      specs: { Size: size, 'Inside Diameter': formatInches(diameter), Width: formatInches(width) },
      priceFactor: 0.6 + 18 * diameter * width,
    };
  });
}

const O_RING_SIZES = [
  ...createORingSizes({ firstDash: 10, lastDash: 28, firstDiameter: 0.25, width: 1 / 16 }),
  ...createORingSizes({ firstDash: 110, lastDash: 130, firstDiameter: 0.375, width: 3 / 32 }),
  ...createORingSizes({ firstDash: 210, lastDash: 222, firstDiameter: 0.75, width: 1 / 8 }),
  ...markSpecialty(
    joinDimensions(
      createOptions('Inside Diameter', createRange(3, 120), {
        priceRatio: 9,
        unit: 'mm',
        suffix: 'ID',
      }),
      createOptions('Width', [1.5, 2, 2.5, 3], { priceRatio: 2, unit: 'mm', suffix: 'Wide' }),
    ),
  ),
];

module.exports = {
  name: 'Pneumatics & Hydraulics',
  brands: ['Aerlund', 'Pressmark', 'Valtorin'],
  families: [
    {
      name: 'Pressure Gauge',
      category: 'Instruments > Gauges > Pressure Gauges',
      price: 9.5,
      draw: drawings.drawPressureGauge,
      specs: { 'Pipe Size': '1/4"' },
      axes: [
        createOptions('Max Pressure', [15, 30, 60, 100, 160, 200, 300, 600, 1000, 3000], {
          priceRatio: 1.2,
          unit: 'psi',
        }),
        createInchOptions('Diameter', [2, 2.5, 4], { priceRatio: 2, suffix: 'Dial' }),
        createFinishOptions(
          'Material',
          { Steel: 'blackOxide', 'Stainless Steel': 'stainless' },
          { priceRatio: 2, suffix: 'Case' },
        ),
      ],
    },
    {
      name: 'O-Ring',
      category: 'Seals > O-Rings & Cord > O-Rings',
      price: 0.07,
      isBulk: true,
      draw: drawings.drawORing,
      specs: { Hardness: '70A' },
      axes: [
        O_RING_SIZES,
        createFinishOptions(
          'Material',
          { 'Buna-N': 'black', EPDM: 'black', Silicone: 'red', FKM: 'brown' },
          { priceRatio: 4.5 },
        ),
      ],
    },
    {
      name: 'Air Hose',
      category: 'Compressed Air > Hose & Couplings > Air Hoses',
      price: 14,
      draw: drawings.drawAirHose,
      specs: { 'Max Pressure': '300 psi' },
      axes: [
        joinDimensions(
          createInchOptions('Inside Diameter', [0.25, 0.375, 0.5], {
            priceRatio: 1.9,
            suffix: 'ID',
          }),
          createOptions('Length', [25, 50, 100], { priceRatio: 3.2, unit: 'ft' }),
        ),
        createOptions('Material', ['PVC', 'EPDM', 'Polyurethane'], { priceRatio: 1.6 }),
        createColorOptions(['Red', 'Blue']),
      ],
    },
    {
      name: 'Quick-Connect Air Coupler',
      category: 'Compressed Air > Hose & Couplings > Quick-Connect Couplers',
      price: 5.8,
      draw: drawings.drawAirCoupler,
      axes: [
        createInchOptions('Pipe Size', [0.25, 0.375, 0.5], { priceRatio: 1.8, suffix: 'NPT' }),
        createOptions('Style', ['Industrial', 'Automotive', 'High-Flow'], { priceRatio: 1.3 }),
        createFinishOptions(
          'Material',
          { 'Zinc-Plated Steel': 'zinc', Brass: 'brass' },
          { priceRatio: 1.3 },
        ),
      ],
    },
    {
      name: 'Round Body Air Cylinder',
      category: 'Compressed Air > Actuators > Air Cylinders',
      price: 24,
      draw: drawings.drawAirCylinder,
      finish: 'stainless',
      axes: [
        joinDimensions(
          createInchOptions('Bore Diameter', [0.5625, 0.75, 1.0625, 1.5, 2], {
            priceRatio: 3,
            suffix: 'Bore',
          }),
          createInchOptions('Stroke', [0.5, 1, 2, 3, 4, 6, 8, 12], {
            priceRatio: 1.8,
            suffix: 'Stroke',
          }),
        ),
        createOptions('Style', ['Single Acting', 'Double Acting'], { priceRatio: 1.25 }),
      ],
    },
  ],
};
