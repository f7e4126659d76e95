import { useState } from 'react';
import { formatAddressLines } from '@keyway/rules/order-format';
import Choice from '../../components/Choice';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import MenuRow from '../../components/MenuRow';
import QueryState from '../../components/QueryState';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';

/**
 * A menu row that shows the address `addressId` and, given `onChange`, opens a picker.
 * `nullTitle` adds a choice whose value is null.
 */
export default function DefaultAddressRow({ title, addressId, nullTitle, onChange }) {
  const go = useGo();
  const query = useApiQuery('/account/addresses');
  const [isOpen, setIsOpen] = useState(false);
  const selectedAddress = query.data?.items.find(({ id }) => id === addressId);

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
              <Column gap="xs" role="radiogroup" aria-label={title}>
                {nullTitle && (
                  <Choice
                    role="radio"
                    title={nullTitle}
                    checked={!addressId}
                    onChange={() => selectAddress(null)}
                  />
                )}
                {items.map((address) => (
                  <Choice
                    key={address.id}
                    role="radio"
                    title={address.label}
                    detail={formatAddressLines(address).join(', ')}
                    checked={address.id === addressId}
                    onChange={() => selectAddress(address.id)}
                  />
                ))}
              </Column>
            )}
          </QueryState>
        </Dialog>
      )}
    </>
  );
}
