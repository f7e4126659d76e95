import { Controller } from 'react-hook-form';
import Input from './Input';

/** An Input bound to a field of a `useRuledForm`. Enter submits the form. */
export default function Field({ form, name, ...props }) {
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
          onSubmitEditing={props.multiline ? undefined : form.submit}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
