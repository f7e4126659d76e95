import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Colors, Fonts, Radius, Size, Space } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';

const NUMBER_PAD_MODES = ['numeric', 'decimal'];

/** A labelled text field. With `hideLabel`, only a screen reader gets the label. */
export default function Input({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="small" strong>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          props.readOnly && styles.readOnly,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={Colors.quiet}
          maxFontSizeMultiplier={2}
          // An iOS number pad has no return key, and gets a toolbar button only if one is named.
          enterKeyHint={NUMBER_PAD_MODES.includes(props.inputMode) ? 'done' : undefined}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Text variant="small" color={error ? 'error' : 'quiet'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: Colors.fieldBorder,
    borderRadius: Radius.md,
    backgroundColor: Colors.card,
  },
  focused: { borderColor: Colors.brand, boxShadow: `0 0 0 1px ${Colors.brand}` },
  invalid: { borderColor: Colors.error },
  readOnly: { backgroundColor: Colors.quietTint, borderColor: Colors.border },
  icon: { marginLeft: 12, marginRight: -Space.xs },
  // Under 16 points, Safari zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.touch,
    paddingHorizontal: 12,
    fontFamily: Fonts.regular,
    fontSize: 16,
    color: Colors.text,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
});
