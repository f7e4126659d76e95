import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import useAction from '../../hooks/useAction';
import useApiQuery from '../../hooks/useApiQuery';
import useIsDesktop from '../../hooks/useIsDesktop';
import { api } from '../../services/api';
import { confirm } from '../../stores/confirm';
import AddressDialog from './AddressDialog';
import AddressRow from './AddressRow';
import { reloadProfile } from './useFreshUser';

export default function AddressesScreen() {
  const isDesktop = useIsDesktop();
  const query = useApiQuery('/account/addresses');
  // Null while the dialog is closed, `{}` to create an address, and `{ address }` to edit one.
  const [dialogProps, setDialogProps] = useState(null);
  const deletion = useAction((address) => api.delete(`/account/addresses/${address.id}`), {
    refreshes: ['/account'],
    done: 'Address deleted.',
    onSuccess: reloadProfile,
  });

  async function deleteAddress(address) {
    const isConfirmed = await confirm({
      title: `Delete ${address.label}?`,
      message: 'It is deleted for everyone on your account. Orders already placed still go there.',
      confirmTitle: 'Delete address',
      danger: true,
    });
    if (isConfirmed) deletion.mutate(address);
  }

  const addButton = <Button title="Add an address" icon="add" onPress={() => setDialogProps({})} />;
  return (
    <>
      <ListScreen
        title="Addresses"
        narrow
        query={query}
        actions={isDesktop ? addButton : null}
        footer={isDesktop ? null : addButton}
        renderItem={(address) => (
          <AddressRow
            address={address}
            onEdit={() => setDialogProps({ address })}
            onDelete={() => deleteAddress(address)}
          />
        )}
        empty={
          <EmptyState
            icon="location-outline"
            title="No addresses yet"
            message="Add your plant, shop or job site to see whether it gets free next-day delivery."
          />
        }
      />
      {dialogProps && (
        <AddressDialog
          {...dialogProps}
          onSaved={reloadProfile}
          onClose={() => setDialogProps(null)}
        />
      )}
    </>
  );
}
