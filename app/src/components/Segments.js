import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Size, Space } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs within a screen. `options` are `{ value, title }`. */
export default function Segments({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
            hoverStyle={null}
          >
            <Text strong center color={selected ? 'brand' : 'quiet'}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    maxWidth: 480,
    borderRadius: Radius.md,
    backgroundColor: Colors.border,
  },
  segment: {
    flex: 1,
    minHeight: Size.touch,
    justifyContent: 'center',
    paddingHorizontal: Space.sm,
    borderRadius: Radius.md,
    borderWidth: 3,
    borderColor: Colors.border,
  },
  selected: { backgroundColor: Colors.card },
});
