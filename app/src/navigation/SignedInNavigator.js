import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { plural } from '@keyway/rules/format';
import Icon from '../components/Icon';
import { Colors, Fonts } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import useSync from '../hooks/useSync';
import { useCart } from '../stores/cart';
import Container from './Container';
import DesktopShell from './DesktopShell';
import { linkingFor } from './linking';
import { screenLayout } from './ScreenLayout';
import { clearReturnPath, getReturnPath } from './returnPath';
import { SCREENS } from './screens';
import { TABS, isTab, stackOf } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const TAB_BAR_HEIGHT = 58;

const linking = linkingFor(SCREENS, (route) => {
  if (!route) return undefined;
  const tab = isTab(route.name) ? route.name : (SCREENS[route.name].tab ?? 'Home');
  const ancestorNames = new Set([tab, SCREENS[route.name].parent ?? tab]);
  ancestorNames.delete(route.name);
  const routes = [...Array.from(ancestorNames, (name) => ({ name })), route];
  return { routes: [{ name: stackOf(tab), state: { index: routes.length - 1, routes } }] };
});

/** Every tab can show every screen, so the tab bar, and the cart with it, is always in reach. */
function TabStack({ route }) {
  const { name: first } = TABS.find(({ name }) => stackOf(name) === route.name);
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
    >
      {Object.entries(SCREENS).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const getTabOptions = ({ name, icon }, count) => ({
  tabBarLabel: name,
  // The Cart tab must reopen on the cart, not on the confirmation of an earlier order.
  popToTopOnBlur: name === 'Cart',
  tabBarAccessibilityLabel: count > 0 ? `${name}, ${plural(count, 'item')}` : name,
  tabBarBadge: count > 0 ? count : undefined,
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'brand' : 'quiet'} />
  ),
});

function renderTabBar(props) {
  return (
    <View role="navigation" aria-label="Main">
      <BottomTabBar {...props} />
    </View>
  );
}

function TabNavigator() {
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const cartCount = useCart(({ lines }) => lines.length);
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={isDesktop ? () => null : renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: Colors.quiet,
        // The bar has a fixed height, which would clip scaled labels on Android.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
        tabBarLabelStyle: {
          fontFamily: Fonts.strong,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarBadgeStyle: { fontFamily: Fonts.strong, fontSize: 11 },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={stackOf(tab.name)}
          component={TabStack}
          options={getTabOptions(tab, tab.name === 'Cart' ? cartCount : 0)}
        />
      ))}
    </Tabs.Navigator>
  );
}

function getReturnState() {
  const returnPath = getReturnPath();
  return returnPath ? linking.getStateFromPath(returnPath) : undefined;
}

export default function SignedInNavigator({ userId }) {
  const [initialState] = useState(getReturnState);
  if (!useSync(userId)) return null;
  return (
    <Container linking={linking} initialState={initialState} onReady={clearReturnPath}>
      <DesktopShell>
        <TabNavigator />
      </DesktopShell>
    </Container>
  );
}
