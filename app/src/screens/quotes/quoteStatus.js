import { formatDate, plural } from '@keyway/rules/format';

/** How often a screen polls while it shows a quote that the sales desk may change. */
export const QUOTE_POLL_INTERVAL_MS = 5000;

export const STATUS_STYLES = {
  draft: { title: 'Draft', tone: 'quiet' },
  submitted: { title: 'Submitted', tone: 'warning' },
  priced: { title: 'Priced', tone: 'success' },
  declined: { title: 'Declined', tone: 'error' },
  expired: { title: 'Expired', tone: 'quiet' },
  converted: { title: 'Converted', tone: 'brand' },
};

const MINUTE_MS = 60_000;

/** For example "13 days left". Rounds down, so it never promises more time than there is. */
export function formatTimeLeft(expiresAt, nowMs = Date.now()) {
  const minutes = Math.floor((Date.parse(expiresAt) - nowMs) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${plural(Math.floor(hours / 24), 'day')} left`;
  if (hours >= 1) return `${plural(hours, 'hour')} left`;
  return `${plural(Math.max(minutes, 0), 'minute')} left`;
}

export function describeQuoteTiming(quote) {
  if (quote.status === 'priced') return formatTimeLeft(quote.expiresAt);
  if (quote.orderId) return 'Ordered';
  return formatDate(quote.submittedAt ?? quote.createdAt);
}
