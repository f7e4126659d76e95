import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MARK_PATH, MARK_SIZE } from '@keyway/rules/brand';
import { Colors } from '../../constants/theme';

// All lengths are in the coordinate system of MARK_PATH.
const CENTER = MARK_SIZE / 2;
const BOLT_CIRCLE_RADIUS = 41;
const FLANGE_RADIUS = 52;
const VIEW_BOX = '-30 -30 124 124';
const CENTER_LINES = 'M-28 32H92M32 -28V92';

const BOLT_HOLES = [30, 90, 150, 210, 270, 330].map((degrees) => {
  const radians = (degrees * Math.PI) / 180;
  return {
    degrees,
    x: CENTER + BOLT_CIRCLE_RADIUS * Math.cos(radians),
    y: CENTER + BOLT_CIRCLE_RADIUS * Math.sin(radians),
  };
});

/** A decorative engineering drawing of the mark as a flanged hub. `style` sets its size and offset. */
export default function HubDrawing({ style }) {
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G fill="none" stroke={Colors.accentOnDark} strokeOpacity={0.55} strokeWidth={0.35}>
          <Circle cx={CENTER} cy={CENTER} r={FLANGE_RADIUS} fill={Colors.brandDark} />
          <Circle cx={CENTER} cy={CENTER} r={FLANGE_RADIUS - 1.5} strokeWidth={0.15} />
          <Path d={MARK_PATH} fill={Colors.accentOnDark} fillOpacity={0.22} fillRule="evenodd" />
          {BOLT_HOLES.map(({ degrees, x, y }) => (
            <Circle key={degrees} cx={x} cy={y} r={4.5} fill={Colors.brand} />
          ))}
          <G strokeWidth={0.18} strokeDasharray="5 1.2 1 1.2">
            <Circle cx={CENTER} cy={CENTER} r={BOLT_CIRCLE_RADIUS} />
            <Path d={CENTER_LINES} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', aspectRatio: 1, pointerEvents: 'none' },
});
