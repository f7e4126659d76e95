import { ScrollView, StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import Row from './Row';

/** Chips in a line: it scrolls from edge to edge on a phone and wraps on the desktop. */
export default function ChipBar({ children }) {
  if (useIsDesktop()) {
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { rowGap: 0 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Space.md },
  content: { gap: Space.sm, paddingHorizontal: Space.md },
});
