import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import { formatDeliveryEstimate } from '@keyway/rules/order-format';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import StockLevel from '../../../components/StockLevel';
import Text from '../../../components/Text';
import { Type } from '../../../constants/theme';

function describeDelivery({ delivery, stockQty }) {
  if (stockQty === 0) {
    return { title: 'Ships when back in stock', detail: 'Backorders have no promised date.' };
  }
  const { option, feeCents, postalCode } = delivery;
  if (!postalCode) {
    return {
      title: 'Arrives next day in most areas · Free',
      detail: 'Add an address at checkout for a date.',
    };
  }
  const detail = formatDeliveryEstimate(delivery);
  if (option === 'next_day') return { title: `Arrives next day in ${postalCode} · Free`, detail };
  return { title: `2–5 business days to ${postalCode} · ${formatMoney(feeCents)}`, detail };
}

function DeliveryEstimate({ product }) {
  const { title, detail } = describeDelivery(product);
  return (
    <Row top>
      <Icon name="calendar-outline" />
      <Column gap="none" fill>
        <Text variant="small" strong>
          {title}
        </Text>
        <Text variant="small" color="quiet">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** Stock for the quantity `qty`, and the delivery estimate once the full product has loaded. */
export default function Availability({ product, qty }) {
  const { stockQty, delivery } = product;
  return (
    <Column gap="sm">
      <Row top>
        <Icon name="cube-outline" />
        <Column gap="none" fill>
          <StockLevel product={product} requestedQty={qty} />
          {stockQty > 0 && (
            <Text variant="small" color="quiet">
              {stockQty >= qty
                ? `${formatCount(stockQty)} available`
                : 'The rest can be backordered.'}
            </Text>
          )}
        </Column>
      </Row>
      <Column style={styles.delivery}>{delivery && <DeliveryEstimate product={product} />}</Column>
    </Column>
  );
}

// The height is reserved so that the buttons below do not move when the estimate arrives.
const styles = StyleSheet.create({ delivery: { minHeight: 2 * Type.small.lineHeight } });
