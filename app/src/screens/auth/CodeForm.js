import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { codeSignInForm, setPasswordForm } from '@keyway/rules/forms/auth';
import Button from '../../components/Button';
import EmailField from '../../components/EmailField';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import { Fonts } from '../../constants/theme';
import useRuledForm from '../../hooks/useRuledForm';
import { clearRequestedEmail } from '../../services/signInCodes';
import { signIn } from '../../stores/session';
import useCodeRequest from './useCodeRequest';

/** The form of CodeStep. It submits on mount if `defaultValues` already fill every field. */
export default function CodeForm({ flow, defaultValues }) {
  const hasPassword = Boolean(flow.passwordLabel);
  const [isCodeResent, setIsCodeResent] = useState(false);
  const form = useRuledForm(
    hasPassword ? setPasswordForm : codeSignInForm,
    { ...defaultValues, password: '' },
    async (values) => {
      setIsCodeResent(false);
      await signIn(flow.redeemPath, values);
      await clearRequestedEmail();
    },
  );
  const codeRequest = useCodeRequest(form, flow.requestPath, () => {
    form.setValue('code', '');
    setIsCodeResent(true);
  });

  const submitIfComplete = useEffectEvent(() => {
    if (defaultValues.email && defaultValues.code && !hasPassword) form.submit();
  });
  useEffect(() => submitIfComplete(), []);

  return (
    <>
      <EmailField form={form} autoComplete="username" />
      <Field
        form={form}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={defaultValues.email !== '' && defaultValues.code === ''}
        inputStyle={styles.code}
      />
      {hasPassword && (
        <PasswordField form={form} name="password" label={flow.passwordLabel} isNew />
      )}
      {form.error && <Notice tone="error" message={form.error} />}
      {isCodeResent && !form.error && (
        <Notice tone="success" message="If this email has an account, a new code is on its way." />
      )}
      <Button
        title={flow.submitTitle}
        size="lg"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        title="Send a new code"
        variant="plain"
        loading={codeRequest.isPending}
        onPress={codeRequest.sendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Fonts.strong, fontSize: 20, letterSpacing: 4 },
});
