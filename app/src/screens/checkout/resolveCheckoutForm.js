import { deliveryOptionFor } from '@keyway/rules/delivery';

function resolvePayment(values, { cards, termsEnabled }) {
  const usableCards = cards.filter((card) => !card.isExpired);
  const card = usableCards.find(({ id }) => id === values.paymentMethodId) ?? usableCards[0];
  if (card && (values.payMethod === 'card' || !termsEnabled)) {
    return { payMethod: 'card', paymentMethodId: card.id };
  }
  return { payMethod: termsEnabled ? 'terms' : null, paymentMethodId: null };
}

/**
 * Returns the form to show and submit: `values`, with a default for each choice that is missing or
 * no longer among `options`, the response of GET /checkout.
 */
export default function resolveCheckoutForm(values, options) {
  const { addresses } = options;
  const address = addresses.find(({ id }) => id === values.addressId) ?? addresses[0];
  return {
    addressId: address?.id ?? null,
    deliveryOption: deliveryOptionFor(address?.nextDayEligible ?? true, values.deliveryOption),
    poNumber: values.poNumber ?? '',
    jobName: values.jobName ?? '',
    ...resolvePayment(values, options),
  };
}
