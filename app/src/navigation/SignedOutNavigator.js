import { createNativeStackNavigator } from '@react-navigation/native-stack';
import screens from './areas/signedOut';
import Container from './Container';
import { linkingFor } from './linking';
import { screenLayout } from './ScreenLayout';
import { rememberWantedPath } from './wantedPath';

const Stack = createNativeStackNavigator();
const SIGN_IN = { name: 'SignIn' };

const linking = linkingFor(screens, (route, path) => {
  if (!route) rememberWantedPath(path);
  return { routes: route && route.name !== SIGN_IN.name ? [SIGN_IN, route] : [route ?? SIGN_IN] };
});

export default function SignedOutNavigator() {
  return (
    <Container linking={linking}>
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
