import { waitFor } from '@testing-library/react-native';
import { server } from './renderApp';

export const getServerCart = () => server.state.carts.get(server.state.buyer.id);

/** Waits until the buyer's cart in the stand-in is exactly `expectedQuantities`, a `{ [sku]: qty }`. */
export function expectServerCart(expectedQuantities) {
  return waitFor(() => {
    const { lines } = getServerCart();
    expect(Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]))).toEqual(expectedQuantities);
  });
}
