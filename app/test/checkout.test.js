import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { renderApp, restartApp, server, setOnline } from './support/renderApp';
import { getServerCart } from './support/serverCart';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const getPlaceOrderButton = () => screen.getByLabelText('Place order');

/** Opens Checkout with 6 units of A100 at $2.50. */
async function openCheckout(productFields) {
  const product = Object.assign(server.state.products.get('A100'), productFields);
  getServerCart().lines = [{ sku: 'A100', qty: 6, unitPriceCents: 250, quoteId: null, product }];
  await renderApp('/checkout');
  await screen.findByText('Ship to');
}

/** Replaces the next `method` request to `path` with `handleRequest(sendRequest)`. */
function interceptNextRequest(method, path, handleRequest) {
  const originalFetch = global.fetch;
  global.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (options.method !== method || !url.endsWith(path)) return sendRequest();
    global.fetch = originalFetch;
    return handleRequest(sendRequest);
  };
}

test('a double tap on Place order shows the confirmation of one order', async () => {
  await openCheckout();
  fireEvent.press(getPlaceOrderButton());
  fireEvent.press(getPlaceOrderButton());
  expect(await screen.findByText('Order 100001 is placed')).toBeOnTheScreen();
  expect(server.state.orders).toHaveLength(1);
});

test('a retry after a lost response returns the order that was already placed', async () => {
  await openCheckout();
  interceptNextRequest('POST', '/orders', async (sendRequest) => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
  fireEvent.press(getPlaceOrderButton());
  fireEvent.press(await screen.findByLabelText('Try again'));
  expect(await screen.findByText('Order 100001 is placed')).toBeOnTheScreen();
  expect(server.state.orders).toHaveLength(1);
});

test('Place order is disabled until queued cart changes are sent', async () => {
  await openCheckout({ stockQty: 4 });
  let releaseRequest;
  const released = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  interceptNextRequest('PUT', '/cart', (sendRequest) => released.then(sendRequest));

  fireEvent.press(screen.getByLabelText('Reduce to 4'));
  await screen.findByText('Saving your latest cart changes…');
  expect(getPlaceOrderButton()).toBeDisabled();
  releaseRequest();
  await waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
});

test('a changed price disables Place order until it is accepted', async () => {
  await openCheckout();
  getServerCart().lines[0].unitPriceCents = 275;
  fireEvent.press(getPlaceOrderButton());
  await screen.findByText('Was $2.50, now $2.75.');
  expect(getPlaceOrderButton()).toBeDisabled();
  fireEvent.press(screen.getByLabelText('Accept new prices'));
  await waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
});

test('a missing required PO number shows a field error and places no order', async () => {
  server.state.account.poRequired = true;
  await openCheckout();
  fireEvent.press(getPlaceOrderButton());
  expect(await screen.findByText(/requires a PO number/)).toBeOnTheScreen();
  expect(server.state.orders).toEqual([]);
});

test('a PO number typed offline is saved after a restart and reconnect', async () => {
  await openCheckout();
  await setOnline(false);
  fireEvent.changeText(screen.getByLabelText('PO number (optional)'), 'PO-88');
  await restartApp('/cart');
  await setOnline(true);
  await waitFor(() => expect(getServerCart().checkout.poNumber).toBe('PO-88'));
});

test("Add a card opens the server's form in an auth session that ends at returnUrl", async () => {
  const createFormLink = jest.fn(() => ({ path: '/api/card-form?token=abc' }));
  server.addRoutes({ 'POST /payment-methods/form-links': createFormLink });
  await openCheckout();
  fireEvent.press(screen.getByLabelText('Add a card'));

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  const [formUrl, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect(formUrl).toMatch(/^http.+\/api\/card-form\?token=abc$/);
  expect(createFormLink.mock.lastCall[0].body).toEqual({ returnUrl, selectForCheckout: true });
  await waitFor(() => expect(screen.getByLabelText('Add a card')).toBeEnabled());
});
