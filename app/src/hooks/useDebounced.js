import { useEffect, useState } from 'react';

/** The value, once it has stood still for `delayMs`. */
export default function useDebounced(value, delayMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
