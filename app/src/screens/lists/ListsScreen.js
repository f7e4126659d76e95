import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import Segments from '../../components/Segments';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import { createList } from '../../stores/listActions';
import { useLists } from '../../stores/lists';
import ListDialog from './ListDialog';
import ListRow from './ListRow';
import { useListsRefresh } from './useListRefresh';

const TABS = [
  { value: 'personal', title: 'Personal' },
  { value: 'shared', title: 'Shared' },
];

const EMPTY_STATES = {
  personal: {
    icon: 'list-outline',
    title: 'No personal lists yet',
    message: 'Keep the parts for a machine or a job together, and order them again in two taps.',
  },
  shared: {
    icon: 'people-outline',
    title: 'No shared lists yet',
    message: 'Share a list so that everyone in your company orders the same parts.',
  },
};

export default function ListsScreen({ navigation, route }) {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const { isLoaded, listsById } = useLists();
  const refreshQuery = useListsRefresh();
  const [isCreating, setIsCreating] = useState(false);

  const isSharedTab = route.params?.tab === 'shared';
  const tab = isSharedTab ? 'shared' : 'personal';
  const lists = [...listsById.values()]
    .filter((list) => list.shared === isSharedTab)
    .sort((a, b) => a.name.localeCompare(b.name));

  async function createAndOpenList(values) {
    const { id } = await createList(values);
    go('List', { id });
  }

  const emptyState = (
    <EmptyState {...EMPTY_STATES[tab]}>
      <Button title="Create a list" onPress={() => setIsCreating(true)} />
    </EmptyState>
  );

  return (
    <>
      <ListScreen
        title="Lists"
        actions={
          <Button
            title="New list"
            icon="add"
            variant="tinted"
            onPress={() => setIsCreating(true)}
          />
        }
        top={
          <Segments
            label="Lists"
            options={TABS}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        }
        items={lists}
        renderItem={(list) => (
          <ListRow
            list={list}
            imageCount={isDesktop ? 6 : 1}
            onPress={() => go('List', { id: list.id })}
          />
        )}
        empty={
          isLoaded ? emptyState : <QueryState query={refreshQuery}>{() => emptyState}</QueryState>
        }
        onRefresh={refreshQuery.refetch}
      />
      {isCreating && (
        <ListDialog
          title="New list"
          submitTitle="Create list"
          initialValues={{ name: '', shared: isSharedTab }}
          onSave={createAndOpenList}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
