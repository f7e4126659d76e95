import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Pill from '../../components/Pill';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import Text from '../../components/Text';

export const ORDER_LINE_COLUMNS = [
  { title: 'Quantity', width: 76 },
  { title: 'Total', width: 104, right: true },
];

/** An order line carries copies of product fields, which take precedence over the current ones. */
function getProductAsOrdered({ product, name, uom, ownPartNo, listPriceCents }) {
  if (name === undefined) return product;
  return { ...product, name, uom, ownPartNo, listPrice: listPriceCents };
}

/** A read-only line of a cart, an order or an approval request. */
function OrderLine({ line }) {
  const { qty, unitPriceCents, quoteId, backorderedQty } = line;
  const product = getProductAsOrdered(line);
  const badges = (
    <Row wrap gap="xs">
      {Boolean(quoteId) && <Pill title="Quoted price" tone="brand" />}
      {backorderedQty > 0 && (
        <Pill title={`${formatCount(backorderedQty)} backordered`} tone="warning" />
      )}
    </Row>
  );
  return (
    <ProductRow
      product={product}
      priceCents={unitPriceCents}
      hideStock={!product.discontinued}
      note={badges}
      controls={
        <>
          <Text strong style={styles.quantity}>
            Qty {formatCount(qty)}
          </Text>
          <Text variant="heading" style={styles.total}>
            {formatMoney(qty * unitPriceCents)}
          </Text>
        </>
      }
    />
  );
}

export default memo(OrderLine);

const styles = StyleSheet.create({
  quantity: { minWidth: ORDER_LINE_COLUMNS[0].width },
  total: { minWidth: ORDER_LINE_COLUMNS[1].width, textAlign: 'right' },
});
