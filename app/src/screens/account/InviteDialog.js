import { useController } from 'react-hook-form';
import { invitationForm } from '@keyway/rules/forms/account';
import EmailField from '../../components/EmailField';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import RadioGroup from '../../components/RadioGroup';
import { invalidate } from '../../hooks/useApiQuery';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { showToast } from '../../stores/toast';
import { ROLE_OPTIONS } from './roles';

const DEFAULT_VALUES = { name: '', email: '', role: 'buyer' };

export default function InviteDialog({ onClose }) {
  const form = useRuledForm(invitationForm, DEFAULT_VALUES, async (values) => {
    const member = await api.post('/account/members', values);
    await invalidate('/account/members');
    showToast(`Invitation sent to ${member.email}.`);
    onClose();
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormDialog title="Invite a member" submitTitle="Send invitation" form={form} onClose={onClose}>
      <Field
        form={form}
        name="name"
        nextName="email"
        label="Name"
        autoComplete="off"
        autoCapitalize="words"
      />
      <EmailField form={form} autoComplete="off" hint="They get a link to choose a password." />
      <RadioGroup
        label="Role"
        options={ROLE_OPTIONS}
        value={roleField.value}
        onChange={roleField.onChange}
      />
    </FormDialog>
  );
}
