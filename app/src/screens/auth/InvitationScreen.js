import CodeStep from './CodeStep';

const INVITATION_FLOW = {
  title: 'Join your company',
  description: 'Type the code from your invitation email, and choose a password.',
  linkDescription: 'Choose a password to accept your invitation.',
  // For an invited email, this route sends a new invitation.
  requestPath: '/auth/password-reset',
  redeemPath: '/auth/set-password',
  passwordLabel: 'Choose a password',
  submitTitle: 'Accept invitation',
};

export default function InvitationScreen({ route }) {
  return <CodeStep flow={INVITATION_FLOW} params={route.params} />;
}
