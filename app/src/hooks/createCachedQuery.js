import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryClient } from '../services/queryClient';
import { currentUserId } from '../stores/session';
import { registerSyncTask } from '../stores/syncTasks';
import { createUserStore } from '../stores/userStore';
import { apiQuery } from './useApiQuery';

/**
 * Returns a hook like `useApiQuery(path)` whose last response is kept on the device under
 * `storeName`, and is its `data` until a newer one arrives. For small responses only.
 */
export default function createCachedQuery(storeName, path) {
  const useCache = createUserStore(storeName, { data: undefined });

  async function fetchAndCache() {
    const userId = currentUserId();
    const response = await api.get(path);
    // Unchanged parts keep their identity, so that what the cache rendered does not render again.
    const data = replaceEqualDeep(useCache.getState().data, response);
    // A failed write only leaves the previous response in the cache.
    if (userId === currentUserId()) useCache.setState({ data }).catch(() => {});
    return data;
  }

  const queryOptions = { queryKey: apiQuery(path).queryKey, queryFn: fetchAndCache };
  registerSyncTask(() => queryClient.fetchQuery(queryOptions));

  return function useCachedQuery(options) {
    const { data, error, isFetching, isSuccess, refetch } = useQuery({
      ...queryOptions,
      subscribed: useIsFocused(),
      ...options,
    });
    return { data: data ?? useCache.getState().data, error, isFetching, isSuccess, refetch };
  };
}
