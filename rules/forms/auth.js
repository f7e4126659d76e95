const { cleanedBy, email, text } = require('../fields');

const CODE_LENGTH = 8;
const MIN_PASSWORD_CHARS = 8;
// bcrypt ignores every byte after the 72nd.
const MAX_PASSWORD_BYTES = 72;

const preserveWhitespace = (value) => value;

/** Uppercases a typed or pasted code and removes its spaces and dashes. */
const normalizeCode = (value) => value.replace(/[\s-]/g, '').toUpperCase();

function validateCode(value) {
  const error = text('Code', { max: 40 })(value);
  if (error) return error;
  const normalizedCode = normalizeCode(value);
  const isValid = normalizedCode.length === CODE_LENGTH && /^[A-Z0-9]+$/.test(normalizedCode);
  return isValid ? undefined : `The code has ${CODE_LENGTH} letters and digits.`;
}

function validateNewPassword(value) {
  const error = text('Password', { min: MIN_PASSWORD_CHARS, max: MAX_PASSWORD_BYTES })(value);
  if (error) return error;
  const byteCount = new TextEncoder().encode(value).length;
  return byteCount > MAX_PASSWORD_BYTES ? 'That password is too long.' : undefined;
}

const emailField = cleanedBy((value) => value.trim().toLowerCase(), email());
const codeField = cleanedBy(normalizeCode, validateCode);
const passwordField = cleanedBy(preserveWhitespace, text('Password', { max: 200 }));
const newPasswordField = cleanedBy(preserveWhitespace, validateNewPassword);

const signInForm = { email: emailField, password: passwordField };
const codeRequestForm = { email: emailField };
const codeSignInForm = { email: emailField, code: codeField };
const setPasswordForm = { ...codeSignInForm, password: newPasswordField };
const changePasswordForm = { currentPassword: passwordField, newPassword: newPasswordField };

module.exports = {
  CODE_LENGTH,
  MIN_PASSWORD_CHARS,
  emailField,
  signInForm,
  codeRequestForm,
  codeSignInForm,
  setPasswordForm,
  changePasswordForm,
};
