import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import useIsDesktop from '../hooks/useIsDesktop';
import IconButton from './IconButton';
import { TABLE_FROM } from './ProductRow';
import Row from './Row';
import Stepper from './Stepper';
import Text from './Text';

export const LINE_COLUMNS = [
  { title: 'Quantity', width: 198 },
  { title: 'Total', width: 104, right: true },
];

export const READ_ONLY_COLUMNS = [{ title: 'Quantity', width: 80 }, LINE_COLUMNS[1]];

/** The `controls` of a ProductRow in a cart, list or quote: quantity, remove button and line total. */
export default function LineControls({
  product,
  qty,
  unitPriceCents,
  isEditable,
  isQuoted,
  onChangeQty,
  onRemove,
}) {
  const isTable = useIsDesktop(TABLE_FROM);
  return (
    <>
      <Row gap="xs" spread style={isEditable ? styles.quantity : styles.readOnlyQuantity}>
        {isEditable && !isQuoted && !product.discontinued ? (
          <Stepper
            name={product.name}
            value={qty}
            packQty={product.packQty}
            onChange={onChangeQty}
          />
        ) : (
          <Text strong>
            {isQuoted ? `${formatCount(qty)} as quoted` : `Qty ${formatCount(qty)}`}
          </Text>
        )}
        {isEditable && (
          <IconButton
            icon="trash-outline"
            color="quiet"
            label={`Remove ${product.name}`}
            onPress={onRemove}
          />
        )}
      </Row>
      <Text
        variant="heading"
        color={product.discontinued ? 'quiet' : 'text'}
        style={[styles.total, isTable && styles.totalColumn]}
      >
        {formatMoney(qty * unitPriceCents)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { width: LINE_COLUMNS[0].width },
  readOnlyQuantity: { minWidth: READ_ONLY_COLUMNS[0].width },
  total: { flexGrow: 1, textAlign: 'right' },
  totalColumn: { minWidth: LINE_COLUMNS[1].width },
});
