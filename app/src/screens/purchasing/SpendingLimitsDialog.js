import { parseLimitCents, typedSpendingLimitsForm } from '@keyway/rules/forms/spending-limits';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import Text from '../../components/Text';
import { invalidate } from '../../hooks/useApiQuery';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';

const toDollarsText = (cents) => (cents === null ? '' : (cents / 100).toFixed(2));

const AmountField = (props) => (
  <Field icon="logo-usd" inputMode="decimal" placeholder="No limit" {...props} />
);

export default function SpendingLimitsDialog({ buyer, onClose }) {
  async function saveLimits({ orderLimit, monthlyLimit }) {
    await api.put(`/spending-limits/${buyer.userId}`, {
      orderLimitCents: parseLimitCents(orderLimit),
      monthlyLimitCents: parseLimitCents(monthlyLimit),
    });
    await invalidate('/spending-limits');
    onClose();
  }

  const initialValues = {
    orderLimit: toDollarsText(buyer.orderLimitCents),
    monthlyLimit: toDollarsText(buyer.monthlyLimitCents),
  };
  const form = useRuledForm(typedSpendingLimitsForm, initialValues, saveLimits);

  return (
    <FormDialog
      title={`Limits for ${buyer.name}`}
      submitTitle="Save limits"
      form={form}
      onClose={onClose}
    >
      <Text color="quiet">
        Leave a field empty for no limit. With a limit of 0, every order needs approval.
      </Text>
      <AmountField form={form} name="orderLimit" nextName="monthlyLimit" label="Limit per order" />
      <AmountField form={form} name="monthlyLimit" label="Limit per month" />
    </FormDialog>
  );
}
