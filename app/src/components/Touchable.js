import { Pressable, StyleSheet } from 'react-native';
import { Colors } from '../constants/theme';
import usePressAfterCommit from '../hooks/usePressAfterCommit';
import { getPlatformPressProps } from './pressProps';

/** The base of every pressable control. `hoverStyle` applies under a pointer; `href` is a link's URL. */
export default function Touchable({
  role = 'button',
  label,
  href,
  style,
  hoverStyle = styles.hovered,
  onPress,
  onPressIn,
  ...props
}) {
  const pressProps = usePressAfterCommit({ onPress, onPressIn });
  const platformProps = getPlatformPressProps({
    role,
    href,
    disabled: props.disabled,
    onPress: pressProps.onPress,
  });

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ hovered, pressed }) => [
        style,
        hovered && !props.disabled && hoverStyle,
        pressed && styles.pressed,
      ]}
      {...pressProps}
      {...platformProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { backgroundColor: Colors.ground },
  pressed: { opacity: 0.7 },
});
