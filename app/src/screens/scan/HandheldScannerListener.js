import { useEffect, useEffectEvent } from 'react';

const MAX_KEY_INTERVAL_MS = 1000;
const TERMINATOR_KEYS = ['Enter', 'Tab'];

/** Receives codes from a USB or Bluetooth scanner that types while no input has the focus. */
export default function HandheldScannerListener({ onCode }) {
  const handleCode = useEffectEvent(onCode);

  useEffect(() => {
    let code = '';
    let lastKeyTime = 0;

    function handleKeyDown(event) {
      if (event.target.matches('input, textarea') || event.ctrlKey || event.metaKey) return;
      if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) code = '';
      lastKeyTime = event.timeStamp;

      const isCharacter = event.key.length === 1 && (event.key !== ' ' || code !== '');
      const isTerminator = TERMINATOR_KEYS.includes(event.key) && code !== '';
      if (!isCharacter && !isTerminator) return;

      // The scanner's Enter must not also press the focused button.
      event.preventDefault();
      event.stopPropagation();
      if (isTerminator) handleCode(code);
      code = isTerminator ? '' : code + event.key;
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  return null;
}
