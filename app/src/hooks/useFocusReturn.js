import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had the focus before mounting. React Native for Web's Modal
 * records that element too late if the dialog has an `autoFocus` field.
 */
export default function useFocusReturn() {
  const [previousElement] = useState(() => document.activeElement);

  useEffect(() => {
    function restoreFocus() {
      if (document.activeElement === document.body) previousElement.focus();
    }
    return () => setTimeout(restoreFocus);
  }, [previousElement]);
}
