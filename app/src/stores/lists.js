// The lists on screen are the cached server lists plus the changes that are still in the queue.
import { create } from 'zustand';
import { applyListChange, canViewList } from '@keyway/rules/lists';
import { api } from '../services/api';
import { saveListCache, useListCache, useProductCache } from './listCache';
import { defineChannel, sendQueue, useQueue } from './queue';
import { currentUserId, useSession } from './session';
import { registerSyncTask } from './syncTasks';

const CHANNEL = 'lists';

/** About as many products as the device cache holds. */
const MAX_PREFETCHED_ITEMS = 3000;

/** An item's `product` is undefined until the device has fetched it. */
export const useLists = create(() => ({ isLoaded: false, listsById: new Map() }));

const getQueuedEntries = () =>
  useQueue.getState().waiting.filter(({ channel }) => channel === CHANNEL);

function projectLists() {
  const { user } = useSession.getState();
  if (!user) return;
  const { isLoaded, lists, includedChangeIds } = useListCache.getState();
  const { productsBySku } = useProductCache.getState();

  const listsById = new Map();
  for (const list of lists) {
    const items = list.items.map(({ sku, qty }) => ({ sku, qty, product: productsBySku.get(sku) }));
    listsById.set(list.id, { ...list, items });
  }
  const includedIds = new Set(includedChangeIds);
  for (const { change, local } of getQueuedEntries()) {
    if (!includedIds.has(change.id)) applyListChange(listsById, change, { ...local, user });
  }
  for (const list of listsById.values()) {
    if (!canViewList(user, list)) listsById.delete(list.id);
  }
  useLists.setState({ isLoaded, listsById });
}

useListCache.subscribe(projectLists);
useProductCache.subscribe(projectLists);
useQueue.subscribe((queue, previousQueue) => {
  if (queue.waiting !== previousQueue.waiting) projectLists();
});

/** The cached lists, with those of `listIds` replaced by `receivedLists`. */
function mergeLists(listIds, receivedLists) {
  const otherLists = useListCache.getState().lists.filter(({ id }) => !listIds.includes(id));
  return [...otherLists, ...receivedLists];
}

const enqueueChanges = defineChannel(CHANNEL, async (changes) => {
  const userId = currentUserId();
  const { lists: receivedLists, outcomes } = await api.put('/lists', { changes });
  if (userId === currentUserId()) {
    const listIds = changes.map(({ listId }) => listId);
    await saveListCache({
      lists: mergeLists(listIds, receivedLists),
      receivedLists,
      includedChangeIds: changes.map(({ id }) => id),
    });
  }
  return outcomes;
});

/**
 * Caches what `fetchUpdate` resolves to. If a change is queued, or was delivered during the request,
 * the response may or may not reflect it. Only its products are then kept, and the request is
 * repeated if the queue can be drained.
 */
async function refreshCache(fetchUpdate) {
  const userId = currentUserId();
  const lastDeliveredId = useListCache.getState().includedChangeIds.at(-1);
  const update = await fetchUpdate();
  if (userId !== currentUserId()) return;

  const cache = useListCache.getState();
  const wasChangeDelivered = cache.includedChangeIds.at(-1) !== lastDeliveredId;
  if (!wasChangeDelivered && getQueuedEntries().length === 0) {
    await saveListCache(update);
    return;
  }
  await saveListCache({ lists: cache.lists, receivedLists: update.receivedLists });
  await sendQueue();
  if (getQueuedEntries().length === 0) await refreshCache(fetchUpdate);
}

async function fetchAllLists() {
  const lists = [];
  let cursor = null;
  do {
    const page = await api.get('/lists', { cursor });
    lists.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return lists;
}

/** Resolves to the list with its products, or to null if it is deleted or no longer shared. */
async function fetchList(listId) {
  try {
    return await api.get(`/lists/${encodeURIComponent(listId)}`);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** Refreshes one list, with the current prices and stock of its products. */
export function refreshList(listId) {
  return refreshCache(async () => {
    const list = await fetchList(listId);
    const receivedLists = list ? [list] : [];
    return { lists: mergeLists([listId], receivedLists), receivedLists };
  });
}

export const hasAllProducts = (list) => list.items.every(({ product }) => product);

/** Refreshes every list, then fetches the missing products of the most recently updated ones. */
export async function refreshLists() {
  await refreshCache(async () => ({ isLoaded: true, lists: await fetchAllLists() }));
  let itemCount = 0;
  for (const list of useLists.getState().listsById.values()) {
    itemCount += list.items.length;
    if (itemCount > MAX_PREFETCHED_ITEMS) return;
    if (!hasAllProducts(list)) await refreshList(list.id);
  }
}

registerSyncTask(refreshLists);

/**
 * Queues `requestedChanges`, each `{ op, name?, shared?, product?, qty? }`, for the list `{ id, name }`.
 * Resolves to their expected outcomes once they are stored on the device.
 */
export async function changeList(list, requestedChanges) {
  const { user } = useSession.getState();
  const listsById = new Map(useLists.getState().listsById);
  const entries = requestedChanges.map(({ product, ...change }) => ({
    change: { ...change, listId: list.id, sku: product?.sku },
    label: product ? `${product.name} in ${list.name}` : list.name,
    local: { product },
  }));
  await enqueueChanges(entries);
  return entries.map(({ change, local }) => applyListChange(listsById, change, { ...local, user }));
}
