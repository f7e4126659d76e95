import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, restartApp, server, setOnline } from './support/renderApp';
import { getServerCart } from './support/serverCart';

/** Opens the Cart screen with one line, and returns that line's quantity input. */
async function openCart(sku, qty) {
  const product = server.state.products.get(sku);
  getServerCart().lines = [
    { sku, qty, unitPriceCents: product.priceCents, quoteId: null, product },
  ];
  await renderApp('/cart');
  return screen.findByLabelText(`Quantity of ${product.name}`);
}

function typeQuantity(input, text) {
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

test('the minus button subtracts one pack', async () => {
  await openCart('B200', 24);
  fireEvent.press(screen.getByLabelText('Fewer of Cut-Off Wheel'));
  expect(await screen.findByDisplayValue('12')).toBeOnTheScreen();
  await waitFor(() => expect(getServerCart().lines[0].qty).toBe(12));
});

test('a typed quantity is rounded up to a pack multiple with a notice', async () => {
  typeQuantity(await openCart('B200', 12), '40');
  expect(await screen.findByText('Rounded up to 48: sold in 12s.')).toBeOnTheScreen();
  expect(await screen.findAllByText('$73.44')).not.toHaveLength(0);
});

test('a typed fraction is rejected and the quantity is unchanged', async () => {
  const input = await openCart('B200', 12);
  typeQuantity(input, '1.5');
  expect(await screen.findByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('12');
});

test('an offline start shows the cached cart with its queued change', async () => {
  await openCart('A100', 1);
  await setOnline(false);
  fireEvent.press(screen.getByLabelText('More of Hex Head Cap Screw'));
  await screen.findByDisplayValue('2');

  await restartApp('/cart');

  expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
  expect(screen.getByText(/offline · 1 change waiting/)).toBeOnTheScreen();
});

test('a change that the server rejects is displayed until dismissed', async () => {
  const expectedMessage = 'Hex Head Cap Screw: This part is no longer available.';
  await openCart('A100', 1);
  await setOnline(false);
  fireEvent.press(screen.getByLabelText('More of Hex Head Cap Screw'));
  await screen.findByDisplayValue('2');
  server.state.products.get('A100').discontinued = true;

  await setOnline(true);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Dismiss'));
  await waitFor(() => expect(screen.queryByText(expectedMessage)).not.toBeOnTheScreen());
});

test('a press commits a typed quantity first, although the input keeps the focus', async () => {
  fireEvent.changeText(await openCart('A100', 1), '40');
  fireEvent.press(screen.getByLabelText('More of Hex Head Cap Screw'));
  await waitFor(() => expect(getServerCart().lines[0].qty).toBe(41));
});
