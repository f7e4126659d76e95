import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { guestSupportForm, supportForm } from '@keyway/rules/forms/support';
import Button from '../../components/Button';
import EmailField from '../../components/EmailField';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';

/** With `isGuest`, the form also asks for a name and an email. */
export default function SupportForm({ isGuest, orderNumber = '' }) {
  const [reference, setReference] = useState(null);
  const form = useRuledForm(
    isGuest ? guestSupportForm : supportForm,
    { name: '', email: '', orderNumber, message: '' },
    async (values) => {
      const request = await api.post(
        isGuest ? '/support/guest-requests' : '/support/requests',
        values,
      );
      setReference(request.reference);
    },
  );
  const message = useWatch({ control: form.control, name: 'message' });
  useDiscardGuard(message !== '' && reference === null);

  function startNewMessage() {
    form.reset({ ...form.getValues(), message: '' });
    setReference(null);
  }

  if (reference) {
    return (
      <EmptyState
        role="status"
        icon="checkmark-circle-outline"
        tone="success"
        title="Message sent"
        message={`Your reference is ${reference}. We will answer by email.`}
      >
        <Button title="Send another" variant="outline" onPress={startNewMessage} />
      </EmptyState>
    );
  }
  return (
    <>
      {isGuest ? (
        <>
          <Field
            form={form}
            name="name"
            nextName="email"
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
          />
          <EmailField form={form} nextName="message" />
        </>
      ) : (
        <Field
          form={form}
          name="orderNumber"
          nextName="message"
          label="Order number (optional)"
          inputMode="numeric"
        />
      )}
      <Field form={form} name="message" label="How can we help?" multiline />
      {form.error && <Notice tone="error" message={form.error} />}
      <Button title="Send message" loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
