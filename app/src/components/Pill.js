import { StyleSheet, View } from 'react-native';
import { Radius, Space, Tones } from '../constants/theme';
import Text from './Text';

/** A status or badge. `tone` is a key of Tones. */
export default function Pill({ title, tone = 'quiet', solid, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: Tones[tone][solid ? 'ink' : 'tint'] }, style]}>
      <Text variant="tiny" color={solid ? 'onDark' : tone}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: Radius.round, paddingHorizontal: Space.sm, paddingVertical: 3 },
});
