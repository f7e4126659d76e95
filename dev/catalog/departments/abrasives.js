const drawings = require('../drawings/abrasives');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  joinDimensions,
} = require('../options');

const createGritOptions = (grits) => createOptions('Grit', grits, { suffix: 'Grit' });
const GRAINS = createFinishOptions(
  'Material',
  { 'Aluminum Oxide': 'brown', 'Zirconia Alumina': 'blue', Ceramic: 'red' },
  { priceRatio: 1.8 },
);

module.exports = {
  name: 'Abrasives',
  brands: ['Gritwell', 'Emberline', 'Carbrook'],
  families: [
    {
      name: 'Flap Disc',
      category: 'Sanding > Abrasive Discs > Flap Discs',
      price: 3.9,
      packQty: 10,
      draw: drawings.drawFlapDisc,
      axes: [
        createInchOptions('Diameter', [4, 4.5, 5, 7], { priceRatio: 2 }),
        createOptions('Style', ['Type 27', 'Type 29']),
        createGritOptions([40, 60, 80, 120]),
        GRAINS,
      ],
    },
    {
      name: 'Hook and Loop Sanding Disc',
      category: 'Sanding > Abrasive Discs > Sanding Discs',
      price: 0.42,
      packQty: 50,
      draw: drawings.drawSandingDisc,
      axes: [
        createInchOptions('Diameter', [5, 6, 8], { priceRatio: 2 }),
        createGritOptions([40, 60, 80, 100, 120, 150, 180, 220, 320, 400]),
        GRAINS,
      ],
    },
    {
      name: 'Cut-Off Wheel',
      category: 'Cutting & Grinding > Abrasive Wheels > Cut-Off Wheels',
      price: 1.45,
      packQty: 25,
      draw: drawings.drawCutOffWheel,
      specs: { 'Bore Diameter': '7/8"' },
      axes: [
        joinDimensions(
          createInchOptions('Diameter', [4, 4.5, 5, 6, 7, 9], { priceRatio: 2.8 }),
          createInchOptions('Thickness', [3 / 64, 1 / 16, 3 / 32, 1 / 8], { priceRatio: 1.2 }),
        ),
        GRAINS,
      ],
    },
    {
      name: 'Bench Grinding Wheel',
      category: 'Cutting & Grinding > Abrasive Wheels > Grinding Wheels',
      price: 17,
      draw: drawings.drawGrindingWheel,
      axes: [
        joinDimensions(
          createInchOptions('Diameter', [6, 7, 8, 10], { priceRatio: 2.6 }),
          createInchOptions('Thickness', [0.75, 1], { priceRatio: 1.2 }),
        ),
        createGritOptions([36, 60, 80, 100]),
        createFinishOptions(
          'Material',
          { 'Aluminum Oxide': 'gray', 'Silicon Carbide': 'sage' },
          { priceRatio: 1.6 },
        ),
      ],
    },
  ],
};
