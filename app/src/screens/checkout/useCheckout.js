import { keepPreviousData } from '@tanstack/react-query';
import { totalsOf } from '@keyway/rules/price';
import { findExceededLimit } from '@keyway/rules/spending-limits';
import useApiQuery from '../../hooks/useApiQuery';
import useOnline from '../../hooks/useOnline';
import { useCart } from '../../stores/cart';
import { useCheckoutFormValues } from '../../stores/checkoutForm';
import { usePendingScanCount } from '../../stores/scanTally';
import { getPaymentPollInterval, isPaymentOpen } from '../orders/paymentState';
import resolveCheckoutForm from './resolveCheckoutForm';
import useLineProblems from './useLineProblems';
import usePriceChanges from './usePriceChanges';

/** Returns why the order cannot be submitted yet, in the buyer's words, or null. */
function getBlockedReason({ isOnline, isSynced, hasPendingScans, options, form, needsReview }) {
  if (!isOnline) return 'You can place the order once you are back online.';
  if (!isSynced) return 'Saving your latest cart changes…';
  if (hasPendingScans) return 'Checking your latest scans…';
  if (!options) return null;
  if (isPaymentOpen(options.unpaidOrder)) return 'Your last payment is still being confirmed.';
  if (needsReview) return 'Review the flagged items to continue.';
  if (!form.addressId) return 'Add a shipping address to continue.';
  if (!form.payMethod) return 'Add a way to pay to continue.';
  return null;
}

function calculateTotals(lines, options, form) {
  const delivery = options.deliveryOptions.find(({ option }) => option === form.deliveryOption);
  return totalsOf(lines, delivery.feeCents);
}

/** The state of the checkout screen. `options` and `form` are unset until GET /checkout responds. */
export default function useCheckout() {
  const isOnline = useOnline();
  const cart = useCart();
  const values = useCheckoutFormValues();
  // The cart version is part of the query key, so every cart change fetches the problems again.
  const query = useApiQuery(
    '/checkout',
    { cartVersion: cart.version },
    {
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) => getPaymentPollInterval(state.data?.unpaidOrder),
    },
  );
  const options = query.data;
  const lineProblems = useLineProblems(cart.lines, options?.problems ?? []);
  const { priceChanges, acceptPrices } = usePriceChanges(cart.lines);

  const form = options && resolveCheckoutForm(values, options);
  const totals = options ? calculateTotals(cart.lines, options, form) : cart.totals;
  const needsReview = lineProblems.hasUnresolved || priceChanges.length > 0;
  const isSynced = cart.synced;
  const hasPendingScans = usePendingScanCount() > 0;
  const blockedReason = getBlockedReason({
    isOnline,
    isSynced,
    hasPendingScans,
    options,
    form,
    needsReview,
  });

  return {
    cart,
    query,
    options,
    form,
    totals,
    lineProblems,
    priceChanges,
    acceptPrices,
    needsReview,
    exceededLimit: findExceededLimit(options?.limits, totals.totalCents),
    blockedReason,
    canSubmit: Boolean(options) && !blockedReason,
  };
}
