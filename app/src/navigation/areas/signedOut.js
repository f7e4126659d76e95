import SignInScreen from '../../screens/auth/SignInScreen';

export default {
  SignIn: { component: SignInScreen, path: 'sign-in' },
};
