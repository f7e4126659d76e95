// Wording for orders that the screens, mails and PDFs share.
const { formatDay, formatMoney } = require('./format');

const ORDER_STATUS_TITLES = {
  pending_payment: 'Payment pending',
  placed: 'Placed',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Canceled',
};

const DELIVERY_TITLES = { next_day: 'Next-day delivery', standard: 'Standard delivery' };

const TAX_NOTE = 'Sales tax, where it applies, is added on your invoice.';

const SHORT_DAY_FORMAT = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

const formatShortDay = (isoDate) => SHORT_DAY_FORMAT.format(new Date(`${isoDate}T00:00:00Z`));

const formatAddressLines = ({ line1, line2, city, region, postalCode }) =>
  [line1, line2, `${city}, ${region} ${postalCode}`].filter(Boolean);

const formatCard = ({ brand, last4 }) => `${brand} ending in ${last4}`;

function formatCardExpiry({ expiryMonth, expiryYear, isExpired }) {
  return `${isExpired ? 'Expired' : 'Expires'} ${String(expiryMonth).padStart(2, '0')}/${expiryYear}`;
}

const formatDeliveryFee = (feeCents) => (feeCents === 0 ? 'Free' : formatMoney(feeCents));

function formatPayMethod({ payMethod, card }) {
  if (payMethod === 'terms') return 'Account terms';
  return card ? formatCard(card) : 'Card';
}

function formatDeliveryEstimate({ earliest, latest }) {
  if (earliest === latest) return formatDay(latest);
  return `${formatShortDay(earliest)} to ${formatShortDay(latest)}`;
}

/** `estDelivery` is null when every unit is backordered. */
function formatOrderDelivery({ earliestDelivery, estDelivery }) {
  if (!estDelivery) return 'When stock arrives';
  return formatDeliveryEstimate({ earliest: earliestDelivery ?? estDelivery, latest: estDelivery });
}

const formatTracking = ({ carrier, trackingNumber }) =>
  [carrier, trackingNumber].filter(Boolean).join(' ');

module.exports = {
  ORDER_STATUS_TITLES,
  DELIVERY_TITLES,
  TAX_NOTE,
  formatAddressLines,
  formatCard,
  formatCardExpiry,
  formatDeliveryFee,
  formatPayMethod,
  formatDeliveryEstimate,
  formatOrderDelivery,
  formatTracking,
};
