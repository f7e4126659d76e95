import { StyleSheet } from 'react-native';
import Row from './Row';
import Text from './Text';

/** A product's brand, SKU and the account's own number. Each wraps whole, not at a hyphen. */
export default function PartNumbers({ product: { mfrName, sku, ownPartNo }, ...textProps }) {
  const labels = [mfrName, `SKU ${sku}`, ownPartNo && `Your no. ${ownPartNo}`].filter(Boolean);
  return (
    <Row wrap gap="xs" style={styles.labels}>
      {labels.map((label, index) => (
        <Text key={index} variant="small" color="quiet" {...textProps}>
          {index < labels.length - 1 ? `${label} ·` : label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { rowGap: 0 } });
