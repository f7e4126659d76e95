import { formatAddressLines } from '@keyway/rules/order-format';

/** Converts `address` to an option of a RadioGroup. */
export const toAddressOption = (address) => ({
  value: address.id,
  title: address.label,
  detail: formatAddressLines(address).join(', '),
});
