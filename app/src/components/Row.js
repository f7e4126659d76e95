import { StyleSheet, View } from 'react-native';
import { Space } from '../constants/theme';

/** A horizontal flex container. `gap` is a key of Space, `spread` is space-between, `fill` is flex 1. */
export default function Row({ gap = 'sm', wrap, spread, top, fill, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

// In a browser, an inline `gap` would override a `rowGap` or `columnGap` in `style`.
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(Space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
