// A field is a function from a value to what is wrong with it, or undefined. A form is an object of
// fields (see forms/), and both the screen and the route check against the same one.
const { QTY_MESSAGE, isQty } = require('./quantity');

const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (value) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

const text =
  (label, { min = 1, max = 120, optional = false, pattern, message } = {}) =>
  (value) => {
    if (isBlank(value)) return optional ? undefined : `${label} is required.`;
    if (typeof value !== 'string' || !isStorable(value)) return `${label} must be plain text.`;
    if (value.length > max) return `${label} can be up to ${max} characters.`;
    if (value.trim().length < min) return `${label} needs at least ${min} characters.`;
    return pattern && !pattern.test(value.trim()) ? message : undefined;
  };

// Rejects misplaced dots and the invisible characters of a pasted address, as SMTP servers do.
const EMAIL_PATTERN =
  /^(?!\.|.*\.[.@])[^\s\p{Cc}\p{Cf}@,;:<>"()[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const email = (label = 'Email', options) =>
  text(label, {
    max: 254,
    pattern: EMAIL_PATTERN,
    message: 'Enter an email address such as name@company.com.',
    ...options,
  });

/** Gives a field its own clean-up of valid text, in place of trimming. */
const cleanedBy = (clean, field) => Object.assign(field, { clean });

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const id = (label, options) =>
  cleanedBy(
    (value) => value.trim().toLowerCase(),
    text(label, { pattern: UUID, message: `${label} is not valid.`, ...options }),
  );

const oneOf =
  (label, choices, { optional = false } = {}) =>
  (value) =>
    choices.includes(value) || (optional && isBlank(value))
      ? undefined
      : `${label} must be one of: ${choices.join(', ')}.`;

const flag = (label, options) => oneOf(label, [true, false], options);

const quantity = () => (value) => (isQty(value) ? undefined : QTY_MESSAGE);

module.exports = { isBlank, cleanedBy, text, email, id, oneOf, flag, quantity };
