import { ScrollView, StyleSheet, View } from 'react-native';
import { Size, Space } from '../constants/theme';

const panel = (content, width) =>
  content && (
    <ScrollView
      style={[styles.panel, { width }]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {content}
    </ScrollView>
  );

/** The desktop's columns: filters in `sidebar` and a summary in `aside` stay put while the middle scrolls. */
export default function SidePanels({ sidebar, aside, style, children }) {
  return (
    <View style={[styles.columns, style]}>
      {panel(sidebar, Size.rail + Space.lg)}
      <View style={styles.middle}>{children}</View>
      {panel(aside, Size.aside)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: Space.lg },
  middle: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 0, maxWidth: '40%' },
  content: { paddingVertical: Space.md, gap: Space.md },
});
