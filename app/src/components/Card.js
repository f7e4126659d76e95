import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../constants/theme';
import Divider from './Divider';
import Text from './Text';
import Touchable from './Touchable';

/** A white card, pressable if it has `onPress`. With `rows`, children run edge to edge between lines. */
export default function Card({ title, rows, style, children, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[styles.card, rows ? styles.rows : styles.padded, style]}
      {...(props.onPress && { hoverStyle: styles.hovered })}
      {...props}
    >
      {title && (
        <Text variant="heading" level={2} style={rows && styles.rowsTitle}>
          {title}
        </Text>
      )}
      {rows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {(index > 0 || Boolean(title)) && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: Colors.card,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.md,
  },
  padded: { padding: Space.md, gap: 12 },
  rows: { overflow: 'hidden' },
  rowsTitle: { padding: Space.md },
  hovered: { borderColor: Colors.brand },
});
