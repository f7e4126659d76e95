// Online or not, a change takes one path: written to the device, shown at once, sent in order.
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { MAX_CHANGES_PER_REQUEST } from '@keyway/rules/limits';
import { refused } from '@keyway/rules/outcome';
import { QUEUE_FORMAT, readEntries, removeEntries, writeEntries } from './queueStorage';
import { currentUserId } from './session';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** `waiting` is not yet acknowledged. `refusals` stay until dismissed. `failures` counts failed tries. */
export const useQueue = create(() => ({ userId: null, waiting: [], refusals: [], failures: 0 }));

const channels = new Map();
let storageWork = Promise.resolve();
let lastPosition = 0;
let sending = null;
let retryTimer;

/** Reads and writes take turns, so that a reload never misses or revives an entry. */
function inTurn(work) {
  const result = storageWork.then(work);
  storageWork = result.catch(() => {});
  return result;
}

/** Takes `entries` out of the state, then puts in `added` by whether each was refused. */
function replaceEntries(userId, entries, added = []) {
  const ids = new Set(entries.map(({ change }) => change.id));
  const others = (list) => list.filter(({ change }) => !ids.has(change.id));
  useQueue.setState((state) =>
    state.userId === userId
      ? {
          waiting: [...others(state.waiting), ...added.filter(({ refusal }) => !refusal)],
          refusals: [...others(state.refusals), ...added.filter(({ refusal }) => refusal)],
        }
      : state,
  );
}

/** Loads this user's queue from the device. */
export const openQueue = (userId) =>
  inTurn(async () => {
    const entries = await readEntries(userId);
    lastPosition = Math.max(lastPosition, entries.at(-1)?.position ?? 0);
    useQueue.setState({
      userId,
      waiting: entries.filter(({ refusal }) => !refusal),
      refusals: entries.filter(({ refusal }) => refusal),
    });
  });

async function enqueue(channel, items) {
  const { userId } = useQueue.getState();
  const entries = items.map(({ change, ...rest }) => {
    lastPosition = Math.max(lastPosition + 1, Date.now() * 1000);
    return {
      format: QUEUE_FORMAT,
      position: lastPosition,
      channel,
      change: { ...change, id: change.id ?? randomUUID() },
      ...rest,
    };
  });
  await inTurn(async () => {
    try {
      await writeEntries(userId, entries);
    } catch (cause) {
      await removeEntries(userId, entries);
      throw new Error('This device is out of storage, so the change was not saved.', { cause });
    }
    replaceEntries(userId, entries, entries);
  });
  if (useQueue.getState().failures === 0) sendQueue();
  return entries.map(({ change }) => change);
}

/**
 * Declares a kind of change, and returns its `enqueue(items)`.
 *
 * `deliver(changes)` sends a batch, stores the server's answer and resolves to the outcomes.
 * An item is `{ change, label, local? }`: `label` names it if it is refused, and `local` stays on the
 * device, to show it meanwhile. A change may bring its own `id`; queueing it again adds nothing.
 */
export function defineChannel(name, deliver) {
  channels.set(name, deliver);
  return (items) => enqueue(name, items);
}

function nextBatch(waiting, most) {
  const head = waiting.slice(0, most);
  const end = head.findIndex(({ channel }) => channel !== head[0].channel);
  return end < 0 ? head : head.slice(0, end);
}

const settle = (userId, batch, outcomes) =>
  inTurn(async () => {
    const isRefused = (index) => outcomes[index].status === 'refused';
    const refusals = batch.flatMap((entry, index) =>
      isRefused(index) ? { ...entry, refusal: outcomes[index].message } : [],
    );
    await writeEntries(userId, refusals);
    await removeEntries(
      userId,
      batch.filter((entry, index) => !isRefused(index)),
    );
    replaceEntries(userId, batch, refusals);
  });

const isFinal = (error) => error.isTemporary === false && error.status !== 401;

async function sendBatches() {
  let most = MAX_CHANGES_PER_REQUEST;
  for (;;) {
    const { userId, waiting } = useQueue.getState();
    if (waiting.length === 0 || userId !== currentUserId() || !onlineManager.isOnline()) return;
    const batch = nextBatch(waiting, most);
    try {
      await settle(
        userId,
        batch,
        await channels.get(batch[0].channel)(batch.map(({ change }) => change)),
      );
      most = Math.min(most * 2, MAX_CHANGES_PER_REQUEST);
    } catch (error) {
      if (!isFinal(error)) throw error;
      // The request was refused whole. Halve it until the change at fault stands alone.
      if (batch.length > 1) most = Math.ceil(batch.length / 2);
      else await settle(userId, batch, [refused(error.code, error.message)]);
    }
  }
}

async function sendOrBackOff() {
  clearTimeout(retryTimer);
  try {
    await sendBatches();
    useQueue.setState({ failures: 0 });
  } catch {
    const { failures } = useQueue.getState();
    useQueue.setState({ failures: failures + 1 });
    retryTimer = setTimeout(sendQueue, Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS));
  } finally {
    sending = null;
  }
}

/** Sends what waits, now. Resolves when the queue is empty or must wait for another try. */
export function sendQueue() {
  sending ??= sendOrBackOff();
  return sending;
}

export const stopRetrying = () => clearTimeout(retryTimer);

export const dismissRefusals = (entries) => {
  const { userId } = useQueue.getState();
  return inTurn(async () => {
    await removeEntries(userId, entries);
    replaceEntries(userId, entries);
  });
};
