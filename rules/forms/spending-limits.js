const { isBlank } = require('../fields');

const MAX_LIMIT_CENTS = 1_000_000_000;
const LIMIT_MESSAGE = 'Enter an amount from $0 to $10,000,000, or leave it empty for no limit.';
const DOLLARS_PATTERN = /^\$?\s*(\d+|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/;

/** Converts typed dollars such as "$1,250.50" to cents. Returns null if blank and NaN if invalid. */
function parseLimitCents(dollars) {
  if (isBlank(dollars)) return null;
  if (!DOLLARS_PATTERN.test(dollars.trim())) return NaN;
  return Math.round(Number(dollars.replace(/[$,]/g, '')) * 100);
}

function validateLimitCents(cents) {
  if (cents === null) return undefined;
  const isValid = Number.isInteger(cents) && cents >= 0 && cents <= MAX_LIMIT_CENTS;
  return isValid ? undefined : LIMIT_MESSAGE;
}

const validateLimitDollars = (dollars) => validateLimitCents(parseLimitCents(dollars));

/** The API body, in cents. Null means no limit. */
const spendingLimitsForm = {
  orderLimitCents: validateLimitCents,
  monthlyLimitCents: validateLimitCents,
};

/** The same rules for the screen, where the amounts are typed in dollars. */
const typedSpendingLimitsForm = {
  orderLimit: validateLimitDollars,
  monthlyLimit: validateLimitDollars,
};

module.exports = { parseLimitCents, spendingLimitsForm, typedSpendingLimitsForm };
