import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { commitPendingEdit } from '../stores/pendingEdit';

/**
 * Returns Pressable handlers that commit a pending edit, such as a typed quantity, before `onPress`.
 * `onPress` then runs after the next render, so it sees the new value. An invalid edit cancels it.
 */
export default function usePressAfterCommit({ onPress, onPressIn }) {
  const commitResultRef = useRef(null);
  const [deferredPressCount, setDeferredPressCount] = useState(0);
  const runDeferredPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (deferredPressCount > 0) runDeferredPress();
  }, [deferredPressCount]);

  function handlePressIn(event) {
    commitResultRef.current = commitPendingEdit();
    onPressIn?.(event);
  }

  async function deferPress(commitResult) {
    const isValid = await commitResult;
    if (isValid) setDeferredPressCount((count) => count + 1);
  }

  function handlePress(event) {
    const commitResult = commitPendingEdit() ?? commitResultRef.current;
    commitResultRef.current = null;
    if (commitResult) deferPress(commitResult);
    else onPress?.(event);
  }

  // With no delay, a browser's press-in precedes the blur of the input.
  return { onPressIn: handlePressIn, onPress: handlePress, delayPressIn: 0 };
}
