import { formatMoney } from '@keyway/rules/format';
import Column from './Column';
import Divider from './Divider';
import Fact from './Fact';
import Row from './Row';
import Text from './Text';

/** The sums of a cart, an order or a request. Savings stand apart: the subtotal already has them off. */
export default function Totals({
  totals: { subtotalCents, savingsCents, deliveryFeeCents, totalCents },
}) {
  return (
    <Column gap="sm">
      <Fact label="Subtotal" value={formatMoney(subtotalCents)} />
      <Fact
        label="Delivery"
        value={deliveryFeeCents === 0 ? 'Free' : formatMoney(deliveryFeeCents)}
      />
      <Divider />
      <Row spread>
        <Text variant="heading">Total</Text>
        <Text variant="title">{formatMoney(totalCents)}</Text>
      </Row>
      {savingsCents > 0 && (
        <Fact
          label="Savings off list price"
          value={formatMoney(savingsCents)}
          color="success"
          strong
        />
      )}
    </Column>
  );
}
