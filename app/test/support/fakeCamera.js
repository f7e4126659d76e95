// A fake of expo-camera: jest.mock('expo-camera', () => require('./support/fakeCamera')).
import { createPermissionHook } from 'expo';
import { View } from 'react-native';

/** `status` is the current permission. `promptResult` is the user's answer to the system prompt. */
export const cameraPermission = { status: 'granted', canAskAgain: false, promptResult: 'granted' };

async function getPermission() {
  const { status, canAskAgain } = cameraPermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' || canAskAgain };
}

async function requestPermission() {
  cameraPermission.status = cameraPermission.promptResult;
  return getPermission();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: requestPermission,
});

export const CameraView = View;
