const POLL_INTERVAL_MS = 1500;

/** For requests that may charge a card. Longer than the server's gateway timeout. */
export const PAYMENT_TIMEOUT_MS = 30_000;

export const PAYMENT_OPEN_MESSAGE =
  'The card processor is slow to answer. The order is placed as soon as it confirms, and the card is never charged twice. You can leave this page.';

/** Whether `order`, which may be null, has a charge whose outcome is not known yet. */
export const isPaymentOpen = (order) => order?.payment?.status === 'open';

/** Returns a TanStack Query `refetchInterval` that polls until the payment of `order` is settled. */
export const getPaymentPollInterval = (order) => (isPaymentOpen(order) ? POLL_INTERVAL_MS : false);
