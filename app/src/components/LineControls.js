import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import { LINE_COLUMNS, READ_ONLY_COLUMNS, TOTAL_COLUMN } from '../constants/columns';
import useRowLayout from '../hooks/useRowLayout';
import IconButton from './IconButton';
import Row from './Row';
import Stepper from './Stepper';
import Text from './Text';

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
  const { isTable } = useRowLayout(isEditable ? LINE_COLUMNS : READ_ONLY_COLUMNS);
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
  totalColumn: { minWidth: TOTAL_COLUMN.width },
});
