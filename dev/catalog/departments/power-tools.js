const drawings = require('../drawings/power-tools');
const { createInchOptions, createOptions } = require('../options');

const VOLTAGES = createOptions('Voltage', [12, 18, 20], { priceRatio: 1.5, unit: 'V' });
const MOTOR_TYPES = createOptions('Motor Type', ['Brushed', 'Brushless'], { priceRatio: 1.3 });
const KITS = createOptions('Style', ['1-Battery Kit', '2-Battery Kit'], { priceRatio: 1.35 });

module.exports = {
  name: 'Power Tools',
  brands: ['Voltrek', 'Brandt & Hale', 'Ironquill'],
  brandColors: ['teal', 'orange', 'red'],
  families: [
    {
      name: 'Cordless Drill/Driver',
      category: 'Cordless Tools > Drills & Drivers > Cordless Drills',
      price: 98,
      draw: drawings.drawCordlessDrill,
      axes: [
        VOLTAGES,
        createInchOptions('Drive Size', [0.375, 0.5], { priceRatio: 1.2, suffix: 'Chuck' }),
        MOTOR_TYPES,
        KITS,
      ],
    },
    {
      name: 'Cordless Impact Wrench',
      category: 'Cordless Tools > Drills & Drivers > Impact Wrenches',
      price: 149,
      draw: drawings.drawImpactWrench,
      axes: [
        VOLTAGES,
        createInchOptions('Drive Size', [0.375, 0.5], { priceRatio: 1.2, suffix: 'Drive' }),
        MOTOR_TYPES,
        KITS,
      ],
    },
    {
      name: 'Lithium-Ion Battery Pack',
      category: 'Cordless Tools > Batteries & Chargers > Battery Packs',
      price: 42,
      draw: drawings.drawBatteryPack,
      axes: [
        VOLTAGES,
        createOptions('Capacity', [2, 3, 4, 5, 6, 8], { priceRatio: 3, unit: 'Ah' }),
      ],
    },
    {
      name: 'Angle Grinder',
      category: 'Corded Tools > Grinders > Angle Grinders',
      price: 64,
      draw: drawings.drawAngleGrinder,
      specs: { Voltage: '120 V' },
      axes: [
        createInchOptions('Diameter', [4.5, 5, 6], { priceRatio: 1.4, suffix: 'Wheel' }),
        createOptions('Current', [7.5, 11, 13], { priceRatio: 1.7, unit: 'A' }),
        createOptions('Style', ['Slide Switch', 'Paddle Switch'], { priceRatio: 1.08 }),
      ],
    },
  ],
};
