import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Size } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A filter chip. It is drawn smaller than the area that takes the touch. */
export default function Chip({ title, label = title, icon, trailingIcon, selected, ...props }) {
  const color = selected ? 'onDark' : 'text';
  return (
    <Touchable
      label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.target}
      hoverStyle={styles.hovered}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="small" strong color={color} numberOfLines={1}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: Radius.md,
  },
  hovered: { opacity: 0.85 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: Radius.round,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  selected: { backgroundColor: Colors.brand, borderColor: Colors.brand },
});
