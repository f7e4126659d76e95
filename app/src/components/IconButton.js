import { StyleSheet } from 'react-native';
import { Colors, Radius, Size } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, color = 'brand', disabled, style, ...props }) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      hoverStyle={color === 'onDark' ? styles.hoveredOnDark : styles.hovered}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
  },
  hovered: { backgroundColor: Colors.quietTint },
  hoveredOnDark: { opacity: 0.8 },
  disabled: { opacity: 0.35 },
});
