/** The canonical symbol of each unit, and its other spellings. */
const SPELLINGS_BY_UNIT = {
  in: ['"', "''", 'inch', 'inches', 'inchs'],
  ft: ["'", 'foot', 'feet'],
  yd: ['yds', 'yard', 'yards'],
  mm: ['millimeter', 'millimeters'],
  cm: ['centimeter', 'centimeters'],
  sqft: ['sq ft', 'sq. ft', 'sq.ft', 'square foot', 'square feet'],
  cuft: ['cu ft', 'cu. ft', 'cu.ft', 'cubic foot', 'cubic feet', 'cubic ft', 'cu'],
  gal: ['gals', 'gallon', 'gallons'],
  qt: ['quart', 'quarts'],
  ml: [],
  oz: ['ounce', 'ounces', 'fl oz', 'fl. oz'],
  lb: ['lbs', 'pound', 'pounds'],
  kg: [],
  v: ['volt', 'volts'],
  a: ['amp', 'amps', 'ampere', 'amperes'],
  w: ['watt', 'watts'],
  kw: ['kilowatt', 'kilowatts'],
  ah: [],
  hp: ['horsepower', 'horse power'],
  hz: ['hertz'],
  ga: ['gauge', 'gage', 'awg'],
  deg: ['°', 'degree', 'degrees'],
  psi: [],
  rpm: [],
  btu: ['btus'],
  cfm: [],
  gpm: [],
  mil: ['mils'],
};

const UNIT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_UNIT).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit]),
  ),
);

/** Catalogs often omit these units ("2 x 4", "M8 x 30"). "#" marks a numbered size. */
const IMPLICIT_UNITS = new Set(['in', 'ft', 'mm', '#']);

function toSpellingPattern(spelling) {
  const escaped = spelling.replaceAll('.', '\\.');
  if (!/[a-z]/.test(spelling)) return escaped;
  // A single letter is not a unit in "A2", "A-2", "V-belt" or "w/".
  if (spelling.length === 1) return `${escaped}(?![a-z\\d]|(?<= .)[-/]|(?<= v) belt)`;
  return `${escaped}(?:(?![a-z])|(?=x[\\d ]))`;
}

const longestFirst = [...UNIT_BY_SPELLING.keys()].sort((a, b) => b.length - a.length);
// "24VDC" is read as the unit "V" and the word "DC".
const UNIT_PATTERN = new RegExp(
  `[ -]?(v(?=[ad]c\\b)|${longestFirst.map(toSpellingPattern).join('|')})`,
  'y',
);

/** Returns `{ unit, spelling, end }` for the unit at `index` of lowercase `text`, or null. */
function readUnit(text, index) {
  UNIT_PATTERN.lastIndex = index;
  const match = UNIT_PATTERN.exec(text);
  if (!match) return null;
  return { unit: UNIT_BY_SPELLING.get(match[1]), spelling: match[1], end: UNIT_PATTERN.lastIndex };
}

/** Returns the canonical symbol of the unit that is spelled `text`, or undefined. */
const findUnit = (text) => UNIT_BY_SPELLING.get(text);

/** The spellings that are long enough for a misspelling of them to be recognized. */
const UNIT_WORDS = [...UNIT_BY_SPELLING.keys()].filter((spelling) => /^[a-z]{4,}$/.test(spelling));

module.exports = { IMPLICIT_UNITS, UNIT_WORDS, findUnit, readUnit };
