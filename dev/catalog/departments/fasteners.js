const drawings = require('../drawings/fasteners');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  joinDimensions,
} = require('../options');
const { createScrewOptions, createThreadOptions } = require('../thread-options');

const STEEL_MATERIALS = createFinishOptions(
  'Material',
  {
    'Zinc-Plated Steel': 'zinc',
    '18-8 Stainless Steel': 'stainless',
    '316 Stainless Steel': 'stainless',
  },
  { priceRatio: 3.2 },
);
const ALLOY_MATERIALS = createFinishOptions(
  'Material',
  {
    'Black-Oxide Alloy Steel': 'blackOxide',
    '18-8 Stainless Steel': 'stainless',
    '316 Stainless Steel': 'stainless',
  },
  { priceRatio: 2.6 },
);
const GENERAL_MATERIALS = createFinishOptions(
  'Material',
  {
    'Zinc-Plated Steel': 'zinc',
    'Black-Oxide Steel': 'blackOxide',
    '18-8 Stainless Steel': 'stainless',
    Brass: 'brass',
  },
  { priceRatio: 3 },
);
const OUTDOOR_MATERIALS = createFinishOptions(
  'Material',
  {
    'Zinc-Plated Steel': 'zinc',
    'Hot-Dip Galvanized Steel': 'galvanized',
    '304 Stainless Steel': 'stainless',
  },
  { priceRatio: 3 },
);
const WASHER_SIZES = [
  ...createOptions('Screw Size', ['#4', '#6', '#8', '#10']),
  ...createInchOptions('Screw Size', [0.25, 0.3125, 0.375, 0.4375, 0.5, 0.625, 0.75, 1], {
    priceRatio: 16,
  }),
  ...createOptions('Screw Size', ['M3', 'M4', 'M5', 'M6', 'M8', 'M10', 'M12', 'M16'], {
    priceRatio: 7,
  }),
];

module.exports = {
  name: 'Fasteners',
  brands: ['Norvane', 'Boltwright', 'Kessick'],
  families: [
    {
      name: 'Hex Head Cap Screw',
      category: 'Screws & Bolts > Bolts > Hex Head Cap Screws',
      price: 0.16,
      isBulk: true,
      draw: drawings.drawHexBolt,
      specs: { 'Drive Style': 'External Hex' },
      axes: [
        createScrewOptions({ minDiameter: 0.23 }),
        createFinishOptions(
          'Material',
          {
            'Zinc-Plated Steel': 'zinc',
            'Hot-Dip Galvanized Steel': 'galvanized',
            'Yellow Zinc Alloy Steel': 'yellowZinc',
            '18-8 Stainless Steel': 'stainless',
          },
          { priceRatio: 2.4 },
        ),
      ],
    },
    {
      name: 'Socket Head Cap Screw',
      category: 'Screws & Bolts > Socket Screws > Socket Head Cap Screws',
      price: 0.26,
      isBulk: true,
      draw: drawings.drawSocketHeadScrew,
      specs: { 'Drive Style': 'Hex Socket' },
      axes: [createScrewOptions(), ALLOY_MATERIALS],
    },
    {
      name: 'Flat Head Socket Screw',
      category: 'Screws & Bolts > Socket Screws > Flat Head Socket Screws',
      price: 0.24,
      isBulk: true,
      draw: drawings.drawFlatHeadScrew,
      specs: { 'Drive Style': 'Hex Socket' },
      axes: [createScrewOptions({ maxDiameter: 0.5, minAspect: 2, maxAspect: 7 }), ALLOY_MATERIALS],
    },
    {
      name: 'Cup Point Set Screw',
      category: 'Screws & Bolts > Socket Screws > Set Screws',
      price: 0.22,
      isBulk: true,
      draw: drawings.drawSetScrew,
      specs: { 'Drive Style': 'Hex Socket' },
      axes: [createScrewOptions({ minAspect: 0.9, maxAspect: 3 }), ALLOY_MATERIALS],
    },
    {
      name: 'Phillips Pan Head Machine Screw',
      category: 'Screws & Bolts > Machine Screws > Pan Head Machine Screws',
      price: 0.09,
      isBulk: true,
      draw: drawings.drawPanHeadScrew,
      specs: { 'Drive Style': 'Phillips' },
      axes: [createScrewOptions({ maxDiameter: 0.25 }), GENERAL_MATERIALS],
    },
    {
      name: 'Hex Washer Head Self-Drilling Screw',
      category: 'Screws & Bolts > Sheet Metal Screws > Self-Drilling Screws',
      price: 0.06,
      isBulk: true,
      draw: drawings.drawSelfDrillingScrew,
      axes: [
        createOptions('Screw Size', ['#8', '#10', '#12', '#14'], { priceRatio: 2 }),
        createInchOptions('Length', [0.5, 0.75, 1, 1.25, 1.5, 2, 3], {
          priceRatio: 2.5,
          suffix: 'Long',
        }),
        STEEL_MATERIALS,
      ],
    },
    {
      name: 'Carriage Bolt',
      category: 'Screws & Bolts > Bolts > Carriage Bolts',
      price: 0.15,
      isBulk: true,
      draw: drawings.drawCarriageBolt,
      axes: [
        joinDimensions(
          createOptions('Thread Size', ['1/4"-20', '5/16"-18', '3/8"-16', '1/2"-13'], {
            priceRatio: 3.6,
          }),
          createInchOptions('Length', [1, 1.5, 2, 2.5, 3, 4, 6], { priceRatio: 3.4 }),
        ),
        OUTDOOR_MATERIALS,
      ],
    },
    {
      name: 'Shoulder Eye Bolt',
      category: 'Screws & Bolts > Bolts > Eye Bolts',
      price: 3.4,
      draw: drawings.drawEyeBolt,
      axes: [createThreadOptions({ minDiameter: 0.23 }), STEEL_MATERIALS],
    },
    {
      name: 'Round Bend U-Bolt',
      category: 'Screws & Bolts > Bolts > U-Bolts',
      price: 0.95,
      isBulk: true,
      draw: drawings.drawUBolt,
      axes: [
        createOptions('Thread Size', ['1/4"-20', '5/16"-18', '3/8"-16'], { priceRatio: 1.8 }),
        createInchOptions('Pipe Size', [0.5, 0.75, 1, 1.25, 1.5, 2, 3], {
          priceRatio: 2.2,
          suffix: 'Pipe',
        }),
        STEEL_MATERIALS,
      ],
    },
    {
      name: 'Hex Nut',
      category: 'Nuts & Washers > Nuts > Hex Nuts',
      price: 0.07,
      isBulk: true,
      draw: drawings.drawHexNut,
      axes: [createThreadOptions(), GENERAL_MATERIALS],
    },
    {
      name: 'Nylon Insert Lock Nut',
      category: 'Nuts & Washers > Nuts > Lock Nuts',
      price: 0.1,
      isBulk: true,
      draw: drawings.drawLockNut,
      axes: [createThreadOptions(), STEEL_MATERIALS],
    },
    {
      name: 'Wing Nut',
      category: 'Nuts & Washers > Nuts > Wing Nuts',
      price: 0.24,
      isBulk: true,
      draw: drawings.drawWingNut,
      axes: [createThreadOptions({ minDiameter: 0.13 }), STEEL_MATERIALS],
    },
    {
      name: 'Flat Washer',
      category: 'Nuts & Washers > Washers > Flat Washers',
      price: 0.03,
      isBulk: true,
      draw: drawings.drawFlatWasher,
      axes: [WASHER_SIZES, GENERAL_MATERIALS],
    },
    {
      name: 'Split Lock Washer',
      category: 'Nuts & Washers > Washers > Lock Washers',
      price: 0.03,
      isBulk: true,
      draw: drawings.drawLockWasher,
      axes: [WASHER_SIZES, STEEL_MATERIALS],
    },
    {
      name: 'Wedge Anchor',
      category: 'Anchors & Rivets > Concrete Anchors > Wedge Anchors',
      price: 0.48,
      isBulk: true,
      draw: drawings.drawWedgeAnchor,
      axes: [
        joinDimensions(
          createInchOptions('Diameter', [0.25, 0.375, 0.5, 0.625, 0.75], { priceRatio: 5 }),
          createInchOptions('Length', [2.75, 3, 3.75, 4.25, 5.5, 7], { priceRatio: 2 }),
        ),
        OUTDOOR_MATERIALS,
      ],
    },
    {
      name: 'Dome Head Blind Rivet',
      category: 'Anchors & Rivets > Rivets > Blind Rivets',
      price: 0.05,
      isBulk: true,
      draw: drawings.drawBlindRivet,
      axes: [
        createInchOptions('Diameter', [3 / 32, 1 / 8, 5 / 32, 3 / 16, 1 / 4], { priceRatio: 3 }),
        createInchOptions('Grip Length', [0.125, 0.25, 0.375, 0.5], {
          priceRatio: 1.5,
          suffix: 'Grip',
        }),
        createFinishOptions(
          'Material',
          { Aluminum: 'zinc', Copper: 'copper' },
          { priceRatio: 2.5 },
        ),
      ],
    },
    {
      name: 'Fully Threaded Rod',
      category: 'Rods & Studs > Threaded Rods > Fully Threaded Rods',
      price: 1.3,
      draw: drawings.drawThreadedRod,
      axes: [
        joinDimensions(
          createThreadOptions({ minDiameter: 0.23 }),
          createOptions('Length', [1, 2, 3, 6], { priceRatio: 5, unit: 'ft' }),
        ),
        STEEL_MATERIALS,
      ],
    },
  ],
};
