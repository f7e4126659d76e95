import { plural } from '@keyway/rules/format';
import { formatPayMethod } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import TotalBar from '../../components/TotalBar';
import useIsDesktop from '../../hooks/useIsDesktop';

/** Names the payment method and address, which may be scrolled out of view. */
function describeSelection({ options, form }) {
  const address = options.addresses.find(({ id }) => id === form.addressId);
  const card = options.cards.find(({ id }) => id === form.paymentMethodId);
  return `${formatPayMethod({ payMethod: form.payMethod, card })} · to ${address.label}`;
}

function SubmitStatus({ checkout, submission: { isPending, error } }) {
  if (isPending) {
    return (
      <Text role="status" variant="small" color="quiet">
        Sending…
      </Text>
    );
  }
  if (checkout.blockedReason) {
    return (
      <Text role="status" variant="small" strong color="warning">
        {checkout.blockedReason}
      </Text>
    );
  }
  if (error?.status === 402) {
    const message = `${error.message} Your cart is kept. Choose another way to pay.`;
    return <Notice tone="error" title="Payment did not go through" message={message} />;
  }
  // Line problems are shown on their own card.
  if (error && !error.body?.problems) {
    return <Notice tone="error" title="Not ordered yet" message={error.message} />;
  }
  if (!checkout.canSubmit) return null;
  return (
    <Text variant="small" color="quiet" numberOfLines={1}>
      {describeSelection(checkout)}
    </Text>
  );
}

export default function SubmitControls({ checkout, submission, onSubmit }) {
  const isDesktop = useIsDesktop();
  const totalLabel = `Total · ${plural(checkout.cart.lines.length, 'item')}`;
  const submitButton = (
    <Button
      title={checkout.exceededLimit ? 'Request approval' : 'Place order'}
      size="lg"
      fill={!isDesktop}
      disabled={!checkout.canSubmit}
      loading={submission.isPending}
      onPress={onSubmit}
    />
  );
  return (
    <>
      <SubmitStatus checkout={checkout} submission={submission} />
      {isDesktop ? (
        submitButton
      ) : (
        <TotalBar label={totalLabel} cents={checkout.totals.totalCents}>
          {submitButton}
        </TotalBar>
      )}
    </>
  );
}
