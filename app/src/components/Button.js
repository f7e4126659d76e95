import { ActivityIndicator, StyleSheet } from 'react-native';
import { Colors, Radius, Size, Space } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { ink: 'onDark', fill: Colors.brand, hover: Colors.brandDark },
  tinted: { ink: 'brand', fill: Colors.brandTint, hover: Colors.border },
  outline: { ink: 'brand', fill: Colors.card, hover: Colors.brandTint, border: Colors.brand },
  plain: { ink: 'brand', fill: 'transparent', hover: Colors.brandTint },
  danger: { ink: 'error', fill: Colors.card, hover: Colors.errorTint, border: Colors.error },
};

/** `label` names the button for a screen reader where `title` alone would not. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'md',
  loading,
  disabled,
  fill,
  style,
  ...props
}) {
  const look = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={Boolean(disabled || loading)}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: look.fill, borderColor: look.border ?? 'transparent' },
        disabled && styles.disabled,
        fill && styles.fill,
        style,
      ]}
      hoverStyle={{ backgroundColor: look.hover }}
      {...props}
    >
      {loading ? (
        <ActivityIndicator color={Colors[look.ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={look.ink} />
      )}
      <Text variant={size === 'lg' ? 'heading' : 'body'} color={look.ink} strong center>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    maxWidth: '100%',
    paddingVertical: Space.xs,
    borderRadius: Radius.md,
    borderWidth: 1,
  },
  sm: { paddingHorizontal: Space.sm + 2, gap: Space.xs },
  md: { paddingHorizontal: Space.md },
  lg: { paddingHorizontal: Space.lg, minHeight: 52 },
  disabled: { opacity: 0.45 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
