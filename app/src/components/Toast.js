import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Elevation, Radius, Size, Space } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useKeyboardHeight from '../hooks/useKeyboardHeight';
import { hideToast, useToast } from '../stores/toast';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const BRIEF_MS = 3500;
const LONG_MS = 7000;

/** Renders the toast of `showToast()`. Touches pass through it, except on its action. */
export default function Toast() {
  const { toast, clearance } = useToast();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      role="status"
      style={[styles.container, { bottom: keyboardHeight + clearance + Space.md }]}
    >
      {toast && (
        <Row style={[styles.toast, toast.tone === 'error' && styles.error]}>
          <Row fill style={styles.message}>
            <Icon
              name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              color="onDark"
            />
            <Text color="onDark">{toast.message}</Text>
          </Row>
          {toast.action && (
            <Touchable onPress={handleActionPress} style={styles.action} hoverStyle={null}>
              <Text strong color="accentOnDark">
                {toast.action.title}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: Space.md,
    right: Space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    paddingLeft: Space.md,
    paddingRight: Space.xs,
    borderRadius: Radius.md,
    backgroundColor: Colors.text,
    pointerEvents: 'box-none',
    ...Elevation.floating,
  },
  error: { backgroundColor: Colors.error },
  message: { paddingVertical: 14, pointerEvents: 'none' },
  action: {
    minHeight: Size.touch,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: Radius.sm,
  },
});
