import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { Colors, Radius } from '../../constants/theme';

function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => Array.from(word)[0]);
  const lastInitial = initials.length > 1 ? initials.at(-1) : '';
  return (initials[0] + lastInitial).toUpperCase();
}

export default function Avatar({ name, isLarge }) {
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        variant={isLarge ? 'title' : 'body'}
        color={isLarge ? 'onDark' : 'brand'}
        strong
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.round,
    backgroundColor: Colors.brandTint,
  },
  large: { width: 56, height: 56, backgroundColor: Colors.brand },
});
