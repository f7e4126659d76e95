import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import { listForm } from '@keyway/rules/forms/list';
import { canEditList } from '@keyway/rules/lists';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormDialog from '../../components/FormDialog';
import Text from '../../components/Text';
import useGo from '../../hooks/useGo';
import useRuledForm from '../../hooks/useRuledForm';
import { addListItems, createList } from '../../stores/listActions';
import { useLists } from '../../stores/lists';
import { useUser } from '../../stores/session';
import { showError, showToast } from '../../stores/toast';
import ListFields from './ListFields';
import ListRow from './ListRow';
import { useListsRefresh } from './useListRefresh';

const RECENT_LIST_COUNT = 3;

export default function AddToListDialog({ items, onClose }) {
  const go = useGo();
  const user = useUser();
  const listsById = useLists((state) => state.listsById);
  const [isExpanded, setIsExpanded] = useState(false);
  useListsRefresh();

  const editableLists = [...listsById.values()].filter((list) => canEditList(user, list));
  const shownLists = isExpanded ? editableLists : editableLists.slice(0, RECENT_LIST_COUNT);

  function showSavedToast(list) {
    showToast(`Saved ${plural(items.length, 'item')} to ${list.name}.`, {
      action: { title: 'View list', onPress: () => go('List', { id: list.id }) },
    });
  }

  function saveToExistingList(list) {
    onClose();
    addListItems(list, items).then(() => showSavedToast(list), showError);
  }

  const form = useRuledForm(listForm, { name: '', shared: false }, async (values) => {
    const list = await createList(values, items);
    onClose();
    showSavedToast(list);
  });

  return (
    <FormDialog title="Add to a list" form={form} submitTitle="Create list" onClose={onClose}>
      {editableLists.length > 0 && (
        <>
          <Card rows>
            {shownLists.map((list) => (
              <ListRow key={list.id} list={list} onPress={() => saveToExistingList(list)} />
            ))}
            {shownLists.length < editableLists.length && (
              <Button
                title={`Show all ${plural(editableLists.length, 'list')}`}
                variant="plain"
                onPress={() => setIsExpanded(true)}
              />
            )}
          </Card>
          <Text variant="heading" level={3}>
            Or start a new list
          </Text>
        </>
      )}
      <ListFields form={form} autoFocus={editableLists.length === 0} />
    </FormDialog>
  );
}
