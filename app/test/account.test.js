import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addToCart } from '../src/stores/cartActions';
import { currentUserId, signIn, signOut } from '../src/stores/session';
import { openDeepLink } from './support/device';
import { renderApp, server, setOnline } from './support/renderApp';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a rejected sign-in shows an inline error', async () => {
  await renderApp('/sign-in', { role: null });
  fireEvent.changeText(screen.getByLabelText('Email'), 'unknown@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
  pressButton('Sign in');
  expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
});

test('a magic link deep link signs in on the requesting device', async () => {
  await renderApp('/sign-in', { role: null });
  fireEvent.changeText(screen.getByLabelText('Email'), server.state.buyer.email);
  pressButton('Email me a sign-in link');
  await screen.findByLabelText('Code');
  await openDeepLink('keyway://sign-in?code=ABCD2345');
  await waitFor(() => expect(currentUserId()).toBe(server.state.buyer.id));
});

test('sign-out does not reopen the link that launched the app', async () => {
  await renderApp('/invitation?code=ABCD2345', { role: null });
  await act(() => signIn('/auth/login', { email: server.state.buyer.email }));
  await act(() => signOut());
  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

test("a buyer's account menu hides admin items", async () => {
  await renderApp('/account');
  expect(await screen.findByText('Order history')).toBeOnTheScreen();
  expect(screen.queryByText('Members')).toBeNull();
});

test('sign-out reports the number of queued changes', async () => {
  await renderApp('/account');
  await setOnline(false);
  await act(() => addToCart([{ product: server.state.products.get('A100'), qty: 1 }]));
  pressButton('Sign out');
  expect(await screen.findByText(/1 change has not synced yet/)).toBeOnTheScreen();
  pressButton('Cancel');
});

test('the support form is prefilled from the orderNumber param', async () => {
  server.addRoutes({ 'GET /support': () => ({ email: 'help@example.com', hours: 'Always' }) });
  await renderApp('/support?orderNumber=100042');
  expect(await screen.findByDisplayValue('100042')).toBeOnTheScreen();
});
