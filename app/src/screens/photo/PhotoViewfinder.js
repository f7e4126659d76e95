import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Colors, Radius, Size, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import { showToast } from '../../stores/toast';
import ViewfinderFrame from '../scan/ViewfinderFrame';

const SHUTTER_SIZE = 76;

export default function PhotoViewfinder({ onPhoto, onChoosePhoto, onMountError }) {
  const camera = useRef(null);
  const isFocused = useIsFocused();
  const isDesktop = useIsDesktop();
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto() {
    setIsCapturing(true);
    // A device without a vibration motor may reject the call.
    impactAsync().catch(() => {});
    try {
      onPhoto(await camera.current.takePictureAsync({ quality: 0.9 }));
    } catch {
      showToast('The photo was not taken. Try again.', { tone: 'error' });
      setIsCapturing(false);
    }
  }

  const hasTorch = Platform.OS !== 'web' || !isDesktop;
  return (
    <View style={styles.viewfinder}>
      <View style={styles.preview}>
        {/* Only one camera preview can be active, and the Scan tab has its own. */}
        {isFocused && (
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
          />
        )}
        <ViewfinderFrame hint="Lay the part on a plain surface" />
      </View>
      <Text variant="small" color="onDark" center style={styles.tip}>
        A nameplate, part number or barcode works too.
      </Text>
      <Row style={styles.controls}>
        <IconButton
          icon="images-outline"
          color="onDark"
          label="Choose photo"
          onPress={onChoosePhoto}
        />
        <Touchable
          label="Take photo"
          disabled={!isReady || isCapturing}
          style={[styles.shutter, !isReady && styles.disabled]}
          hoverStyle={styles.shutterHovered}
          onPress={capturePhoto}
        >
          <View style={styles.shutterCenter}>
            {isCapturing && <ActivityIndicator color={Colors.brand} aria-hidden />}
          </View>
        </Touchable>
        <View style={styles.torchSlot}>
          {hasTorch && (
            <IconButton
              role="switch"
              label="Flashlight"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color="onDark"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: Radius.lg,
    backgroundColor: Colors.text,
  },
  preview: { flex: 1, minHeight: 200 },
  tip: { paddingTop: Space.md, paddingHorizontal: Space.md },
  controls: { justifyContent: 'space-evenly', paddingVertical: Space.md },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: Space.xs,
    borderWidth: 3,
    borderColor: Colors.onDark,
    borderRadius: Radius.round,
  },
  shutterHovered: { borderColor: Colors.accentOnDark },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: Radius.round,
    backgroundColor: Colors.onDark,
  },
  disabled: { opacity: 0.45 },
  torchSlot: { width: Size.touch },
});
