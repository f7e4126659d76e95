import { formatMoney, formatUnit } from '@keyway/rules/format';
import Column from './Column';
import PartNumbers from './PartNumbers';
import Picture from './Picture';
import Row from './Row';
import Text from './Text';

/** A product's image, name and numbers, where a ProductRow is too large. `children` go below them. */
export default function ProductSummary({ product, showPrice, children }) {
  return (
    <Row fill>
      <Picture url={product.thumbnailUrl} size={48} />
      <Column gap="none" fill>
        <Text strong numberOfLines={4}>
          {product.name}
        </Text>
        <PartNumbers product={product} />
        {showPrice && (
          <Text variant="small">
            {formatMoney(product.priceCents)} {formatUnit(product.uom)}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}
