import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Picture from '../../components/Picture';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';

/** A product with a `message` about it. Children are the buttons that resolve it. */
export default function FlaggedLine({ product, message, color = 'warning', children }) {
  const isDesktop = useIsDesktop();
  return (
    <Column style={styles.line}>
      <Row top style={styles.product}>
        <Picture url={product.thumbnailUrl} size={48} />
        <Column gap="none" fill>
          <Text strong numberOfLines={4}>
            {product.name}
          </Text>
          <Text color={color}>{message}</Text>
        </Column>
      </Row>
      {children && (
        <Row wrap style={isDesktop && styles.desktopActions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { padding: Space.md, gap: 12 },
  product: { gap: 12 },
  desktopActions: { alignSelf: 'flex-start', marginLeft: 60 },
});
