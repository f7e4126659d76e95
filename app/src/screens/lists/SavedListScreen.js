import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import useGo from '../../hooks/useGo';
import { hasAllProducts, useLists } from '../../stores/lists';
import SavedList from './SavedList';
import { useListRefresh } from './useListRefresh';

function ListNotFound() {
  const go = useGo();
  return (
    <EmptyState
      icon="list-outline"
      tone="quiet"
      title="This list is not here"
      message="It was deleted, or is no longer shared with you."
    >
      <Button title="See your lists" onPress={() => go('Lists', undefined, { replace: true })} />
    </EmptyState>
  );
}

export default function SavedListScreen({ route }) {
  const listId = route.params.id;
  const list = useLists(({ listsById }) => listsById.get(listId));
  const { data, error, isFetching, refetch } = useListRefresh(listId);
  if (list && hasAllProducts(list)) return <SavedList list={list} onRefresh={refetch} />;

  // A list with missing products is still loading, even if an earlier refresh succeeded.
  const query = { data: list ? undefined : data, error, isFetching, refetch };
  return (
    <Screen title={list?.name ?? 'List'}>
      <QueryState query={query}>{() => <ListNotFound />}</QueryState>
    </Screen>
  );
}
