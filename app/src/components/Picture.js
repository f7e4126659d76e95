import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../constants/theme';
import { serverUrl } from '../services/http';
import Mark from './Mark';

/** A square catalog image. Its `size` is fixed, so the layout does not shift when it loads. */
export default function Picture({ url, placeholderUrl, size, alt = '', style }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasImage = Boolean(url) && url !== failedUrl;
  return (
    <View style={[styles.frame, !hasImage && styles.missing, { width: size, height: size }, style]}>
      {hasImage ? (
        <Image
          source={serverUrl(url)}
          placeholder={placeholderUrl && serverUrl(placeholderUrl)}
          placeholderContentFit="contain"
          contentFit="contain"
          recyclingKey={url}
          accessibilityLabel={alt}
          alt={alt}
          style={styles.image}
          onError={placeholderUrl ? undefined : () => setFailedUrl(url)}
        />
      ) : (
        <Mark size={size * 0.4} color="border" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.sm,
    backgroundColor: Colors.card,
  },
  missing: { backgroundColor: Colors.ground },
  image: { width: '100%', height: '100%' },
});
