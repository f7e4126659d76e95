import { useEffect, useState } from 'react';
import { formatCount } from '@keyway/rules/format';
import { roundLineQty, useScanTally } from '../../stores/scanTally';

const DISPLAY_MS = 2500;

/** Returns text such as "12 × Hex Nut" if a scan was tallied since `previousState`, or else null. */
export function describeNewScan(state, previousState) {
  const [line] = state.lines;
  const previousScanTime = previousState.lines[0]?.scannedAt ?? 0;
  if (!line || line.scannedAt <= previousScanTime) return null;
  return `${formatCount(roundLineQty(line).qty)} × ${line.product.name}`;
}

/** Returns the description of the latest tallied scan for `DISPLAY_MS`, and null otherwise. */
export default function useScanConfirmation() {
  const [confirmation, setConfirmation] = useState(null);

  useEffect(() => {
    let timer;
    const unsubscribe = useScanTally.subscribe((state, previousState) => {
      const description = describeNewScan(state, previousState);
      if (!description) return;
      setConfirmation(description);
      clearTimeout(timer);
      timer = setTimeout(() => setConfirmation(null), DISPLAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);

  return confirmation;
}
