import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { plural } from '@keyway/rules/format';
import { PO_REQUIRED_MESSAGE } from '@keyway/rules/forms/order';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Text from '../../components/Text';
import TotalBar from '../../components/TotalBar';
import useIsDesktop from '../../hooks/useIsDesktop';
import { editCheckoutForm } from '../../stores/checkoutForm';
import OrderLayout from '../orders/OrderLayout';
import AddressCard from './AddressCard';
import ApprovalNeededCard from './ApprovalNeededCard';
import CartProblemActions from './CartProblemActions';
import DeliveryCard from './DeliveryCard';
import LineProblemsCard from './LineProblemsCard';
import PaymentCard from './PaymentCard';
import PriceChangesCard from './PriceChangesCard';
import ReferenceCard from './ReferenceCard';

function SubmitMessage({ blockedReason, error }) {
  if (blockedReason) {
    return (
      <Text role="status" variant="small" strong color="warning">
        {blockedReason}
      </Text>
    );
  }
  // Line problems are shown on their own card.
  if (!error || error.body?.problems) return null;
  const title = error.status === 402 ? 'Payment did not go through' : 'Not ordered yet';
  return <Notice tone="error" title={title} message={error.message} />;
}

export default function CheckoutForm({ checkout, submission }) {
  const { cart, options, form, totals, lineProblems, priceChanges, exceededLimit } = checkout;
  const isDesktop = useIsDesktop();
  const listRef = useRef(null);
  const poInputRef = useRef(null);
  const [approvalNote, setApprovalNote] = useState('');
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const isPoMissing = options?.poRequired && form.poNumber.trim() === '';

  useEffect(() => {
    if (checkout.needsReview) listRef.current?.scrollToOffset({ offset: 0 });
  }, [checkout.needsReview]);

  function handleChange(changedFields) {
    if (submission.isPending) return;
    submission.clearError();
    editCheckoutForm(changedFields);
  }

  function handleAcceptPrices() {
    submission.clearError();
    checkout.acceptPrices();
  }

  function handleSubmit() {
    setHasTriedSubmit(true);
    if (isPoMissing) {
      poInputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    const body = {
      ...form,
      cartVersion: cart.version,
      expectedTotalCents: totals.totalCents,
      backorderSkus: lineProblems.backorderSkus,
    };
    if (exceededLimit) submission.requestApproval({ ...body, note: approvalNote });
    else submission.placeOrder(body);
  }

  const cardProps = { options, form, onChange: handleChange };
  const renderCards = () => (
    <>
      <LineProblemsCard {...lineProblems} ActionsComponent={CartProblemActions} />
      <PriceChangesCard priceChanges={priceChanges} onAccept={handleAcceptPrices} />
      {exceededLimit && (
        <ApprovalNeededCard
          limit={exceededLimit}
          note={approvalNote}
          onChangeNote={setApprovalNote}
        />
      )}
      <AddressCard {...cardProps} />
      <DeliveryCard {...cardProps} />
      <ReferenceCard
        {...cardProps}
        poInputRef={poInputRef}
        poError={hasTriedSubmit && isPoMissing ? PO_REQUIRED_MESSAGE : null}
      />
      <PaymentCard {...cardProps} />
    </>
  );

  const submitButton = (
    <Button
      title={exceededLimit ? 'Request approval' : 'Place order'}
      size="lg"
      fill={!isDesktop}
      disabled={!checkout.canSubmit}
      loading={submission.isPending}
      onPress={handleSubmit}
    />
  );

  return (
    <OrderLayout
      title="Checkout"
      listRef={listRef}
      lines={cart.lines}
      totals={totals}
      top={<QueryState query={checkout.query}>{renderCards}</QueryState>}
      mainActions={
        <>
          {!submission.isPending && (
            <SubmitMessage blockedReason={checkout.blockedReason} error={submission.error} />
          )}
          {isDesktop ? (
            submitButton
          ) : (
            <TotalBar
              label={`Total · ${plural(cart.lines.length, 'item')}`}
              cents={totals.totalCents}
            >
              {submitButton}
            </TotalBar>
          )}
        </>
      }
    />
  );
}
