import {
  DELIVERY_TITLES,
  formatDeliveryEstimate,
  formatDeliveryFee,
} from '@keyway/rules/order-format';
import Card from '../../components/Card';
import Choice from '../../components/Choice';
import Column from '../../components/Column';
import Text from '../../components/Text';

export default function DeliveryCard({ options, form, onChange }) {
  const address = options.addresses.find(({ id }) => id === form.addressId);
  const hasShortage = options.problems.some(({ kind }) => kind === 'stock_short');

  function renderOption({ option, feeCents, estimate }) {
    const isAvailable = option === 'standard' || address?.nextDayEligible !== false;
    const fee = (
      <Text strong color={feeCents === 0 ? 'success' : 'text'}>
        {formatDeliveryFee(feeCents)}
      </Text>
    );
    return (
      <Choice
        key={option}
        role="radio"
        title={DELIVERY_TITLES[option]}
        detail={isAvailable ? formatDeliveryEstimate(estimate) : 'Not available for this address'}
        trailing={isAvailable ? fee : null}
        disabled={!isAvailable}
        checked={option === form.deliveryOption}
        onChange={() => onChange({ deliveryOption: option })}
      />
    );
  }

  return (
    <Card title="Delivery">
      <Column gap="xs" role="radiogroup" aria-label="Delivery">
        {options.deliveryOptions.map(renderOption)}
      </Column>
      {hasShortage && (
        <Text variant="small" color="quiet">
          These dates are for what is in stock. Backordered items ship when stock arrives.
        </Text>
      )}
    </Card>
  );
}
