import Button from '../../components/Button';
import CameraPermissionGate from '../../components/CameraPermissionGate';
import { setCameraEnabled, useScanTally } from '../../stores/scanTally';
import Viewfinder, { ViewfinderPlaceholder } from './Viewfinder';

const hideCamera = () => setCameraEnabled(false);

/** The viewfinder or its permission screen. Users of a handheld scanner can hide both. */
export default function CameraPanel({ hint, onCode }) {
  const isCameraEnabled = useScanTally((state) => state.isCameraEnabled);
  if (!isCameraEnabled) {
    return (
      <Button
        title="Show camera"
        icon="camera-outline"
        variant="tinted"
        onPress={() => setCameraEnabled(true)}
      />
    );
  }
  return (
    <CameraPermissionGate
      purpose="scan labels and barcodes"
      placeholder={<ViewfinderPlaceholder />}
      alternative={<Button title="Type codes" variant="plain" onPress={hideCamera} />}
    >
      {({ onMountError }) => (
        <Viewfinder hint={hint} onCode={onCode} onHide={hideCamera} onMountError={onMountError} />
      )}
    </CameraPermissionGate>
  );
}
