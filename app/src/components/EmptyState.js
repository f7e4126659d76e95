import { StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

/** Says why there is nothing here and what to do next. Children are its buttons. */
export default function EmptyState({ icon, tone, title, message, style, children, ...props }) {
  return (
    <Column style={[styles.state, style]} {...props}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <Text variant="title" level={2} center>
          {title}
        </Text>
        <Text color="quiet" center>
          {message}
        </Text>
      </Column>
      {children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: Space.md,
    paddingVertical: 48,
  },
  actions: { justifyContent: 'center' },
});
