import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useIsDesktop from '../hooks/useIsDesktop';
import SideRail from './SideRail';
import TopBar from './TopBar';

function useCurrentRoute() {
  const container = use(NavigationContainerRefContext);
  const [route, setRoute] = useState();
  useEffect(
    () => container.addListener('state', () => setRoute(container.getCurrentRoute())),
    [container],
  );
  return route;
}

/** The desktop's top bar and side rail. The screens keep their place when the window changes size. */
export default function DesktopShell({ children }) {
  const isDesktop = useIsDesktop();
  const route = useCurrentRoute();
  return (
    <View style={styles.fill}>
      {isDesktop && <TopBar route={route} />}
      <View style={styles.body}>
        {isDesktop && <SideRail route={route} />}
        <View style={styles.fill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, body: { flex: 1, flexDirection: 'row' } });
