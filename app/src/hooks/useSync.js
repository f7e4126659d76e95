import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { tryRefreshCart } from '../stores/cart';
import { openQueue, sendQueue, stopRetrying, useQueue } from '../stores/queue';
import { refreshProfile } from '../stores/session';
import { runSyncTasks } from '../stores/syncTasks';
import { openUserStores } from '../stores/userStore';
import useOtherTabs from './useOtherTabs';

const POLL_MS = 3000;

const isActive = () => focusManager.isFocused() && onlineManager.isOnline();

function startSync() {
  let isPolling = false;
  async function pollCart() {
    if (isPolling || !isActive()) return;
    isPolling = true;
    // A browser tab that was closed may have left changes behind.
    if (useQueue.getState().failures === 0) await sendQueue();
    await tryRefreshCart();
    isPolling = false;
  }
  function syncAll() {
    if (!isActive()) return;
    sendQueue().then(() => Promise.all([pollCart(), runSyncTasks()]));
    refreshProfile().catch(() => {});
  }

  syncAll();
  const timer = setInterval(pollCart, POLL_MS);
  const stopFunctions = [
    focusManager.subscribe(syncAll),
    onlineManager.subscribe(syncAll),
    stopRetrying,
    () => clearInterval(timer),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Loads the stored data of `userId` and keeps it in sync. Returns whether it has loaded. */
export default function useSync(userId) {
  const [{ isLoaded, loadError }, setLoadState] = useState({ isLoaded: false });
  useOtherTabs(userId);
  useEffect(() => {
    Promise.all([openUserStores(userId), openQueue(userId)]).then(
      () => setLoadState({ isLoaded: true }),
      (error) => setLoadState({ isLoaded: false, loadError: error }),
    );
  }, [userId]);
  useEffect(() => (isLoaded ? startSync() : undefined), [isLoaded]);
  // The CrashBoundary offers a retry.
  if (loadError) throw loadError;
  return isLoaded;
}
