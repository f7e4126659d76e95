const drawings = require('../drawings/hand-tools');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
} = require('../options');

const WRENCH_SIZES = [
  ...createInchOptions('Size', createRange(0.25, 1.25, 1 / 16), { priceRatio: 4.5 }),
  ...createOptions('Size', createRange(6, 27), { priceRatio: 4, unit: 'mm' }),
];
const WRENCH_FINISHES = createFinishOptions(
  'Finish',
  { 'Black Oxide': 'blackOxide', Chrome: 'chrome' },
  { priceRatio: 1.15 },
);
const PLIER_GRIPS = createOptions(
  'Handle',
  ['Dipped Grip', 'Cushion Grip', '1000 V Insulated Grip'],
  { priceRatio: 1.7 },
);
const SHANK_LENGTHS = createInchOptions('Length', [3, 4, 6, 8], {
  priceRatio: 1.5,
  suffix: 'Shank',
});
const HAMMER_HANDLES = createFinishOptions(
  'Handle',
  { Hickory: 'wood', Fiberglass: 'red', Steel: 'chrome' },
  { priceRatio: 1.7, suffix: 'Handle' },
);

module.exports = {
  name: 'Hand Tools',
  brands: ['Harlow Forge', 'Tennick', 'Oxbury'],
  brandColors: ['red', 'blue', 'yellow'],
  families: [
    {
      name: "Lineman's Pliers",
      category: "Pliers & Cutters > Pliers > Lineman's Pliers",
      price: 21,
      draw: drawings.drawLinemanPliers,
      axes: [createInchOptions('Length', [6, 7, 8, 9.5], { priceRatio: 1.6 }), PLIER_GRIPS],
    },
    {
      name: 'Long Nose Pliers',
      category: 'Pliers & Cutters > Pliers > Needle Nose Pliers',
      price: 15,
      draw: drawings.drawLongNosePliers,
      axes: [createInchOptions('Length', [5, 6, 7, 8], { priceRatio: 1.6 }), PLIER_GRIPS],
    },
    {
      name: 'Diagonal Cutting Pliers',
      category: 'Pliers & Cutters > Pliers > Diagonal Cutters',
      price: 16,
      draw: drawings.drawDiagonalCutters,
      axes: [createInchOptions('Length', [5, 6, 7, 8], { priceRatio: 1.6 }), PLIER_GRIPS],
    },
    {
      name: 'Industrial Scissors',
      category: 'Pliers & Cutters > Knives & Shears > Scissors',
      price: 11,
      draw: drawings.drawScissors,
      brandColors: ['orange', 'blue', 'black'],
      specs: { Material: 'Stainless Steel' },
      axes: [
        createInchOptions('Length', [5, 6, 7, 8, 9, 10], { priceRatio: 2.4 }),
        createOptions('Style', ['Right-Hand', 'Left-Hand', 'Ambidextrous']),
      ],
    },
    {
      name: 'Utility Knife',
      category: 'Pliers & Cutters > Knives & Shears > Utility Knives',
      price: 7.5,
      draw: drawings.drawUtilityKnife,
      axes: [
        createOptions('Style', ['Fixed Blade', 'Retractable', 'Self-Retracting'], {
          priceRatio: 1.7,
        }),
        createInchOptions('Length', [5.5, 6, 7], { priceRatio: 1.3 }),
      ],
    },
    {
      name: 'Combination Wrench',
      category: 'Wrenches & Sockets > Wrenches > Combination Wrenches',
      price: 7.8,
      draw: drawings.drawCombinationWrench,
      specs: { Points: '12-Point' },
      axes: [WRENCH_SIZES, WRENCH_FINISHES],
    },
    {
      name: 'Double Box End Wrench',
      category: 'Wrenches & Sockets > Wrenches > Box End Wrenches',
      price: 12,
      draw: drawings.drawBoxEndWrench,
      axes: [
        createOptions(
          'Size',
          createRange(6, 22, 2).map((size) => `${size} x ${size + 1} mm`),
          { priceRatio: 2.8 },
        ),
        WRENCH_FINISHES,
      ],
    },
    {
      name: 'Adjustable Wrench',
      category: 'Wrenches & Sockets > Wrenches > Adjustable Wrenches',
      price: 13,
      draw: drawings.drawAdjustableWrench,
      axes: [
        createInchOptions('Length', [4, 6, 8, 10, 12, 15, 18], { priceRatio: 6 }),
        WRENCH_FINISHES,
      ],
    },
    {
      name: 'Deep Socket',
      category: 'Wrenches & Sockets > Sockets > Deep Sockets',
      price: 4.2,
      draw: drawings.drawSocket,
      axes: [
        WRENCH_SIZES,
        createInchOptions('Drive Size', [0.375, 0.5], { priceRatio: 1.3, suffix: 'Drive' }),
        WRENCH_FINISHES,
      ],
    },
    {
      name: 'Phillips Screwdriver',
      category: 'Screwdrivers & Keys > Screwdrivers > Phillips Screwdrivers',
      price: 5.4,
      draw: drawings.drawPhillipsScrewdriver,
      axes: [
        createOptions('Tip Size', ['#0', '#1', '#2', '#3'], { priceRatio: 1.6, suffix: 'Tip' }),
        SHANK_LENGTHS,
      ],
    },
    {
      name: 'Slotted Screwdriver',
      category: 'Screwdrivers & Keys > Screwdrivers > Slotted Screwdrivers',
      price: 5.1,
      draw: drawings.drawSlottedScrewdriver,
      axes: [
        createInchOptions('Tip Size', createRange(0.125, 0.375, 1 / 16), {
          priceRatio: 1.8,
          suffix: 'Tip',
        }),
        SHANK_LENGTHS,
      ],
    },
    {
      name: 'Hex Key',
      category: 'Screwdrivers & Keys > Hex Keys > L-Keys',
      price: 0.55,
      draw: drawings.drawHexKey,
      finish: 'blackOxide',
      packQty: 5,
      axes: [
        [
          ...createInchOptions('Size', createRange(1 / 16, 0.25, 1 / 32), { priceRatio: 3 }),
          ...createOptions('Size', [1.5, 2, 2.5, 3, 4, 5, 6, 8, 10], { priceRatio: 6, unit: 'mm' }),
        ],
        createOptions('Style', ['Short Arm', 'Long Arm'], { priceRatio: 1.4 }),
      ],
    },
    {
      name: 'Curved Claw Hammer',
      category: 'Striking & Finishing > Hammers > Claw Hammers',
      price: 14,
      draw: drawings.drawClawHammer,
      axes: [
        createOptions('Head Weight', [10, 13, 16, 20, 22], { priceRatio: 1.7, unit: 'oz' }),
        HAMMER_HANDLES,
      ],
    },
    {
      name: 'Ball Pein Hammer',
      category: 'Striking & Finishing > Hammers > Ball Pein Hammers',
      price: 13,
      draw: drawings.drawBallPeinHammer,
      axes: [
        createOptions('Head Weight', [8, 12, 16, 24, 32], { priceRatio: 2, unit: 'oz' }),
        HAMMER_HANDLES,
      ],
    },
    {
      name: 'Flat Hand File',
      category: 'Striking & Finishing > Files > Flat Files',
      price: 7.2,
      draw: drawings.drawFile,
      brandColors: ['wood', 'blue', 'yellow'],
      axes: [
        createInchOptions('Length', [4, 6, 8, 10, 12, 14], { priceRatio: 3 }),
        createOptions('Cut', ['Bastard Cut', 'Second Cut', 'Smooth Cut'], { priceRatio: 1.2 }),
      ],
    },
    {
      name: 'Forged C-Clamp',
      category: 'Clamps & Vises > Clamps > C-Clamps',
      price: 8.6,
      draw: drawings.drawCClamp,
      brandColors: ['red', 'blue'],
      axes: [
        createInchOptions('Capacity', [2, 3, 4, 6, 8, 10], { priceRatio: 5, suffix: 'Opening' }),
        createOptions('Rating', ['Regular Duty', 'Heavy Duty'], { priceRatio: 1.9 }),
      ],
    },
    {
      name: 'Tape Measure',
      category: 'Measuring & Layout > Tapes & Rules > Tape Measures',
      price: 9,
      draw: drawings.drawTapeMeasure,
      axes: [
        createOptions('Length', [12, 16, 25, 30, 35], { priceRatio: 2.8, unit: 'ft' }),
        createOptions('Style', ['Standard Hook', 'Magnetic Hook'], { priceRatio: 1.2 }),
      ],
    },
  ],
};
