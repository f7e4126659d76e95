import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import useRepeatFilter from '../src/screens/scan/useRepeatFilter';

const FRAME_INTERVAL_MS = 600;

jest.useFakeTimers();

function renderFilter() {
  const onCode = jest.fn();
  const reportCode = renderHook(() => useRepeatFilter(onCode)).result.current;
  function showCodes(codes, durationMs, frameIntervalMs = FRAME_INTERVAL_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += frameIntervalMs) {
      for (const code of codes) reportCode(code);
      jest.advanceTimersByTime(frameIntervalMs);
    }
  }
  return { onCode, showCodes };
}

test('a label held for 3 s counts once', () => {
  const { onCode, showCodes } = renderFilter();
  showCodes(['BL-1'], 3000);
  expect(onCode).toHaveBeenCalledTimes(1);
});

test('a label counts again after 2 s out of view', () => {
  const { onCode, showCodes } = renderFilter();
  showCodes(['BL-1'], 3000);
  jest.advanceTimersByTime(2000 - FRAME_INTERVAL_MS);
  showCodes(['BL-1'], 3000);
  expect(onCode).toHaveBeenCalledTimes(2);
});

test('two labels in view count once each', () => {
  const { onCode, showCodes } = renderFilter();
  showCodes(['BL-1', 'BL-2'], 3000);
  expect(onCode.mock.calls).toEqual([['BL-1'], ['BL-2']]);
});

test('time in the background does not count as out of view', () => {
  const { onCode, showCodes } = renderFilter();
  showCodes(['BL-1'], 1000);
  focusManager.setFocused(false);
  jest.advanceTimersByTime(5000);
  focusManager.setFocused(true);
  showCodes(['BL-1'], 1000);
  expect(onCode).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('two labels that the camera reports alternately count once each', () => {
    const { onCode, showCodes } = renderFilter();
    for (const code of ['BL-1', 'BL-2', 'BL-1']) showCodes([code], 3000, 100);
    expect(onCode.mock.calls).toEqual([['BL-1'], ['BL-2']]);
  });
}
