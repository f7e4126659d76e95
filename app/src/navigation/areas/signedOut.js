import InvitationScreen from '../../screens/auth/InvitationScreen';
import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInCodeScreen from '../../screens/auth/SignInCodeScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import GuestSupportScreen from '../../screens/support/GuestSupportScreen';

export default {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SignInCode: { component: SignInCodeScreen, path: 'sign-in/code' },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset-password' },
  Invitation: { component: InvitationScreen, path: 'invitation' },
  Support: { component: GuestSupportScreen, path: 'support' },
};
