import Field from './Field';

/** A Field for the form's `email` value, with the email keyboard. */
export default function EmailField(props) {
  return (
    <Field
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
