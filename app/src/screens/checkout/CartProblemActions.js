import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { formatCount } from '@keyway/rules/format';
import Button from '../../components/Button';
import SubstituteButton from '../../components/SubstituteButton';
import { changeCart } from '../../stores/cart';
import { removeLines, setLineQty } from '../../stores/cartActions';
import { showError } from '../../stores/toast';

/** A change id is applied once, so a double tap with the same `addChangeId` adds `qty` once. */
function replaceWithRegularLine({ product, quoteId, qty }, addChangeId) {
  const changes = [
    { op: 'remove', product, quoteId },
    { op: 'add', product, qty, id: addChangeId },
  ];
  return changeCart(changes).catch(showError);
}

const ActionButton = (props) => <Button variant="outline" fill {...props} />;

/** The buttons that resolve a line's `problem` by changing the cart. */
export default function CartProblemActions({ problem: { kind, line, suggestedQty } }) {
  const [addChangeId] = useState(randomUUID);
  const { name } = line.product;

  if (suggestedQty > 0) {
    const verb = kind === 'stock_short' ? 'Reduce' : 'Change';
    return (
      <ActionButton
        title={`${verb} to ${formatCount(suggestedQty)}`}
        onPress={() => setLineQty(line, suggestedQty)}
      />
    );
  }

  return (
    <>
      {kind === 'discontinued' && (
        <SubstituteButton product={line.product} title="Find a substitute" size="md" fill />
      )}
      {['quote_expired', 'quote_ordered'].includes(kind) && (
        <ActionButton
          title="Use today’s price"
          onPress={() => replaceWithRegularLine(line, addChangeId)}
        />
      )}
      <ActionButton title="Remove" label={`Remove ${name}`} onPress={() => removeLines([line])} />
    </>
  );
}
