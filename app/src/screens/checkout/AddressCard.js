import { useState } from 'react';
import { formatAddressLines } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Choice from '../../components/Choice';
import Column from '../../components/Column';
import Text from '../../components/Text';
import AddressDialog from '../account/AddressDialog';
import AddOptionButton from './AddOptionButton';

const COLLAPSED_ADDRESS_COUNT = 3;

export default function AddressCard({ options: { addresses }, form, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const visibleAddresses = addresses.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ADDRESS_COUNT || id === form.addressId,
  );
  // Clearing the delivery option preselects next-day delivery wherever the address allows it.
  const selectAddress = ({ id }) => onChange({ addressId: id, deliveryOption: null });

  return (
    <Card title="Ship to">
      {addresses.length === 0 ? (
        <Text color="quiet">Your company has no shipping address yet.</Text>
      ) : (
        <Column gap="xs" role="radiogroup" aria-label="Ship to">
          {visibleAddresses.map((address) => (
            <Choice
              key={address.id}
              role="radio"
              title={address.label}
              detail={formatAddressLines(address).join(', ')}
              checked={address.id === form.addressId}
              onChange={() => selectAddress(address)}
            />
          ))}
        </Column>
      )}
      {visibleAddresses.length < addresses.length && (
        <Button
          title={`Show all ${addresses.length} addresses`}
          variant="tinted"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AddOptionButton title="Add an address" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <AddressDialog onSaved={selectAddress} onClose={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
}
