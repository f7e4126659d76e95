import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Elevation, Radius, Space } from '../constants/theme';
import useFocusReturn from '../hooks/useFocusReturn';
import useIsDesktop from '../hooks/useIsDesktop';
import { KEYBOARD_SCROLL_PROPS, dismissSoftKeyboard } from '../services/keyboard';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/**
 * A sheet on a phone and a centered dialog on the desktop; render it only while it is open. It holds
 * the focus. `footer` holds its buttons. While `dirty`, a stray tap beside it does not close it.
 */
export default function Dialog({ title, onClose, dirty, footer, children }) {
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useEffect(() => dismissSoftKeyboard(), []);
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={() => onClose()}
        style={[styles.scrim, { paddingTop: insets.top + Space.lg }, isDesktop && styles.centered]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !dirty}
          onResponderRelease={() => onClose()}
        />
        <View style={[styles.panel, isDesktop ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <Row spread style={styles.head}>
            <Text variant="title" level={2}>
              {title}
            </Text>
            <IconButton icon="close" color="quiet" label="Close" onPress={() => onClose()} />
          </Row>
          <ScrollView {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && (
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: Colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: Colors.card,
    borderTopLeftRadius: Radius.lg,
    borderTopRightRadius: Radius.lg,
    ...Elevation.floating,
  },
  dialog: { width: 500, marginBottom: Space.lg, borderRadius: Radius.lg },
  head: { paddingLeft: Space.md, paddingRight: Space.sm, paddingTop: Space.sm },
  body: { padding: Space.md, paddingTop: Space.sm, gap: Space.md },
  footer: { padding: Space.md, paddingTop: Space.sm },
});
