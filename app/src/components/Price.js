import { StyleSheet } from 'react-native';
import { formatCount, formatMoney, formatUnit } from '@keyway/rules/format';
import Column from './Column';
import Pill from './Pill';
import Row from './Row';
import Text from './Text';

/**
 * The unit price, any struck list price and badge, and the pack. `priceCents` is a quoted or past
 * price. `compact` omits the badge and the price of a pack, for a narrow card.
 */
export default function Price({
  product,
  priceCents = product.priceCents,
  variant = 'heading',
  compact,
}) {
  const { listPrice, featuredDiscountPct, uom, packQty } = product;
  const isDeal = featuredDiscountPct > 0 && priceCents === product.priceCents;
  return (
    <Column gap="none">
      <Row wrap style={styles.line}>
        <Row gap="xs" wrap style={styles.amount}>
          <Text variant={variant} strong color={isDeal ? 'deal' : 'text'}>
            {formatMoney(priceCents)}
          </Text>
          <Text variant="small" color="quiet">
            {formatUnit(uom)}
          </Text>
          {priceCents < listPrice && (
            <Text
              variant="small"
              color="quiet"
              style={styles.struck}
              accessibilityHint="List price"
            >
              {formatMoney(listPrice)}
            </Text>
          )}
        </Row>
        {isDeal && !compact && <Pill title={`${featuredDiscountPct}% off`} tone="deal" solid />}
      </Row>
      {packQty > 1 && (
        <Text variant="small" color="quiet">
          Sold in {formatCount(packQty)}s
          {!compact && ` · ${formatMoney(priceCents * packQty)} a pack`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  amount: { alignItems: 'baseline', flexShrink: 1, rowGap: 0 },
  struck: { textDecorationLine: 'line-through', marginLeft: 2 },
});
