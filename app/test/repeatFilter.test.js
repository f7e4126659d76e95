import { renderHook } from '@testing-library/react-native';
import useRepeatFilter from '../src/screens/scan/useRepeatFilter';

const FRAME_INTERVAL_MS = 600;

jest.useFakeTimers();

function renderFilter() {
  const onCode = jest.fn();
  const reportCode = renderHook(() => useRepeatFilter(onCode)).result.current;
  function showCodes(codes, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      for (const code of codes) reportCode(code);
      jest.advanceTimersByTime(FRAME_INTERVAL_MS);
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
