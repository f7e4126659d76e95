// Behavior that a browser cannot show: the keyboard, system events and native module quirks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet, TextInput } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../src/services/keyboard';
import { pickFile } from '../src/services/pickFile';
import { showToast } from '../src/stores/toast';
import { SCREEN_SIZES, emitDeviceEvent, openDeepLink, setAppState } from './support/device';
import { cameraPermission } from './support/fakeCamera';
import { renderApp, server } from './support/renderApp';

jest.mock('expo-camera', () => require('./support/fakeCamera'));
jest.mock('../src/services/pickFile', () => ({ pickFile: jest.fn() }));

/** Opens a draft quote with 5 units of A100, types `text` as their quantity, and returns the quote. */
async function typeDraftQuantity(text) {
  const [quote] = server.state.quotes;
  Object.assign(quote, { status: 'draft', lines: [{ sku: 'A100', qty: 5 }] });
  await renderApp(`/quotes/${quote.id}`);
  fireEvent.changeText(await screen.findByLabelText('Quantity of Hex Head Cap Screw'), text);
  return quote;
}

describe('keyboard', () => {
  /** Lays out a ScrollView that ends at y = 500 and is scrolled by 100. Returns its `scrollTo`. */
  function layOutScrollView(inputBottom) {
    const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    const scrollView = {
      scrollTop: 100,
      contains: (node) => node === input,
      getBoundingClientRect: () => ({ bottom: 500 }),
      scrollTo: jest.fn(),
    };
    KEYBOARD_SCROLL_PROPS.onLayout({ currentTarget: scrollView });
    return scrollView.scrollTo;
  }

  test('a covered input is scrolled into view with a margin', () => {
    expect(layOutScrollView(600)).toHaveBeenCalledWith({ y: 232 });
  });

  test('a visible input is not scrolled', () => {
    expect(layOutScrollView(300)).not.toHaveBeenCalled();
  });

  test('a toast is positioned above it', async () => {
    await renderApp('/sign-in', { role: null });
    await emitDeviceEvent('keyboardDidShow', { endCoordinates: { height: 300, screenY: 544 } });
    act(() => showToast('Saved.'));
    const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'status' }).props.style);
    expect(bottom).toBeGreaterThan(300);
  });

  test('a number pad has a return key', async () => {
    await renderApp('/account/addresses');
    fireEvent.press(await screen.findByText('Add an address'));
    expect(screen.getByLabelText('ZIP code')).toHaveProp('enterKeyHint', 'done');
  });

  test('return does not submit a form before its last field', async () => {
    await renderApp('/account/addresses');
    fireEvent.press(await screen.findByText('Add an address'));
    await act(async () => fireEvent(screen.getByLabelText('Address name'), 'submitEditing'));
    expect(screen.getByLabelText('City')).toHaveProp('aria-invalid', false);
  });
});

describe('deep links', () => {
  test('a link opens its screen in the running app', async () => {
    await renderApp('/cart');
    await openDeepLink('keyway://account/addresses');
    expect(await screen.findByText('Main plant')).toBeOnTheScreen();
  });

  test('a link received while signed out opens after sign-in', async () => {
    await renderApp('/sign-in', { role: null });
    await openDeepLink('keyway://account/addresses');
    fireEvent.changeText(screen.getByLabelText('Email'), server.state.buyer.email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
    fireEvent.press(screen.getByLabelText('Sign in'));
    expect(await screen.findByText('Main plant')).toBeOnTheScreen();
  });

  test("the card form's return link keeps the current screen", async () => {
    await renderApp('/account/profile');
    await openDeepLink('keyway://card-form-closed');
    expect(screen.getByText('Save profile')).toBeOnTheScreen();
  });
});

test('a typed quantity is saved when the app goes to the background', async () => {
  const quote = await typeDraftQuantity('40');
  await setAppState('background');
  await waitFor(() => expect(quote.lines[0].qty).toBe(40));
});

test('a phone in landscape keeps the phone layout', async () => {
  await renderApp('/cart', { screenSize: SCREEN_SIZES.phoneLandscape });
  expect(screen.queryByLabelText('Keyway home')).toBeNull();
});

test('a field error is announced to the screen reader', async () => {
  await renderApp('/quick-order');
  fireEvent.press(screen.getByText('Paste a list'));
  fireEvent.press(screen.getByText('Validate'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'There are no part numbers in this list.',
  );
});

test('quick order reads a CSV file that is not UTF-8', async () => {
  const bytes = Uint8Array.from('SKU,Qty,Note\nA100,2,90\xb0 elbow', (char) => char.charCodeAt(0));
  pickFile.mockResolvedValue({ size: bytes.length, arrayBuffer: async () => bytes.buffer });
  await renderApp('/quick-order');
  fireEvent.press(screen.getByText('Paste a list'));
  fireEvent.press(screen.getByText('Choose CSV file'));
  expect(await screen.findByText('1 of 1 row valid')).toBeOnTheScreen();
});

test('a failed storage read at start-up offers a retry', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp('/');
  expect(screen.getByText('Try again')).toBeOnTheScreen();
  console.error.mockClear();
});

if (Platform.OS === 'android') {
  test('the Back button saves a typed quantity', async () => {
    const quote = await typeDraftQuantity('40');
    await emitDeviceEvent('hardwareBackPress');
    await waitFor(() => expect(quote.lines[0].qty).toBe(40));
  });

  test('the Back button asks before discarding typed text', async () => {
    await renderApp('/account/profile');
    fireEvent.changeText(screen.getByLabelText('Name'), 'New name');
    await emitDeviceEvent('hardwareBackPress');
    fireEvent.press(screen.getByText('Keep editing'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New name');
  });

  test('an expired one-time camera grant prompts again', async () => {
    Object.assign(cameraPermission, { status: 'denied', canAskAgain: true });
    await renderApp('/scan');
    expect(await screen.findByText('Turn on camera')).toBeOnTheScreen();
  });
}
