import { formatCount } from '@keyway/rules/format';
import Text from './Text';

function describeStock({ discontinued, stockQty }, requestedQty) {
  if (discontinued) return ['error', 'No longer available'];
  if (stockQty === 0) return ['warning', 'Out of stock · can be backordered'];
  if (stockQty < requestedQty) return ['warning', `Only ${formatCount(stockQty)} in stock`];
  return ['success', 'In stock'];
}

/** Shows whether the stock of `product` covers `requestedQty`. */
export default function StockLevel({ product, requestedQty = product.packQty }) {
  const [color, label] = describeStock(product, requestedQty);
  return (
    <Text variant="small" strong color={color}>
      {label}
    </Text>
  );
}
