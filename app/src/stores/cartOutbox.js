// Moves items from a draft (the scan tally, quick order) to the cart exactly once. One write removes
// them from the draft and stores them, with their change ids, in the draft's `outbox`. After a
// crash the outbox is queued again, and the server ignores ids that it has already applied.
import { randomUUID } from 'expo-crypto';
import { MAX_LINES } from '@keyway/rules/limits';
import { useCart } from './cart';
import { addToCart } from './cartActions';
import { showToast } from './toast';

/** Writes `patch` to the user store `store`. Resolves to false, after a toast, if storage is full. */
export async function saveDraft(store, patch) {
  try {
    await store.setState(patch);
    return true;
  } catch {
    showToast('This device is out of storage, so the change was not saved.', { tone: 'error' });
    return false;
  }
}

async function queueOutboxItems(store, items) {
  if ((await addToCart(items)) === null) return false;
  const queuedIds = new Set(items.map(({ id }) => id));
  await saveDraft(store, {
    outbox: store.getState().outbox.filter(({ id }) => !queuedIds.has(id)),
  });
  return true;
}

/**
 * Adds `items` (`{ product, qty }`) to the cart and applies `patch`, which removes them from the
 * draft in `store`. Resolves to false, with the draft restored, if the device cannot store them.
 */
export async function moveToCart(store, items, patch) {
  const previousState = store.getState();
  const outboxItems = items.map(({ product, qty }) => ({ id: randomUUID(), product, qty }));
  const outbox = [...previousState.outbox, ...outboxItems];
  const isSaved = await saveDraft(store, { ...patch, outbox });
  if (isSaved && (await queueOutboxItems(store, outboxItems))) return true;

  await saveDraft(store, previousState);
  return false;
}

/** Queues the items that a crash left in the outbox of `store`. */
export async function recoverOutbox(store) {
  const { outbox } = store.getState();
  if (outbox.length > 0) await queueOutboxItems(store, outbox);
}

/** Returns those of `items`, one per SKU, that fit within the cart's line limit. */
export function filterByCartCapacity(items) {
  const { lines } = useCart.getState();
  const cartSkus = new Set(lines.filter(({ quoteId }) => !quoteId).map(({ sku }) => sku));
  const newItems = items.filter(({ product }) => !cartSkus.has(product.sku));
  const excessItems = new Set(newItems.slice(MAX_LINES - lines.length));
  return items.filter((item) => !excessItems.has(item));
}
