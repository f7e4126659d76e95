import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { Colors, Radius, Size, Space } from '../../constants/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const STROKE = 4;

/** Dims the camera around a window with corner marks, and shows `hint` below it. */
export default function ViewfinderFrame({ hint }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.dimmed, styles.top]} />
      <View style={styles.middle}>
        <View style={[styles.dimmed, styles.side]} />
        <View style={styles.window}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={[styles.dimmed, styles.side]} />
      </View>
      <View style={[styles.dimmed, styles.bottom]}>
        <Text variant="small" color="onDark" strong center style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const top = { top: -STROKE, borderTopWidth: STROKE };
const bottom = { bottom: -STROKE, borderBottomWidth: STROKE };
const left = { left: -STROKE, borderLeftWidth: STROKE };
const right = { right: -STROKE, borderRightWidth: STROKE };

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  dimmed: { backgroundColor: Colors.scrim },
  top: { height: Space.lg },
  middle: { flex: 1, flexDirection: 'row', zIndex: 1 },
  side: { width: Size.touch + Space.md },
  window: { flex: 1, zIndex: 1 },
  bottom: { alignItems: 'center', padding: 10 },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: Space.xs,
    borderRadius: Radius.md,
    backgroundColor: Colors.scrim,
  },
  corner: { position: 'absolute', width: 30, height: 30, borderColor: Colors.accentOnDark },
  topLeft: { ...top, ...left, borderTopLeftRadius: Radius.sm },
  topRight: { ...top, ...right, borderTopRightRadius: Radius.sm },
  bottomLeft: { ...bottom, ...left, borderBottomLeftRadius: Radius.sm },
  bottomRight: { ...bottom, ...right, borderBottomRightRadius: Radius.sm },
});
