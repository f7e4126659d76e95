import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProductChoice from '../../components/ProductChoice';
import ProductSummary from '../../components/ProductSummary';
import Row from '../../components/Row';
import StockLevel from '../../components/StockLevel';
import SubstituteButton from '../../components/SubstituteButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Radius, Size, Space } from '../../constants/theme';
import useProductLink from '../../hooks/useProductLink';
import { updateRow } from '../../stores/quickOrder';

function describeTotal({ rowCount, requestedQty, notice }) {
  const sum = rowCount > 1 && `${formatCount(requestedQty)} in all, on ${rowCount} rows.`;
  return [sum, notice].filter(Boolean).join(' ');
}

function MatchedProduct({ total }) {
  const { product, qty, rowCount } = total;
  const note = describeTotal(total);
  return (
    // It is left out of the tab order, so that Tab moves from row to row.
    <Touchable {...useProductLink(product)} tabIndex={-1} style={styles.match}>
      <ProductSummary product={product} showPrice>
        {product.stockQty < qty && <StockLevel product={product} requestedQty={qty} />}
        {note !== '' && (
          <Text variant="small" strong color="brand">
            {note}
          </Text>
        )}
      </ProductSummary>
      <Column gap="none" style={styles.total}>
        <Icon name="checkmark-circle" size={22} color="success" />
        {rowCount === 1 && <Text strong>{formatMoney(qty * product.priceCents)}</Text>}
      </Column>
    </Touchable>
  );
}

export function StatusLine({ icon, color, text }) {
  return (
    <Row gap="xs" role="status">
      <Icon name={icon} color={color} />
      <Text strong={color !== 'quiet'} color={color}>
        {text}
      </Text>
    </Row>
  );
}

/** The product of the row `rowId`, or the reason that it has none. `total` is its SKU's sum. */
export default function RowResult({ rowId, result, total }) {
  const { status, message, product, candidates } = result;
  if (status === 'matched') return <MatchedProduct total={total} />;

  const hasSuggestions = status === 'not_found' && candidates.length > 0;
  return (
    <Column gap="sm">
      <StatusLine
        icon="alert-circle"
        color={status === 'ambiguous' ? 'warning' : 'error'}
        text={hasSuggestions ? `${message}. Did you mean this one?` : message}
      />
      {product && (
        <Row wrap>
          <Text color="quiet">{product.name}</Text>
          {product.discontinued && <SubstituteButton product={product} />}
        </Row>
      )}
      {candidates.map((candidate) => (
        <ProductChoice
          key={`${candidate.product.sku}:${candidate.qty}`}
          product={candidate.product}
          title={candidate.qty === result.qty ? 'Choose' : `Choose ${formatCount(candidate.qty)}`}
          onChoose={() =>
            updateRow(rowId, { number: candidate.product.sku, qtyText: String(candidate.qty) })
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end' },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    borderRadius: Radius.sm,
  },
});
