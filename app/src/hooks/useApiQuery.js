import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryClient } from '../services/queryClient';

const segments = (path) => path.split('/').filter(Boolean);

/** TanStack Query's options for a GET, also for `prefetchQuery` and `setQueryData`. */
export const apiQuery = (path, query = {}) => ({
  queryKey: [...segments(path), query],
  queryFn: ({ signal }) => api.get(path, query, { signal }),
});

/** Marks all that was read under these paths as out of date: '/quotes' covers '/quotes/7' too. */
export const invalidate = (...paths) =>
  Promise.all(paths.map((path) => queryClient.invalidateQueries({ queryKey: segments(path) })));

/** Reads from the API, and again whenever its screen comes back into view. */
export default function useApiQuery(path, query, options) {
  return useQuery({ ...apiQuery(path, query), subscribed: useIsFocused(), ...options });
}
