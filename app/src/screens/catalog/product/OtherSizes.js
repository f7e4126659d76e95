import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney, formatUnit } from '@keyway/rules/format';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { Colors, Size, Space } from '../../../constants/theme';
import useApiQuery from '../../../hooks/useApiQuery';
import useProductLink, { productPath } from '../../../hooks/useProductLink';

const COLLAPSED_SIZE_COUNT = 7;

function SizeRow({ product }) {
  const link = useProductLink(product);
  const { sizeLabel, sku, stockQty, priceCents, uom, isCurrent } = product;
  return (
    <Touchable
      {...link}
      disabled={isCurrent}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Column gap="none" fill>
        <Text strong color="brand">
          {sizeLabel}
        </Text>
        <Text variant="small" color="quiet">
          {stockQty > 0 ? sku : `${sku} · Out of stock`}
        </Text>
      </Column>
      <Text>
        {formatMoney(priceCents)} {formatUnit(uom)}
      </Text>
      <Icon name={isCurrent ? 'checkmark' : 'chevron-forward'} size={18} />
    </Touchable>
  );
}

/** Returns the `COLLAPSED_SIZE_COUNT` sizes around the current one. */
function getNearestSizes(sizes) {
  const currentIndex = sizes.findIndex((size) => size.isCurrent);
  const centeredStart = currentIndex - Math.floor(COLLAPSED_SIZE_COUNT / 2);
  const start = Math.max(0, Math.min(centeredStart, sizes.length - COLLAPSED_SIZE_COUNT));
  return sizes.slice(start, start + COLLAPSED_SIZE_COUNT);
}

/** The sizes of the product's family, in numeric order. */
export default function OtherSizes({ sku }) {
  const sizes = useApiQuery(`${productPath(sku)}/sizes`).data?.items ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (sizes.length === 0) return null;

  const visibleSizes = isExpanded ? sizes : getNearestSizes(sizes);
  return (
    <Card title="Other sizes" rows>
      {visibleSizes.map((size) => (
        <SizeRow key={size.sku} product={size} />
      ))}
      {visibleSizes.length < sizes.length && (
        <Button title="Show more sizes" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
  },
  current: { backgroundColor: Colors.brandTint },
});
