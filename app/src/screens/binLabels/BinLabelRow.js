import { StyleSheet } from 'react-native';
import { formatCount } from '@keyway/rules/format';
import Choice from '../../components/Choice';
import Column from '../../components/Column';
import EditableRow from '../../components/EditableRow';
import ProductSummary from '../../components/ProductSummary';
import StockLevel from '../../components/StockLevel';
import Text from '../../components/Text';
import useIsDesktop from '../../hooks/useIsDesktop';

const TABLE_MIN_WIDTH = 1100;

function LabelColumns({ label: { code, location, defaultQty, product } }) {
  return (
    <>
      <ProductSummary product={product}>
        {product.discontinued && <StockLevel product={product} />}
      </ProductSummary>
      <Text strong color="brand" style={styles.code}>
        {code}
      </Text>
      <Text style={styles.location}>{location}</Text>
      <Text style={styles.qty}>{formatCount(defaultQty)} per scan</Text>
    </>
  );
}

function LabelLines({ label: { code, location, defaultQty, product } }) {
  return (
    <Column gap="none" fill>
      <Text strong color="brand">
        {location ? `${code} · ${location}` : code}
      </Text>
      <Text numberOfLines={3}>{product.name}</Text>
      <Text variant="small" color="quiet">
        SKU {product.sku} · {formatCount(defaultQty)} per scan
      </Text>
      {product.discontinued && <StockLevel product={product} />}
    </Column>
  );
}

export default function BinLabelRow({ label, isSelected, onSelect, onEdit, onDelete }) {
  const isTable = useIsDesktop(TABLE_MIN_WIDTH);
  return (
    <EditableRow
      name={`label ${label.code}`}
      leading={
        <Choice label={`Select label ${label.code}`} checked={isSelected} onChange={onSelect} />
      }
      onEdit={onEdit}
      onDelete={onDelete}
    >
      {isTable ? <LabelColumns label={label} /> : <LabelLines label={label} />}
    </EditableRow>
  );
}

const styles = StyleSheet.create({
  code: { width: 110 },
  location: { width: 170 },
  qty: { width: 110, textAlign: 'right' },
});
