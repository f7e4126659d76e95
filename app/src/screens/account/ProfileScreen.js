import { profileForm } from '@keyway/rules/forms/account';
import Field from '../../components/Field';
import Input from '../../components/Input';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { setProfile, useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import FormScreen from './FormScreen';

export default function ProfileScreen() {
  const user = useUser();
  const form = useRuledForm(profileForm, { name: user.name }, async (values) => {
    const profile = await api.patch('/me', values);
    await setProfile(profile);
    showToast('Profile saved.');
  });

  return (
    <FormScreen title="Profile" form={form} submitTitle="Save profile">
      <Field
        form={form}
        name="name"
        label="Name"
        hint="Shown on your orders, quotes and shared lists."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Input
        label="Email"
        value={user.email}
        readOnly
        hint="You sign in with this. To use another email, have an admin invite it."
      />
    </FormScreen>
  );
}
