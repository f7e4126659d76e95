// Stores one account's label snapshot. Its members share that copy, so a shared phone does not fill up.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LABEL_SNAPSHOT_FORMAT } from '@keyway/rules/label-snapshot';

const KEY_PREFIX = 'keyway:labels:';
// Android reads at most 2 MB per value.
const ROWS_PER_PAGE = 500;
// AsyncStorage holds about 5 MB, and the queue must always have room.
const MAX_STORED_CHARS = 2_000_000;

const getAccountPrefix = (accountId) => `${KEY_PREFIX}${LABEL_SNAPSHOT_FORMAT}:${accountId}:`;

async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns JSON pages of as many `rows` as fit in `MAX_STORED_CHARS`. */
function serializePages(rows) {
  const pages = [];
  let charCount = 0;
  for (let start = 0; start < rows.length; start += ROWS_PER_PAGE) {
    const page = JSON.stringify(rows.slice(start, start + ROWS_PER_PAGE));
    charCount += page.length;
    if (charCount > MAX_STORED_CHARS) break;
    pages.push(page);
  }
  return pages;
}

/** Resolves to the stored `{ etag, rows }` of `accountId`, which is empty if there is none. */
export async function readSnapshot(accountId) {
  const prefix = getAccountPrefix(accountId);
  const pageKeys = await listKeys(`${prefix}page:`);
  const pages = pageKeys.length > 0 ? await AsyncStorage.multiGet(pageKeys) : [];
  return {
    etag: await AsyncStorage.getItem(`${prefix}etag`),
    rows: pages.flatMap(([, page]) => JSON.parse(page) ?? []),
  };
}

/** Replaces the stored snapshot. `etag` is written last, and only if every row was stored. */
export async function writeSnapshot(accountId, { etag, rows }) {
  const prefix = getAccountPrefix(accountId);
  const pagesByKey = new Map(
    serializePages(rows).map((page, index) => [`${prefix}page:${index}`, page]),
  );
  const staleKeys = (await listKeys(KEY_PREFIX)).filter((key) => !pagesByKey.has(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  if (pagesByKey.size > 0) await AsyncStorage.multiSet([...pagesByKey]);

  const isComplete = pagesByKey.size * ROWS_PER_PAGE >= rows.length;
  if (isComplete && etag) await AsyncStorage.setItem(`${prefix}etag`, etag);
}
