// A department lists families. Each combination of a family's options is one variant.
//
// name, category   The start of each product name; category levels 2 to 4.
// axes, price      Lists of options; the price in dollars before their price factors.
// draw, finish     The drawing function; its finish if no option has one (default: brandColors).
// specs            Specs that all variants share.
// uom, packQty     The unit and the order multiple. With isBulk, packQty depends on the price.
// partNumberSpec   The spec that is also the manufacturer's part number.
// modelCode        For repair parts, the letters in the equipment's model numbers.
const DEPARTMENTS = [
  require('./departments/fasteners'),
  require('./departments/hand-tools'),
  require('./departments/power-tools'),
  require('./departments/cutting-tools'),
  require('./departments/abrasives'),
  require('./departments/plumbing'),
  require('./departments/pneumatics'),
  require('./departments/electrical'),
  require('./departments/power-transmission'),
  require('./departments/safety'),
  require('./departments/material-handling'),
  require('./departments/chemicals'),
  require('./departments/janitorial'),
  require('./departments/repair-parts'),
];

/** Returns the Cartesian product of `axes`. */
function combineOptions(axes) {
  let combinations = [[]];
  for (const axis of axes) {
    combinations = combinations.flatMap((options) => axis.map((option) => [...options, option]));
  }
  return combinations;
}

function createVariant(family, options, index) {
  return {
    index,
    description: [family.name, ...options.map((option) => option.label)].join(', '),
    specs: Object.assign({}, ...options.map((option) => option.specs), family.specs),
    price: options.reduce((price, option) => price * option.priceFactor, family.price),
    finish: options.find((option) => option.finish)?.finish ?? family.finish,
    modelSeries: options.find((option) => option.modelSeries)?.modelSeries,
    isSpecialty: options.some((option) => option.isSpecialty),
  };
}

function expandFamily(department, family) {
  return {
    uom: 'each',
    packQty: 1,
    brands: department.brands,
    brandColors: department.brandColors,
    ...family,
    categoryPath: [department.name, ...family.category.split(' > ')],
    slug: family.name.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
    initials: family.name
      .match(/\b[A-Z]/g)
      .slice(0, 2)
      .join(''),
    variants: combineOptions(family.axes).map((options, index) =>
      createVariant(family, options, index),
    ),
  };
}

const FAMILIES = DEPARTMENTS.flatMap((department) =>
  department.families.map((family) => expandFamily(department, family)),
);

// The product page lists specs in column order, so dimensions come before these.
const DESCRIPTIVE_SPEC_NAMES = ['Material', 'Finish', 'Color', 'Drive Style', 'Style', 'Rating'];

function listSpecNames() {
  const variants = FAMILIES.flatMap((family) => family.variants);
  const names = new Set(variants.flatMap((variant) => Object.keys(variant.specs)));
  const dimensionNames = [...names].filter((name) => !DESCRIPTIVE_SPEC_NAMES.includes(name));
  return [...dimensionNames, ...DESCRIPTIVE_SPEC_NAMES];
}

const SPEC_NAMES = listSpecNames();

module.exports = { FAMILIES, SPEC_NAMES };
