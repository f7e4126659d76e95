import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Column from '../../../components/Column';
import Dialog from '../../../components/Dialog';
import Picture from '../../../components/Picture';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { Colors, Radius, Size, Space } from '../../../constants/theme';
import useIsDesktop from '../../../hooks/useIsDesktop';

const IMAGE_SIZES = { missing: 96, phone: 208, desktop: 280, enlarged: 468 };

/** The product's images. The row's thumbnail is shown until the full image has loaded. */
export default function Gallery({ product }) {
  const { name, thumbnailUrl, imageUrls = [], thumbnailUrls = [] } = product;
  const isDesktop = useIsDesktop();
  const { width } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (!thumbnailUrl) return <Picture size={IMAGE_SIZES.missing} style={styles.centered} />;

  const image = {
    url: imageUrls[selectedIndex] ?? thumbnailUrl,
    placeholderUrl: thumbnailUrls[selectedIndex] ?? thumbnailUrl,
    alt: name,
  };
  const size = isDesktop ? IMAGE_SIZES.desktop : IMAGE_SIZES.phone;
  return (
    <Column gap="sm" style={isDesktop && { width: size }}>
      <Touchable label="Enlarge image" style={styles.centered} onPress={() => setIsEnlarged(true)}>
        <Picture {...image} size={size} />
      </Touchable>
      {thumbnailUrls.length > 1 && (
        <Row wrap style={styles.thumbnails}>
          {thumbnailUrls.map((url, index) => (
            <Touchable
              key={url}
              label={`Image ${index + 1} of ${thumbnailUrls.length}`}
              onPress={() => setSelectedIndex(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selected]}
            >
              <Picture url={url} size={Size.touch} />
            </Touchable>
          ))}
        </Row>
      )}
      {isEnlarged && (
        <Dialog title={`SKU ${product.sku}`} onClose={() => setIsEnlarged(false)}>
          <Picture
            {...image}
            size={Math.min(width - 2 * Space.md, IMAGE_SIZES.enlarged)}
            style={styles.centered}
          />
        </Dialog>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  thumbnails: { justifyContent: 'center' },
  thumbnail: { borderWidth: 2, borderColor: Colors.border, borderRadius: Radius.sm + 2 },
  selected: { borderColor: Colors.brand },
});
