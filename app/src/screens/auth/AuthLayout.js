import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Text from '../../components/Text';
import { Colors, Radius, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import usePageFocus from '../../hooks/usePageFocus';
import { KEYBOARD_SCROLL_PROPS } from '../../services/keyboard';
import BrandPanel from './BrandPanel';

/** The frame of every signed-out screen. `hasBackButton` adds a link to the password form. */
export default function AuthLayout({ title, description, hasBackButton, children }) {
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const mainRef = useRef(null);

  usePageFocus(mainRef, useIsFocused());
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View ref={mainRef} role="main" style={[styles.screen, safeArea]}>
      <StatusBar style="light" />
      {isDesktop && (
        <View style={styles.fill}>
          <BrandPanel />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.formPanel}>
        <ScrollView
          {...KEYBOARD_SCROLL_PROPS}
          contentContainerStyle={[isDesktop && styles.centered, { paddingBottom: insets.bottom }]}
        >
          {!isDesktop && <BrandPanel isCompact />}
          <View style={styles.sheet}>
            <Column style={styles.content}>
              <Column gap="xs">
                {hasBackButton && (
                  <Button
                    title="Back to sign in"
                    icon="arrow-back"
                    variant="plain"
                    size="sm"
                    style={styles.backButton}
                    onPress={() => navigation.reset({ routes: [{ name: 'SignIn' }] })}
                  />
                )}
                <Text variant="display" level={1}>
                  {title}
                </Text>
                <Text color="quiet">{description}</Text>
              </Column>
              {children}
            </Column>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: Colors.brand },
  fill: { flex: 1 },
  formPanel: { flex: 1, backgroundColor: Colors.card },
  centered: { flexGrow: 1, justifyContent: 'center', paddingTop: Space.lg },
  sheet: {
    marginTop: -Radius.lg,
    padding: Space.lg,
    borderRadius: Radius.lg,
    backgroundColor: Colors.card,
  },
  content: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  backButton: { alignSelf: 'flex-start', marginLeft: -12, marginTop: -12 },
});
