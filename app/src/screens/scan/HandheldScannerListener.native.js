import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import useCodeEntry from './useCodeEntry';

const REFOCUS_INTERVAL_MS = 300;

/**
 * Receives codes from a USB or Bluetooth scanner that acts as a keyboard. Phones deliver keys only
 * to a focused input, so an invisible one holds the focus whenever no other input does.
 */
export default function HandheldScannerListener({ onCode }) {
  const inputRef = useRef(null);
  const inputProps = useCodeEntry(inputRef, onCode);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      {...inputProps}
      submitBehavior="submit"
      testID="handheld-scanner-input"
      aria-hidden
      autoCapitalize="none"
      caretHidden
      showSoftInputOnFocus={false}
      style={styles.invisible}
    />
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', top: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
