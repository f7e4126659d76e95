import { StyleSheet } from 'react-native';
import { formatCount, plural } from '@keyway/rules/format';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Picture from '../../components/Picture';
import Price from '../../components/Price';
import Section from '../../components/Section';
import StockLevel from '../../components/StockLevel';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Radius, Size, Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useProductLink from '../../hooks/useProductLink';
import Grid from './Grid';
import { getReorderQty } from './reorderQty';

function FrequentCard({ item }) {
  const { product, count } = item;
  const link = useProductLink(product);
  const qty = getReorderQty(item);
  return (
    <Card style={styles.card}>
      <Touchable {...link} style={styles.link} hoverStyle={null}>
        <Picture url={product.thumbnailUrl} size={64} />
        <Column gap="none" fill>
          <Text variant="tiny" color="brand">
            Ordered {plural(count, 'time')}
          </Text>
          <Text variant="small" strong numberOfLines={3}>
            {product.name}
          </Text>
          <Price product={product} variant="body" />
          <StockLevel product={product} requestedQty={qty} />
        </Column>
      </Touchable>
      <AddButton product={product} qty={qty} icon={undefined} title={`Add ${formatCount(qty)}`} />
    </Card>
  );
}

export default function FrequentPreview({ items }) {
  const go = useGo();
  const isWide = useIsDesktop(Size.wideFrom);
  if (items.length === 0) return null;

  const seeAllAction = {
    title: 'See all',
    label: 'See all frequently purchased',
    onPress: () => go('Frequent'),
  };
  return (
    <Section title="Frequently purchased" action={seeAllAction}>
      <Grid columnCount={isWide ? 2 : 1} gap={isWide ? 'md' : 'sm'}>
        {items.map((item) => (
          <FrequentCard key={item.sku} item={item} />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: Space.sm, padding: 12 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: Radius.sm },
});
