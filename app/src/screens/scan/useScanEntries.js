import { useMemo } from 'react';
import { useCart } from '../../stores/cart';
import { useScanTally } from '../../stores/scanTally';

function groupUnresolvedScans(unresolved) {
  const entriesByKey = new Map();
  for (const scan of unresolved) {
    const key = `${scan.status}:${scan.destination}:${scan.code}`;
    const scans = [...(entriesByKey.get(key)?.scans ?? []), scan];
    entriesByKey.set(key, { key, scans, scannedAt: scan.scannedAt });
  }
  return [...entriesByKey.values()];
}

const sortNewestFirst = (entries) => entries.sort((a, b) => b.scannedAt - a.scannedAt);

/** Returns the scanner's rows for `mode`. Each has a `key` and `scans`, `tallyLine` or `cartLine`. */
export default function useScanEntries(mode) {
  const { lines, unresolved, recentSkus } = useScanTally();
  const cartLines = useCart((cart) => cart.lines);

  return useMemo(() => {
    const unresolvedEntries = groupUnresolvedScans(unresolved);
    if (mode === 'bin') {
      const tallyEntries = lines.map((tallyLine) => ({
        key: `tally:${tallyLine.product.sku}`,
        tallyLine,
        scannedAt: tallyLine.scannedAt,
      }));
      return sortNewestFirst([...unresolvedEntries, ...tallyEntries]);
    }
    const cartEntries = recentSkus.flatMap((sku) => {
      const cartLine = cartLines.find((line) => line.sku === sku && !line.quoteId);
      return cartLine ? { key: `cart:${sku}`, cartLine } : [];
    });
    return [...sortNewestFirst(unresolvedEntries), ...cartEntries];
  }, [mode, lines, unresolved, recentSkus, cartLines]);
}
