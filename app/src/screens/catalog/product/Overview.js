import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { Space } from '../../../constants/theme';
import useIsDesktop from '../../../hooks/useIsDesktop';
import Gallery from './Gallery';

function Identifier({ label, value }) {
  if (!value) return null;
  return (
    <Text color="quiet" selectable>
      {label} <Text strong>{value}</Text>
    </Text>
  );
}

/** The product's images, brand, name and part numbers, followed by `children`. */
export default function Overview({ product, children }) {
  const isDesktop = useIsDesktop();
  return (
    <Card style={isDesktop && styles.sideBySide}>
      <Gallery product={product} />
      <Column gap={isDesktop ? 'sm' : 'xs'} style={isDesktop && styles.summary}>
        <Row wrap>
          {Boolean(product.mfrName) && (
            <Text strong color="quiet">
              {product.mfrName}
            </Text>
          )}
          {product.isRepairPart && <Pill title="Repair part" tone="brand" />}
        </Row>
        <Text variant="title" level={1} selectable>
          {product.name}
        </Text>
        <Row wrap style={styles.identifiers}>
          <Identifier label="SKU" value={product.sku} />
          <Identifier label="Mfr. no." value={product.mfrPartNo} />
          <Identifier label="Your no." value={product.ownPartNo} />
        </Row>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Space.lg },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  identifiers: { columnGap: Space.md, rowGap: 0 },
});
