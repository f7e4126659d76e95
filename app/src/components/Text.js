import { StyleSheet, Text as NativeText } from 'react-native';
import { Colors, Fonts, Type } from '../constants/theme';

/** `variant` is a key of Type and `color` one of Colors. `level` makes it a heading. */
export default function Text({
  variant = 'body',
  color = 'text',
  strong,
  center,
  level,
  style,
  ...props
}) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        variants[variant],
        colors[color],
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(Type);
const colors = StyleSheet.create(
  Object.fromEntries(Object.entries(Colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  strong: { fontFamily: Fonts.strong },
  center: { textAlign: 'center' },
});
