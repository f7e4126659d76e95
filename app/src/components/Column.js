import { StyleSheet, View } from 'react-native';
import { Space } from '../constants/theme';

/** Children one above another. `gap` is a key of Space, or 'none'; `fill` takes the room left. */
export default function Column({ gap = 'md', fill, style, ...props }) {
  return <View style={[{ gap: Space[gap] }, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
