import { Controller } from 'react-hook-form';
import { Platform } from 'react-native';
import Input from './Input';

function getEnterKeyProps(form, nextName) {
  if (!nextName || Platform.OS === 'web') return { onSubmitEditing: form.submit };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

/**
 * An Input bound to the field `name` of a `useRuledForm`. Enter submits the form, but on a phone it
 * moves to the field `nextName` if one is given.
 */
export default function Field({ form, name, nextName, ...props }) {
  const enterKeyProps = props.multiline ? {} : getEnterKeyProps(form, nextName);
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <Input
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...enterKeyProps}
          {...props}
        />
      )}
    />
  );
}
