import { StyleSheet } from 'react-native';
import { addressForm } from '@keyway/rules/forms/address';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import Row from '../../components/Row';
import { invalidate } from '../../hooks/useApiQuery';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';

function getFormValues(address) {
  const entries = Object.keys(addressForm).map((name) => [name, address?.[name] ?? '']);
  return Object.fromEntries(entries);
}

/** Edits `address`, or creates one if it is omitted. Calls `onSaved(savedAddress)`, then `onClose()`. */
export default function AddressDialog({ address, onSaved, onClose }) {
  const form = useRuledForm(addressForm, getFormValues(address), async (values) => {
    const savedAddress = address
      ? await api.patch(`/account/addresses/${address.id}`, values)
      : await api.post('/account/addresses', values);
    await invalidate('/account', '/checkout');
    onSaved?.(savedAddress);
    onClose();
  });

  return (
    <FormDialog
      title={address ? 'Edit address' : 'New address'}
      submitTitle="Save address"
      form={form}
      onClose={onClose}
    >
      <Field
        form={form}
        name="label"
        nextName="line1"
        label="Address name"
        placeholder="For example, Main plant"
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="line1"
        nextName="line2"
        label="Street address"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="line2"
        nextName="city"
        label="Building, dock or suite (optional)"
        autoComplete="address-line2"
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="city"
        nextName="region"
        label="City"
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <Row top gap="md">
        <Field
          form={form}
          name="region"
          nextName="postalCode"
          label="State"
          textContentType="addressState"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.half}
        />
        <Field
          form={form}
          name="postalCode"
          label="ZIP code"
          autoComplete="postal-code"
          inputMode="numeric"
          style={styles.half}
        />
      </Row>
    </FormDialog>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
