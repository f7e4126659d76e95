import PasswordSignIn from './PasswordSignIn';
import SignInCodeScreen from './SignInCodeScreen';

/** A magic link opens this route with a `code` param. */
export default function SignInScreen({ route }) {
  return route.params?.code ? <SignInCodeScreen route={route} /> : <PasswordSignIn />;
}
