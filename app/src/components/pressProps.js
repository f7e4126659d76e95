const TOGGLE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** React Native for Web handles neither Space on a toggle nor Enter on a link without an `href`. */
function isUnhandledActivationKey(key, { role, href }) {
  if (key === ' ') return TOGGLE_ROLES.includes(role);
  return key === 'Enter' && role === 'link' && !href;
}

/** Returns the Pressable props that make a control behave like the browser's own of that `role`. */
export function getPlatformPressProps({ role, href, disabled, onPress }) {
  if (disabled) return {};

  function handleKeyDown(event) {
    if (!isUnhandledActivationKey(event.key, { role, href })) return;
    event.preventDefault();
    onPress(event);
  }

  function handleLinkPress(event) {
    // With a modifier key, the browser opens `href` in a new tab or window.
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    onPress(event);
  }

  return { href, onKeyDown: handleKeyDown, onPress: href ? handleLinkPress : onPress };
}
