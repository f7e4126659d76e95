import { useRef } from 'react';
import { MAX_SCAN_CODE_CHARS } from '@keyway/rules/scan-code';
import { PART_NUMBER_INPUT_PROPS } from '../../constants/inputs';

/**
 * Returns props for the TextInput in `inputRef`, which then calls `onCode(text)` on Enter. The input
 * is uncontrolled, because a handheld scanner types faster than a controlled input re-renders.
 */
export default function useCodeEntry(inputRef, onCode) {
  const text = useRef('');

  function handleChangeText(value) {
    text.current = value;
  }

  // Android can report a hardware Enter key twice; the second report finds `text` empty.
  function handleSubmit() {
    const code = text.current;
    text.current = '';
    inputRef.current.clear();
    if (code.trim() !== '') onCode(code);
  }

  return {
    ref: inputRef,
    ...PART_NUMBER_INPUT_PROPS,
    maxLength: MAX_SCAN_CODE_CHARS,
    onChangeText: handleChangeText,
    onSubmitEditing: handleSubmit,
  };
}
