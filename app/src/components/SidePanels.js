import { ScrollView, StyleSheet, View } from 'react-native';
import { Space } from '../constants/theme';
import { KEYBOARD_SCROLL_PROPS } from '../services/keyboard';
import { ContentWidthContext } from '../hooks/useRowLayout';

function Panel({ width, children }) {
  if (!children) return null;
  return (
    <ScrollView
      style={[styles.panel, { width }]}
      contentContainerStyle={styles.content}
      {...KEYBOARD_SCROLL_PROPS}
    >
      {children}
    </ScrollView>
  );
}

/** The desktop's columns. `sidebar` and `aside` scroll separately from the main column. */
export default function SidePanels({
  sidebar,
  aside,
  sidebarWidth,
  asideWidth,
  contentWidth,
  style,
  children,
}) {
  return (
    <View style={[styles.columns, style]}>
      <Panel width={sidebarWidth}>{sidebar}</Panel>
      <View style={styles.middle}>
        <ContentWidthContext value={contentWidth}>{children}</ContentWidthContext>
      </View>
      <Panel width={asideWidth}>{aside}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: Space.lg },
  middle: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 0 },
  content: { paddingVertical: Space.md, gap: Space.md },
});
