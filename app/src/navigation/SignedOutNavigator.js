import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import useOnline from '../hooks/useOnline';
import { revokeUnusedCookie } from '../stores/session';
import screens from './areas/signedOut';
import Container from './Container';
import { linkingFor } from './linking';
import { screenLayout } from './ScreenLayout';
import { saveReturnPath } from './returnPath';

const Stack = createNativeStackNavigator();
const SIGN_IN = { name: 'SignIn' };

const linking = linkingFor(screens, (route, path) => {
  if (!route) saveReturnPath(path);
  return { routes: route && route.name !== SIGN_IN.name ? [SIGN_IN, route] : [route ?? SIGN_IN] };
});

/** With `isAfterSession`, the launch URL is ignored: a phone reports it for the life of the process. */
export default function SignedOutNavigator({ isAfterSession }) {
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) revokeUnusedCookie();
  }, [isOnline]);

  return (
    <Container linking={linking} initialState={isAfterSession ? { routes: [SIGN_IN] } : undefined}>
      <Stack.Navigator
        initialRouteName={SIGN_IN.name}
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
      >
        {Object.entries(screens).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Container>
  );
}
