// A department lists families. A family has a `name`, a `category` (levels 2 to 4), a base `price` in
// dollars, a `draw` function and `axes` of options; each combination of options is one variant.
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

const ALL_VARIANTS = FAMILIES.flatMap((family) => family.variants);
const SPEC_NAMES = [...new Set(ALL_VARIANTS.flatMap((variant) => Object.keys(variant.specs)))];

module.exports = { FAMILIES, SPEC_NAMES };
