import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { lookUpCachedCode } from '../src/stores/labelCache';
import { setAppState } from './support/device';
import { cameraPermission } from './support/fakeCamera';
import { renderApp, server, setOnline } from './support/renderApp';
import { expectServerCart } from './support/serverCart';

jest.mock('expo-camera', () => require('./support/fakeCamera'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const findCamera = () => screen.findByTestId('scanner-camera');

const findScrewQuantity = () => screen.findByLabelText('Quantity of Hex Head Cap Screw');

async function openScanner({ path = '/scan', permission = 'granted' } = {}) {
  cameraPermission.status = permission;
  notificationAsync.mockClear();
  await renderApp(path);
  await waitFor(() => expect(lookUpCachedCode('BL-1042')).not.toBeNull());
}

async function scanBarcode(data, cornerPoints) {
  const camera = await findCamera();
  await act(async () => camera.props.onBarcodeScanned({ type: 'code128', data, cornerPoints }));
}

async function submitCode(code, input = screen.getByLabelText('Label code or part number')) {
  fireEvent.changeText(input, code);
  await act(async () => fireEvent(input, 'submitEditing'));
}

async function pressButton(title) {
  const button = await screen.findByText(title);
  await act(async () => fireEvent.press(button));
}

describe('camera permission', () => {
  test('granting it starts the camera', async () => {
    await openScanner({ permission: 'undetermined' });
    await pressButton('Turn on camera');
    expect(await findCamera()).toBeOnTheScreen();
  });

  test('a denial offers the Settings link', async () => {
    await openScanner({ permission: 'denied' });
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('a grant in Settings is detected on return to the foreground', async () => {
    await openScanner({ permission: 'denied' });
    cameraPermission.status = 'granted';
    await setAppState('active');
    expect(await findCamera()).toBeOnTheScreen();
  });

  test('typed codes work without it', async () => {
    await openScanner({ permission: 'denied' });
    await submitCode('bl 1042');
    expect(await findScrewQuantity()).toHaveDisplayValue('6');
  });

  test('a mount error shows that no camera is available', async () => {
    await openScanner();
    fireEvent(await findCamera(), 'mountError', { message: 'No camera' });
    expect(await screen.findByText('No camera available')).toBeOnTheScreen();
  });
});

describe('bin mode', () => {
  test('a scan shows the location and default quantity, with a success haptic', async () => {
    await openScanner();
    await scanBarcode('BL-1042');
    expect(await screen.findByText('Aisle 3, shelf B · 6 per scan')).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('a barcode outside the preview is ignored', async () => {
    await openScanner();
    fireEvent(await findCamera(), 'layout', {
      nativeEvent: { layout: { width: 350, height: 200 } },
    });
    await scanBarcode('BL-1042', [
      { x: 100, y: -80 },
      { x: 200, y: -40 },
    ]);
    await scanBarcode('B200', [
      { x: 100, y: 80 },
      { x: 200, y: 120 },
    ]);
    expect(await screen.findByText('Cut-Off Wheel')).toBeOnTheScreen();
    expect(screen.queryByText('Hex Head Cap Screw')).toBeNull();
  });

  test('the flashlight switch enables the torch', async () => {
    await openScanner();
    fireEvent.press(await screen.findByLabelText('Flashlight'));
    expect(await findCamera()).toHaveProp('enableTorch', true);
  });

  test("a handheld scanner's repeated Enter counts once", async () => {
    await openScanner();
    const input = screen.getByTestId('handheld-scanner-input', { includeHiddenElements: true });
    await submitCode('BL-1042', input);
    await act(async () => fireEvent(input, 'submitEditing'));
    expect(await findScrewQuantity()).toHaveDisplayValue('6');
  });

  test('an edited quantity is sent to the cart', async () => {
    await openScanner();
    await scanBarcode('BL-1042');
    fireEvent.press(await screen.findByLabelText('More of Hex Head Cap Screw'));
    await pressButton('Send to cart');
    await expectServerCart({ A100: 7 });
  });

  test('a part on an undelivered order shows a warning', async () => {
    server.addRoutes({
      'GET /scan/on-order': () => ({ items: [{ sku: 'A100', qty: 24, orderNumber: 100007 }] }),
    });
    await openScanner();
    await scanBarcode('BL-1042');
    expect(await screen.findByText('24 already on order (order 100007)')).toBeOnTheScreen();
  });

  test('a discontinued part offers a search for a substitute', async () => {
    await openScanner();
    await scanBarcode('D400');
    expect(await screen.findByText('This part is no longer available')).toBeOnTheScreen();
    expect(screen.getByText('Search for a substitute')).toBeOnTheScreen();
  });

  test('an ambiguous code tallies the chosen candidate', async () => {
    const candidates = ['A100', 'B200'].map((sku) => server.state.products.get(sku));
    server.addRoutes({
      'POST /scan/lookup': () => ({ items: [{ code: '6203', status: 'ambiguous', candidates }] }),
    });
    await openScanner();
    await scanBarcode('6203');
    fireEvent.press(await screen.findByLabelText('Choose: SKU B200'));
    expect(await screen.findByLabelText('Quantity of Cut-Off Wheel')).toHaveDisplayValue('12');
  });

  test('an unknown code scanned offline is reported after reconnecting', async () => {
    await openScanner();
    await setOnline(false);
    await scanBarcode('XX-0000');
    await screen.findByText('Scan saved');
    await setOnline(true);
    expect(await screen.findByText('Label not recognized')).toBeOnTheScreen();
  });
});

describe('catalog mode', () => {
  test('it is selected by the defaultScanMode preference', async () => {
    server.state.buyer.prefs.defaultScanMode = 'catalog';
    await openScanner();
    await scanBarcode('B200');
    await expectServerCart({ B200: 12 });
  });

  test('Undo removes only the last scan', async () => {
    await openScanner({ path: '/scan?mode=catalog' });
    await submitCode('B200');
    await expectServerCart({ B200: 12 });
    await submitCode('B200');
    await expectServerCart({ B200: 24 });
    await pressButton('Undo');
    await expectServerCart({ B200: 12 });
  });
});
