import { useEffect, useEffectEvent } from 'react';

/** Calls `onPaste(text)` when several cells or lines are pasted into an input inside `containerRef`. */
export default function useListPaste(containerRef, onPaste) {
  const handlePaste = useEffectEvent((event) => {
    const text = event.clipboardData.getData('text/plain');
    if (!/[\t\n]/.test(text.trim())) return;
    // A single-line input would replace the line breaks with spaces.
    event.preventDefault();
    onPaste(text);
  });

  useEffect(() => {
    const container = containerRef.current;
    container.addEventListener('paste', handlePaste);
    return () => container.removeEventListener('paste', handlePaste);
  }, [containerRef]);
}
