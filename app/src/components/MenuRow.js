import { StyleSheet, View } from 'react-native';
import { Space } from '../constants/theme';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a grouped menu or list: an icon tile or `leading`, two lines, `trailing`, and a chevron if it opens. */
export default function MenuRow({
  icon,
  tone,
  leading,
  title,
  detail,
  trailing,
  onPress,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...(onPress && { onPress })} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="none" fill>
        <Text strong>{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: Space.md,
    paddingVertical: 10,
  },
});
