/** TextInput props for a part number or label code, which the keyboard must not correct. */
export const PART_NUMBER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** Keeps the focus and the keyboard after Enter. React Native for Web reads only `blurOnSubmit`. */
export const KEEP_FOCUS_ON_SUBMIT_PROPS = { submitBehavior: 'submit', blurOnSubmit: false };
