import { queryClient } from '../../services/queryClient';
import { runSyncTasks } from '../../stores/syncTasks';

export const getPartNumberPath = (number) => `/part-numbers/${encodeURIComponent(number.trim())}`;

/** Own part numbers are on every product row, so a change reloads all queries and offline caches. */
export function reloadProductRows() {
  queryClient.invalidateQueries();
  runSyncTasks();
}
