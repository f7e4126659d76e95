import Svg, { Path } from 'react-native-svg';
import { MARK_PATH, MARK_SIZE } from '@keyway/rules/brand';
import { Colors } from '../constants/theme';

export default function Mark({ size = 32, color = 'brand' }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`} aria-hidden>
      <Path d={MARK_PATH} fill={Colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
