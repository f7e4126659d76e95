const { cleanedBy, text } = require('../fields');

/** Formats a ZIP+4 typed with a space or no separator as "60601-1234". */
const normalizePostalCode = (value) => value.trim().replace(/^(\d{5})[ -]?(\d{4})$/, '$1-$2');

/** Uppercases a two-letter state abbreviation. A full state name is stored as typed. */
function normalizeRegion(value) {
  const region = value.trim();
  return region.length === 2 ? region.toUpperCase() : region;
}

const addressForm = {
  label: text('Address name', { max: 60 }),
  line1: text('Street address'),
  line2: text('Building, dock or suite', { optional: true }),
  city: text('City', { max: 60 }),
  region: cleanedBy(normalizeRegion, text('State', { min: 2, max: 40 })),
  postalCode: cleanedBy(
    normalizePostalCode,
    text('ZIP code', {
      pattern: /^\d{5}([ -]?\d{4})?$/,
      message: 'Enter a ZIP code such as 60601.',
    }),
  ),
};

module.exports = { addressForm };
