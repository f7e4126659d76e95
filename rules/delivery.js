const DELIVERY_OPTIONS = ['next_day', 'standard'];

/** Next day where the address allows it, unless the buyer chose standard. */
const deliveryOptionFor = (nextDayEligible, chosen) =>
  nextDayEligible && chosen !== 'standard' ? 'next_day' : 'standard';

const deliveryFeeFor = (option, standardRateCents) =>
  option === 'next_day' ? 0 : standardRateCents;

module.exports = { DELIVERY_OPTIONS, deliveryOptionFor, deliveryFeeFor };
