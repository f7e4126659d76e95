import { Keyboard, Platform, TextInput } from 'react-native';

/** Room for the hint or error below an input. */
const INPUT_MARGIN = 32;

/** Runs when the keyboard shrinks a ScrollView, which iOS does not scroll to the focused input. */
function scrollToFocusedInput({ currentTarget: scrollView }) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/** Props for a vertical ScrollView or FlatList that contains inputs. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // An iPhone has no key that closes the keyboard of a multiline input.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
  onLayout: scrollToFocusedInput,
};

export function dismissSoftKeyboard() {
  Keyboard.dismiss();
}
