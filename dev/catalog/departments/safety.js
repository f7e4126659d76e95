const drawings = require('../drawings/safety');
const {
  createColorOptions,
  createFinishOptions,
  createInchOptions,
  createOptions,
} = require('../options');

const HARD_HAT_RATINGS = createOptions(
  'Rating',
  ['Type 1 Class C', 'Type 1 Class E', 'Type 2 Class E'],
  { priceRatio: 1.8 },
);
const SUSPENSIONS = createOptions(
  'Style',
  ['4-Point Pinlock', '4-Point Ratchet', '6-Point Ratchet'],
  { priceRatio: 1.5, suffix: 'Suspension' },
);
const APPAREL_SIZES = createOptions('Size', ['Small', 'Medium', 'Large', 'XL', '2XL']);

module.exports = {
  name: 'Safety',
  brands: ['Wardwell', 'Brightguard', 'Stavik'],
  brandColors: ['red', 'yellow'],
  families: [
    {
      name: 'Hard Hat',
      category: 'Protective Equipment > Head Protection > Hard Hats',
      price: 19,
      draw: drawings.drawHardHat,
      specs: { Material: 'HDPE' },
      axes: [
        HARD_HAT_RATINGS,
        SUSPENSIONS,
        createColorOptions(['White', 'Yellow', 'Orange', 'Blue', 'Green']),
      ],
    },
    {
      name: 'Full Brim Hard Hat',
      category: 'Protective Equipment > Head Protection > Full Brim Hard Hats',
      price: 24,
      draw: drawings.drawFullBrimHardHat,
      specs: { Material: 'HDPE' },
      axes: [HARD_HAT_RATINGS, SUSPENSIONS, createColorOptions(['White', 'Yellow', 'Orange'])],
    },
    {
      name: 'Wraparound Safety Glasses',
      category: 'Protective Equipment > Eye Protection > Safety Glasses',
      price: 2.6,
      uom: 'pair',
      packQty: 12,
      draw: drawings.drawSafetyGlasses,
      specs: { Rating: 'ANSI Z87.1' },
      axes: [
        createFinishOptions(
          'Color',
          { Clear: 'clear', Smoke: 'black', Amber: 'yellow' },
          { priceRatio: 1.1, suffix: 'Lens' },
        ),
        createOptions('Finish', ['Uncoated', 'Anti-Scratch', 'Anti-Fog'], { priceRatio: 2.2 }),
      ],
    },
    {
      name: 'Over-the-Head Earmuffs',
      category: 'Protective Equipment > Hearing Protection > Earmuffs',
      price: 13,
      draw: drawings.drawEarmuffs,
      axes: [
        createOptions('Rating', [21, 23, 25, 27, 30], { priceRatio: 2.2, unit: 'dB NRR' }),
        createOptions('Style', ['Standard', 'Dielectric'], { priceRatio: 1.2 }),
      ],
    },
    {
      name: 'Coated Work Gloves',
      category: 'Gloves & Clothing > Gloves > Coated Gloves',
      price: 2.1,
      uom: 'pair',
      packQty: 12,
      draw: drawings.drawWorkGloves,
      axes: [
        createFinishOptions(
          'Material',
          { Latex: 'orange', Polyurethane: 'blue', 'Foam Nitrile': 'black' },
          { priceRatio: 1.5, suffix: 'Palm' },
        ),
        createOptions('Rating', ['Cut Level A1', 'Cut Level A2', 'Cut Level A4', 'Cut Level A6'], {
          priceRatio: 4,
        }),
        APPAREL_SIZES,
      ],
    },
    {
      name: 'Disposable Nitrile Gloves',
      category: 'Gloves & Clothing > Gloves > Disposable Gloves',
      price: 9.8,
      uom: 'box',
      draw: drawings.drawDisposableGloves,
      axes: [
        createOptions('Thickness', [3, 4, 6, 8], { priceRatio: 2.2, unit: 'mil' }),
        createColorOptions(['Blue', 'Black']),
        APPAREL_SIZES,
        createOptions('Package', ['Box of 100']),
      ],
    },
    {
      name: 'High-Visibility Safety Vest',
      category: 'Gloves & Clothing > High-Visibility Clothing > Vests',
      price: 8.4,
      draw: drawings.drawSafetyVest,
      specs: { Rating: 'ANSI Class 2' },
      axes: [
        createOptions('Style', ['Hook and Loop', 'Zipper', 'Breakaway'], { priceRatio: 1.7 }),
        createColorOptions(['Lime', 'Orange']),
        APPAREL_SIZES,
      ],
    },
    {
      name: 'Lockout Padlock',
      category: 'Facility Safety > Lockout & Tagout > Lockout Padlocks',
      price: 14,
      draw: drawings.drawPadlock,
      axes: [
        createInchOptions('Height', [1.5, 3], { priceRatio: 1.2, suffix: 'Shackle' }),
        createOptions('Style', ['Keyed Different', 'Keyed Alike']),
        createColorOptions(['Red', 'Yellow']),
      ],
    },
    {
      name: 'Reflective Traffic Cone',
      category: 'Facility Safety > Traffic Control > Traffic Cones',
      price: 12,
      draw: drawings.drawTrafficCone,
      axes: [
        createInchOptions('Height', [12, 18, 28, 36], { priceRatio: 3.2 }),
        createColorOptions(['Orange', 'Lime']),
      ],
    },
    {
      name: 'Dry Chemical Fire Extinguisher',
      category: 'Facility Safety > Fire Protection > Fire Extinguishers',
      price: 34,
      draw: drawings.drawFireExtinguisher,
      finish: 'red',
      axes: [
        createOptions('Capacity', [2.5, 5, 10, 20], { priceRatio: 4.6, unit: 'lb' }),
        createOptions('Rating', ['Class BC', 'Class ABC'], { priceRatio: 1.1 }),
      ],
    },
  ],
};
