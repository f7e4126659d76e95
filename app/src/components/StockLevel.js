import { formatCount } from '@keyway/rules/format';
import Text from './Text';

function describe({ discontinued, stockQty }, wanted) {
  if (discontinued) return ['error', 'No longer available'];
  if (stockQty === 0) return ['warning', 'Out of stock · can be backordered'];
  if (stockQty < wanted) return ['warning', `Only ${formatCount(stockQty)} in stock`];
  return ['success', 'In stock'];
}

/** Whether there is enough for `wanted`, which is one pack unless given. */
export default function StockLevel({ product, wanted = product.packQty }) {
  const [color, words] = describe(product, wanted);
  return (
    <Text variant="small" strong color={color}>
      {words}
    </Text>
  );
}
