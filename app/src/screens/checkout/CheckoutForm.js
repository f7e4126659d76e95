import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { PO_REQUIRED_MESSAGE } from '@keyway/rules/forms/order';
import QueryState from '../../components/QueryState';
import { editCheckoutForm } from '../../stores/checkoutForm';
import { useUnsentScanCount } from '../../stores/scanTally';
import OrderLayout from '../orders/OrderLayout';
import UnsentScansNotice from '../scan/UnsentScansNotice';
import AddressCard from './AddressCard';
import ApprovalNeededCard from './ApprovalNeededCard';
import CartProblemActions from './CartProblemActions';
import DeliveryCard from './DeliveryCard';
import LineProblemsCard from './LineProblemsCard';
import PaymentCard from './PaymentCard';
import PriceChangesCard from './PriceChangesCard';
import ReferenceCard from './ReferenceCard';
import SubmitControls from './SubmitControls';

export default function CheckoutForm({ checkout, submission }) {
  const { cart, options, form, totals, lineProblems, priceChanges, exceededLimit } = checkout;
  const listRef = useRef(null);
  const poInputRef = useRef(null);
  const [approvalNote, setApprovalNote] = useState('');
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const unsentScanCount = useUnsentScanCount();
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
      {unsentScanCount > 0 && <UnsentScansNotice count={unsentScanCount} />}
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

  return (
    <OrderLayout
      title="Checkout"
      listRef={listRef}
      lines={cart.lines}
      totals={totals}
      top={<QueryState query={checkout.query}>{renderCards}</QueryState>}
      mainActions={
        <SubmitControls checkout={checkout} submission={submission} onSubmit={handleSubmit} />
      }
    />
  );
}
