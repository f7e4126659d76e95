import { StyleSheet } from 'react-native';
import { Radius, Size, Space } from '../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** A checkbox or a radio button. With no `title` it is the box alone, named by `label`. */
export default function Choice({
  role = 'checkbox',
  checked,
  onChange,
  title,
  detail,
  trailing,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.choice, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={ICONS[role][checked ? 1 : 0]} size={24} color={checked ? 'brand' : 'quiet'} />
      {Boolean(title) && (
        <Column gap="none" fill>
          <Text strong={Boolean(detail)}>{title}</Text>
          {Boolean(detail) && (
            <Text variant="small" color="quiet">
              {detail}
            </Text>
          )}
        </Column>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: Size.touch,
    minWidth: Size.touch,
    padding: Space.xs,
    borderRadius: Radius.sm,
  },
  disabled: { opacity: 0.5 },
});
