import { useState } from 'react';
import { MIN_PASSWORD_CHARS } from '@keyway/rules/forms/auth';
import Field from './Field';
import IconButton from './IconButton';

/** A Field for a password, with a visibility toggle. `isNew` lets a password manager suggest one. */
export default function PasswordField({ isNew, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={isNew ? `At least ${MIN_PASSWORD_CHARS} characters.` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="quiet"
          label={`${isVisible ? 'Hide' : 'Show'} what you typed`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
