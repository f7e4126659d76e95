import { useState } from 'react';
import { formatMoney } from '@keyway/rules/format';
import { approveForm } from '@keyway/rules/forms/approval';
import Choice from '../../components/Choice';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import Text from '../../components/Text';
import { invalidate } from '../../hooks/useApiQuery';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { PAYMENT_TIMEOUT_MS } from '../orders/paymentState';
import { APPROVAL_DEPENDENT_PATHS } from './approvalStatus';

const FORM_RULES = { poNumber: approveForm.poNumber, note: approveForm.note };

export default function ApproveDialog({ approval, backorderSkus, onClose }) {
  const { account } = useUser();
  const [isOnTerms, setIsOnTerms] = useState(false);
  const { id, buyerName, totalCents } = approval;

  async function approveRequest(values) {
    const payMethod = isOnTerms ? 'terms' : null;
    const body = { ...values, payMethod, backorderSkus, expectedTotalCents: totalCents };
    try {
      const order = await api.post(`/approvals/${id}/approve`, body, {
        timeoutMs: PAYMENT_TIMEOUT_MS,
      });
      showToast(`Approved. Order ${order.number} is placed.`);
    } catch (error) {
      // The request's screen shows line problems and an open payment. This dialog shows the rest.
      const isShownOnScreen = error.body?.problems || error.code === 'payment_pending';
      if (!isShownOnScreen) throw error;
    } finally {
      await invalidate(...APPROVAL_DEPENDENT_PATHS);
    }
    onClose();
  }

  const form = useRuledForm(
    FORM_RULES,
    { poNumber: approval.poNumber ?? '', note: '' },
    approveRequest,
  );

  return (
    <FormDialog
      title="Approve request"
      submitTitle="Approve and order"
      form={form}
      onClose={onClose}
    >
      <Text>
        This places an order of <Text strong>{formatMoney(totalCents)}</Text> for {buyerName}.
      </Text>
      <Field
        form={form}
        name="poNumber"
        nextName="note"
        label={account.poRequired ? 'PO number' : 'PO number (optional)'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field form={form} name="note" label="Note to the buyer (optional)" multiline />
      {approval.payMethod === 'card' && account.termsEnabled && (
        <Choice
          title="Pay on account terms instead of the card"
          checked={isOnTerms}
          onChange={setIsOnTerms}
        />
      )}
    </FormDialog>
  );
}
