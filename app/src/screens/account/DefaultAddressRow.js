import { useState } from 'react';
import Dialog from '../../components/Dialog';
import MenuRow from '../../components/MenuRow';
import QueryState from '../../components/QueryState';
import RadioGroup from '../../components/RadioGroup';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';
import { toAddressOption } from './addressOptions';

/**
 * A menu row that shows the address `addressId` and, given `onChange`, opens a picker.
 * `nullTitle` adds a choice whose value is null.
 */
export default function DefaultAddressRow({ title, addressId, nullTitle, onChange }) {
  const go = useGo();
  const query = useApiQuery('/account/addresses');
  const [isOpen, setIsOpen] = useState(false);
  const selectedAddress = query.data?.items.find(({ id }) => id === addressId);
  const nullOptions = nullTitle ? [{ value: null, title: nullTitle }] : [];

  function selectAddress(selectedId) {
    setIsOpen(false);
    onChange(selectedId);
  }

  if (query.data?.items.length === 0) {
    return (
      <MenuRow
        icon="location-outline"
        title={title}
        detail="Add an address"
        onPress={() => go('Addresses')}
      />
    );
  }
  return (
    <>
      <MenuRow
        icon="location-outline"
        title={title}
        detail={addressId ? selectedAddress?.label : nullTitle}
        onPress={onChange ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <QueryState query={query}>
            {({ items }) => (
              <RadioGroup
                label={title}
                options={[...nullOptions, ...items.map(toAddressOption)]}
                value={addressId}
                onChange={selectAddress}
              />
            )}
          </QueryState>
        </Dialog>
      )}
    </>
  );
}
