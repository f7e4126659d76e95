import { MAX_SEARCH_CHARS } from '@keyway/rules/limits';
import IconButton from './IconButton';
import Input from './Input';

/** The field above a list that narrows it. */
export default function FilterField({ label, value, onChangeText, ...props }) {
  return (
    <Input
      label={label}
      hideLabel
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_CHARS}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="quiet"
            label="Clear"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
