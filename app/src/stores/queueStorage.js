// Each queued change has a key of its own, so that two browser tabs cannot overwrite each other's.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** An entry is `{ format, position, channel, change, label, local?, refusal? }`. */
export const QUEUE_FORMAT = 1;

export const queuePrefix = (userId) => `keyway:${userId}:queue:`;

const keyOf = (userId, entry) => queuePrefix(userId) + entry.change.id;

export async function readEntries(userId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(queuePrefix(userId)),
  );
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs
    .flatMap(([, json]) => JSON.parse(json) ?? [])
    .sort((a, b) => a.position - b.position);
}

export async function writeEntries(userId, entries) {
  if (entries.length === 0) return;
  await AsyncStorage.multiSet(
    entries.map((entry) => [keyOf(userId, entry), JSON.stringify(entry)]),
  );
}

export async function removeEntries(userId, entries) {
  if (entries.length === 0) return;
  await AsyncStorage.multiRemove(entries.map((entry) => keyOf(userId, entry)));
}
