import { StyleSheet } from 'react-native';
import { formatCount } from '@keyway/rules/format';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import PartNumbers from '../../components/PartNumbers';
import Picture from '../../components/Picture';
import Pill from '../../components/Pill';
import Price from '../../components/Price';
import StockLevel from '../../components/StockLevel';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Radius, Space } from '../../constants/theme';
import useProductLink from '../../hooks/useProductLink';

/** A product in a strip. `reason` says why it is shown, and `qty` is what its button adds. */
export default function ProductCard({ product, reason, qty, showsImage, style }) {
  const link = useProductLink(product);
  return (
    <Card style={[styles.card, style]}>
      <Touchable {...link} style={styles.link} hoverStyle={null}>
        {({ hovered }) => (
          <>
            {showsImage && <Picture url={product.thumbnailUrl} size={124} style={styles.image} />}
            {product.featuredDiscountPct > 0 && (
              <Pill
                title={`${product.featuredDiscountPct}% off`}
                tone="deal"
                solid
                style={showsImage ? styles.badgeOverImage : styles.badge}
              />
            )}
            {Boolean(reason) && (
              <Text variant="tiny" color="brand" numberOfLines={2}>
                {reason}
              </Text>
            )}
            <Text
              variant="small"
              strong
              numberOfLines={showsImage ? 3 : 5}
              color={hovered ? 'brand' : 'text'}
            >
              {product.name}
            </Text>
            <PartNumbers product={{ sku: product.sku }} numberOfLines={1} />
            <Price product={product} compact />
            <StockLevel product={product} requestedQty={qty} />
          </>
        )}
      </Touchable>
      <AddButton product={product} qty={qty} title={qty ? `Add ${formatCount(qty)}` : 'Add'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 12, gap: Space.sm },
  link: { flexGrow: 1, gap: 2, borderRadius: Radius.sm },
  image: { alignSelf: 'center', marginBottom: Space.xs },
  badge: { alignSelf: 'flex-start' },
  badgeOverImage: { position: 'absolute', top: -Space.xs, left: -Space.xs },
});
