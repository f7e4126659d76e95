import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { conflict } from '../../server/utils/app-error';
import { renderApp, restartApp, server, setOnline } from './support/renderApp';
import { getServerCart } from './support/serverCart';

function addPastOrder(sku, qty) {
  server.state.orders.push({
    status: 'placed',
    createdAt: '2027-01-04T18:00:00Z',
    lines: [{ sku, qty }],
  });
}

async function openDraft() {
  const [quote] = server.state.quotes;
  Object.assign(quote, { status: 'draft', lines: [{ sku: 'A100', qty: 5 }] });
  await renderApp(`/quotes/${quote.id}`);
  await screen.findByLabelText('Submit quote');
  return quote;
}

test('Home shows its cached sections after an offline start', async () => {
  await renderApp('/');
  await screen.findByText('Adjustable Wrench');
  await setOnline(false);
  await restartApp('/');
  expect(await screen.findByText('Adjustable Wrench')).toBeOnTheScreen();
});

test('Frequently purchased is available offline without having been opened', async () => {
  addPastOrder('B200', 24);
  await renderApp('/');
  await screen.findByText('Cut-Off Wheel');
  await setOnline(false);
  await restartApp('/frequent');
  expect(await screen.findByLabelText('Quantity of Cut-Off Wheel')).toHaveDisplayValue('24');
});

test('"Add all selected" adds only the selected rows, at their stepper quantities', async () => {
  addPastOrder('A100', 3);
  addPastOrder('B200', 24);
  await renderApp('/frequent');
  fireEvent.press(await screen.findByLabelText('More of Cut-Off Wheel'));
  fireEvent.press(screen.getByLabelText('Select Cut-Off Wheel'));
  fireEvent.press(screen.getByLabelText('Add all selected'));
  await waitFor(() => expect(getServerCart().lines).toMatchObject([{ sku: 'B200', qty: 36 }]));
});

test('submit saves a note whose autosave has not run yet', async () => {
  const quote = await openDraft();
  fireEvent.changeText(screen.getByLabelText('Note to the sales desk'), 'Needed by Friday');
  fireEvent.press(screen.getByLabelText('Submit quote'));
  await screen.findByText('With the sales desk');
  expect(quote.note).toBe('Needed by Friday');
});

test('submit is not sent when the save of a typed quantity fails', async () => {
  const quote = await openDraft();
  server.addRoutes({
    'PUT /quotes/:id/lines': () => Promise.reject(conflict('failed', 'The edit failed.')),
  });
  fireEvent.changeText(screen.getByLabelText('Quantity of Hex Head Cap Screw'), '500');
  fireEvent.press(screen.getByLabelText('Submit quote'));

  await screen.findByText(/One of your changes was not saved/);
  expect(quote.status).toBe('draft');
});
