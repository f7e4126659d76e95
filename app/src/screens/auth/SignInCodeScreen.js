import CodeStep from './CodeStep';

const MAGIC_LINK_FLOW = {
  title: 'Sign in by email',
  description:
    'Check your email. If this address has an account, we sent it a link and a code that work for 15 minutes.',
  linkDescription: 'Confirm your email address to finish.',
  deepLink: 'keyway://sign-in',
  requestPath: '/auth/magic-link',
  redeemPath: '/auth/magic-link/verify',
  submitTitle: 'Sign in',
};

export default function SignInCodeScreen({ route }) {
  return <CodeStep flow={MAGIC_LINK_FLOW} params={route.params} />;
}
