import { useEffect } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import useGo from '../../hooks/useGo';
import { hideToast } from '../../stores/toast';
import CheckoutForm from './CheckoutForm';
import useCheckout from './useCheckout';
import useCheckoutSubmission from './useCheckoutSubmission';

function UnconfirmedState({ submission }) {
  return (
    <EmptyState
      role="alert"
      icon="cloud-offline-outline"
      tone="warning"
      title="We did not hear back"
      message="Your order may have gone through. Try again to find out: it will never be placed or charged twice."
    >
      <Button title="Try again" onPress={submission.resendRequest} />
      <Button title="Back to checkout" variant="outline" onPress={submission.clearError} />
    </EmptyState>
  );
}

function EmptyCartState({ checkout, submission }) {
  const go = useGo();
  if (submission.isPending) return <Loading />;
  if (!checkout.cart.loaded) {
    return <QueryState query={checkout.query}>{() => <Loading />}</QueryState>;
  }
  return (
    <EmptyState
      icon="cart-outline"
      title="Nothing to check out"
      message="Your cart is empty. If you just ordered, here or on another device, you will find it in your orders."
    >
      <Button title="View orders" onPress={() => go('Orders')} />
      <Button title="Browse categories" variant="outline" onPress={() => go('Categories')} />
    </EmptyState>
  );
}

export default function CheckoutScreen() {
  const checkout = useCheckout();
  const submission = useCheckoutSubmission();
  // An earlier toast's Undo would lie next to the submit button, and change the cart.
  useEffect(() => {
    hideToast();
  }, []);

  if (submission.isUnconfirmed) {
    return (
      <Screen title="Checkout">
        <UnconfirmedState submission={submission} />
      </Screen>
    );
  }
  if (checkout.cart.lines.length === 0) {
    return (
      <Screen title="Checkout">
        <EmptyCartState checkout={checkout} submission={submission} />
      </Screen>
    );
  }
  // The cards of the form would push down the lines, if those were shown first.
  if (checkout.query.isLoading) {
    return (
      <Screen title="Checkout">
        <Loading />
      </Screen>
    );
  }
  return <CheckoutForm checkout={checkout} submission={submission} />;
}
