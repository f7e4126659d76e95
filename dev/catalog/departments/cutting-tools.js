const drawings = require('../drawings/cutting-tools');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
  markSpecialty,
} = require('../options');
const { createThreadOptions } = require('../thread-options');

const HSS_MATERIALS = createFinishOptions(
  'Material',
  {
    'Bright High-Speed Steel': 'chrome',
    'Black-Oxide High-Speed Steel': 'blackOxide',
    'TiN-Coated High-Speed Steel': 'brass',
    'Cobalt Steel': 'bronze',
  },
  { priceRatio: 2.1 },
);
const CARBIDE_COATINGS = createFinishOptions(
  'Finish',
  { Uncoated: 'stainless', 'TiN Coated': 'brass', 'AlTiN Coated': 'blackOxide' },
  { priceRatio: 1.3 },
);
const DRILL_SIZES = [
  ...createInchOptions('Diameter', createRange(1 / 16, 0.5, 1 / 64), { priceRatio: 9 }),
  ...createOptions('Diameter', createRange(1, 13, 0.5), { priceRatio: 10, unit: 'mm' }),
  ...markSpecialty(
    createOptions(
      'Diameter',
      createRange(60, 1, -1).map((gauge) => `#${gauge}`),
      { priceRatio: 2.5 },
    ),
  ),
  ...markSpecialty(
    createOptions(
      'Diameter',
      createRange(1.05, 12.95, 0.1).map((size) => size.toFixed(2)),
      { priceRatio: 11, unit: 'mm' },
    ),
  ),
];

module.exports = {
  name: 'Cutting Tools',
  brands: ['Corvex', 'Halvard', 'Truflute'],
  brandColors: ['red', 'blue'],
  families: [
    {
      name: 'Jobber Length Drill Bit',
      category: 'Holemaking > Drill Bits > Jobber Length Drill Bits',
      price: 1.35,
      isBulk: true,
      draw: drawings.drawDrillBit,
      specs: { Flutes: '2' },
      axes: [DRILL_SIZES, HSS_MATERIALS],
    },
    {
      name: 'Hole Saw',
      category: 'Holemaking > Hole Cutters > Hole Saws',
      price: 8.4,
      draw: drawings.drawHoleSaw,
      axes: [
        createInchOptions('Diameter', createRange(0.75, 4.5, 0.125), { priceRatio: 4 }),
        createOptions('Material', ['Bi-Metal', 'Carbide-Tipped'], { priceRatio: 1.8 }),
      ],
    },
    {
      name: 'Carbide Square End Mill',
      category: 'Milling & Turning > End Mills > Square End Mills',
      price: 11,
      draw: drawings.drawEndMill,
      specs: { Material: 'Solid Carbide' },
      axes: [
        [
          ...createInchOptions('Diameter', createRange(0.125, 0.75, 1 / 16), { priceRatio: 12 }),
          ...markSpecialty(
            createOptions('Diameter', createRange(2, 20, 0.5), { priceRatio: 13, unit: 'mm' }),
          ),
        ],
        createOptions('Flutes', [2, 3, 4], { priceRatio: 1.1, suffix: 'Flute' }),
        CARBIDE_COATINGS,
      ],
    },
    {
      name: 'Carbide Turning Insert',
      category: 'Milling & Turning > Indexable Inserts > Turning Inserts',
      price: 7.6,
      packQty: 10,
      draw: drawings.drawTurningInsert,
      axes: [
        createOptions(
          'Size',
          [321, 322, 431, 432, 433, 542, 543, 643].map((size) => `CNMG ${size}`),
          { priceRatio: 2.4 },
        ),
        createOptions('Cut', ['Finishing', 'Medium', 'Roughing']),
        CARBIDE_COATINGS.slice(1),
      ],
    },
    {
      name: 'Straight Flute Hand Tap',
      category: 'Threading > Taps > Hand Taps',
      price: 6.4,
      draw: drawings.drawHandTap,
      axes: [
        createThreadOptions(),
        createOptions('Style', ['Taper', 'Plug', 'Bottoming']),
        HSS_MATERIALS.slice(0, 3),
      ],
    },
    {
      name: 'Circular Saw Blade',
      category: 'Sawing > Saw Blades > Circular Saw Blades',
      price: 12,
      draw: drawings.drawSawBlade,
      specs: { Material: 'Carbide-Tipped' },
      axes: [
        createInchOptions('Diameter', [6.5, 7.25, 8.25, 10, 12], { priceRatio: 2.8 }),
        createOptions('Teeth', [24, 40, 60, 80], { priceRatio: 2.2, suffix: 'Teeth' }),
      ],
    },
  ],
};
