import { useState } from 'react';
import { formatQuoteNumber } from '@keyway/rules/quotes';
import Button from '../../components/Button';
import useGo from '../../hooks/useGo';
import { showToast } from '../../stores/toast';
import AddToQuoteDialog from './AddToQuoteDialog';

/**
 * Adds `items`, each `{ product, qty }`, to a new or existing draft. It then opens the draft if
 * `opensQuote` is set, and otherwise shows a toast. Other props go to the Button.
 */
export default function AddToQuoteButton({ items, opensQuote, ...buttonProps }) {
  const go = useGo();
  const [isOpen, setIsOpen] = useState(false);

  function handleAdded(quote) {
    const openQuote = () => go('Quote', { id: quote.id });
    setIsOpen(false);
    if (opensQuote) {
      openQuote();
      return;
    }
    showToast(`Added to quote ${formatQuoteNumber(quote.number)}.`, {
      action: { title: 'View quote', onPress: openQuote },
    });
  }

  return (
    <>
      <Button
        title="Add to quote"
        icon="document-text-outline"
        variant="outline"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <AddToQuoteDialog items={items} onAdded={handleAdded} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
