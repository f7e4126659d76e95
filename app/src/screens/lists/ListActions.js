import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import { confirm } from '../../stores/confirm';
import { deleteList, updateList } from '../../stores/listActions';
import { showError, showToast } from '../../stores/toast';
import ListDialog from './ListDialog';

/** The header buttons that rename, share and delete `list`. */
export default function ListActions({ list }) {
  const navigation = useNavigation();
  // The list as it was when the dialog opened, which is what the form's values are compared with.
  const [editedList, setEditedList] = useState(null);

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this list?',
      message: list.shared
        ? `${list.name} will be deleted for everyone in your company.`
        : `${list.name} will be deleted on all your devices.`,
      confirmTitle: 'Delete list',
      danger: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteList(list).then(() => showToast(`Deleted ${list.name}.`), showError);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label="Rename or share list"
        onPress={() => setEditedList(list)}
      />
      <IconButton
        icon="trash-outline"
        color="quiet"
        label="Delete list"
        onPress={confirmAndDelete}
      />
      {editedList && (
        <ListDialog
          title="Rename or share"
          initialValues={{ name: editedList.name, shared: editedList.shared }}
          onSave={(values) => updateList(editedList, values)}
          onClose={() => setEditedList(null)}
        />
      )}
    </>
  );
}
