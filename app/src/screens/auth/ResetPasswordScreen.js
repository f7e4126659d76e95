import CodeStep from './CodeStep';

const PASSWORD_RESET_FLOW = {
  title: 'Reset your password',
  description:
    'Check your email. If this address has an account, we sent it a code that works for 15 minutes.',
  linkDescription: 'Choose a new password. Your other devices will be signed out.',
  deepLink: 'keyway://reset-password',
  requestPath: '/auth/password-reset',
  redeemPath: '/auth/set-password',
  passwordLabel: 'New password',
  submitTitle: 'Save and sign in',
};

export default function ResetPasswordScreen({ route }) {
  return <CodeStep flow={PASSWORD_RESET_FLOW} params={route.params} />;
}
