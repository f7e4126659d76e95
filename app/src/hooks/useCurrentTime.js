import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** The time in epoch milliseconds, updated often enough for a countdown in minutes. */
export default function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
