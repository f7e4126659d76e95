import { CameraView } from 'expo-camera';

export const UNBLOCK_INSTRUCTIONS =
  'Select the icon at the left of the address bar, allow the camera, then try again.';

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

/** Resolves to false without a camera, and on an insecure origin, where browsers hide cameras. */
export const detectCamera = () => CameraView.isAvailableAsync();
