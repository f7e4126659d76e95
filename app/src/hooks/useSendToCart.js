import { useEffect } from 'react';
import { plural } from '@keyway/rules/format';
import { MAX_LINES } from '@keyway/rules/limits';
import { recoverOutbox } from '../stores/cartOutbox';
import { showToast } from '../stores/toast';
import useGo from './useGo';

/**
 * Returns a press handler that calls `moveDraft` and reports its `{ movedCount, excessCount }`.
 * It also finishes any move from the draft `store` that a crash interrupted.
 */
export default function useSendToCart(store, moveDraft) {
  const go = useGo();
  useEffect(() => {
    recoverOutbox(store);
  }, [store]);

  return async function sendToCart() {
    const result = await moveDraft();
    if (result?.excessCount > 0) {
      const excess = plural(result.excessCount, 'item is', 'items are');
      showToast(`A cart holds up to ${MAX_LINES} lines. ${excess} kept here for your next order.`, {
        tone: 'error',
      });
    } else if (result?.movedCount > 0) {
      // This replaces the Undo toast: the draft is gone, so a stray tap on Undo would lose it all.
      showToast(`Added ${plural(result.movedCount, 'item')} to the cart.`, {
        action: { title: 'View cart', onPress: () => go('Cart') },
      });
    }
  };
}
