const { isBlank } = require('../fields');

const ISO_DATE_PATTERN = /^2\d{3}-\d\d-\d\d$/;

function isCalendarDate(value) {
  if (typeof value !== 'string' || !ISO_DATE_PATTERN.test(value)) return false;
  const date = new Date(`${value}T00:00:00Z`);
  // The comparison rejects a day that overflows its month, such as February 30.
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}

function createDateField(label) {
  return (value) => {
    if (isBlank(value) || isCalendarDate(value)) return undefined;
    return `${label} must be a date such as 2027-01-31.`;
  };
}

/** An inclusive range of warehouse dates. Both ends are optional. */
const periodForm = { from: createDateField('The start'), to: createDateField('The end') };

module.exports = { periodForm };
