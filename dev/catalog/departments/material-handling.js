const drawings = require('../drawings/material-handling');
const {
  createColorOptions,
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
  joinDimensions,
  markSpecialty,
} = require('../options');

const BOX_LENGTHS = [
  ...createInchOptions('Length', [12, 14, 16, 18, 24], { priceRatio: 1.8 }),
  ...markSpecialty(createInchOptions('Length', createRange(13, 47, 2), { priceRatio: 3.5 })),
];
const BOX_FOOTPRINTS = joinDimensions(
  BOX_LENGTHS,
  createInchOptions('Width', [6, 8, 10, 12], { priceRatio: 1.6 }),
);

module.exports = {
  name: 'Material Handling',
  brands: ['Haulbrook', 'Stowmark', 'Loadwright'],
  families: [
    {
      name: 'Swivel Plate Caster',
      category: 'Carts & Casters > Casters > Plate Casters',
      price: 7.4,
      draw: drawings.drawCaster,
      axes: [
        createInchOptions('Diameter', [2, 3, 4, 5, 6, 8], { priceRatio: 3.4, suffix: 'Wheel' }),
        createFinishOptions(
          'Material',
          { Rubber: 'rubber', Polyurethane: 'red' },
          { priceRatio: 1.4 },
        ),
        createOptions('Rating', ['Light Duty', 'Medium Duty', 'Heavy Duty'], { priceRatio: 2.6 }),
      ],
    },
    {
      name: 'Screw Pin Anchor Shackle',
      category: 'Lifting & Rigging > Rigging Hardware > Shackles',
      price: 3.6,
      draw: drawings.drawShackle,
      axes: [
        createInchOptions('Size', [0.25, 0.3125, 0.375, 0.5, 0.625, 0.75, 0.875, 1], {
          priceRatio: 10,
        }),
        createFinishOptions(
          'Material',
          { 'Galvanized Steel': 'galvanized', '316 Stainless Steel': 'stainless' },
          { priceRatio: 2.8 },
        ),
      ],
    },
    {
      name: 'Stacking Storage Bin',
      category: 'Storage & Shipping > Bins > Stacking Bins',
      price: 2.9,
      packQty: 6,
      draw: drawings.drawStorageBin,
      specs: { Material: 'Polypropylene' },
      axes: [
        joinDimensions(
          createInchOptions('Length', [7.375, 10.875, 14.75, 18], { priceRatio: 2.6 }),
          createInchOptions('Width', [4.125, 5.5, 8.25], { priceRatio: 2 }),
        ),
        createColorOptions(['Blue', 'Red', 'Yellow']),
      ],
    },
    {
      name: 'Corrugated Shipping Box',
      category: 'Storage & Shipping > Packaging > Shipping Boxes',
      price: 0.62,
      packQty: 25,
      draw: drawings.drawShippingBox,
      finish: 'kraft',
      axes: [
        joinDimensions(
          BOX_FOOTPRINTS,
          createInchOptions('Height', [4, 6, 8, 12], { priceRatio: 1.5 }),
        ),
        createOptions('Style', ['Single Wall', 'Double Wall'], { priceRatio: 1.9 }),
      ],
    },
  ],
};
