// The cart on screen is the server's last cart plus the changes that still wait in the queue.
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { applyCartChange, lineKey, linesByKey } from '@keyway/rules/cart';
import { totalsOf } from '@keyway/rules/price';
import { api, request } from '../services/api';
import { defineChannel, useQueue } from './queue';
import { currentUserId } from './session';
import { createUserStore } from './userStore';

const CHANNEL = 'cart';

/**
 * `included` names changes that `cart` already holds, in case the app stopped before they left the
 * queue.
 */
const useServerCart = createUserStore('cart', { cart: null, etag: null, included: [] });

/**
 * `lines` and `totals` count the queued changes; `loaded` is false until the server has answered once.
 * `synced` says that nothing waits, so that `version` and `checkout` describe these very lines.
 */
export const useCart = create(() => ({
  loaded: false,
  synced: true,
  lines: [],
  totals: totalsOf([]),
}));

const waitingEntries = () =>
  useQueue.getState().waiting.filter(({ channel }) => channel === CHANNEL);

function project() {
  const { cart, included } = useServerCart.getState();
  const lines = linesByKey(cart?.lines ?? []);
  const held = new Set(included);
  const waiting = waitingEntries();
  for (const { change, local } of waiting) {
    if (!held.has(change.id)) applyCartChange(lines, change, local);
  }

  // Whatever did not change keeps its identity, so that only changed rows render.
  const shown = useCart.getState();
  const before = linesByKey(shown.lines);
  const kept = [...lines.values()].map((line) => replaceEqualDeep(before.get(lineKey(line)), line));
  const same =
    kept.length === shown.lines.length && kept.every((line, index) => line === shown.lines[index]);
  useCart.setState({
    loaded: cart !== null,
    synced: waiting.length === 0,
    version: cart?.version,
    checkout: replaceEqualDeep(shown.checkout, cart?.checkout),
    lines: same ? shown.lines : kept,
    totals: replaceEqualDeep(shown.totals, totalsOf(kept, cart?.deliveryFeeCents)),
  });
}
useServerCart.subscribe(project);
useQueue.subscribe((state, last) => state.waiting !== last.waiting && project());

/** Stores an answer of the server's, unless it is older than the one held or another user's. */
async function accept(cart, extra) {
  if (cart.userId !== currentUserId()) return;
  const isOlder = cart.revision < useServerCart.getState().cart?.revision;
  // This is only a cache: a full device must not keep the queue from draining.
  await useServerCart
    .setState(isOlder ? { ...extra, etag: null } : { cart, etag: null, ...extra })
    .catch(() => {});
}

const enqueue = defineChannel(CHANNEL, async (changes) => {
  const { outcomes, ...cart } = await api.put('/cart', { changes });
  await accept(cart, { included: changes.map(({ id }) => id) });
  return outcomes;
});

/** Fetches the cart if it changed. `force` also brings stock levels, which a poll does not follow. */
export async function refreshCart({ force = false } = {}) {
  // An answer might hold a waiting change already, which would then show twice.
  if (waitingEntries().length > 0) return;
  const held = useServerCart.getState();
  const headers = held.etag && !force ? { 'If-None-Match': held.etag } : {};
  const { data, etag } = await request('GET', '/cart', { headers });
  if (!data || waitingEntries().length > 0) return;
  // Nothing else answered meanwhile, so a lower revision means a database restored from a backup.
  const restored = useServerCart.getState() === held && data.revision < held.cart?.revision;
  if (restored) useServerCart.setState({ cart: null });
  await accept(data, { etag });
}

/** Stores fields of the checkout form with the cart, where the buyer's other devices see them. */
export const saveCheckoutForm = async (fields) => accept(await api.patch('/cart/checkout', fields));

/**
 * Queues changes, each `{ op, product, qty?, quoteId?, id?, undone? }`, where `undone` is the result
 * of the add to undo. Resolves, once they are safe on the device, to each one's expected outcome.
 */
export async function changeCart(wanted) {
  const lines = linesByKey(useCart.getState().lines);
  const items = wanted.map(({ product, undone, ...change }) => ({
    change: { ...change, sku: product.sku, undoes: undone?.id },
    label: product.name,
    local: { product, undone },
  }));
  const changes = await enqueue(items);
  return changes.map((change, index) => ({
    id: change.id,
    ...applyCartChange(lines, change, items[index].local),
  }));
}
