import { formatDate } from '@keyway/rules/format';
import { describeExceededLimit } from '@keyway/rules/spending-limits';
import Notice from '../../components/Notice';
import { PAYMENT_OPEN_MESSAGE, isPaymentOpen } from '../orders/paymentState';
import { STATUS_STYLES } from './approvalStatus';

function describePendingRequest({
  unpaidOrder,
  isBuyerRemoved,
  buyerName,
  problems,
  exceededLimit,
}) {
  if (isPaymentOpen(unpaidOrder)) {
    return { title: 'Approved, and confirming the payment', message: PAYMENT_OPEN_MESSAGE };
  }
  if (isBuyerRemoved) {
    return { title: 'This can only be rejected', message: `${buyerName} is no longer a member.` };
  }
  if (problems.some(({ kind }) => kind !== 'stock_short')) {
    return {
      title: 'This can no longer be ordered as requested',
      message: 'Once it is rejected or withdrawn, it can go back in the cart to be corrected.',
    };
  }
  if (unpaidOrder) {
    return { title: 'The payment did not go through', message: unpaidOrder.payment.failureMessage };
  }
  return {
    title: 'Waiting for approval',
    message: `${describeExceededLimit(exceededLimit)} No stock is held and nothing is charged yet.`,
  };
}

export default function ApprovalStatusNotice({ approval }) {
  const { status, decidedByName, decidedAt, decisionNote } = approval;
  const { title, tone, icon } = STATUS_STYLES[status];
  if (status === 'pending') {
    return <Notice tone={tone} icon={icon} {...describePendingRequest(approval)} />;
  }
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={`${title} by ${decidedByName} on ${formatDate(decidedAt)}`}
      message={decisionNote}
    />
  );
}
