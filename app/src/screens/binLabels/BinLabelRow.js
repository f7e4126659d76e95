import { StyleSheet } from 'react-native';
import { formatCount } from '@keyway/rules/format';
import Choice from '../../components/Choice';
import EditableRow from '../../components/EditableRow';
import ProductSummary from '../../components/ProductSummary';
import Text from '../../components/Text';
import useIsDesktop from '../../hooks/useIsDesktop';

const TABLE_MIN_WIDTH = 1100;

export default function BinLabelRow({ label, isSelected, onSelect, onEdit, onDelete }) {
  const isTable = useIsDesktop(TABLE_MIN_WIDTH);
  const { code, location, product } = label;
  const qtyText = `${formatCount(label.defaultQty)} per scan`;
  return (
    <EditableRow
      name={`label ${code}`}
      leading={<Choice label={`Select label ${code}`} checked={isSelected} onChange={onSelect} />}
      onEdit={onEdit}
      onDelete={onDelete}
    >
      <ProductSummary product={product}>
        {!isTable && (
          <Text variant="small" strong color="brand">
            {[code, location, qtyText].filter(Boolean).join(' · ')}
          </Text>
        )}
      </ProductSummary>
      {isTable && (
        <>
          <Text strong color="brand" style={styles.code}>
            {code}
          </Text>
          <Text style={styles.location}>{location}</Text>
          <Text style={styles.qty}>{qtyText}</Text>
        </>
      )}
    </EditableRow>
  );
}

const styles = StyleSheet.create({
  code: { width: 110 },
  location: { width: 170 },
  qty: { width: 110, textAlign: 'right' },
});
