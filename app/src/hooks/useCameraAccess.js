import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { detectCamera } from '../services/cameraAccess';

function getAccessStatus(hasCamera, permission) {
  if (hasCamera === false) return 'unavailable';
  if (hasCamera === null || permission === null) return 'loading';
  // Android reports an expired "Only this time" grant as denied, although it will prompt again.
  const canPrompt = Platform.OS === 'android' && !permission.granted && permission.canAskAgain;
  return canPrompt ? 'undetermined' : permission.status;
}

/**
 * Tracks whether the camera can be used. `status` is 'loading', 'unavailable', 'undetermined',
 * 'denied' or 'granted'.
 */
export default function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCamera, setHasCamera] = useState(null);

  useEffect(() => {
    detectCamera().then(setHasCamera);
  }, []);

  // The permission can change in Settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    status: getAccessStatus(hasCamera, permission),
    requestPermission: () => requestPermission(),
    reportMountError: () => setHasCamera(false),
    retryDetection: () => detectCamera().then(setHasCamera),
  };
}
