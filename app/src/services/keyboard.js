// A browser keeps the focused input clear of its on-screen keyboard by itself.

export const KEYBOARD_SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled' };

export function dismissSoftKeyboard() {}
