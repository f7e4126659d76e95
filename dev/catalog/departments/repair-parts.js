const drawings = require('../drawings/repair-parts');
const { createFinishOptions, createOptions, createRange } = require('../options');

/** Creates an option for each equipment series; `modelSeries` determines the compatible models. */
function createSeriesOptions(equipmentName) {
  return createRange(100, 900, 100).map((modelSeries) => ({
    label: `for ${modelSeries} Series ${equipmentName}`,
    specs: { 'Equipment Series': `${modelSeries} Series` },
    priceFactor: 0.8 + modelSeries / 500,
    modelSeries,
  }));
}

const PUMP_PART = { brands: ['Hydrell Pumps', 'Marlin & Cole', 'Westerflow'], modelCode: 'CP' };
const COMPRESSOR_PART = {
  brands: ['Kestrel Air', 'Ingleby Compressor', 'Orrin-Lind'],
  modelCode: 'AC',
};
const HEATER_PART = { brands: ['Thermund', 'Northaire', 'Caldera Climate'], modelCode: 'UH' };
const GRINDER_PART = { brands: ['Voltrek', 'Brandt & Hale', 'Ironquill'], modelCode: 'AG' };
const PUMP_SERIES = createSeriesOptions('Centrifugal Pumps');
const COMPRESSOR_SERIES = createSeriesOptions('Air Compressors');
const HEATER_SERIES = createSeriesOptions('Unit Heaters');

module.exports = {
  name: 'Repair Parts',
  families: [
    {
      ...PUMP_PART,
      name: 'Pump Impeller',
      category: 'Pump Parts > Wet End Parts > Impellers',
      price: 58,
      draw: drawings.drawImpeller,
      axes: [
        createFinishOptions(
          'Material',
          { 'Cast Iron': 'castIron', Bronze: 'bronze', '316 Stainless Steel': 'stainless' },
          { priceRatio: 2.6 },
        ),
        PUMP_SERIES,
      ],
    },
    {
      ...PUMP_PART,
      name: 'Mechanical Shaft Seal',
      category: 'Pump Parts > Seals & Gaskets > Shaft Seals',
      price: 21,
      draw: drawings.drawShaftSeal,
      finish: 'stainless',
      axes: [createOptions('Material', ['Buna-N', 'EPDM', 'FKM'], { priceRatio: 2 }), PUMP_SERIES],
    },
    {
      ...PUMP_PART,
      name: 'Casing Gasket',
      category: 'Pump Parts > Seals & Gaskets > Casing Gaskets',
      price: 5.4,
      draw: drawings.drawGasket,
      axes: [
        createFinishOptions(
          'Material',
          { 'Red Rubber': 'brown', 'Aramid Fiber': 'sage' },
          { priceRatio: 1.8 },
        ),
        PUMP_SERIES,
      ],
    },
    {
      ...COMPRESSOR_PART,
      name: 'Intake Filter Element',
      category: 'Compressor Parts > Filters > Intake Filter Elements',
      price: 9.6,
      draw: drawings.drawFilterElement,
      axes: [
        createFinishOptions(
          'Material',
          { Paper: 'yellow', Polyester: 'paper' },
          { priceRatio: 1.6 },
        ),
        COMPRESSOR_SERIES,
      ],
    },
    {
      ...COMPRESSOR_PART,
      name: 'Valve Spring',
      category: 'Compressor Parts > Valve Parts > Valve Springs',
      price: 2.8,
      packQty: 2,
      draw: drawings.drawSpring,
      finish: 'zinc',
      axes: [
        createOptions('Style', ['Inlet', 'Discharge', 'Unloader'], { priceRatio: 1.4 }),
        COMPRESSOR_SERIES,
      ],
    },
    {
      ...HEATER_PART,
      name: 'Motor Run Capacitor',
      category: 'HVAC Parts > Motor Parts > Capacitors',
      price: 8.2,
      draw: drawings.drawCapacitor,
      finish: 'zinc',
      axes: [createOptions('Voltage', [370, 440], { priceRatio: 1.2, unit: 'V' }), HEATER_SERIES],
    },
    {
      ...HEATER_PART,
      name: 'Fan Blade',
      category: 'HVAC Parts > Fan Parts > Fan Blades',
      price: 27,
      draw: drawings.drawFanBlade,
      finish: 'zinc',
      specs: { Material: 'Aluminum' },
      axes: [createOptions('Style', ['Clockwise', 'Counterclockwise']), HEATER_SERIES],
    },
    {
      ...GRINDER_PART,
      name: 'Carbon Brush Set',
      category: 'Power Tool Parts > Motor Parts > Carbon Brushes',
      price: 5.8,
      uom: 'set',
      draw: drawings.drawCarbonBrushes,
      finish: 'castIron',
      axes: [
        createOptions('Style', ['Standard', 'Auto-Stop'], { priceRatio: 1.4 }),
        createSeriesOptions('Angle Grinders'),
      ],
    },
  ],
};
