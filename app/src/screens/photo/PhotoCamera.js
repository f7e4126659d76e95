import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import CameraPermissionGate from '../../components/CameraPermissionGate';
import ScreenFrame from '../../components/ScreenFrame';
import { Space } from '../../constants/theme';
import usePageStyle from '../../hooks/usePageStyle';
import PhotoViewfinder from './PhotoViewfinder';

export default function PhotoCamera({ title, onPhoto, onChoosePhoto }) {
  const pageStyle = usePageStyle(true);
  return (
    <ScreenFrame title={title} narrow>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[pageStyle, styles.content]}>
        <CameraPermissionGate
          purpose="photograph a part"
          alternative={<Button title="Choose photo" variant="plain" onPress={onChoosePhoto} />}
        >
          {({ onMountError }) => (
            <PhotoViewfinder
              onPhoto={onPhoto}
              onChoosePhoto={onChoosePhoto}
              onMountError={onMountError}
            />
          )}
        </CameraPermissionGate>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: Space.md } });
