// Turns scanned codes into tally lines or cart items. A scan is `{ id, code, scannedAt, destination }`
// plus its lookup result. `destination` is 'tally' or 'cart'. Its `status` is 'pending' until the
// server has looked it up; it then stays in `unresolved` unless it matched a product.
import { randomUUID } from 'expo-crypto';
import { MAX_CODES_PER_LOOKUP, normalizeScannedCode } from '@keyway/rules/scan-code';
import { api } from '../services/api';
import { queryClient } from '../services/queryClient';
import { moveToCart, saveDraft } from './cartOutbox';
import { loadLabelCache, lookUpCachedCode } from './labelCache';
import { addScanToLines, toCartItem, useScanTally } from './scanTally';
import { currentUserId } from './session';
import { registerSyncTask } from './syncTasks';

const MAX_RECENT_SKUS = 20;

/** Moves each of `scans` to its destination if it matched, and to `unresolved` if not, in one write. */
function storeScans(scans) {
  const state = useScanTally.getState();
  const scanIds = new Set(scans.map(({ id }) => id));
  const unresolved = state.unresolved.filter(({ id }) => !scanIds.has(id));
  let { lines } = state;
  let cartLines = [];
  for (const scan of scans) {
    if (scan.status !== 'matched') unresolved.push(scan);
    else if (scan.destination === 'cart') cartLines = addScanToLines(cartLines, scan);
    else lines = addScanToLines(lines, scan);
  }
  if (cartLines.length === 0) return saveDraft(useScanTally, { lines, unresolved });

  const skus = new Set([...cartLines.map(({ product }) => product.sku), ...state.recentSkus]);
  const recentSkus = [...skus].slice(0, MAX_RECENT_SKUS);
  return moveToCart(useScanTally, cartLines.map(toCartItem), { lines, unresolved, recentSkus });
}

function listPendingScans() {
  return useScanTally.getState().unresolved.filter(({ status }) => status === 'pending');
}

async function resolveNextBatch() {
  const userId = currentUserId();
  const pendingCodes = new Set(listPendingScans().map(({ code }) => code));
  const codes = [...pendingCodes].slice(0, MAX_CODES_PER_LOOKUP);
  const { items } = await api.post('/scan/lookup', { codes });
  if (userId !== currentUserId()) throw new Error('The user changed during the scan lookup.');

  const lookupsByCode = new Map(items.map((lookup) => [lookup.code, lookup]));
  const resolvedScans = listPendingScans()
    .filter(({ code }) => lookupsByCode.has(code))
    .map((scan) => ({ ...scan, ...lookupsByCode.get(scan.code) }));
  if (!(await storeScans(resolvedScans))) throw new Error('The resolved scans were not stored.');
  return resolvedScans.length;
}

/** TanStack Query merges concurrent calls, pauses while offline, and retries with backoff. */
async function resolvePendingScans() {
  try {
    while (listPendingScans().length > 0) {
      await queryClient.fetchQuery({
        queryKey: ['pending-scans'],
        queryFn: resolveNextBatch,
        retry: (failureCount, error) => error.isTemporary === true,
      });
    }
  } catch {
    // After a sign-out or a storage error, the scans stay pending until the next sync.
  }
}

/** Records one scan of `text` for `destination`. Resolves once it is stored on the device. */
export async function recordScan(text, destination) {
  const code = normalizeScannedCode(text);
  if (code === '') return;
  await loadLabelCache();
  const scan = { id: randomUUID(), code, scannedAt: Date.now(), destination, status: 'pending' };
  await storeScans([{ ...scan, ...lookUpCachedCode(code) }]);
  resolvePendingScans();
}

/** Resolves `scans` to the `product`, and optionally the `label`, that the user chose for them. */
export function assignScans(scans, { product, label = null }) {
  return storeScans(scans.map((scan) => ({ ...scan, status: 'matched', product, label })));
}

export function dismissScans(scans) {
  const scanIds = new Set(scans.map(({ id }) => id));
  const unresolved = useScanTally.getState().unresolved.filter(({ id }) => !scanIds.has(id));
  return saveDraft(useScanTally, { unresolved });
}

registerSyncTask(resolvePendingScans);
