const drawings = require('../drawings/janitorial');
const {
  createColorOptions,
  createFinishOptions,
  createInchOptions,
  createOptions,
  joinDimensions,
} = require('../options');

module.exports = {
  name: 'Cleaning & Janitorial',
  brands: ['Clearbeck', 'Tidewell', 'Purlane'],
  families: [
    {
      name: 'Trigger Spray Cleaner',
      category: 'Cleaning Chemicals > Ready-to-Use Cleaners > Spray Cleaners',
      price: 3.8,
      uom: 'bottle',
      packQty: 12,
      draw: drawings.drawSprayBottle,
      axes: [
        createFinishOptions(
          'Formula',
          { Glass: 'blue', 'All-Purpose': 'green', 'Citrus Degreaser': 'orange' },
          { priceRatio: 1.7 },
        ),
        createOptions('Size', [16, 24, 32], { priceRatio: 1.5, unit: 'oz' }),
      ],
    },
    {
      name: 'Plastic Pail',
      category: 'Cleaning Equipment > Buckets > Pails',
      price: 3.9,
      draw: drawings.drawPail,
      specs: { Material: 'HDPE' },
      axes: [
        createOptions('Capacity', [1, 2, 3.5, 5, 6], { priceRatio: 2.6, unit: 'gal' }),
        createColorOptions(['White', 'Blue']),
      ],
    },
    {
      name: 'Hardwound Paper Towel',
      category: 'Paper Products > Towels & Wipers > Paper Towel Rolls',
      price: 4.1,
      uom: 'roll',
      packQty: 6,
      draw: drawings.drawPaperTowel,
      axes: [
        joinDimensions(
          createInchOptions('Width', [8, 10], { priceRatio: 1.25 }),
          createOptions('Length', [350, 600, 800, 1000], { priceRatio: 2.5, unit: 'ft' }),
        ),
        createFinishOptions('Color', { Brown: 'kraft', White: 'paper' }, { priceRatio: 1.2 }),
      ],
    },
  ],
};
