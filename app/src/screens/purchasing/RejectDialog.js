import { noteForm } from '@keyway/rules/forms/approval';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import Text from '../../components/Text';
import { invalidate } from '../../hooks/useApiQuery';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { APPROVAL_DEPENDENT_PATHS } from './approvalStatus';

export default function RejectDialog({ approval, onClose }) {
  async function rejectRequest(values) {
    try {
      await api.post(`/approvals/${approval.id}/reject`, values);
    } finally {
      await invalidate(...APPROVAL_DEPENDENT_PATHS);
    }
    onClose();
  }

  const form = useRuledForm(noteForm, { note: '' }, rejectRequest);

  return (
    <FormDialog title="Reject request" submitTitle="Reject request" form={form} onClose={onClose}>
      <Text>
        {approval.buyerName} gets an email, and can put the items back in the cart to change them.
      </Text>
      <Field form={form} name="note" label="Note to the buyer (optional)" multiline />
    </FormDialog>
  );
}
