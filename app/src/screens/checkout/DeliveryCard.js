import {
  DELIVERY_TITLES,
  formatDeliveryEstimate,
  formatDeliveryFee,
} from '@keyway/rules/order-format';
import Card from '../../components/Card';
import RadioGroup from '../../components/RadioGroup';
import Text from '../../components/Text';

export default function DeliveryCard({ options, form, onChange }) {
  const address = options.addresses.find(({ id }) => id === form.addressId);
  const hasShortage = options.problems.some(({ kind }) => kind === 'stock_short');

  function toRadioOption({ option, feeCents, estimate }) {
    const isAvailable = option === 'standard' || address?.nextDayEligible !== false;
    const fee = (
      <Text strong color={feeCents === 0 ? 'success' : 'text'}>
        {formatDeliveryFee(feeCents)}
      </Text>
    );
    return {
      value: option,
      title: DELIVERY_TITLES[option],
      detail: isAvailable ? formatDeliveryEstimate(estimate) : 'Not available for this address',
      trailing: isAvailable ? fee : null,
      disabled: !isAvailable,
    };
  }

  return (
    <Card title="Delivery">
      <RadioGroup
        label="Delivery"
        options={options.deliveryOptions.map(toRadioOption)}
        value={form.deliveryOption}
        onChange={(deliveryOption) => onChange({ deliveryOption })}
      />
      {hasShortage && (
        <Text variant="small" color="quiet">
          These dates are for what is in stock. Backordered items ship when stock arrives.
        </Text>
      )}
    </Card>
  );
}
