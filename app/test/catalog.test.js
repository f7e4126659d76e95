import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp, server, setOnline } from './support/renderApp';

const createSuggestions = (q = '') => ({
  recent: [],
  phrases: q === '' ? [] : [`${q} phrase`],
  categories: [],
  products: [],
});

/** Delays the responses to URLs that match `pattern` until the returned `release` is called. */
function delayResponses(pattern) {
  const originalFetch = global.fetch;
  const delay = { requestCount: 0 };
  const released = new Promise((resolve) => {
    delay.release = () => act(async () => resolve());
  });
  global.fetch = async (url, options) => {
    if (pattern.test(url)) {
      delay.requestCount += 1;
      await released;
    }
    return originalFetch(url, options);
  };
  return delay;
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search products'), text);
}

beforeEach(() => {
  server.addRoutes({ 'GET /suggestions': ({ query }) => createSuggestions(query.q) });
});

test('a slow suggestion response does not replace a newer one', async () => {
  await renderApp('/search');
  const delay = delayResponses(/q=he$/);
  typeQuery('he');
  await waitFor(() => expect(delay.requestCount).toBeGreaterThan(0));
  typeQuery('hex');
  await screen.findByText('hex phrase');

  await delay.release();

  expect(screen.getByText('hex phrase')).toBeOnTheScreen();
  expect(screen.queryByText('he phrase')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the hardware back button closes the suggestions', async () => {
    await renderApp('/search');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    typeQuery('hex');
    await screen.findByText('hex phrase');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.queryByText('hex phrase')).toBeNull();
  });
}

test('search is disabled offline', async () => {
  await renderApp('/search');
  await setOnline(false);
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search products')).toHaveProp('readOnly', true);
});

test('the product page renders the fields of the tapped row before its response arrives', async () => {
  await renderApp('/search?q=wrench');
  const delay = delayResponses(/products\/C300$/);

  fireEvent.press(await screen.findByText('Adjustable Wrench'));

  expect(await screen.findByText('Total for 1: $30.00')).toBeOnTheScreen();
  expect(screen.queryByText('Specifications')).toBeNull();
  await delay.release();
});

test('Add to cart uses a typed quantity whose field still has focus', async () => {
  await renderApp('/products/B200');
  fireEvent.changeText(await screen.findByLabelText('Quantity of Cut-Off Wheel'), '40');
  fireEvent.press(screen.getByLabelText('Add to cart'));
  expect(await screen.findByText('48 in your cart')).toBeOnTheScreen();
});
