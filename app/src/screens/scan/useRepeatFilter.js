import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const TICK_MS = 250;
const ABSENCE_TICKS = 6;

/**
 * The camera reports a code for every frame that shows it. This returns a stable function for those
 * reports, which calls `onCode(code)` only if `code` has been out of view for about 1.5 seconds.
 * Absence is counted in timer ticks, so a stalled JavaScript thread is not mistaken for it.
 */
export default function useRepeatFilter(onCode) {
  const tickCount = useRef(0);
  const wasCodeReported = useRef(false);
  const lastSeenTicks = useRef(new Map());
  // On the web, expo-camera keeps the first handler that it is given.
  const latestOnCode = useRef(onCode);

  useEffect(() => {
    latestOnCode.current = onCode;
  }, [onCode]);

  useEffect(() => {
    const timer = setInterval(() => {
      // Android reports one code per frame, so that code may be masking another that is in view.
      const mayBeMasked = Platform.OS === 'android' && wasCodeReported.current;
      // In the background the camera stops, although the code may still be in front of it.
      if (focusManager.isFocused() && !mayBeMasked) tickCount.current += 1;
      wasCodeReported.current = false;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return useCallback((code) => {
    wasCodeReported.current = true;
    const lastSeenTick = lastSeenTicks.current.get(code) ?? -Infinity;
    lastSeenTicks.current.set(code, tickCount.current);
    if (tickCount.current - lastSeenTick >= ABSENCE_TICKS) latestOnCode.current?.(code);
  }, []);
}
