import { Pressable, StyleSheet } from 'react-native';
import { Colors } from '../constants/theme';
import usePressAfterCommit from '../hooks/usePressAfterCommit';

// In a browser, only a button answers to the space bar by itself.
const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of all that can be pressed. It shows a press, and takes `hoverStyle` under a pointer. */
export default function Touchable({
  role = 'button',
  label,
  style,
  hoverStyle = styles.hovered,
  onPress,
  onPressIn,
  ...props
}) {
  const pressProps = usePressAfterCommit({ onPress, onPressIn });

  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={TOGGLES.includes(role) ? onKeyDown : undefined}
      style={({ hovered, pressed }) => [
        style,
        hovered && !props.disabled && hoverStyle,
        pressed && styles.pressed,
      ]}
      {...pressProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { backgroundColor: Colors.ground },
  pressed: { opacity: 0.7 },
});
