// State shared by the search box and its suggestion list, which are separate subtrees on a phone.
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** `draft` is the typed text, or null while the box shows the submitted query. */
const INITIAL_STATE = { draft: null, isOpen: false, highlightedKey: null };

export const useSearchInput = create(() => INITIAL_STATE);

export function editDraft(draft) {
  useSearchInput.setState({ draft, isOpen: true, highlightedKey: null });
}

export function closeSuggestions() {
  useSearchInput.setState({ isOpen: false, highlightedKey: null });
}

export function resetSearchInput() {
  useSearchInput.setState(INITIAL_STATE);
}

export function dismissSearchInput() {
  Keyboard.dismiss();
  resetSearchInput();
}

/** Moves the highlight by `step` through `options`, passing through the text field at each end. */
export function moveHighlight(options, step) {
  const keys = [null, ...options.map((option) => option.key)];
  const index = Math.max(0, keys.indexOf(useSearchInput.getState().highlightedKey));
  useSearchInput.setState({ isOpen: true, highlightedKey: keys.at((index + step) % keys.length) });
}
