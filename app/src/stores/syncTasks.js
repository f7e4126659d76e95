const syncTasks = new Set();

/**
 * Registers `task`, an async function that refreshes an offline cache. Tasks run at start-up, on
 * reconnect and on return to the foreground, after the queue has been sent.
 */
export function registerSyncTask(task) {
  syncTasks.add(task);
}

/** Runs every registered task. A task that rejects leaves its cache as it was until the next run. */
export function runSyncTasks() {
  return Promise.allSettled([...syncTasks].map((task) => task()));
}
