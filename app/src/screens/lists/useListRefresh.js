// Queries that refresh the lists store while a screen is focused. Their data is in `useLists`.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { refreshList, refreshLists } from '../../stores/lists';

const POLL_INTERVAL_MS = 15_000;

function useRefreshQuery(queryKey, refreshStore) {
  return useQuery({
    queryKey,
    queryFn: () => refreshStore().then(() => null),
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export const useListsRefresh = () => useRefreshQuery(['lists'], refreshLists);

export const useListRefresh = (listId) =>
  useRefreshQuery(['lists', listId], () => refreshList(listId));
