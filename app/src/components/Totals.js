import { formatMoney } from '@keyway/rules/format';
import { formatDeliveryFee } from '@keyway/rules/order-format';
import Column from './Column';
import Divider from './Divider';
import Fact from './Fact';
import Row from './Row';
import Text from './Text';

/** The `totals` of a cart, order or request. `subtotalCents` is already net of `savingsCents`. */
export default function Totals({
  totals: { subtotalCents, savingsCents, deliveryFeeCents, totalCents },
}) {
  return (
    <Column gap="sm">
      <Fact label="Subtotal" value={formatMoney(subtotalCents)} />
      <Fact label="Delivery" value={formatDeliveryFee(deliveryFeeCents)} />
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
