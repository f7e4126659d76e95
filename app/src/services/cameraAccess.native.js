import { openSettings } from 'expo-linking';

export const UNBLOCK_INSTRUCTIONS = 'Turn on Camera for Keyway in Settings.';

export const openCameraSettings = () => openSettings();

/** expo-camera cannot list a phone's cameras; a missing one is reported through `onMountError`. */
export const detectCamera = async () => true;
