import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import IconButton from '../../components/IconButton';
import { Colors, Radius, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import useBarcodeDecoder from './useBarcodeDecoder';
import useRepeatFilter from './useRepeatFilter';
import ViewfinderFrame from './ViewfinderFrame';

const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'qr', 'datamatrix', 'upc_a', 'upc_e', 'ean13', 'ean8'],
};

/**
 * The sensor sees more than the cropped preview, so it can decode the label of a neighboring bin.
 * `cornerPoints` are absent for Code 39 on iOS, and are not in view coordinates on the web.
 */
function isOutsidePreview(cornerPoints, layout) {
  if (Platform.OS === 'web' || !layout || !cornerPoints?.length) return false;
  const centerX = cornerPoints.reduce((sum, { x }) => sum + x, 0) / cornerPoints.length;
  const centerY = cornerPoints.reduce((sum, { y }) => sum + y, 0) / cornerPoints.length;
  return centerX < 0 || centerX > layout.width || centerY < 0 || centerY > layout.height;
}

/** Scanning involves no touches, so the screen would otherwise lock. */
function KeepAwakeCamera(props) {
  // A browser may refuse the wake lock, and releasing it then rejects.
  useKeepAwake('scanner', { suppressDeactivateWarnings: true });
  return <CameraView {...props} />;
}

function useViewfinderSize() {
  return { height: useWindowDimensions().height * 0.27, minHeight: 170, maxHeight: 280 };
}

/** Reserves the viewfinder's space, so that the content below does not move when it appears. */
export function ViewfinderPlaceholder() {
  return <View style={useViewfinderSize()} />;
}

/** The live camera. It calls `onCode(text)` once each time a barcode comes into view. */
export default function Viewfinder({ hint, onCode, onHide, onMountError }) {
  const isDecoderReady = useBarcodeDecoder();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const isDesktop = useIsDesktop();
  const size = useViewfinderSize();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const layout = useRef(null);
  const reportCode = useRepeatFilter(onCode);

  function handleBarcodeScanned({ data, cornerPoints }) {
    if (!isOutsidePreview(cornerPoints, layout.current)) reportCode(data);
  }

  function handleLayout({ nativeEvent }) {
    layout.current = nativeEvent.layout;
  }

  const hasTorch = Platform.OS !== 'web' || !isDesktop;
  const loadingHint = isOnline ? 'Starting the camera…' : 'Connect once to start the camera';
  return (
    <View style={[styles.viewfinder, size]} onLayout={handleLayout}>
      {isDecoderReady && isFocused && (
        <KeepAwakeCamera
          testID="scanner-camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcodeScanned}
          onMountError={onMountError}
        />
      )}
      <ViewfinderFrame hint={isDecoderReady ? hint : loadingHint} />
      <IconButton
        icon="videocam-off-outline"
        color="onDark"
        label="Hide camera"
        style={[styles.control, styles.hide]}
        onPress={onHide}
      />
      {hasTorch && (
        <IconButton
          role="switch"
          label="Flashlight"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'brand' : 'onDark'}
          style={[styles.control, styles.torch, isTorchOn && styles.torchOn]}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: Radius.lg,
    backgroundColor: Colors.text,
  },
  control: {
    position: 'absolute',
    bottom: Space.sm,
    borderRadius: Radius.round,
    backgroundColor: Colors.scrim,
  },
  hide: { left: Space.sm },
  torch: { right: Space.sm },
  torchOn: { backgroundColor: Colors.card },
});
