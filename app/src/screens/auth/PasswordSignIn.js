import { StyleSheet } from 'react-native';
import { signInForm } from '@keyway/rules/forms/auth';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import EmailField from '../../components/EmailField';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import Row from '../../components/Row';
import { Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useRuledForm from '../../hooks/useRuledForm';
import { signIn, useSession } from '../../stores/session';
import AuthLayout from './AuthLayout';
import useCodeRequest from './useCodeRequest';

export default function PasswordSignIn() {
  const go = useGo();
  const isSessionExpired = useSession((state) => state.expired);
  const form = useRuledForm(signInForm, { email: '', password: '' }, (values) =>
    signIn('/auth/login', values),
  );
  const magicLink = useCodeRequest(form, '/auth/magic-link', () => go('SignInCode'));
  const passwordReset = useCodeRequest(form, '/auth/password-reset', () => go('ResetPassword'));

  return (
    <AuthLayout title="Sign in" description="Use your work email to order for your company.">
      {isSessionExpired && (
        <Notice message="You were signed out. Sign in again, and any changes waiting on this device will sync." />
      )}
      <EmailField
        form={form}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="none">
        <PasswordField form={form} name="password" label="Password" />
        <Button
          title="Forgot password?"
          variant="plain"
          size="sm"
          style={styles.resetButton}
          loading={passwordReset.isPending}
          onPress={passwordReset.sendCode}
        />
      </Column>
      {form.error && <Notice tone="error" message={form.error} />}
      <Button title="Sign in" size="lg" loading={form.isSubmitting} onPress={form.submit} />
      <Button
        title="Email me a sign-in link"
        icon="mail-outline"
        variant="outline"
        loading={magicLink.isPending}
        onPress={magicLink.sendCode}
      />
      <Column gap="sm" style={styles.footer}>
        <Divider />
        <Row wrap spread gap="none" style={styles.footerLinks}>
          <Button
            title="I have an invitation"
            variant="plain"
            size="sm"
            onPress={() => go('Invitation')}
          />
          <Button title="Contact support" variant="plain" size="sm" onPress={() => go('Support')} />
        </Row>
      </Column>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginRight: -10, marginBottom: -Space.sm },
  footer: { marginTop: Space.sm },
  footerLinks: { marginHorizontal: -10 },
});
