import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lookUpCachedCode } from '../src/stores/labelCache';
import { renderApp, server, setOnline } from './support/renderApp';
import { expectServerCart } from './support/serverCart';

async function validateList(text) {
  fireEvent.press(await screen.findByText('Paste a list'));
  fireEvent.changeText(await screen.findByLabelText('Paste part numbers and quantities'), text);
  fireEvent.press(screen.getByText('Validate'));
}

test('failed rows stay with their reasons after the valid row is added', async () => {
  await renderApp('/quick-order');
  await validateList('A100,2\nZZZ,1\nB200,1.5');
  await screen.findByText('1 of 3 rows valid');
  fireEvent.press(screen.getByText('Add valid rows'));

  await expectServerCart({ A100: 2 });
  expect(screen.getByText('0 of 2 rows valid')).toBeOnTheScreen();
  expect(screen.getByText('Part not found')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
});

test('a suggestion is valid only after it is chosen', async () => {
  const product = { ...server.state.products.get('A100'), sku: '0145017' };
  const items = [
    { number: '145017', status: 'not_found', product: null, candidates: [product] },
    { number: '0145017', status: 'matched', product, candidates: [] },
  ];
  server.addRoutes({ 'POST /quick-order/lookup': () => ({ items }) });
  await renderApp('/quick-order');
  await validateList('145017');

  const chooseButton = await screen.findByLabelText('Choose: SKU 0145017');
  expect(screen.getByLabelText('Add valid rows')).toBeDisabled();
  fireEvent.press(chooseButton);
  expect(await screen.findByText('1 of 1 row valid')).toBeOnTheScreen();
});

test('offline, cached SKUs match at once and the others match after reconnecting', async () => {
  await renderApp('/quick-order');
  await waitFor(() => expect(lookUpCachedCode('A100')).not.toBeNull());
  await setOnline(false);
  await validateList('a100,2\nC300,1');
  expect(await screen.findByText('1 of 2 rows valid')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('2 of 2 rows valid')).toBeOnTheScreen();
});
