// The account's bin labels and their products, indexed in memory for offline lookups.
import { create } from 'zustand';
import { decodeLabel } from '@keyway/rules/label-snapshot';
import { partKey, toSingleMatch } from '@keyway/rules/part-number';
import { request } from '../services/api';
import { readSnapshot, writeSnapshot } from './labelCacheStorage';
import { useSession } from './session';
import { registerSyncTask } from './syncTasks';

const EMPTY_SNAPSHOT = { etag: null, rows: [] };

function indexSnapshot({ etag, rows }) {
  const labels = rows.map(decodeLabel);
  return {
    etag,
    labelsByKey: new Map(labels.map((label) => [partKey(label.code), label])),
    productsBySku: new Map(labels.map(({ sku, product }) => [sku, product])),
  };
}

export const useLabelCache = create(() => indexSnapshot(EMPTY_SNAPSHOT));

const getAccountId = () => useSession.getState().user?.accountId;

let loadPromise = null;
let lastRefresh = Promise.resolve();

useSession.subscribe(({ user }, previous) => {
  if (user?.accountId === previous.user?.accountId) return;
  loadPromise = null;
  useLabelCache.setState(indexSnapshot(EMPTY_SNAPSHOT));
});

async function loadStoredSnapshot() {
  const accountId = getAccountId();
  const snapshot = await readSnapshot(accountId).catch(() => EMPTY_SNAPSHOT);
  if (accountId === getAccountId()) useLabelCache.setState(indexSnapshot(snapshot));
}

/** Resolves once the stored snapshot is in memory. Storage is read once per sign-in. */
export function loadLabelCache() {
  loadPromise ??= loadStoredSnapshot();
  return loadPromise;
}

async function downloadSnapshot() {
  const accountId = getAccountId();
  await loadLabelCache();
  const cachedEtag = useLabelCache.getState().etag;
  const { data, etag } = await request('GET', '/scan/snapshot', {
    headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
    timeoutMs: 60_000,
  });
  if (!data || accountId !== getAccountId()) return;

  const snapshot = { etag, rows: data.labels };
  useLabelCache.setState(indexSnapshot(snapshot));
  await writeSnapshot(accountId, snapshot);
}

/** Downloads the labels if they have changed. Calls run in order; a failure keeps the old cache. */
export function refreshLabelCache() {
  lastRefresh = lastRefresh.then(downloadSnapshot).catch(() => {});
  return lastRefresh;
}

/** Returns the result that POST /scan/lookup would give for a cached label or SKU, or null. */
export function lookUpCachedCode(code) {
  const { labelsByKey, productsBySku } = useLabelCache.getState();
  const label = labelsByKey.get(partKey(code)) ?? null;
  const product = label?.product ?? productsBySku.get(code);
  if (!product) return null;
  return { code, label, ...toSingleMatch(product) };
}

registerSyncTask(refreshLabelCache);
