import { StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import useCameraAccess from '../hooks/useCameraAccess';
import { UNBLOCK_INSTRUCTIONS, openCameraSettings } from '../services/cameraAccess';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';

function describeAccess(access, purpose) {
  if (access.status === 'unavailable') {
    return {
      icon: 'videocam-off-outline',
      tone: 'quiet',
      title: 'No camera available',
      message: 'This device has no camera, or another app is using it.',
      action: { title: 'Try again', variant: 'outline', onPress: access.retryDetection },
    };
  }
  if (access.status === 'undetermined') {
    return {
      icon: 'camera-outline',
      title: 'Use your camera',
      message: `Keyway needs the camera to ${purpose}.`,
      action: { title: 'Turn on camera', onPress: access.requestPermission },
    };
  }
  return {
    icon: 'camera-outline',
    tone: 'warning',
    title: 'Camera access is off',
    message: `Keyway needs the camera to ${purpose}. ${UNBLOCK_INSTRUCTIONS}`,
    action: openCameraSettings
      ? { title: 'Open Settings', onPress: openCameraSettings }
      : { title: 'Try again', onPress: access.requestPermission },
  };
}

/**
 * Renders `children({ onMountError })` once the camera may be used, and an explanation until then.
 * Pass `onMountError` to the CameraView. `purpose` completes "Keyway needs the camera to …".
 * `alternative` is a button for a way to continue without the camera. `placeholder` shows while the
 * permission is read.
 */
export default function CameraPermissionGate({
  purpose,
  alternative,
  placeholder = <Loading />,
  children,
}) {
  const access = useCameraAccess();
  if (access.status === 'loading') return placeholder;
  if (access.status === 'granted') return children({ onMountError: access.reportMountError });

  const { action, ...explanation } = describeAccess(access, purpose);
  return (
    <EmptyState {...explanation} style={styles.explanation}>
      <Button {...action} />
      {alternative}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ explanation: { paddingVertical: Space.md } });
