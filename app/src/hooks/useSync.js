import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshCart } from '../stores/cart';
import { openQueue, sendQueue, stopRetrying, useQueue } from '../stores/queue';
import { refreshProfile } from '../stores/session';
import { runSyncTasks } from '../stores/syncTasks';
import { openUserStores } from '../stores/userStore';
import useOtherTabs from './useOtherTabs';

const POLL_MS = 3000;

const isActive = () => focusManager.isFocused() && onlineManager.isOnline();

function keepInSync() {
  let polling = false;
  async function poll() {
    if (polling || !isActive()) return;
    polling = true;
    // A browser tab that was closed may have left changes behind.
    if (useQueue.getState().failures === 0) await sendQueue();
    // A failed poll needs no word: the next one follows.
    await refreshCart().catch(() => {});
    polling = false;
  }
  function catchUp() {
    if (!isActive()) return;
    sendQueue().then(() => Promise.all([poll(), runSyncTasks()]));
    refreshProfile().catch(() => {});
  }

  catchUp();
  const timer = setInterval(poll, POLL_MS);
  const stops = [
    focusManager.subscribe(catchUp),
    onlineManager.subscribe(catchUp),
    stopRetrying,
    () => clearInterval(timer),
  ];
  return () => stops.forEach((stop) => stop());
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
  useEffect(() => (isLoaded ? keepInSync() : undefined), [isLoaded]);
  // The CrashBoundary offers a retry.
  if (loadError) throw loadError;
  return isLoaded;
}
