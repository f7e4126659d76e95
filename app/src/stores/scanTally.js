import { roundToPack } from '@keyway/rules/quantity';
import { filterByCartCapacity, moveToCart, recoverOutbox, saveDraft } from './cartOutbox';
import { registerSyncTask } from './syncTasks';
import { createUserStore } from './userStore';

/**
 * - `lines`: the tally, one `{ product, scanQty, requestedQty, locations, scannedAt }` per SKU.
 * - `unresolved`: scans without a product to order; see stores/scans.
 * - `recentSkus`: what scans last added straight to the cart, newest first.
 */
export const useScanTally = createUserStore('scan-tally', {
  lines: [],
  unresolved: [],
  outbox: [],
  recentSkus: [],
  isCameraEnabled: true,
});

/** Returns the number of scans that the server has not looked up yet. */
export function usePendingScanCount() {
  return useScanTally(
    ({ unresolved }) => unresolved.filter(({ status }) => status === 'pending').length,
  );
}

/** Returns the number of tally lines and distinct unresolved codes, none of which is in the cart. */
export function useUnsentScanCount() {
  return useScanTally(({ lines, unresolved }) => {
    const unresolvedCodes = new Set(unresolved.map(({ code }) => code));
    return lines.length + unresolvedCodes.size;
  });
}

/** Scans are summed in `requestedQty` and rounded to whole packs once. */
export const roundLineQty = ({ requestedQty, product }) =>
  roundToPack(requestedQty, product.packQty);

export const toCartItem = (line) => ({ product: line.product, qty: roundLineQty(line).qty });

/** Returns `lines` with a matched scan counted: its label's default quantity, or else one pack. */
export function addScanToLines(lines, { product, label, scannedAt }) {
  const previous = lines.find((line) => line.product.sku === product.sku);
  const scanQty = label?.defaultQty ?? product.packQty;
  const locations = new Set([label?.location, ...(previous?.locations ?? [])]);
  const line = {
    product,
    scanQty,
    requestedQty: (previous?.requestedQty ?? 0) + scanQty,
    locations: [...locations].filter(Boolean),
    scannedAt: Math.max(scannedAt, previous?.scannedAt ?? 0),
  };
  return [line, ...lines.filter((other) => other !== previous)];
}

export function setTallyQty(sku, requestedQty) {
  const lines = useScanTally
    .getState()
    .lines.map((line) => (line.product.sku === sku ? { ...line, requestedQty } : line));
  return saveDraft(useScanTally, { lines });
}

export function removeTallyLine(sku) {
  const lines = useScanTally.getState().lines.filter(({ product }) => product.sku !== sku);
  return saveDraft(useScanTally, { lines });
}

/** Puts a removed `line` back, unless its product has been scanned again since. */
export async function restoreTallyLine(line) {
  const { lines } = useScanTally.getState();
  if (lines.some(({ product }) => product.sku === line.product.sku)) return;
  await saveDraft(useScanTally, { lines: [...lines, line] });
}

export const clearTally = () => saveDraft(useScanTally, { lines: [] });

export const setCameraEnabled = (isCameraEnabled) => saveDraft(useScanTally, { isCameraEnabled });

/**
 * Moves the tally to the cart. Scans that are still pending will follow it there once they are
 * resolved. Resolves to `{ movedCount, excessCount }`, or to null if the device is out of storage.
 */
export async function sendTallyToCart() {
  const { lines, unresolved } = useScanTally.getState();
  const movedLines = filterByCartCapacity([...lines].reverse());
  const isMoved = await moveToCart(useScanTally, movedLines.map(toCartItem), {
    lines: lines.filter((line) => !movedLines.includes(line)),
    unresolved: unresolved.map((scan) =>
      scan.status === 'pending' ? { ...scan, destination: 'cart' } : scan,
    ),
  });
  if (!isMoved) return null;
  return { movedCount: movedLines.length, excessCount: lines.length - movedLines.length };
}

registerSyncTask(() => recoverOutbox(useScanTally));
