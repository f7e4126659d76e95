// Queries that refresh the lists store while a screen is focused. Their data is in `useLists`.
import useRefreshQuery from '../../hooks/useRefreshQuery';
import { refreshList, refreshLists } from '../../stores/lists';

const POLL_INTERVAL_MS = 15_000;

export const useListsRefresh = () => useRefreshQuery(['lists'], refreshLists, POLL_INTERVAL_MS);

export const useListRefresh = (listId) =>
  useRefreshQuery(['lists', listId], () => refreshList(listId), POLL_INTERVAL_MS);
