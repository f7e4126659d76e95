import useAction from '../../hooks/useAction';
import { api } from '../../services/api';
import { getCardFormReturnUrl, openCardForm } from '../../services/cardForm';
import { serverUrl } from '../../services/http';
import { tryRefreshCart } from '../../stores/cart';
import { flushCheckoutEdits } from '../../stores/checkoutForm';

async function addCard({ selectForCheckout }) {
  // An edit saved later would overwrite the server's selection of the new card.
  await flushCheckoutEdits();
  const returnUrl = getCardFormReturnUrl();
  const { path } = await api.post('/payment-methods/form-links', { returnUrl, selectForCheckout });
  await openCardForm(serverUrl(path));
  await tryRefreshCart();
}

/** An action whose `mutate({ selectForCheckout })` opens the server's card form. */
export default function useAddCard() {
  return useAction(addCard, { refreshes: ['/payment-methods', '/checkout'] });
}
