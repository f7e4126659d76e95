import { useEffect } from 'react';

/** Moves the keyboard's focus to a page that comes into view, unless the user is in a field. */
export default function usePageFocus(ref, inView) {
  useEffect(() => {
    const active = document.activeElement;
    if (!inView || (active.matches('input, textarea') && active.offsetParent)) return;
    ref.current.setAttribute('tabindex', '-1');
    ref.current.focus({ preventScroll: true });
  }, [ref, inView]);
}
