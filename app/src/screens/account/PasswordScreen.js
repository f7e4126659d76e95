import { changePasswordForm } from '@keyway/rules/forms/auth';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { showToast } from '../../stores/toast';
import FormScreen from './FormScreen';

const EMPTY_VALUES = { currentPassword: '', newPassword: '' };

export default function PasswordScreen() {
  const form = useRuledForm(changePasswordForm, EMPTY_VALUES, async (values) => {
    await api.put('/me/password', values);
    showToast('Password changed.');
  });

  return (
    <FormScreen title="Password" form={form} submitTitle="Change password">
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Sign out and choose “Forgot password?”"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
      <Notice message="Changing your password signs you out on your other devices." />
    </FormScreen>
  );
}
