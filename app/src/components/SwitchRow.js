import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../constants/theme';
import MenuRow from './MenuRow';
import Touchable from './Touchable';

/** A setting that is on or off. The whole row is the switch, which suits a gloved thumb. */
export default function SwitchRow({ title, detail, icon, value, onChange, disabled }) {
  const mark = (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <MenuRow icon={icon} title={title} detail={detail} trailing={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: Space.xs,
    borderRadius: Radius.round,
    backgroundColor: Colors.fieldBorder,
  },
  on: { backgroundColor: Colors.brand, alignItems: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: Radius.round, backgroundColor: Colors.card },
});
