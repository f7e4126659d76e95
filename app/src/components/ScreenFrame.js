import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Space } from '../constants/theme';
import useCommitOnLeave from '../hooks/useCommitOnLeave';
import useIsDesktop from '../hooks/useIsDesktop';
import usePageFocus from '../hooks/usePageFocus';
import usePageStyle from '../hooks/usePageStyle';
import { useToast } from '../stores/toast';
import Column from './Column';
import ScreenHeader from './ScreenHeader';
import SyncBanner from './SyncBanner';

/**
 * What every screen has: its title (the browser tab's too), header, offline banner and `footer` bar,
 * clear of the keyboard and the safe area. `header` replaces the title; `false` hides the header.
 * `overlay` is rendered over the content area.
 * Screen and ListScreen add scrolling; use it directly for content that does not scroll, such as a camera.
 */
export default function ScreenFrame({
  title,
  subtitle,
  header,
  actions,
  footer,
  overlay,
  narrow,
  children,
}) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const page = usePageStyle(narrow);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const signedIn = tabBarHeight !== undefined;
  const aboveTabs = signedIn && !isDesktop;
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = (footer ? footerHeight : 0) + (aboveTabs ? tabBarHeight : insets.bottom);
  // On a tablet the frame is below the top bar, which KeyboardAvoidingView cannot measure.
  const [frameTop, setFrameTop] = useState(0);
  const main = useRef(null);

  usePageFocus(main, focused);
  useCommitOnLeave();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useEffect(() => {
    if (focused) useToast.setState({ clearance });
  }, [focused, clearance]);

  function measureFrameTop() {
    main.current?.measure((x, y, width, height, pageX, pageY) => setFrameTop(pageY));
  }

  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };
  return (
    <View
      ref={main}
      onLayout={measureFrameTop}
      role="main"
      style={[styles.frame, safeArea, !focused && styles.unfocused]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frameTop}
        style={styles.fill}
      >
        {signedIn && isDesktop && focused && <SyncBanner />}
        <View
          style={[
            styles.header,
            !(signedIn && isDesktop) && { paddingTop: insets.top },
            header !== false && (isDesktop ? styles.onDesktop : styles.onPhone),
          ]}
        >
          {header !== false && (
            <View style={page}>
              <ScreenHeader title={title} subtitle={subtitle} content={header} actions={actions} />
            </View>
          )}
        </View>
        {aboveTabs && focused && <SyncBanner />}
        <View style={styles.fill}>
          {children}
          {overlay}
        </View>
        {footer && (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <Column gap="sm" style={page}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: Colors.ground },
  // A browser would let the Tab key reach the screens of the other tabs.
  unfocused: Platform.select({ web: { display: 'none' }, default: {} }),
  fill: { flex: 1 },
  header: { zIndex: 1 },
  onPhone: { backgroundColor: Colors.card, borderBottomWidth: 1, borderColor: Colors.border },
  onDesktop: { marginTop: Space.md },
  footer: {
    paddingVertical: 10,
    backgroundColor: Colors.card,
    borderTopWidth: 1,
    borderColor: Colors.border,
  },
});
