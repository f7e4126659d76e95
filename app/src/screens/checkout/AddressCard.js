import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import RadioGroup from '../../components/RadioGroup';
import Text from '../../components/Text';
import AddressDialog from '../account/AddressDialog';
import { toAddressOption } from '../account/addressOptions';
import AddOptionButton from './AddOptionButton';

const COLLAPSED_ADDRESS_COUNT = 3;

export default function AddressCard({ options: { addresses }, form, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const visibleAddresses = addresses.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ADDRESS_COUNT || id === form.addressId,
  );
  // Clearing the delivery option preselects next-day delivery wherever the address allows it.
  const selectAddress = (addressId) => onChange({ addressId, deliveryOption: null });

  return (
    <Card title="Ship to">
      {addresses.length === 0 ? (
        <Text color="quiet">Your company has no shipping address yet.</Text>
      ) : (
        <RadioGroup
          label="Ship to"
          options={visibleAddresses.map(toAddressOption)}
          value={form.addressId}
          onChange={selectAddress}
        />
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
        <AddressDialog
          onSaved={({ id }) => selectAddress(id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
