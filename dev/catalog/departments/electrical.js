const drawings = require('../drawings/electrical');
const {
  createColorOptions,
  createFinishOptions,
  createInchOptions,
  createOptions,
  joinDimensions,
} = require('../options');

module.exports = {
  name: 'Electrical',
  brands: ['Amperly', 'Farrow & Finch', 'Ohmstead'],
  families: [
    {
      name: 'THHN Building Wire',
      category: 'Wire & Cable > Single Conductor > Building Wire',
      price: 24,
      uom: 'spool',
      draw: drawings.drawWireSpool,
      specs: { Voltage: '600 V', Material: 'Copper' },
      axes: [
        createOptions('Wire Size', [14, 12, 10], { priceRatio: 2.2, unit: 'AWG' }),
        createOptions('Style', ['Solid', 'Stranded'], { priceRatio: 1.1 }),
        createOptions('Length', [100, 250, 500], { priceRatio: 3.8, unit: 'ft' }),
        createColorOptions(['Black', 'White', 'Red', 'Green']),
      ],
    },
    {
      name: 'Nylon Cable Tie',
      category: 'Wire & Cable > Cable Management > Cable Ties',
      price: 0.03,
      packQty: 100,
      draw: drawings.drawCableTie,
      axes: [
        createInchOptions('Length', [4, 6, 8, 11, 14, 18, 24], { priceRatio: 5 }),
        createOptions('Capacity', [18, 40, 50, 120], { priceRatio: 2.6, unit: 'lb' }),
        createColorOptions(['Black', 'Blue']),
      ],
    },
    {
      name: 'Twist-On Wire Connector',
      category: 'Wiring Supplies > Connectors > Twist-On Connectors',
      price: 0.09,
      packQty: 100,
      draw: drawings.drawWireConnector,
      axes: [
        createFinishOptions(
          'Wire Size',
          { '22-14 AWG': 'orange', '18-12 AWG': 'yellow', '18-10 AWG': 'red' },
          { priceRatio: 1.8 },
        ),
        createOptions('Style', ['Standard', 'High-Temperature', 'Weatherproof'], { priceRatio: 4 }),
      ],
    },
    {
      name: 'Vinyl Electrical Tape',
      category: 'Wiring Supplies > Insulation > Electrical Tape',
      price: 1.6,
      uom: 'roll',
      packQty: 10,
      draw: drawings.drawElectricalTape,
      axes: [
        joinDimensions(
          createInchOptions('Width', [0.5, 0.75, 1], { priceRatio: 1.8 }),
          createOptions('Length', [20, 66], { priceRatio: 2.2, unit: 'ft' }),
        ),
        createColorOptions(['Black', 'Red', 'Blue']),
      ],
    },
    {
      name: 'Duplex Receptacle',
      category: 'Wiring Supplies > Outlets > Straight Blade Receptacles',
      price: 2.4,
      draw: drawings.drawReceptacle,
      specs: { Voltage: '125 V' },
      axes: [
        createOptions('Current', [15, 20], { priceRatio: 1.3, unit: 'A' }),
        createOptions('Rating', ['Commercial Grade', 'Industrial Grade', 'Hospital Grade'], {
          priceRatio: 4,
        }),
        createColorOptions(['Ivory', 'White']),
      ],
    },
    {
      name: 'Cartridge Fuse',
      category: 'Circuit Protection > Fuses > Cartridge Fuses',
      price: 5.2,
      draw: drawings.drawFuse,
      axes: [
        createOptions('Current', [1, 2, 3, 5, 6, 8, 10, 15, 20, 25, 30, 40, 50, 60], {
          priceRatio: 1.8,
          unit: 'A',
        }),
        createOptions('Voltage', [250, 600], { priceRatio: 2, unit: 'V' }),
        createFinishOptions(
          'Style',
          { 'Fast-Acting': 'blue', 'Time-Delay': 'orange' },
          { priceRatio: 1.3 },
        ),
      ],
    },
    {
      name: 'DIN Rail Circuit Breaker',
      category: 'Circuit Protection > Circuit Breakers > Miniature Circuit Breakers',
      price: 13,
      draw: drawings.drawCircuitBreaker,
      finish: 'blue',
      axes: [
        createOptions('Current', [2, 4, 6, 10, 16, 20, 25, 32, 40, 63], {
          priceRatio: 1.4,
          unit: 'A',
        }),
        createOptions('Poles', [1, 2, 3], { priceRatio: 3.2, suffix: 'Pole' }),
        createOptions('Style', ['B Curve', 'C Curve', 'D Curve']),
      ],
    },
    {
      name: 'A19 LED Light Bulb',
      category: 'Lighting > Light Bulbs > LED Bulbs',
      price: 2.3,
      packQty: 6,
      draw: drawings.drawLightBulb,
      finish: 'warmWhite',
      specs: { Voltage: '120 V' },
      axes: [
        createOptions('Power', [6, 9, 12, 15], { priceRatio: 2.4, unit: 'W' }),
        createOptions('Color', ['2700K', '3000K', '4000K', '5000K']),
        createOptions('Style', ['Non-Dimmable', 'Dimmable'], { priceRatio: 1.3 }),
      ],
    },
  ],
};
