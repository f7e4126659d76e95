import { useState } from 'react';
import Button from '../../components/Button';
import AddToListDialog from './AddToListDialog';

/** Saves `items`, each `{ product, qty }`, to a list. Works offline. Other props go to the Button. */
export default function AddToListButton({ items, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        title="Add to list"
        icon="list-outline"
        variant="outline"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <AddToListDialog items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
