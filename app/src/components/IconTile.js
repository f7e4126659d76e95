import { StyleSheet, View } from 'react-native';
import { Tones } from '../constants/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'brand', size = 40 }) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: Tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={size * 0.52} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
