import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** A query that calls `refreshStore` while the screen is focused. The store holds the data. */
export default function useRefreshQuery(queryKey, refreshStore, refetchInterval) {
  return useQuery({
    queryKey,
    queryFn: () => refreshStore().then(() => null),
    subscribed: useIsFocused(),
    refetchInterval,
  });
}
