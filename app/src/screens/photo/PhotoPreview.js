import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Colors, Radius } from '../../constants/theme';

export default function PhotoPreview({ photo, width, contentFit }) {
  return (
    <Image
      source={photo.uri}
      contentFit={contentFit}
      cachePolicy="none"
      accessible
      accessibilityLabel="Your photo"
      style={[styles.preview, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1, borderRadius: Radius.sm, backgroundColor: Colors.quietTint },
});
