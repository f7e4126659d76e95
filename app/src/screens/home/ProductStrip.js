import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { Size, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import Grid from './Grid';
import ProductCard from './ProductCard';

const PHONE_CARD_WIDTH = 164;
const MIN_DESKTOP_CARD_WIDTH = 220;

/** Not virtualised: a strip has 10 cards at most, and a card mounted later could change its height. */
function ScrollingStrip({ title, action, items, showsImages }) {
  const { fontScale } = useWindowDimensions();
  const cardStyle = {
    flexGrow: 0,
    width: PHONE_CARD_WIDTH * Math.min(Math.max(fontScale, 1), 1.7),
  };
  return (
    <Section title={title} action={action}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {items.map((item) => (
          <ProductCard
            key={item.product.sku}
            {...item}
            showsImage={showsImages}
            style={cardStyle}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

function PagedStrip({ title, action, items, showsImages }) {
  const { width } = useWindowDimensions();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const columnCount = Math.floor(Math.min(width - Size.rail, Size.page) / MIN_DESKTOP_CARD_WIDTH);
  const lastPageIndex = Math.ceil(items.length / columnCount) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const pageItems = items.slice(pageIndex * columnCount, (pageIndex + 1) * columnCount);

  return (
    <Column gap="none">
      <Row gap="xs" style={styles.heading}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="plain" size="sm" {...action} />}
        {lastPageIndex > 0 && (
          <>
            <IconButton
              icon="chevron-back"
              label={`Previous in ${title}`}
              disabled={pageIndex === 0}
              onPress={() => setRequestedPageIndex(pageIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={`Next in ${title}`}
              disabled={pageIndex === lastPageIndex}
              onPress={() => setRequestedPageIndex(pageIndex + 1)}
            />
          </>
        )}
      </Row>
      <Grid columnCount={columnCount} gap="md">
        {pageItems.map((item) => (
          <ProductCard key={item.product.sku} {...item} showsImage={showsImages} />
        ))}
      </Grid>
    </Column>
  );
}

/** One row of `items`, each `{ product, reason?, qty? }`. It scrolls on a phone and pages on the desktop. */
export default function ProductStrip({ title, action, items }) {
  const Strip = useIsDesktop() ? PagedStrip : ScrollingStrip;
  if (items.length === 0) return null;
  const showsImages = items.some(({ product }) => product.thumbnailUrl);
  return <Strip title={title} action={action} items={items} showsImages={showsImages} />;
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -Space.md },
  scrollerContent: { gap: Space.sm, paddingHorizontal: Space.md },
  heading: { minHeight: Size.touch },
  title: { flex: 1 },
});
