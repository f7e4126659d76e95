import { StyleSheet } from 'react-native';
import { Radius, Space, Tones } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS = { error: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A message within a page. An error is announced. Children, such as buttons, go below the text. */
export default function Notice({
  tone = 'brand',
  icon = ICONS[tone] ?? 'information-circle',
  title,
  message,
  children,
  style,
}) {
  useAnnouncement(tone === 'error' ? (message ?? title) : null);
  return (
    <Row
      top
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: Tones[tone].tint }, style]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="xs" fill>
        {Boolean(title) && (
          <Text strong color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: Radius.md },
  actions: { marginTop: Space.xs },
});
