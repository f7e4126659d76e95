// An option is one value of a family's axis (a size, a material): `label` goes into the product's
// name, `specs` into its spec columns, `priceFactor` scales its price and `finish` colors its image.

/** Returns the numbers from `first` to `last` inclusive. */
function createRange(first, last, step = 1) {
  const length = Math.floor((last - first) / step + 1e-9) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

/** Formats `inches` to the nearest 64th: 1.5 is `1-1/2"`. */
function formatInches(inches) {
  const whole = Math.floor(inches);
  let numerator = Math.round((inches - whole) * 64);
  let denominator = 64;
  if (numerator === 0) return `${whole}"`;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const fraction = `${numerator}/${denominator}"`;
  return whole === 0 ? fraction : `${whole}-${fraction}`;
}

/**
 * Creates an option for each of `values`. The last costs `priceRatio` times the first. `unit`
 * follows the value in both the spec and the name; `suffix` follows it in the name only.
 */
function createOptions(specName, values, { priceRatio = 1, unit, suffix } = {}) {
  return values.map((value, index) => {
    const specValue = unit ? `${value} ${unit}` : String(value);
    return {
      label: suffix ? `${specValue} ${suffix}` : specValue,
      specs: { [specName]: specValue },
      priceFactor: priceRatio ** (index / Math.max(values.length - 1, 1)),
    };
  });
}

function createInchOptions(specName, inchValues, settings) {
  return createOptions(specName, inchValues.map(formatInches), settings);
}

/** `finishByValue` maps each spec value to a finish name of `graphics/finishes.js`. */
function createFinishOptions(specName, finishByValue, settings) {
  return createOptions(specName, Object.keys(finishByValue), settings).map((option) => ({
    ...option,
    finish: finishByValue[option.specs[specName]],
  }));
}

function createColorOptions(colors) {
  return createOptions('Color', colors).map((option) => ({
    ...option,
    finish: option.label.toLowerCase(),
  }));
}

/** Combines two axes into one whose labels read `1/2" x 3"`. */
function joinDimensions(firstOptions, secondOptions) {
  return firstOptions.flatMap((first) =>
    secondOptions.map((second) => ({
      label: `${first.label} x ${second.label}`,
      specs: { ...first.specs, ...second.specs },
      priceFactor: first.priceFactor * second.priceFactor,
      isSpecialty: first.isSpecialty || second.isSpecialty,
    })),
  );
}

/** Marks uncommon `options`, which only large catalogs contain. */
function markSpecialty(options) {
  return options.map((option) => ({ ...option, isSpecialty: true }));
}

module.exports = {
  createRange,
  formatInches,
  createOptions,
  createInchOptions,
  createFinishOptions,
  createColorOptions,
  joinDimensions,
  markSpecialty,
};
