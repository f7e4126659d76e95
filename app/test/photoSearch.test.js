import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { AppError } from '../../server/utils/app-error';
import { cameraPermission } from './support/fakeCamera';
import { renderApp, server, setOnline } from './support/renderApp';

const LIBRARY_PHOTO = { uri: 'file:///library.jpg', width: 3000, height: 4000 };
const mockCameraPhoto = { uri: 'file:///camera.jpg', width: 1200, height: 900 };
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release: () => {},
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release: () => {} }),
    }),
  },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => mockCameraPhoto }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  }
  return { ...require('./support/fakeCamera'), CameraView };
});

/** Makes POST /image-search return product B200, with `overrides` merged into the result. */
function stubSearchResult(overrides = {}, match = { matchedBy: 'appearance' }) {
  const items = [{ ...server.state.products.get('B200'), ...match }];
  const result = { items, isWeakMatch: false, likelyCategory: null, barcodes: [], ...overrides };
  server.addRoutes({ 'POST /image-search': () => result });
}

function stubSearchError() {
  server.addRoutes({
    'POST /image-search': () => {
      throw new AppError(429, 'busy', 'Photo search is busy.');
    },
  });
}

beforeEach(() => {
  cameraPermission.status = 'granted';
  mockResize.mockClear();
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [LIBRARY_PHOTO] });
  stubSearchResult();
});

test('a library photo is resized by its longer side', async () => {
  await renderApp('/photo-search?source=library');
  await screen.findByText('Cut-Off Wheel');
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

test('a camera shot lists the matching products', async () => {
  await renderApp('/photo-search?source=camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  expect(await screen.findByText('Cut-Off Wheel')).toBeOnTheScreen();
});

test('a canceled picker leaves the chooser on screen', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderApp('/photo-search?source=library');
  expect(await screen.findByText('Show us the part')).toBeOnTheScreen();
});

test('a row names the signal that matched', async () => {
  stubSearchResult({}, { matchedBy: 'model_number', matchedText: 'HCP-510' });
  await renderApp('/photo-search?source=library');
  expect(await screen.findByText('Fits model HCP-510')).toBeOnTheScreen();
});

test('a weak match is labeled', async () => {
  stubSearchResult({ isWeakMatch: true });
  await renderApp('/photo-search?source=library');
  expect(await screen.findByText('No close match')).toBeOnTheScreen();
});

test('a failed search can be retried with the same photo', async () => {
  stubSearchError();
  await renderApp('/photo-search?source=library');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubSearchResult();
  fireEvent.press(retryButton);
  expect(await screen.findByText('Cut-Off Wheel')).toBeOnTheScreen();
});

test('the camera is disabled offline', async () => {
  await renderApp('/photo-search?source=camera');
  await setOnline(false);
  expect(await screen.findByText('Photo search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a denied camera permission links to Settings', async () => {
  cameraPermission.status = 'denied';
  await renderApp('/photo-search?source=camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});
