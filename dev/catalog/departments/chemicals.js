const drawings = require('../drawings/chemicals');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  joinDimensions,
} = require('../options');

module.exports = {
  name: 'Adhesives & Lubricants',
  brands: ['Bondrick', 'Lubrena', 'Tackford'],
  brandColors: ['blue', 'red'],
  families: [
    {
      name: 'Aerosol Lubricant',
      category: 'Lubricants > Oils & Sprays > Spray Lubricants',
      price: 5.6,
      uom: 'can',
      packQty: 6,
      draw: drawings.drawAerosolCan,
      axes: [
        createOptions(
          'Formula',
          ['Multipurpose', 'Penetrating Oil', 'Silicone', 'White Lithium', 'Dry PTFE'],
          { priceRatio: 1.7 },
        ),
        createOptions('Size', [6, 11, 16], { priceRatio: 1.8, unit: 'oz' }),
      ],
    },
    {
      name: 'Grease Cartridge',
      category: 'Lubricants > Greases > Grease Cartridges',
      price: 5.2,
      packQty: 10,
      draw: drawings.drawGreaseCartridge,
      specs: { Size: '14 oz' },
      axes: [
        createOptions('Formula', ['Lithium', 'Lithium Complex', 'Moly', 'Polyurea', 'Food Grade'], {
          priceRatio: 2.6,
        }),
        createOptions('Rating', ['NLGI 0', 'NLGI 1', 'NLGI 2']),
      ],
    },
    {
      name: 'Threadlocker',
      category: 'Adhesives & Tape > Anaerobic Adhesives > Threadlockers',
      price: 11,
      uom: 'bottle',
      draw: drawings.drawThreadlocker,
      axes: [
        createFinishOptions('Formula', {
          'Medium Strength Blue': 'blue',
          'High Strength Red': 'red',
          'Wicking Green': 'green',
        }),
        createOptions('Size', [10, 50, 250], { priceRatio: 11, unit: 'mL' }),
      ],
    },
    {
      name: 'Duct Tape',
      category: 'Adhesives & Tape > Tape > Duct Tape',
      price: 5.9,
      uom: 'roll',
      draw: drawings.drawDuctTape,
      axes: [
        joinDimensions(
          createInchOptions('Width', [2, 3, 4], { priceRatio: 2 }),
          createOptions('Length', [30, 60], { priceRatio: 1.7, unit: 'yd' }),
        ),
        createOptions('Thickness', [7, 9, 12], { priceRatio: 1.6, unit: 'mil' }),
        createFinishOptions('Color', { Silver: 'galvanized', Black: 'black' }),
      ],
    },
  ],
};
