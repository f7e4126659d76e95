import CheckoutScreen from '../../screens/checkout/CheckoutScreen';
import OrderConfirmationScreen from '../../screens/checkout/OrderConfirmationScreen';
import PaymentMethodsScreen from '../../screens/checkout/PaymentMethodsScreen';
import OrderScreen from '../../screens/orders/OrderScreen';
import OrdersScreen from '../../screens/orders/OrdersScreen';

export default {
  Checkout: { component: CheckoutScreen, path: 'checkout', tab: 'Cart' },
  OrderConfirmation: {
    component: OrderConfirmationScreen,
    path: 'orders/:id/confirmation',
    tab: 'Cart',
  },
  Orders: { component: OrdersScreen, path: 'orders', tab: 'Account' },
  Order: { component: OrderScreen, path: 'orders/:id', tab: 'Account', parent: 'Orders' },
  PaymentMethods: {
    component: PaymentMethodsScreen,
    path: 'account/payment-methods',
    tab: 'Account',
    parent: 'Account',
  },
};
