// A finish is a color ramp plus a reflection model. A "tone" is a position on the ramp, from -1
// (shadow) through 0 (base color) to 1 (highlight).
const { registerDefinition } = require('./svg');

// `roundTones` and `flatTones` map gradient offsets, in percent, to tones across a cylinder and a plane.
const METAL = {
  isMetal: true,
  specularity: 0.9,
  roundTones: {
    0: -0.5,
    7: 0.1,
    19: 0.9,
    29: 1,
    41: 0.25,
    55: -0.25,
    68: -0.85,
    78: -0.55,
    91: 0.2,
    100: -0.55,
  },
  flatTones: { 0: 0.8, 28: 0.3, 46: 0.7, 60: 0.05, 82: -0.25, 100: 0.15 },
};
const GLOSS = {
  specularity: 0.75,
  roundTones: { 0: -0.3, 10: 0.05, 19: 0.3, 24: 0.7, 31: 0.22, 55: -0.05, 86: -0.6, 100: -0.45 },
  flatTones: { 0: 0.25, 45: 0.02, 100: -0.2 },
};
const MATTE = {
  specularity: 0.2,
  roundTones: { 0: -0.2, 24: 0.35, 55: 0, 90: -0.6, 100: -0.55 },
  flatTones: { 0: 0.22, 100: -0.15 },
};

const parseColor = (hex) => hex.match(/\w\w/g).map((channel) => parseInt(channel, 16));

function createFinish(reflection, shadow, base, highlight) {
  return {
    ...reflection,
    shadow: parseColor(shadow),
    base: parseColor(base),
    highlight: parseColor(highlight),
  };
}

const FINISHES = {
  blackOxide: createFinish(METAL, '#08090b', '#33363c', '#989ea8'),
  brass: createFinish(METAL, '#553a0a', '#cda23f', '#fff3bd'),
  bronze: createFinish(METAL, '#45270f', '#b07f48', '#f8dfb4'),
  chrome: createFinish(METAL, '#12151a', '#a3aab3', '#fafbfd'),
  copper: createFinish(METAL, '#511f0c', '#c7734a', '#ffdcc4'),
  galvanized: createFinish(METAL, '#4a5057', '#999fa6', '#dde1e5'),
  stainless: createFinish(METAL, '#2e2e2e', '#a9a9a7', '#fbfbf9'),
  toolSteel: createFinish(METAL, '#1b1d21', '#70757c', '#d3d7dc'),
  yellowZinc: createFinish(METAL, '#4a4017', '#bfa955', '#fbf3c4'),
  zinc: createFinish(METAL, '#262d36', '#a6b0bb', '#f6fafd'),

  black: createFinish(GLOSS, '#040405', '#26282c', '#a9aeb6'),
  blue: createFinish(GLOSS, '#06204f', '#1a62c9', '#cfe5ff'),
  clear: createFinish(GLOSS, '#6d8ba0', '#cfe2ec', '#ffffff'),
  green: createFinish(GLOSS, '#07361b', '#1d9150', '#ccf5dc'),
  ivory: createFinish(GLOSS, '#8d8161', '#eae0c3', '#fffef6'),
  lime: createFinish(GLOSS, '#5d7a05', '#c6e821', '#fbffd6'),
  orange: createFinish(GLOSS, '#7d2a02', '#f9711a', '#ffe3c7'),
  red: createFinish(GLOSS, '#4f0608', '#d21f26', '#ffd0c9'),
  teal: createFinish(GLOSS, '#03302f', '#0c8583', '#c2f1ec'),
  warmWhite: createFinish(GLOSS, '#b3a180', '#fbf3dd', '#ffffff'),
  white: createFinish(GLOSS, '#858c96', '#e9ebee', '#ffffff'),
  yellow: createFinish(GLOSS, '#8a5a00', '#fac50f', '#fffbda'),

  brown: createFinish(MATTE, '#38150c', '#8c4029', '#dfa283'),
  castIron: createFinish(MATTE, '#0d0e10', '#44474c', '#b4b8bf'),
  gray: createFinish(MATTE, '#2f343a', '#80868e', '#dfe3e8'),
  kraft: createFinish(MATTE, '#65421e', '#c59a62', '#f6e0b9'),
  paper: createFinish(MATTE, '#8f8c84', '#eceae4', '#ffffff'),
  rubber: createFinish(MATTE, '#050506', '#26272a', '#83878e'),
  sage: createFinish(MATTE, '#25443a', '#67a08a', '#d0eadf'),
  wood: createFinish(MATTE, '#66380f', '#d19c58', '#fdebc4'),
};

function getToneColor(finish, tone) {
  const target = tone < 0 ? finish.shadow : finish.highlight;
  const weight = Math.min(Math.abs(tone), 1);
  const channels = finish.base.map((channel, index) =>
    Math.round(channel + (target[index] - channel) * weight),
  );
  return `rgb(${channels})`;
}

function createStops(finish, toneByOffset, toneShift) {
  return Object.entries(toneByOffset).map(
    ([offset, tone]) =>
      `<stop offset="${offset}%" stop-color="${getToneColor(finish, tone + toneShift)}"/>`,
  );
}

/** Returns the paint of a horizontal cylinder lit from above. */
function createRoundPaint(finish, toneShift = 0) {
  return registerDefinition(
    'linearGradient',
    'x2="0" y2="1"',
    createStops(finish, finish.roundTones, toneShift),
  );
}

/** Returns the paint of the inside of a horizontal cylinder. */
function createConcavePaint(finish, toneShift = 0) {
  return registerDefinition(
    'linearGradient',
    'x2="0" y1="1"',
    createStops(finish, finish.roundTones, toneShift),
  );
}

function createFlatPaint(finish, toneShift = 0) {
  return registerDefinition(
    'linearGradient',
    'x2="0.7" y2="1"',
    createStops(finish, finish.flatTones, toneShift),
  );
}

function createSpherePaint(finish) {
  const toneByOffset = finish.isMetal
    ? { 0: 1, 20: 0.8, 60: -0.2, 80: -0.75, 100: 0 }
    : { 0: 0.5, 35: 0.08, 70: -0.18, 100: -0.6 };
  return registerDefinition(
    'radialGradient',
    'cx="0.38" cy="0.32" r="0.75"',
    createStops(finish, toneByOffset, 0),
  );
}

module.exports = {
  FINISHES,
  createConcavePaint,
  createFlatPaint,
  createRoundPaint,
  createSpherePaint,
  getToneColor,
};
