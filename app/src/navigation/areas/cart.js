import CartScreen from '../../screens/cart/CartScreen';

export default {
  Cart: { component: CartScreen, path: 'cart' },
};
