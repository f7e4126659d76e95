import { StyleSheet } from 'react-native';
import { formatCount } from '@keyway/rules/format';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { Space } from '../../../constants/theme';

/** GTINs are stored as 14 digits. A UPC is printed with 12, and an EAN with 13. */
const formatGtin = (gtin) => gtin?.replace(/^0{1,2}/, '');

export default function Specifications({ product }) {
  const entries = [
    ...Object.entries(product.specs),
    ['Unit of measure', product.uom],
    ['Pack quantity', formatCount(product.packQty)],
    ['Barcode', formatGtin(product.gtin)],
  ].filter(([, value]) => value);

  return (
    <Card title="Specifications" rows>
      {entries.map(([label, value], index) => (
        <Row key={index} top gap="md" accessible style={styles.row}>
          <Text color="quiet" style={styles.label}>
            {label}
          </Text>
          <Text selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Space.md, paddingVertical: 10 },
  label: { flex: 2 },
  value: { flex: 3 },
});
