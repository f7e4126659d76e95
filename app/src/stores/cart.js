// The cart on screen is the server's last cart plus the changes that still wait in the queue.
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { applyCartChange, lineKey, linesByKey } from '@keyway/rules/cart';
import { totalsOf } from '@keyway/rules/price';
import { api, request } from '../services/api';
import { defineChannel, sendQueue, useQueue } from './queue';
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

/** Returns `lines` with the shown object for each unchanged line, so that its row does not render. */
function reuseShownLines(lines) {
  const shownLines = useCart.getState().lines;
  const shownLinesByKey = linesByKey(shownLines);
  const reusedLines = lines.map((line) =>
    replaceEqualDeep(shownLinesByKey.get(lineKey(line)), line),
  );
  const isUnchanged =
    lines.length === shownLines.length &&
    reusedLines.every((line, index) => line === shownLines[index]);
  return isUnchanged ? shownLines : reusedLines;
}

function projectCart() {
  const { cart, included } = useServerCart.getState();
  const projectedLines = linesByKey(cart?.lines ?? []);
  const includedIds = new Set(included);
  const entries = waitingEntries();
  for (const { change, local } of entries) {
    if (!includedIds.has(change.id)) applyCartChange(projectedLines, change, local);
  }

  const lines = reuseShownLines([...projectedLines.values()]);
  useCart.setState((shown) => ({
    loaded: cart !== null,
    synced: entries.length === 0,
    version: cart?.version,
    checkout: replaceEqualDeep(shown.checkout, cart?.checkout),
    lines,
    totals: replaceEqualDeep(shown.totals, totalsOf(lines, cart?.deliveryFeeCents)),
  }));
}
useServerCart.subscribe(projectCart);
useQueue.subscribe((state, previousState) => {
  if (state.waiting !== previousState.waiting) projectCart();
});

/** Stores the cart in `response`, unless it is older than the stored one or is another user's. */
async function storeServerCart(response, extra) {
  if (response.userId !== currentUserId()) return;
  // With shared line objects, `projectCart` compares unchanged lines by identity, not field by field.
  const cart = { ...response, lines: reuseShownLines(response.lines) };
  const isOlder = cart.revision < useServerCart.getState().cart?.revision;
  // This is only a cache: a full device must not keep the queue from draining.
  await useServerCart
    .setState(isOlder ? { ...extra, etag: null } : { cart, etag: null, ...extra })
    .catch(() => {});
}

const enqueue = defineChannel(CHANNEL, async (changes) => {
  const { outcomes, ...cart } = await api.put('/cart', { changes });
  await storeServerCart(cart, { included: changes.map(({ id }) => id) });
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
  await storeServerCart(data, { etag });
}

/** Like `refreshCart`, but never rejects: after a failure, the next poll fetches the cart. */
export const tryRefreshCart = (options) => refreshCart(options).catch(() => {});

/** Posts to `path`, a route that adds lines to the cart, and resolves to its response. */
export async function postCartUpdate(path) {
  // A queued change to those lines must reach the server before they are added.
  await sendQueue();
  const response = await api.post(path);
  await tryRefreshCart();
  return response;
}

/** Stores fields of the checkout form with the cart, where the buyer's other devices see them. */
export const saveCheckoutForm = async (fields) =>
  storeServerCart(await api.patch('/cart/checkout', fields));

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
