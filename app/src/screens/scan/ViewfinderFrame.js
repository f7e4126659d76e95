import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { Colors, Radius, Size, Space } from '../../constants/theme';
import useScanConfirmation from './useScanConfirmation';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const STROKE = 4;

/** Dims the camera around a window with corner marks, and shows the last scan or `hint` below it. */
export default function ViewfinderFrame({ hint }) {
  const confirmation = useScanConfirmation();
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
        <Text
          variant="small"
          color="onDark"
          strong
          center
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.hint, confirmation !== null && styles.confirmed]}
        >
          {confirmation ?? hint}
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
  bottom: { alignItems: 'center', paddingVertical: 10, paddingHorizontal: Size.touch + Space.md },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: Space.xs,
    borderRadius: Radius.md,
    backgroundColor: Colors.scrim,
  },
  confirmed: { backgroundColor: Colors.success },
  corner: { position: 'absolute', width: 30, height: 30, borderColor: Colors.accentOnDark },
  topLeft: { ...top, ...left, borderTopLeftRadius: Radius.sm },
  topRight: { ...top, ...right, borderTopRightRadius: Radius.sm },
  bottomLeft: { ...bottom, ...left, borderBottomLeftRadius: Radius.sm },
  bottomRight: { ...bottom, ...right, borderBottomRightRadius: Radius.sm },
});
