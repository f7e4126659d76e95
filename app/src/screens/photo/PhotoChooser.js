import { Platform, StyleSheet, View } from 'react-native';
import { PHOTO_RETENTION_DAYS } from '@keyway/rules/photo';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MenuRow from '../../components/MenuRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { Colors, Radius } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';

const TIPS = [
  {
    icon: 'cube-outline',
    title: 'The part itself',
    detail: 'One part on a plain surface, filling most of the frame',
  },
  {
    icon: 'reader-outline',
    title: 'A nameplate or printed number',
    detail: 'A model number also finds its repair parts',
  },
  { icon: 'barcode-outline', title: 'A barcode', detail: 'On the box, the bag or the bin' },
];

export default function PhotoChooser({ title, isDragging, onChoosePhoto, onOpenCamera }) {
  const canDrop = useIsDesktop() && Platform.OS === 'web';
  return (
    <Screen title={title} narrow>
      <View style={[styles.panel, canDrop && styles.dropZone, isDragging && styles.dragging]}>
        <EmptyState
          icon="image-outline"
          title={canDrop ? 'Drop or paste a photo here' : 'Show us the part'}
          message="We will find it, or the closest thing that we stock."
        >
          <Button title="Choose photo" icon="images-outline" onPress={onChoosePhoto} />
          <Button
            title="Take photo"
            icon="camera-outline"
            variant="outline"
            onPress={onOpenCamera}
          />
        </EmptyState>
      </View>
      <Card title="What to photograph" rows>
        {TIPS.map((tip) => (
          <MenuRow key={tip.title} {...tip} />
        ))}
      </Card>
      <Text variant="small" color="quiet" center>
        Your photo stays private and is deleted after {PHOTO_RETENTION_DAYS} days.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.lg,
    backgroundColor: Colors.card,
  },
  dropZone: { borderWidth: 2, borderStyle: 'dashed', borderColor: Colors.fieldBorder },
  dragging: { borderColor: Colors.brand, backgroundColor: Colors.brandTint },
});
