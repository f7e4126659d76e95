const drawings = require('../drawings/plumbing');
const {
  createFinishOptions,
  createInchOptions,
  createOptions,
  createRange,
  joinDimensions,
} = require('../options');

const PIPE_SIZES = createInchOptions(
  'Pipe Size',
  [0.125, 0.25, 0.375, 0.5, 0.75, 1, 1.25, 1.5, 2],
  { priceRatio: 7, suffix: 'NPT' },
);
const PIPE_MATERIALS = createFinishOptions(
  'Material',
  {
    'Black Iron': 'castIron',
    'Galvanized Iron': 'galvanized',
    Brass: 'brass',
    '304 Stainless Steel': 'stainless',
  },
  { priceRatio: 3.2 },
);
const VALVE_MATERIALS = createFinishOptions(
  'Material',
  { Brass: 'brass', '316 Stainless Steel': 'stainless' },
  { priceRatio: 2.4 },
);
const PRESSURE_CLASSES = createOptions('Rating', ['Class 150', 'Class 300'], { priceRatio: 2.2 });

module.exports = {
  name: 'Plumbing',
  brands: ['Aquilon', 'Merriflow', 'Dunmarsh'],
  families: [
    {
      name: 'Ball Valve',
      category: 'Valves > Shut-Off Valves > Ball Valves',
      price: 6.2,
      draw: drawings.drawBallValve,
      specs: { 'Max Pressure': '600 psi' },
      axes: [
        PIPE_SIZES.slice(1),
        VALVE_MATERIALS,
        createOptions('Style', ['Standard Port', 'Full Port'], { priceRatio: 1.2 }),
      ],
    },
    {
      name: '90° Pipe Elbow',
      category: 'Pipe & Fittings > Threaded Fittings > Elbows',
      price: 1.3,
      draw: drawings.drawPipeElbow,
      axes: [PIPE_SIZES, PIPE_MATERIALS, PRESSURE_CLASSES],
    },
    {
      name: 'Pipe Tee',
      category: 'Pipe & Fittings > Threaded Fittings > Tees',
      price: 1.8,
      draw: drawings.drawPipeTee,
      axes: [PIPE_SIZES, PIPE_MATERIALS, PRESSURE_CLASSES],
    },
    {
      name: 'Pipe Nipple',
      category: 'Pipe & Fittings > Threaded Pipe > Nipples',
      price: 0.85,
      draw: drawings.drawPipeNipple,
      specs: { Rating: 'Schedule 40' },
      axes: [
        joinDimensions(
          PIPE_SIZES,
          createInchOptions('Length', [2, 2.5, 3, 4, 5, 6, 8, 10, 12], { priceRatio: 4 }),
        ),
        PIPE_MATERIALS,
      ],
    },
    {
      name: 'Hose Barb Adapter',
      category: 'Hose Fittings & Clamps > Hose Fittings > Barbed Fittings',
      price: 1.5,
      isBulk: true,
      draw: drawings.drawHoseBarb,
      axes: [
        joinDimensions(
          createInchOptions('Inside Diameter', [0.25, 0.3125, 0.375, 0.5, 0.625, 0.75], {
            priceRatio: 1.8,
            suffix: 'Hose',
          }),
          PIPE_SIZES.slice(1, 5),
        ),
        VALVE_MATERIALS,
      ],
    },
    {
      name: 'Worm Drive Hose Clamp',
      category: 'Hose Fittings & Clamps > Hose Clamps > Worm Drive Clamps',
      price: 0.82,
      packQty: 10,
      draw: drawings.drawHoseClamp,
      finish: 'stainless',
      axes: [
        createOptions(
          'Size',
          createRange(4, 64, 4).map((size) => `SAE ${size}`),
          { priceRatio: 2.2 },
        ),
        createOptions('Material', ['301 Stainless Steel', '316 Stainless Steel'], {
          priceRatio: 1.9,
        }),
      ],
    },
  ],
};
